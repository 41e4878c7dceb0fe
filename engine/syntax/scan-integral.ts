/** Scans the sign and the differential of an integral that is written as on paper. */
import { readBracketContent } from './bracket-text';
import { SUPERSCRIPT_END, SUPERSCRIPT_START } from './normalize-characters';
import { scanVariable } from './scan-calculus';
import { type BracketScope, matchAt, type Scanner } from './scanner';
import { createToken, type Token } from './tokens';
import { containsUnknown, LETTER_PATTERN, VARIABLE_PATTERN } from './vocabulary';

const INTEGRAL_SIGN = /∫|integra(?:te|l)(?= )/iy;
const DIFFERENTIAL_PATTERN = `d ?(${VARIABLE_PATTERN})(?=(?:d${VARIABLE_PATTERN})*(?!${LETTER_PATTERN}))`;
const DIFFERENTIAL = new RegExp(DIFFERENTIAL_PATTERN, 'y');
const ALL_DIFFERENTIALS = new RegExp(DIFFERENTIAL_PATTERN, 'g');
const BOUND_PATTERN = String.raw`-?(?:\([^()]*\)|\{[^{}]*\}|[\d.]+|pi|inf|\S)`;
const UPPER_BOUND_PATTERN = `(?:\\^${BOUND_PATTERN}|${SUPERSCRIPT_START}[^${SUPERSCRIPT_END}]*${SUPERSCRIPT_END})`;
const SIGN_WITHOUT_INTEGRAND = new RegExp(`∫(?:_${BOUND_PATTERN}${UPPER_BOUND_PATTERN})?\\s*$`);
/** Captures the text from a denominator to the next integral. */
const DENOMINATOR = /\s*\/([^∫]*)/y;

/** Counts the differentials in `text` that no integral sign in `text` needs. */
function countUnmatchedDifferentials(text: string): number {
  return (text.match(ALL_DIFFERENTIALS) ?? []).length - (text.match(/∫/g) ?? []).length;
}

/** Returns the scope of the integral that a differential in `scope` would complete. */
export function findIntegralScope(scope: BracketScope | null): BracketScope | null {
  if (scope === null || scope.openIntegralCount > 0) return scope;
  return scope.isFactor ? findIntegralScope(scope.parent) : null;
}

/** Scans the start of `∫f dx` and `integrate f dx`. In the call `∫(f,x)` it is an ordinary function name. */
export function scanIntegralSign({ text, index }: Scanner): Token[] | null {
  const sign = matchAt(INTEGRAL_SIGN, text, index)?.[0];
  if (sign === undefined) return null;
  const remainingText = text.slice(index + sign.length);
  const bracketContent = readBracketContent(remainingText, 0);
  const isCall =
    bracketContent !== null &&
    (bracketContent.includes(',') ||
      (remainingText.startsWith('(') && countUnmatchedDifferentials(remainingText) <= 0));
  return isCall ? null : [createToken({ type: 'integralSign' }, index, sign.length)];
}

/** Returns the token type of the `dx` at `index`, or null when it is d times x, as in `∫(c+dx)/x dx`. */
export function classifyDifferential({ text, scope }: Scanner, index: number) {
  const integralScope = findIntegralScope(scope);
  const match = integralScope && matchAt(DIFFERENTIAL, text, index);
  if (integralScope === null || match === null) return null;
  const [source, variable] = match;
  const precedingText = text.slice(0, index);
  const end = index + source.length;
  if (integralScope !== scope) {
    const isInLaterTerm = /[^(][+-][^()]*$/.test(precedingText);
    const isNeeded = countUnmatchedDifferentials(text.slice(end)) < integralScope.openIntegralCount;
    return isNeeded && !isInLaterTerm ? 'differentialFactor' : null;
  }
  const isInNumerator = containsUnknown(matchAt(DENOMINATOR, text, end)?.[1] ?? '', variable);
  return isInNumerator || SIGN_WITHOUT_INTEGRAND.test(precedingText) ? 'differentialFactor' : 'differential';
}

export function scanDifferential(scanner: Scanner): Token[] | null {
  const { index } = scanner;
  const type = classifyDifferential(scanner, index);
  return type && [createToken({ type }, index, 1), ...scanVariable(scanner, index + 1)];
}
