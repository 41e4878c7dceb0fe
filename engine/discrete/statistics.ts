import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { decideZero } from '@/engine/algebra/zero-test';
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { createWorkedLine } from '@/engine/derivation/worked-line';
import {
  createCall,
  createDifference,
  createList,
  createNumber,
  createPower,
  createQuotient,
  createSum,
  markChanged,
  TWO,
} from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { normalizeExpression, subtractExpressions } from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, isRealValue } from '@/engine/numeric/sign';
import type { RuleId } from '@/engine/wording';

import { flattenCollections } from './operands';

/** A set is refused, because it has already lost its repeated values. */
function readValues(call: CallNode): Expression[] {
  if (containsKind(call, 'set')) throw new MathError('valueListExpected', { name: call.name });
  return flattenCollections(call.args);
}

function readRealValues(call: CallNode): Expression[] {
  const values = readValues(call);
  if (values.some((value) => isRealValue(value) === false))
    throw new MathError('realNumberExpected', { name: call.name });
  return values;
}

/** Adds the step that works out the raw `calculation` to `previousSteps`. */
function deriveCalculation(
  ruleId: RuleId,
  calculation: Expression,
  previousSteps: Derivation['steps'] = [],
): Derivation {
  const result = simplifyExpression(expandExpression(normalizeExpression(calculation)));
  return { result, steps: [...previousSteps, createStep(ruleId, createWorkedLine(calculation, result))] };
}

export function deriveMean(call: CallNode): Derivation {
  const values = readValues(call);
  const total = deriveCalculation('addListValues', createSum(...values));
  return deriveCalculation('divideByCount', createQuotient(total.result, createNumber(values.length)), total.steps);
}

function compareRealValues(left: Expression, right: Expression): number {
  const comparison = compareValues(left, right);
  if (comparison === null && decideZero(subtractExpressions(left, right)) !== true)
    throw new UnsolvedError('undecidable');
  return comparison ?? 0;
}

export function deriveMedian(call: CallNode): Derivation {
  if (hasFreeVariables(call)) return { result: call, steps: [] };
  const values = readRealValues(call).sort(compareRealValues);
  const isMiddleIndex = (index: number) => Math.abs(index - (values.length - 1) / 2) < 1;
  const steps = [
    createStep(
      'sortListValues',
      createList(values.map((value, index) => (isMiddleIndex(index) ? markChanged(value) : value))),
    ),
  ];
  const middleValues = values.filter((_, index) => isMiddleIndex(index));
  if (middleValues.length === 1) return { result: middleValues[0], steps };
  return deriveCalculation('averageMiddleValues', createQuotient(createSum(...middleValues), TWO), steps);
}

export function deriveVariance(call: CallNode): Derivation {
  const values = readRealValues(call);
  if (values.length < 2) throw new MathError('tooFewValues', { name: call.name });
  const mean = deriveCalculation('listMean', createQuotient(createSum(...values), createNumber(values.length)));
  const squares = values.map((value) => createPower(createDifference(value, mean.result), TWO));
  const total = deriveCalculation('addSquaredDeviations', createSum(...squares), mean.steps);
  return deriveCalculation(
    'sampleVariance',
    createQuotient(total.result, createNumber(values.length - 1)),
    total.steps,
  );
}

export function deriveStandardDeviation(call: CallNode): Derivation {
  const variance = deriveVariance(call);
  return deriveCalculation('sampleStandardDeviation', createCall('sqrt', variance.result), variance.steps);
}
