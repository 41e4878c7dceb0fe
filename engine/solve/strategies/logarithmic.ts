import { findCommonUnit } from '@/engine/algebra/common-factor';
import { isNumericConstant } from '@/engine/algebra/expression-kinds';
import { collectByDependentPart } from '@/engine/algebra/like-terms';
import { createLogarithm, getLogarithmBase, isLogarithm, type LogarithmCall } from '@/engine/algebra/logarithms';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createEquation, createSum, E } from '@/engine/expression/create';
import { equalsNumber, getFactors, getTerms, hasNegativeCoefficient, splitPower } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm, splitRationalPower } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, getChildren, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { decideSign } from '../decisions';
import { sortDistinctReals } from '../ordering';
import { rewriteAndNormalize } from '../prepare';
import { convertToReduction } from '../reductions';
import { mapSides, multiplySides } from '../relations';
import { simplifyValue } from '../simplify-value';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';
import { takeLogarithmOfProduct } from './exponential';

function listLogarithms(expression: Expression, variable: string): LogarithmCall[] {
  return listSubexpressions(expression)
    .filter(isLogarithm)
    .filter((call) => containsVariable(call, variable));
}

/** Returns the argument of the one logarithm that equals `sum`, a sum of integer multiples of logarithms. */
function combineArguments(sum: Expression, variable: string): Expression {
  const terms = collectByDependentPart(sum, variable);
  return multiplyExpressions(
    ...terms.map(({ constant, dependent }) => raiseToPower(getChildren(dependent)[0], constant)),
  );
}

/** Applies the product, quotient and power rules to a sum of logarithms that have one base. */
export function equateLogarithms({ equation, difference, variable }: EquationProblem): Reduction | null {
  const { constant, dependent } = splitConstantTerm(difference, variable);
  const terms = getTerms(dependent).map((term) => splitConstantFactor(term, variable));
  const bases = terms
    .map((term) => term.dependent)
    .filter(isLogarithm)
    .map(getLogarithmBase);
  if (terms.length < 2 || bases.length < terms.length || listDistinct(bases).length > 1) return null;
  const unit = findCommonUnit(terms.map((term) => term.constant));
  if (unit === null || containsVariable(bases[0], variable)) return null;

  const isHomogeneous = equalsNumber(constant, 0) && getTerms(dependent).some(hasNegativeCoefficient);
  const left = isHomogeneous
    ? createSum(...getTerms(dependent).filter((term) => !hasNegativeCoefficient(term)))
    : dependent;
  let derivation = appendRewrite(
    startDerivation(equation),
    'solveCollectLogarithms',
    createEquation(left, subtractExpressions(left, difference)),
  );
  const value = invertExpression(unit);
  derivation = appendRewrite(derivation, 'solveMultiply', multiplySides(derivation.result, value), { value });

  const scaled = derivation.result;
  const combineSide = (side: Expression) =>
    containsVariable(side, variable) ? createLogarithm(combineArguments(side, variable), bases[0]) : side;
  derivation = appendRewrite(derivation, 'solveCombineLogarithms', mapSides(scaled, combineSide));
  const right = isHomogeneous
    ? combineArguments(scaled.right, variable)
    : simplifyValue(raiseToPower(bases[0], scaled.right));
  const ruleId = isLogarithm(derivation.result.right) ? 'solveEquateArguments' : 'solveExponentialForm';
  return convertToReduction(
    appendRewrite(derivation, ruleId, createEquation(combineArguments(scaled.left, variable), right)),
  );
}

/** Expands the logarithm of a product whose factors are all powers of positive values. */
function expandLogarithm(
  argument: Expression,
  base: Expression,
  isPositive: (value: Expression) => boolean,
): Expression {
  const hasPositiveBases = getFactors(argument).every((factor) => isPositive(splitPower(factor).base));
  return hasPositiveBases ? takeLogarithmOfProduct(argument, base) : createLogarithm(argument, base);
}

/** Returns the part of the positive `operand` that is then positive too: `x` for `2*x^3`. */
function findPositivePart(operand: Expression, variable: string): Expression {
  const { constant, dependent } = splitConstantFactor(operand, variable);
  const { base, exponent } = splitRationalPower(dependent);
  return decideSign(constant) === 1 && exponent.n % 2n === 1n ? base : operand;
}

/** Changes all logarithms to one base and expands them, so that `log(x^2,4)` and `log(2,x)` are both in `log(x,2)`. */
export function unifyLogarithms({ equation, variable }: EquationProblem): Reduction | null {
  const logarithms = listLogarithms(equation, variable);
  if (logarithms.length === 0) return null;
  const bases = listDistinct(logarithms.map(getLogarithmBase));
  const base = sortDistinctReals(bases.filter(isNumericConstant)).at(0) ?? E;
  const positiveParts = logarithms.flatMap((call) => call.args).map((operand) => findPositivePart(operand, variable));
  const isPositive = (value: Expression) =>
    positiveParts.some((part) => areIdentical(part, value)) || decideSign(value) === 1;

  function changeBase(node: Expression): Expression | null {
    if (!isLogarithm(node) || !containsVariable(node, variable)) return null;
    return divideExpressions(
      expandLogarithm(node.args[0], base, isPositive),
      expandLogarithm(getLogarithmBase(node), base, isPositive),
    );
  }
  const ruleId = bases.every((other) => areIdentical(other, base)) ? 'solveExpandLogarithms' : 'solveChangeOfBase';
  const rewritten = mapSides(equation, (side) =>
    createSum(...getTerms(side).flatMap((term) => getTerms(rewriteBottomUp(term, changeBase)))),
  );
  return areIdentical(rewritten, equation)
    ? null
    : convertToReduction(rewriteAndNormalize(equation, ruleId, rewritten));
}
