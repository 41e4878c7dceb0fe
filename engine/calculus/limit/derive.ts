import { evaluateExact } from '@/engine/algebra/exact-value';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { rewritePiMultiples } from '@/engine/calculus/integer-variable';
import { listSimplifySteps } from '@/engine/calculus/steps';
import { decideEqualValues } from '@/engine/calculus/values';
import { createStep, createValueAnswer, createVerdictAnswer } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Derivation, DerivationStep, Note } from '@/engine/derivation/types';
import { createRelation } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';
import { verifyLimit } from '@/engine/verify/limit';

import { findEventualSign } from './eventual-sign';
import { deriveOneSidedLimit, orientApproach } from './find-limit';
import { runLimitSearch } from './search';
import { createLimit, createLimitEquation, listLimitSubsteps } from './steps';
import type { Approach } from './types';

/** A limit that needs a deeper search is found for each side separately. */
const MAX_TWO_SIDED_DEPTH = 4;

/** True when a condition of the real domain is proven to fail near the limit point. */
function isOutsideDomain(rawExpression: Expression, side: Approach): boolean {
  return collectDomainConditions(rawExpression).some(({ left, operator, right }) => {
    if (operator === '=' || operator === '≠' || !containsVariable(left, side.variable)) return false;
    const difference = subtractExpressions(evaluateExact(left), evaluateExact(right));
    return (
      runLimitSearch(side, (search) => findEventualSign(difference, search), 2) === (operator.startsWith('>') ? -1 : 1)
    );
  });
}

function finishLimit(
  expression: Expression,
  sides: readonly Approach[],
  derivation: Derivation | null,
): Derivation<Answer> {
  if (derivation?.result.kind === 'undefined') return createVerdictAnswer('doesNotExist', derivation.steps);
  if (derivation === null || sides.some((side) => verifyLimit(expression, side, derivation.result) === 'refuted'))
    throw new UnsolvedError('limitUnsolved');
  const result = getInfinitySign(derivation.result) === 0 ? simplifyExpression(derivation.result) : derivation.result;
  return createValueAnswer({ result, steps: [...derivation.steps, ...listSimplifySteps(derivation.steps, result)] });
}

/** A student may mean sin(pi*n) as a sequence, which has a limit although the function has none. */
function listSequenceNotes(expression: Expression, approach: Approach): Note[] {
  const { variable, point } = approach;
  const sequence = getInfinitySign(point) === 0 ? expression : rewritePiMultiples(expression, variable);
  const value = areIdentical(sequence, expression) ? undefined : deriveOneSidedLimit(sequence, approach)?.result;
  return value === undefined || value.kind === 'undefined'
    ? []
    : [{ code: 'limitOverIntegers', parameters: { variable, value } }];
}

function createSideStep(expression: Expression, side: Approach, { result, steps }: Derivation): DerivationStep {
  const line =
    result.kind === 'undefined'
      ? [createLimit(expression, side), 'does not exist']
      : createLimitEquation(expression, side, result);
  return createStep(side.direction < 0 ? 'leftHandLimit' : 'rightHandLimit', line, {
    substeps: listLimitSubsteps(expression, side, { result, steps }),
  });
}

function compareSides(expression: Expression, approach: Approach, sides: readonly Approach[]): Derivation<Answer> {
  const [left, right] = sides.map((side) => deriveOneSidedLimit(expression, side));
  if (left === null || right === null) throw new UnsolvedError('limitUnsolved');
  const steps = [left, right].map((derivation, index) => createSideStep(expression, sides[index], derivation));
  if (left.result.kind === 'undefined' || right.result.kind === 'undefined')
    return createVerdictAnswer('doesNotExist', steps);

  const areEqual = decideEqualValues(left.result, right.result);
  if (areEqual === null) throw new UnsolvedError('undecidable');
  if (areEqual) {
    const conclusion = createStep('oneSidedLimitsAgree', createLimitEquation(expression, approach, right.result));
    return finishLimit(expression, sides, {
      result: right.result,
      steps: right.steps.length > 0 ? [...steps, conclusion] : [],
    });
  }
  return {
    ...createVerdictAnswer('doesNotExist', [
      ...steps,
      createStep('oneSidedLimitsDiffer', createRelation(left.result, '≠', right.result)),
    ]),
    notes: [{ code: 'oneSidedLimitValues', parameters: { leftValue: left.result, rightValue: right.result } }],
  };
}

export function deriveLimit(rawExpression: Expression, requestedApproach: Approach): Derivation<Answer> {
  const expression = evaluateExact(rawExpression);
  const approach = orientApproach(requestedApproach);
  const { variable, point } = approach;
  if (containsVariable(point, variable)) throw new MathError('limitPointHasVariable', { variable });
  const requestedSides =
    approach.direction === 0 ? ([-1, 1] as const).map((direction) => ({ ...approach, direction })) : [approach];
  const sides = requestedSides.filter((side) => !isOutsideDomain(rawExpression, side));
  if (sides.length === 0) throw new MathError('limitOutsideDomain', { variable, point });
  if (!containsVariable(expression, variable)) {
    return createValueAnswer({
      result: expression,
      steps: [createStep('limitOfConstant', createLimitEquation(rawExpression, approach, expression))],
    });
  }
  if (expression.kind === 'symbol' && getInfinitySign(point) !== 0) {
    const step = createStep('limitOfVariable', createLimitEquation(rawExpression, approach, point));
    return createValueAnswer({ result: point, steps: [step] });
  }

  if (sides.length === 1) {
    const derivation = finishLimit(expression, sides, deriveOneSidedLimit(expression, sides[0]));
    if (derivation.result.kind === 'verdict' && requestedSides.length === 1)
      return { ...derivation, notes: listSequenceNotes(expression, approach) };
    const code = sides[0].direction > 0 ? 'limitFromRightOnly' : 'limitFromLeftOnly';
    return requestedSides.length === 1 ? derivation : { ...derivation, notes: [{ code, parameters: { point } }] };
  }
  const twoSidedDerivation = runLimitSearch(approach, (search) => search.deriveLimit(expression), MAX_TWO_SIDED_DEPTH);
  return twoSidedDerivation === null
    ? compareSides(expression, approach, sides)
    : finishLimit(expression, sides, twoSidedDerivation);
}
