import { matchAt, type Scanner } from './scanner';
import { createToken, type Token } from './tokens';

const PLAIN_NUMBER = /(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/iy;
/** One comma and no decimal point, as in `1,234`, is ambiguous and does not match. */
const COMMA_GROUPED_NUMBER = /[1-9]\d{0,2}(?:(?:,\d{3})+\.\d*|(?:,\d{3}){2,})(?!\d)(?:e[+-]?\d+)?/iy;
const SPACE_GROUPED_NUMBER = /[1-9]\d{0,2}(?:[ \u00a0\u2009\u202f]\d{3})+(?!\d)(?:\.\d*)?(?:e[+-]?\d+)?/iy;
const VULGAR_FRACTION = /(?:(\d+) ?)?([¼-¾⅐-⅞])/y;

function convertToLiteral(source: string): string {
  const [mantissa, exponent] = source
    .replace(/[\s,+]/g, '')
    .toLowerCase()
    .split('e');
  const [integerDigits, fractionDigits] = mantissa.split('.');
  return (integerDigits || '0') + (fractionDigits ? `.${fractionDigits}` : '') + (exponent ? `e${exponent}` : '');
}

export function scanVulgarFraction({ text, index }: Scanner): Token[] | null {
  const match = matchAt(VULGAR_FRACTION, text, index);
  if (match === null) return null;
  const [source, wholeDigits = '0', character] = match;
  const [remainder, denominator] = character.normalize('NFKC').split('⁄').map(BigInt);
  const numerator = BigInt(wholeDigits) * denominator + remainder;
  return [createToken({ type: 'vulgarFraction', numerator, denominator }, index, source.length)];
}

export function scanNumber({ text, index, scope, tokens }: Scanner): Token[] | null {
  // In `[1 200]`, `sin^2 100` and `log_2 128` the space separates two numbers.
  const isScript = tokens.at(-1)?.type === '^' || tokens.at(-1)?.type === '_';
  const allowsSpaces = !isScript && scope.closingType !== ']' && scope.closingType !== '}';
  const match =
    (scope.parent === null ? matchAt(COMMA_GROUPED_NUMBER, text, index) : null) ??
    (allowsSpaces ? matchAt(SPACE_GROUPED_NUMBER, text, index) : null) ??
    matchAt(PLAIN_NUMBER, text, index);
  return match && [createToken({ type: 'number', literal: convertToLiteral(match[0]) }, index, match[0].length)];
}
