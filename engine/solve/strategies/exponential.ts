import { evaluateExact } from '@/engine/algebra/exact-value';
import { createLogarithm, getLogarithmBase, isLogarithm } from '@/engine/algebra/logarithms';
import { readAsPerfectPower } from '@/engine/algebra/perfect-power';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import {
  createEquation,
  createNumber,
  createPower,
  createSymbol,
  E,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber, getFactors, getTerms, splitPower } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, negateExpression, raiseToPower } from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, getChildren, listDistinct, listSubexpressions, mapChildren } from '@/engine/expression/traverse';
import type { Expression, PowerNode, RelationNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { decideSign } from '../decisions';
import {
  convertToReduction,
  prependSteps,
  reduceToCases,
  reduceToContradiction,
  reduceToEquation,
} from '../reductions';
import { mapSides } from '../relations';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';

function isExponentialIn(node: Expression, variable: string): node is PowerNode {
  return (
    node.kind === 'power' &&
    containsVariable(node.exponent, variable) &&
    (hasFreeVariables(node.base) || decideSign(node.base) === 1)
  );
}

/** Reads `8^x` as `2^(3*x)` and `1/4` as `2^-2`. */
function readWithSmallestBase(factor: Expression): { base: Expression; exponent: Expression } {
  const { base, exponent } = splitPower(factor);
  const power = readAsPerfectPower(base);
  if (power === null) return { base, exponent };
  return { base: createNumber(power.base), exponent: multiplyEachTerm(exponent, createNumber(power.exponent)) };
}

export function writeWithSmallestBases(expression: Expression, variable: string): Expression {
  return rewriteBottomUp(expression, (node) => {
    if (!isExponentialIn(node, variable)) return null;
    const { base, exponent } = readWithSmallestBase(node);
    return raiseToPower(base, exponent);
  });
}

/** Applies `b^u = b^v ⇒ u = v`. Returns null unless all factors of both sides are powers of one constant. */
export function equateExponents(equation: RelationNode): Reduction | null {
  const sides = getChildren(equation).map((side) =>
    equalsNumber(side, 1) ? [] : getFactors(side).map(readWithSmallestBase),
  );
  const bases = listDistinct(sides.flat().map(({ base }) => base));
  if (bases.length !== 1 || hasFreeVariables(bases[0])) return null;
  const [left, right] = sides.map((powers) => addExpressions(...powers.map(({ exponent }) => exponent)));
  const exponents = createEquation(left, right);
  // A highlighted exponent also keeps `5^-1` from printing as a fraction.
  const powers = mapChildren(equation, (side, index) => {
    const exponent = getChildren(exponents)[index];
    return areIdentical(side, createPower(bases[0], exponent)) ? side : createPower(bases[0], markChanged(exponent));
  });
  return prependSteps(
    powers === equation ? [] : [createStep('solveCommonBase', powers)],
    reduceToCases('solveEquateExponents', [exponents]),
  );
}

/** The base of each factor of `product` must be positive. */
export function takeLogarithmOfProduct(product: Expression, logarithmBase: Expression): Expression {
  const powers = getFactors(product).map(splitPower);
  return addExpressions(
    ...powers.map(({ base, exponent }) =>
      multiplyExpressions(exponent, evaluateExact(createLogarithm(base, logarithmBase))),
    ),
  );
}

/** Solves an equation between two products of exponentials, by a common base or by logarithms. */
export function equateExponentials({ equation, difference, variable }: EquationProblem): Reduction | null {
  const { constant, dependent } = splitConstantTerm(difference, variable);
  const terms = [...getTerms(dependent), constant].filter((term) => !equalsNumber(term, 0));
  if (terms.length !== 2) return null;
  const factors = terms.flatMap(getFactors).filter((factor) => containsVariable(factor, variable));
  const positiveBases = factors.filter((factor) => isExponentialIn(factor, variable)).map(({ base }) => base);
  if (!factors.every((factor) => positiveBases.some((base) => areIdentical(base, splitPower(factor).base))))
    return null;

  const [firstSign, secondSign] = terms.map((term) => decideSign(splitConstantFactor(term, variable).constant));
  const [leftTerm, rightTerm] = firstSign === -1 ? [terms[1], terms[0]] : terms;
  const separated = createEquation(leftTerm, negateExpression(rightTerm));
  if (firstSign === null || secondSign === null) return null;
  const separation = appendRewrite(startDerivation(equation), 'solveSeparateTerms', separated);
  if (firstSign === secondSign)
    return prependSteps(separation.steps, reduceToContradiction('solveExponentialPositive', separated));
  const byCommonBase = equateExponents(separated);
  if (byCommonBase !== null) return prependSteps(separation.steps, byCommonBase);
  const logarithm = listSubexpressions(dependent).find(isLogarithm);
  const logarithms = mapSides(separated, (side) =>
    takeLogarithmOfProduct(side, logarithm ? getLogarithmBase(logarithm) : E),
  );
  return convertToReduction(appendRewrite(separation, 'solveTakeLogarithms', logarithms));
}

/** Reads a term as `coefficient * ratio^x`. */
function readGeometricTerm(term: Expression, variable: string): { coefficient: Expression; ratio: Expression } | null {
  const { constant, dependent } = splitConstantFactor(term, variable);
  let coefficient = constant;
  let ratio: Expression = ONE;
  for (const factor of getFactors(dependent)) {
    if (!isExponentialIn(factor, variable) || containsVariable(factor.base, variable)) return null;
    const linear = readLinear(factor.exponent, variable);
    if (linear === null) return null;
    coefficient = multiplyExpressions(coefficient, raiseToPower(factor.base, linear.offset));
    ratio = multiplyExpressions(ratio, raiseToPower(factor.base, linear.slope));
  }
  return { coefficient, ratio };
}

/** Divides each term of `sum` by `divisor`, and writes `2^x/3^x` as `(2/3)^x`. */
export function divideByTerm(sum: Expression, divisor: Expression, variable: string): Expression {
  const quotients = getTerms(multiplyEachTerm(sum, invertExpression(divisor))).map((quotient) => {
    const geometricTerm = readGeometricTerm(quotient, variable);
    return geometricTerm === null
      ? quotient
      : multiplyExpressions(geometricTerm.coefficient, raiseToPower(geometricTerm.ratio, createSymbol(variable)));
  });
  return addExpressions(...quotients);
}

/** Divides a sum of exponentials by one of them: `4^x+6^x=9^x` becomes an equation in `(3/2)^x`. */
export function unifyExponentials(problem: EquationProblem): Reduction | null {
  const { difference, variable } = problem;
  const terms = getTerms(difference);
  if (terms.some((term) => readGeometricTerm(term, variable) === null)) return null;
  const value = splitConstantFactor(terms[0], variable).dependent;
  return reduceToEquation(
    problem,
    'solveDivide',
    mapSides(problem.equation, (side) => divideByTerm(side, value, variable)),
    { value },
  );
}
