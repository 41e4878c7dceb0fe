import { normalizeCharacters } from './normalize-characters';
import { scanDerivative, scanFunctionScript, scanLeibnizDenominator, scanLimitDirection } from './scan-calculus';
import { findIntegralScope, scanDifferential, scanIntegralSign } from './scan-integral';
import { scanNumber, scanVulgarFraction } from './scan-number';
import { scanLineBreak, scanSymbol } from './scan-symbol';
import { scanWord } from './scan-word';
import type { Scanner } from './scanner';
import { CLOSING_TOKEN_TYPES, isOpeningBracket, type Token } from './tokens';
import type { ParseOptions } from './types';
import { createVocabulary } from './vocabulary';

/** In order of priority. Each returns the tokens at the scanner's index, or null when it does not apply. */
const SCAN_RULES = [
  scanVulgarFraction,
  scanNumber,
  scanDerivative,
  scanLeibnizDenominator,
  scanIntegralSign,
  scanDifferential,
  scanLimitDirection,
  scanFunctionScript,
  scanWord,
];

function scanTokens(scanner: Scanner): Token[] {
  if (/\s/.test(scanner.text[scanner.index])) return scanLineBreak(scanner) ?? [];
  for (const scanRule of SCAN_RULES) {
    const tokens = scanRule(scanner);
    if (tokens !== null) return tokens;
  }
  return scanSymbol(scanner);
}

function appendToken(scanner: Scanner, token: Token): void {
  const { scope, tokens } = scanner;
  if (isOpeningBracket(token)) {
    const previous = tokens.at(-1);
    const isLimitCall = previous?.type === 'function' && previous.callee.name === 'limit';
    const closingType = CLOSING_TOKEN_TYPES[token.type];
    const isFactor = previous?.type !== 'function' && previous?.type !== '/' && previous?.type !== '^';
    scanner.scope = { parent: scope, closingType, isLimitCall, isFactor, commaCount: 0, openIntegralCount: 0 };
  } else if (token.type === scope.closingType) scanner.scope = scope.parent ?? scope;
  else if (token.type === ',') scope.commaCount++;
  else if (token.type === 'integralSign') scope.openIntegralCount++;
  else if (token.type === 'differential' || token.type === 'differentialFactor')
    (findIntegralScope(scope) ?? scope).openIntegralCount--;
  tokens.push(token);
}

/** Splits `source` into tokens whose spans index `source`. Text that has no reading becomes an `invalid` token. */
export function tokenizeInput(source: string, options: ParseOptions): Token[] {
  const { text, sourceIndexes } = normalizeCharacters(source);
  const scanner: Scanner = {
    text,
    vocabulary: createVocabulary(options),
    isDefinitionBody: options.params !== undefined,
    tokens: [],
    index: 0,
    scope: {
      parent: null,
      closingType: 'end',
      isLimitCall: false,
      isFactor: false,
      commaCount: 0,
      openIntegralCount: 0,
    },
  };
  while (scanner.index < text.length) {
    const tokens = scanTokens(scanner);
    for (const token of tokens) appendToken(scanner, token);
    scanner.index = tokens.at(-1)?.span.end ?? scanner.index + 1;
  }
  return scanner.tokens.map((token) => ({
    ...token,
    span: { start: sourceIndexes[token.span.start], end: sourceIndexes[token.span.end] },
  }));
}
