/** Rearranges a relation of the form `a*f(x)+b = c*f(x)+d` to `f(x) = value`. */
import { getCommonDenominator } from '@/engine/algebra/common-factor';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import type { Derivation } from '@/engine/derivation/types';
import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { createList, createProduct, createRelation, ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber, getTerms, hasNegativeCoefficient, splitCoefficient } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm, splitQuotient } from '@/engine/expression/split';
import { getChildren, listDistinct } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';

import { listAssumptions } from './assumptions';
import { isIdenticallyZero } from './decisions';
import { compareReals } from './ordering';
import { expandDependentTerms, expandSides } from './prepare';
import { mapSides, multiplySides, REVERSED_OPERATORS, subtractSides, swapSides } from './relations';
import { simplifyValue } from './simplify-value';
import { appendRewrite } from './steps';
import type { SolveContext } from './types';

interface Isolation extends Derivation<RelationNode> {
  /** The isolated part `f(x)`. */
  readonly target: Expression;
  readonly value: Expression;
  readonly assumptions: readonly RelationNode[];
}

function subtractFromSides(derivation: Derivation<RelationNode>, subtrahend: Expression): Derivation<RelationNode> {
  if (equalsNumber(subtrahend, 0)) return derivation;
  const relation = mapSides(derivation.result, (side) => subtractExpressions(side, subtrahend));
  return getTerms(subtrahend).every(hasNegativeCoefficient)
    ? appendRewrite(derivation, 'solveAdd', relation, { value: negateExpression(subtrahend) })
    : appendRewrite(derivation, 'solveSubtract', relation, { value: subtrahend });
}

function clearNumericDenominators(derivation: Derivation<RelationNode>, variable: string): Derivation<RelationNode> {
  const terms = getChildren(derivation.result).flatMap(getTerms);
  const fractions = terms.filter((term) => splitCoefficient(term).coefficient.d > 1n);
  if (terms.length < 3 || fractions.length < 2 || !containsVariable(createList(fractions), variable)) return derivation;
  const value = getCommonDenominator(fractions);
  return appendRewrite(derivation, 'solveClearFractions', multiplySides(derivation.result, value), { value });
}

function divideValue(value: Expression, divisor: Expression, { integerName }: SolveContext): Expression {
  const quotient =
    computeSign(divisor) === -1
      ? divideExpressions(negateExpression(value), negateExpression(divisor))
      : divideExpressions(value, divisor);
  return containsVariable(value, integerName) ? expandExpression(quotient) : simplifyValue(quotient);
}

function divideSides(
  derivation: Derivation<RelationNode>,
  divisor: Expression,
  quotients: RelationNode,
): Derivation<RelationNode> {
  if (equalsNumber(divisor, 1)) return appendRewrite(derivation, 'simplify', quotients);
  const isReversed = quotients.operator !== REVERSED_OPERATORS[quotients.operator] && compareReals(divisor, ZERO) < 0;
  const relation = isReversed ? { ...quotients, operator: REVERSED_OPERATORS[quotients.operator] } : quotients;
  const isFraction =
    splitCoefficient(divisor).coefficient.d > 1n || !equalsNumber(splitQuotient(divisor).denominator, 1);
  return isFraction
    ? appendRewrite(derivation, isReversed ? 'solveMultiplyAndReverse' : 'solveMultiply', relation, {
        value: invertExpression(divisor),
      })
    : appendRewrite(derivation, isReversed ? 'solveDivideAndReverse' : 'solveDivide', relation, { value: divisor });
}

/** In DEG the user's `asin(x)` is `180/pi*asin(x)`, so that factor stays with the isolated part. */
function getDisplayScale(target: Expression, { angleMode }: SolveContext): Expression {
  const isAngle = target.kind === 'call' && BUILTIN_FUNCTIONS[target.name].angleConversion === 'result';
  return isAngle && angleMode === 'DEG' ? DEGREES_PER_RADIAN : ONE;
}

/** Returns null unless all terms that contain the variable are multiples of one part. */
export function isolateDependentPart(relation: RelationNode, context: SolveContext): Isolation | null {
  const { variable } = context;
  const dependentTerms = getTerms(subtractSides(relation)).filter((term) => containsVariable(term, variable));
  const targets = listDistinct(dependentTerms.map((term) => splitConstantFactor(term, variable).dependent));
  if (targets.length !== 1) return null;
  const [target] = targets;

  let derivation = expandSides(relation, addExpressions);
  if (!containsVariable(relation.left, variable))
    derivation = appendRewrite(derivation, 'solveSwapSides', swapSides(derivation.result));
  if (!containsVariable(relation, context.integerName)) derivation = clearNumericDenominators(derivation, variable);
  derivation = subtractFromSides(derivation, splitConstantTerm(derivation.result.right, variable).dependent);
  derivation = subtractFromSides(derivation, splitConstantTerm(derivation.result.left, variable).constant);

  const { left, operator, right } = derivation.result;
  const scale = getDisplayScale(target, context);
  const scaledTarget = multiplyExpressions(scale, target);
  const coefficient = divideExpressions(
    addExpressions(...getTerms(left).map((term) => splitConstantFactor(term, variable).constant)),
    scale,
  );
  if (isIdenticallyZero(coefficient)) return null;
  if (left.kind === 'sum')
    derivation = appendRewrite(
      derivation,
      'solveFactorOut',
      createRelation(createProduct(coefficient, scaledTarget), operator, right),
      { value: scaledTarget },
    );
  const quotient = divideValue(right, coefficient, context);
  return {
    ...divideSides(derivation, coefficient, createRelation(scaledTarget, operator, quotient)),
    target,
    value: divideExpressions(quotient, scale),
    assumptions: listAssumptions(coefficient, '≠'),
  };
}

/** Isolates the variable of a relation that has degree 1 once it is multiplied out. Returns null for any other. */
export function isolateLinearVariable(relation: RelationNode, context: SolveContext): Isolation | null {
  if (readLinear(subtractSides(relation), context.variable) === null) return null;
  const expansion = expandDependentTerms(relation, context.variable);
  const isolation = isolateDependentPart(expansion.result, context);
  return isolation?.target.kind === 'symbol' ? { ...isolation, steps: [...expansion.steps, ...isolation.steps] } : null;
}
