/** The unknowns that a definition may leave free. */
export const FREE_UNKNOWN_NAMES: ReadonlySet<string> = new Set(['x', 'y', 'z', 't']);

/** The physical constants whose names are also common unknowns. */
export const SINGLE_LETTER_CONSTANTS = ['c', 'g'];

export const COMMON_UNKNOWN_NAMES = [...FREE_UNKNOWN_NAMES, ...SINGLE_LETTER_CONSTANTS];

/** Returns the unknown that a message or an action suggests. `unknowns` must not be empty. */
export function selectMainUnknown(unknowns: readonly string[]): string {
  return unknowns.includes('x') ? 'x' : unknowns[0];
}
