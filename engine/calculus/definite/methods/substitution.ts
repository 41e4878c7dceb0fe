/** Changes of variable that can turn an integral without an elementary antiderivative into a standard one. */
import { isExponential, simplifyCompositions } from '@/engine/algebra/compositions';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readQuadratic } from '@/engine/algebra/polynomial/coefficients';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { CIRCULAR_RATIOS, listAngles } from '@/engine/algebra/trigonometry/sine-cosine';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createList,
  createNumber,
  createSymbol,
  E,
  INFINITY,
  NEGATIVE_INFINITY,
  ONE,
  PI,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getFactors, getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { getExponentOf } from '@/engine/expression/split';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, SymbolNode } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { hasBounds, isBoundedInterval } from '../interval';
import { readPowerTerm } from '../power-terms';
import { continueWithIntegral, createDefiniteIntegral } from '../steps';
import type { Bounds, DefiniteProblem } from '../types';

/** The substitution `x = value`, where `value` is monotonic in the new variable between the new bounds. */
interface VariableChange extends Bounds {
  value: Expression;
  /** The absolute value of the derivative of `value`. */
  jacobian: Expression;
}

type ChangeFinder = (problem: DefiniteProblem, symbol: SymbolNode) => VariableChange | null;

function reflectNegativeAxis(problem: DefiniteProblem, symbol: SymbolNode): VariableChange | null {
  if (!hasBounds(problem, NEGATIVE_INFINITY, ZERO)) return null;
  return { value: negateExpression(symbol), jacobian: ONE, lowerBound: ZERO, upperBound: INFINITY };
}

function centerGaussian(problem: DefiniteProblem, symbol: SymbolNode): VariableChange | null {
  const { integrand, variable, lowerBound, upperBound } = problem;
  const exponential = getFactors(integrand).find((factor) => isExponential(factor, variable));
  const quadratic = exponential ? readQuadratic(exponential.exponent, variable) : null;
  if (quadratic === null || equalsNumber(quadratic.b, 0) || isBoundedInterval(problem)) return null;
  const shift = divideExpressions(quadratic.b, multiplyExpressions(TWO, quadratic.a));
  return {
    value: subtractExpressions(symbol, shift),
    jacobian: ONE,
    lowerBound: addExpressions(lowerBound, shift),
    upperBound: addExpressions(upperBound, shift),
  };
}

function removeLogarithm(problem: DefiniteProblem, symbol: SymbolNode): VariableChange | null {
  const hasLogarithm = containsNode(
    problem.integrand,
    (node) => isCallTo(node, 'ln') && readPowerTerm(node.args[0], problem.variable) !== null,
  );
  const isUnitInterval = hasBounds(problem, ZERO, ONE);
  if (!hasLogarithm || !(isUnitInterval || hasBounds(problem, ONE, INFINITY))) return null;
  const value = raiseToPower(E, isUnitInterval ? negateExpression(symbol) : symbol);
  return { value, jacobian: value, lowerBound: ZERO, upperBound: INFINITY };
}

function substituteTangent(
  { integrand, variable, lowerBound, upperBound }: DefiniteProblem,
  symbol: SymbolNode,
): VariableChange | null {
  const denominator = addExpressions(raiseToPower(createSymbol(variable), TWO), ONE);
  if (!getExponentOf(integrand, denominator).equals(-1) || listAngles(integrand, variable, CIRCULAR_RATIOS).length > 0)
    return null;
  if (!equalsNumber(lowerBound, 0) || !(equalsNumber(upperBound, 1) || getInfinitySign(upperBound) > 0)) return null;
  const value = createCall('tan', symbol);
  const upperAngle = divideExpressions(PI, createNumber(equalsNumber(upperBound, 1) ? 4 : 2));
  return { value, jacobian: substituteVariable(denominator, variable, value), lowerBound, upperBound: upperAngle };
}

const CHANGE_FINDERS: readonly ChangeFinder[] = [
  reflectNegativeAxis,
  centerGaussian,
  removeLogarithm,
  substituteTangent,
];

export function applyDefiniteSubstitution(problem: DefiniteProblem): Derivation | null {
  const { variable } = problem;
  const symbol = createSymbol(
    findUnusedName(createList([problem.integrand, createDefiniteIntegral(problem)]), ['u', 'w', 't']),
  );
  return findFirstResult(CHANGE_FINDERS, (findChange) => {
    const change = findChange(problem, symbol);
    if (change === null) return null;
    const { value, jacobian, ...bounds } = change;
    const substituted = rewriteBottomUp(substituteVariable(problem.integrand, variable, value), (node) =>
      isExponential(node, symbol.name) ? raiseToPower(node.base, expandExpression(node.exponent)) : null,
    );
    const integrand = evaluateExact(multiplyExpressions(simplifyCompositions(substituted, symbol.name), jacobian));
    return continueWithIntegral(
      problem,
      { ...bounds, integrand, variable: symbol.name },
      {
        ruleId: 'definiteSubstitution',
        explanation: [createEquation(createSymbol(variable), value), 'gives'],
      },
    );
  });
}
