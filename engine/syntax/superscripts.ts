export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Writes the text of an integer in superscript characters: `-12` is `⁻¹²`. */
export function formatSuperscript(integerText: string): string {
  return Array.from(integerText, (character) => (character === '-' ? '⁻' : SUPERSCRIPT_DIGITS[Number(character)])).join(
    '',
  );
}
