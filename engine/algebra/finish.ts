/** The checks, notes and layout that every algebra result gets before it is shown. */
import type Fraction from 'fraction.js';

import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, Note } from '@/engine/derivation/types';
import { createLogic, createNumber, createRelation, createSymbol, ZERO } from '@/engine/expression/create';
import {
  containsConstant,
  getFactors,
  getInteger,
  hasNegativeCoefficient,
  isCallTo,
  splitPower,
} from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { areIdentical, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { isZeroValue } from '@/engine/numeric/sign';
import { collectDomainConditions } from '@/engine/verify/domain';
import { verifyEquivalence } from '@/engine/verify/equivalence';
import type { RuleId } from '@/engine/wording';

import { evaluateExact } from './exact-value';
import { hasSymbolicDenominator, isNumericConstant, isRationalFunction } from './expression-kinds';
import { combineIfSmall } from './forms/rational-forms';
import { isExpanded } from './polynomial/expand';
import { findRationalZeros } from './polynomial/factor';
import { removeRepeatedLines } from './steps/repeated-lines';
import { nameSimplifySteps } from './steps/rule-names';

/** Alone, a step with one of these rules only restates the answer. */
const RESTATING_RULES: readonly RuleId[] = [
  'simplify',
  'addNumbers',
  'subtractNumbers',
  'addAndSubtractNumbers',
  'multiplyNumbers',
  'divideNumbers',
  'evaluatePower',
  'takeExactRoot',
  'multiplyOutPower',
  'multiplyOutBrackets',
  'splitIntoIrreducibleFactors',
  'useKnownValue',
  'findNoValue',
];

function requireDecided(node: Expression): void {
  if (!isNumericConstant(node)) return;
  if (isCallTo(node, 'floor', 'ceil', 'round', 'sign', 'min', 'max')) {
    if (node.name === 'round' && getInteger(node.args[1] ?? ZERO) === null)
      throw new MathError('wholeDigitCountExpected');
    if (node.args.some((argument) => containsConstant(argument, 'i')))
      throw new MathError('realNumbersExpected', { name: node.name });
    throw new UnsolvedError('undecidable');
  }
  if (
    node.kind === 'power' &&
    node.base.kind === 'sum' &&
    hasNegativeCoefficient(node.exponent) &&
    isZeroValue(node.base) === null
  )
    throw new UnsolvedError('undecidable');
}

function listRationalPoles(expression: Expression, variable: string): Fraction[] {
  return collectDomainConditions(expression).flatMap(({ operator, left }) => {
    const denominator = evaluateExact(left);
    if (operator !== '≠' || !isRationalFunction(denominator)) return [];
    const factors = getFactors(splitQuotient(combineIfSmall(denominator)).numerator).map(
      (factor) => splitPower(factor).base,
    );
    return factors.filter(isExpanded).flatMap((factor) => findRationalZeros(factor, variable));
  });
}

/** Names the rational values at which `raw` divides by zero and `result` no longer does. */
function listExclusionNotes(raw: Expression, result: Expression): Note[] {
  const variables = getFreeVariables(raw);
  if (variables.length !== 1 || !hasSymbolicDenominator(raw)) return [];
  const [variable] = variables;
  const remainingPoles = listRationalPoles(result, variable);
  const poles = listRationalPoles(raw, variable).sort((left, right) => left.compare(right));
  const conditions = poles
    .filter((pole, index) => ![...remainingPoles, ...poles.slice(0, index)].some((other) => other.equals(pole)))
    .map((pole) => createRelation(createSymbol(variable), '≠', createNumber(pole)));
  return conditions.length === 0
    ? []
    : [{ code: 'cancelledPoles', parameters: { conditions: createLogic('and', conditions) } }];
}

/** Verifies the result of `derivation` against the input `raw`, and removes the steps that teach nothing. */
export function finishDerivation(raw: Expression, { result, steps, notes = [] }: Derivation): Derivation {
  const distinctSteps = nameSimplifySteps(raw, removeRepeatedLines(raw, steps));
  const shownSteps =
    distinctSteps.length === 1 && RESTATING_RULES.includes(distinctSteps[0].ruleId) ? [] : distinctSteps;
  if (result.kind === 'undefined') return { result, steps: shownSteps };
  listSubexpressions(result).forEach(requireDecided);
  const needsVerification = !areIdentical(result, normalizeExpression(raw)) && !containsConstant(raw, 'inf');
  if (needsVerification && verifyEquivalence(raw, result) === 'refuted') throw new UnsolvedError('unsolved');
  return { result, steps: shownSteps, notes: [...notes, ...listExclusionNotes(raw, result)] };
}
