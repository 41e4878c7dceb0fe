import type { SourceSpan } from '@/engine/protocol';

import { CLOSING_BRACKETS } from './brackets';
import type { ChainOperator, FunctionReference, ParseError, PostfixOperator, ValueReference } from './types';

export const CLOSING_TOKEN_TYPES = { ...CLOSING_BRACKETS, superscriptStart: 'superscriptEnd' } as const;
type OpeningBracket = keyof typeof CLOSING_TOKEN_TYPES;

export type SymbolType =
  | ChainOperator
  | PostfixOperator
  | OpeningBracket
  | (typeof CLOSING_TOKEN_TYPES)[OpeningBracket]
  | '^'
  | '_'
  | '∠'
  | '|'
  | ','
  | ':='
  | 'prime'
  | 'nCr'
  | 'nPr'
  /** The `∫` and the `d` of `∫f dx`. */
  | 'integralSign'
  | 'differential'
  /** A `d` inside its integrand, as in `∫dx/x`. */
  | 'differentialFactor'
  | 'end';

export type TokenContent =
  | { type: SymbolType }
  | { type: 'number'; literal: string }
  | { type: 'vulgarFraction'; numerator: bigint; denominator: bigint }
  | { type: 'name'; reference: ValueReference }
  | { type: 'function'; callee: FunctionReference }
  /** `d²/dx²` is a `derivative`, a `name` and a `derivativeOrder`. */
  | { type: 'derivative'; order: number }
  | { type: 'derivativeOrder'; order: number }
  | { type: 'limitDirection'; sign: '+' | '-' }
  | { type: 'invalid'; message: string; category?: ParseError['category'] };

export type Token = TokenContent & { span: SourceSpan };
export type TokenType = Token['type'];
export type TokenOfType<Type extends TokenType> = Token & { type: Type };

const CLOSING_BRACKET_TYPES = new Set<TokenType>(Object.values(CLOSING_TOKEN_TYPES));
const OPERAND_END_TYPES = new Set<TokenType>([
  ...CLOSING_BRACKET_TYPES,
  'number',
  'vulgarFraction',
  'name',
  'factorial',
  'transpose',
  '%',
  '°',
  'rad',
  '|',
]);

export function createToken(content: TokenContent, start: number, length: number): Token {
  return { ...content, span: { start, end: start + length } };
}

export function isOpeningBracket(token: Token): token is TokenOfType<OpeningBracket> {
  return token.type in CLOSING_TOKEN_TYPES;
}

export function isClosingBracket(token: Token): boolean {
  return CLOSING_BRACKET_TYPES.has(token.type);
}

export function isOperandEnd(token: Token | undefined): boolean {
  return token !== undefined && OPERAND_END_TYPES.has(token.type);
}

export function isPiToken(token: Token): boolean {
  return token.type === 'name' && token.reference.name === 'pi';
}
