/** Writes the functions of sums and multiples of angles with the functions of the single angles. */
import type Fraction from 'fraction.js';

import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createNegation,
  createNumber,
  createProduct,
  createQuotient,
  createSum,
  ONE,
  TWO,
} from '@/engine/expression/create';
import { getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical, countNodes, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { applyAngleAddition, applyDoubleAngle } from '../trigonometry/addition-formulas';
import { getRatioFamily, isCircularCall, isRatioCall, type RatioCall, type RatioName } from '../trigonometry/ratios';
import { createPiMultiple, getPiCoefficient } from '../trigonometry/special-angles';

import { applyIdentity } from './identity';
import { expandIfSmall } from './rational-forms';

const MAX_ANGLE_MULTIPLE = 10n;
const MAX_ANGLE_TERM_COUNT = 4;
const MAX_NODE_COUNT = 600;

/** Returns how many single angles the term of an angle holds. */
type MultipleCounter = (angleTerm: Expression) => Fraction;

function listAngleTerms(call: RatioCall): { coefficient: Fraction; rest: Expression }[] {
  return getTerms(expandIfSmall(call.args[0])).map(splitCoefficient);
}

/** True when expanding the angles of `calls` gives some of them functions in common, as for sin(2*x) and cos(x+y). */
export function hasRelatedAngles(calls: readonly RatioCall[]): boolean {
  function isSharedTerm(call: RatioCall, rest: Expression): boolean {
    const otherCalls = calls.filter(
      (other) => getRatioFamily(other.name) === getRatioFamily(call.name) && !areIdentical(other.args[0], call.args[0]),
    );
    return otherCalls.flatMap(listAngleTerms).some((term) => areIdentical(term.rest, rest));
  }
  const terms = calls.flatMap((call) =>
    listAngleTerms(call).map(({ rest }) => ({ rest, isShared: isSharedTerm(call, rest) })),
  );
  // The sin(4) and cos(4) from a lone sin(x+4) could not cancel.
  return (
    terms.some(({ isShared }) => isShared) && terms.every(({ rest, isShared }) => isShared || rest.kind !== 'number')
  );
}

/** Brings the constant term of an angle into [-π/2, π/2], as in sin(x+11*pi/6) = sin(x-pi/6). */
export function reducePhase(node: Expression): Expression | null {
  if (!isCircularCall(node) || node.args[0].kind !== 'sum') return null;
  const phase = node.args[0].terms.map(getPiCoefficient).find((coefficient) => coefficient !== null);
  const halfTurnCount = phase?.round();
  if (halfTurnCount === undefined || halfTurnCount.equals(0)) return null;
  const call = createCall(node.name, subtractExpressions(node.args[0], createPiMultiple(halfTurnCount)));
  return node.name === 'tan' || node.name === 'cot' || halfTurnCount.n % 2n === 0n ? call : createNegation(call);
}

/** Counts in the largest angle that divides all like angles of `expression`: in sin(4*x)/cos(6*x) that is 2*x. */
export function createCommonAngleCounter(expression: Expression): MultipleCounter {
  const angleTerms = listSubexpressions(expression).filter(isRatioCall).flatMap(listAngleTerms);
  return (angleTerm) => {
    const { coefficient, rest } = splitCoefficient(angleTerm);
    const likeTerms = angleTerms.filter((term) => areIdentical(term.rest, rest));
    return coefficient.div(likeTerms.reduce((divisor, term) => divisor.gcd(term.coefficient), coefficient));
  };
}

function applySumFormula(name: RatioName, first: Expression, second: Expression): Expression {
  if (name !== 'tan')
    return areIdentical(first, second) ? applyDoubleAngle(name, first) : applyAngleAddition(name, first, second);
  const tangents = [first, second].map((angle) => createCall('tan', angle));
  return createQuotient(createSum(...tangents), createDifference(ONE, createProduct(...tangents)));
}

export function expandAngles(derivation: Derivation, countMultiple: MultipleCounter): Derivation {
  function getMultiple(angle: Expression): bigint {
    if (angle.kind === 'sum' || getPiCoefficient(angle) !== null) return 1n;
    const multiple = countMultiple(angle);
    return multiple.d === 1n && multiple.n <= MAX_ANGLE_MULTIPLE ? multiple.n : 1n;
  }

  const withoutSums = applyIdentity(derivation, 'useAngleAddition', (node) => {
    if (!isRatioCall(node)) return null;
    const angle = expandIfSmall(node.args[0]);
    if (angle.kind === 'sum' && angle.terms.length <= MAX_ANGLE_TERM_COUNT)
      return applySumFormula(node.name, angle.terms[0], createSum(...angle.terms.slice(1)));
    const multiple = getMultiple(angle);
    if (multiple === 1n || multiple % 2n === 0n) return null;
    const singleAngle = divideExpressions(angle, createNumber(multiple));
    return applySumFormula(node.name, subtractExpressions(angle, singleAngle), singleAngle);
  });
  const withoutDoubles = applyIdentity(withoutSums, 'useDoubleAngle', (node) => {
    if (!isRatioCall(node) || getMultiple(node.args[0]) % 2n !== 0n) return null;
    const halfAngle = divideExpressions(node.args[0], TWO);
    return applySumFormula(node.name, halfAngle, halfAngle);
  });
  return withoutDoubles === derivation || countNodes(withoutDoubles.result) > MAX_NODE_COUNT
    ? withoutDoubles
    : expandAngles(withoutDoubles, countMultiple);
}
