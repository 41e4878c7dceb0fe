import { evaluateExact } from '@/engine/algebra/exact-value';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createCall, createQuotient, NEGATIVE_ONE, ONE, ONE_HALF, TWO } from '@/engine/expression/create';
import { equalsNumber, getFactors, hasNegativeCoefficient, isCallTo, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression, NumberNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import { replaceEquivalentFactors } from '../equivalent-factors';
import { continueWithRewrite, createLimitEquation } from '../steps';
import type { LimitSearch } from '../types';

interface StandardForm {
  ruleId: RuleId;
  /** The form applies when this tends to 0. */
  infinitesimal: Expression;
  equivalent: Expression;
}

/** Matches `c*(1-cos(u))` and `c*(1-a^u)`. */
function matchDifferenceFromOne(factor: Expression, variable: string): StandardForm | null {
  if (factor.kind !== 'sum' || factor.terms.length !== 2) return null;
  const scale = factor.terms.find((term) => !containsVariable(term, variable)) ?? factor.terms[1];
  const subtrahend = negateExpression(divideExpressions(subtractExpressions(factor, scale), scale));
  if (isCallTo(subtrahend, 'cos')) {
    const [angle] = subtrahend.args;
    return {
      ruleId: 'standardLimitOfCosine',
      infinitesimal: angle,
      equivalent: multiplyExpressions(scale, ONE_HALF, raiseToPower(angle, TWO)),
    };
  }
  const powers = getFactors(subtrahend).map(splitPower);
  if (!powers.some(({ exponent }) => containsVariable(exponent, variable)) || hasNegativeCoefficient(subtrahend))
    return null;
  const logarithm = addExpressions(
    ...powers.map(({ base, exponent }) => multiplyExpressions(exponent, evaluateExact(createCall('ln', base)))),
  );
  return {
    ruleId: 'standardLimitOfExponential',
    infinitesimal: logarithm,
    equivalent: multiplyExpressions(NEGATIVE_ONE, scale, logarithm),
  };
}

function matchStandardForm(factor: Expression, variable: string): StandardForm | null {
  if (isCallTo(factor, 'sin', 'tan', 'asin', 'atan', 'sinh', 'tanh', 'asinh', 'atanh')) {
    return {
      ruleId: factor.name === 'sin' ? 'standardLimitOfSine' : 'standardLimit',
      infinitesimal: factor.args[0],
      equivalent: factor.args[0],
    };
  }
  if (!isCallTo(factor, 'ln')) return matchDifferenceFromOne(factor, variable);
  const distanceFromOne = subtractExpressions(factor.args[0], ONE);
  return { ruleId: 'standardLimitOfLogarithm', infinitesimal: distanceFromOne, equivalent: distanceFromOne };
}

function getStandardValue(ruleId: RuleId): NumberNode {
  return ruleId === 'standardLimitOfCosine' ? ONE_HALF : ONE;
}

/** Replaces factors such as sin(u) with u, because sin(u)/u tends to 1 as u tends to 0. */
export function applyStandardLimits(expression: Expression, search: LimitSearch): Derivation | null {
  const standardSteps: DerivationStep[] = [];
  const rewritten = replaceEquivalentFactors(expression, search, (factor) => {
    const form = matchStandardForm(factor, search.approach.variable);
    if (form === null || !equalsNumber(search.findValue(form.infinitesimal) ?? ONE, 0)) return null;
    const value = getStandardValue(form.ruleId);
    const quotient = createQuotient(factor, divideExpressions(form.equivalent, value));
    standardSteps.push(createStep(form.ruleId, createLimitEquation(quotient, search.approach, value)));
    return form.equivalent;
  });
  if (standardSteps.length === 0) return null;
  const remainder = continueWithRewrite(expression, search, { ruleId: 'limitReplaceEquivalent', rewritten });
  if (remainder === null) return null;
  const isStandardLimitItself =
    standardSteps.length === 1 &&
    remainder.steps.length === 1 &&
    equalsNumber(remainder.result, getStandardValue(standardSteps[0].ruleId).value);
  return { ...remainder, steps: isStandardLimitItself ? standardSteps : [...standardSteps, ...remainder.steps] };
}
