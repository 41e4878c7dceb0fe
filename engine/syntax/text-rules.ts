/** Regular expression replacements by name, in the order in which they apply. */
export type TextRules = Readonly<Record<string, readonly [pattern: RegExp, replacement: string]>>;

export function applyTextRules(text: string, rules: TextRules): string {
  return Object.values(rules).reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text);
}
