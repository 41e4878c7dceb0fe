import { listAssumedConditions } from '@/engine/calculus/assumptions/notes';
import { extractConstantSigns, rewritePiMultiples } from '@/engine/calculus/integer-variable';
import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { prependStep } from '@/engine/calculus/steps';
import { areProvenDifferent } from '@/engine/calculus/values';
import { findIterationWithCas } from '@/engine/cas/series';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep, createValueAnswer, createVerdictAnswer } from '@/engine/derivation/create';
import { recoverFromMathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createList, markChanged } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { deriveInequalitySolutions } from '@/engine/solve/derive';

import { testConvergence } from './convergence/test-convergence';
import { writeAsFactorialSum } from './factorial-terms';
import { compareModulusToOne, splitGeometricFactor } from './geometric-factor';
import { splitIntoParts, sumEachPart } from './methods/linearity';
import { sumPowerSeries } from './methods/power-series';
import { sumPowersAndGeometricTerms } from './methods/power-sums';
import { sumRationalSeries } from './methods/rational-series';
import { sumTelescopingTerms } from './methods/telescoping';
import { estimateSum, extrapolateSum } from './numeric-sum';
import { findPartialFractions } from './rational-terms';
import { createSumEquation } from './steps';
import type { IndexRange, SummationMethod } from './types';

/** The series converges, as `steps` show, but its value is unknown. */
export class UnsummedSeriesError extends UnsolvedError {
  readonly steps: readonly DerivationStep[];

  constructor(steps: readonly DerivationStep[]) {
    super('convergentSumUnsolved');
    this.steps = steps;
  }
}

const WHOLE_TERM_METHODS: readonly SummationMethod[] = [
  sumPowersAndGeometricTerms,
  sumPowerSeries,
  sumTelescopingTerms,
];
const CHECK_DIGIT_COUNT = 8;
const GUARD_DIGIT_COUNT = 6;

function sumStandardParts(term: Expression, range: IndexRange): Derivation | null {
  return sumEachPart(splitIntoParts(term, range.index), range, (part) =>
    findFirstResult([...WHOLE_TERM_METHODS, sumRationalSeries], (applyMethod) => applyMethod(part, range)),
  );
}

function splitRationalFactor(term: Expression, index: string): Expression | null {
  const { ratio, remainder } = splitGeometricFactor(term, index);
  const fractions = compareModulusToOne(ratio) === 0 ? null : findPartialFractions(remainder, index);
  return fractions?.kind === 'sum' ? multiplyEachTerm(fractions, divideExpressions(term, remainder)) : null;
}

/** Sums a combination of standard series, such as 1/k^2+1/2^k, k^2/k! or x^k/(k*(k+1)). */
function sumCombination(term: Expression, range: IndexRange): Derivation | null {
  if (term.kind === 'sum') return sumStandardParts(term, range);
  const factorialForm = writeAsFactorialSum(term, range.index);
  const rewritten = factorialForm ?? splitRationalFactor(term, range.index);
  const derivation = rewritten && sumStandardParts(rewritten, range);
  if (rewritten === null || derivation === null) return null;
  const line = writePowersAsDivisors(createEquation(term, markChanged(rewritten)));
  // The line that splits the sum is left out, because its parts may start at different indexes.
  const steps = [
    createStep(factorialForm === null ? 'sumPartialFractions' : 'sumAsFactorials', line),
    ...derivation.steps.slice(-1),
  ];
  return { ...derivation, steps };
}

/** The CAS's closed form counts only when the numeric sum confirms it. Otherwise the numeric sum is the result. */
function sumNumerically(term: Expression, range: IndexRange, { precision }: ComputeContext): Derivation | null {
  const estimate = estimateSum(term, range, precision + GUARD_DIGIT_COUNT);
  if (estimate === null) return null;
  const closedForm = findIterationWithCas('Sum', term, range);
  if (closedForm === null || areProvenDifferent(closedForm, estimate)) return { result: estimate, steps: [] };
  return { result: closedForm, steps: [createStep('knownSeries', createSumEquation(term, range, closedForm))] };
}

function checkClosedForm(term: Expression, range: IndexRange, derivation: Derivation): Derivation {
  const estimate = extrapolateSum(term, range, CHECK_DIGIT_COUNT);
  if (estimate !== null && areProvenDifferent(derivation.result, estimate)) throw new UnsolvedError('sumUnsolved');
  return derivation;
}

/** True when no value of the unknown meets the conditions for convergence, as for the ratio x^2+2. */
function hasImpossibleConditions({ notes = [] }: Derivation, context: ComputeContext): boolean {
  const conditions = notes.flatMap(listAssumedConditions);
  const variables = getFreeVariables(createList(conditions));
  if (variables.length !== 1) return false;
  const answer = recoverFromMathError(
    () =>
      deriveInequalitySolutions({ kind: 'logic', operator: 'and', operands: conditions }, variables[0], context).result,
  );
  return answer?.kind === 'verdict' && answer.verdict === 'noSolution';
}

export function deriveInfiniteSum(
  writtenTerm: Expression,
  range: IndexRange,
  context: ComputeContext,
): Derivation<Answer> {
  const term = extractConstantSigns(rewritePiMultiples(writtenTerm, range.index), range.index);
  const derivation = deriveSeries(term, range, context);
  if (areIdentical(term, writtenTerm)) return derivation;
  const step = createStep('rewriteForIntegers', createEquation(writtenTerm, markChanged(term)), {
    parameters: { variable: range.index },
  });
  return prependStep(step, derivation);
}

function deriveSeries(term: Expression, range: IndexRange, context: ComputeContext): Derivation<Answer> {
  const closedForm = findFirstResult([...WHOLE_TERM_METHODS, sumCombination], (applyMethod) =>
    applyMethod(term, range),
  );
  if (closedForm !== null && !hasImpossibleConditions(closedForm, context)) {
    return getInfinitySign(closedForm.result) === 0
      ? createValueAnswer(checkClosedForm(term, range, closedForm))
      : createVerdictAnswer('diverges', closedForm.steps);
  }

  const convergence = testConvergence(term, range);
  if (convergence === null) throw new UnsolvedError('convergenceUnknown');
  if (!convergence.result) return createVerdictAnswer('diverges', convergence.steps);
  const rationalSum = sumRationalSeries(term, range);
  const derivation =
    rationalSum === null ? sumNumerically(term, range, context) : checkClosedForm(term, range, rationalSum);
  if (derivation === null) throw new UnsummedSeriesError(convergence.steps);
  return createValueAnswer({ result: derivation.result, steps: [...convergence.steps, ...derivation.steps] });
}
