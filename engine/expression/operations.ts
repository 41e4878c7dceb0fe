/** Shorthands for the constructors of the normal form. */
import { createNumber, NEGATIVE_ONE, ONE } from './create';
import { getTerms } from './inspect';
import { addExpressions, multiplyExpressions, raiseToPower } from './normal-form';
import type { Expression } from './types';

export function raiseToInteger(base: Expression, exponent: number): Expression {
  return exponent === 0 ? ONE : raiseToPower(base, createNumber(exponent));
}

export function invertExpression(expression: Expression): Expression {
  return raiseToPower(expression, NEGATIVE_ONE);
}

export function multiplyEachTerm(sum: Expression, factor: Expression): Expression {
  return addExpressions(...getTerms(sum).map((term) => multiplyExpressions(term, factor)));
}
