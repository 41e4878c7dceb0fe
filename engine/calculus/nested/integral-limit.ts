import { evaluateExact } from '@/engine/algebra/exact-value';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { deriveLimit } from '@/engine/calculus/limit/derive';
import { orientApproach } from '@/engine/calculus/limit/find-limit';
import { listOscillators } from '@/engine/calculus/limit/oscillators';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { createLimit } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { isSmooth } from '@/engine/calculus/smoothness';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createQuotient, markChanged, ONE } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { divideExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import type { Expression } from '@/engine/expression/types';

import { differentiateIntegralFunction } from './integral-derivative';
import { isIntegrandFiniteAt, readIntegralFunction } from './integral-function';

/** L'Hôpital's rule for 0/0, where the numerator has an integral whose bounds meet at the limit point. */
export function deriveIntegralLimit(expression: Expression, approach: Approach): Derivation | null {
  const { variable } = approach;
  const quotient = readIntegralFunction(expression, variable);
  if (quotient === null) return null;
  const { integral } = quotient;
  const denominator = divideExpressions(ONE, quotient.coefficient);
  const remainder = multiplyEachTerm(quotient.remainder, denominator);
  const isZeroOverZero = runLimitSearch(orientApproach(approach), (search) => {
    const [lowerBound, upperBound] = integral.args.slice(2).map(evaluateExact);
    const meetingPoint = search.findValue(lowerBound);
    const vanishingParts = [subtractExpressions(upperBound, lowerBound), remainder, denominator];
    return (
      meetingPoint !== null &&
      vanishingParts.every((part) => equalsNumber(search.findValue(part) ?? ONE, 0)) &&
      vanishingParts.every((part) => isSmooth(part, variable) && listOscillators(part, search).length === 0) &&
      isIntegrandFiniteAt(integral, meetingPoint)
    );
  });
  const numerator = isZeroOverZero
    ? differentiateIntegralFunction({ integral, coefficient: ONE, remainder }, variable)
    : null;
  if (numerator === null) return null;
  const denominatorDerivative = differentiateExpression(denominator, variable);
  const rewritten = createQuotient(numerator.result, denominatorDerivative);
  const limit = deriveLimit(rewritten, approach);
  if (limit.result.kind !== 'value') return null;
  const denominatorLine = createEquation(createDerivative(denominator, variable), markChanged(denominatorDerivative));
  const step = createStep('lhopitalForZeros', createLimit(markChanged(rewritten), approach), {
    substeps: [...numerator.steps, createStep('lhopitalDenominator', denominatorLine)],
  });
  return { ...limit, result: limit.result.value, steps: [step, ...limit.steps] };
}
