import { collectByDependentPart } from '@/engine/algebra/like-terms';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createNumber, markChanged, ONE } from '@/engine/expression/create';
import {
  getFactors,
  getInfinitySign,
  getTerms,
  isCallTo,
  isConstantNamed,
  splitCoefficient,
  splitPower,
} from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import { findEventualSign } from '../eventual-sign';
import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';
import { findDominantTerm } from './dominant-terms';

/** a*ln(u) - b*ln(v) = ln(u^a/v^b), for the form ∞ - ∞. */
export function combineLogarithms(expression: Expression, search: LimitSearch): Derivation | null {
  if (expression.kind !== 'sum') return null;
  const powers = expression.terms
    .map(splitCoefficient)
    .map(({ coefficient, rest }) =>
      isCallTo(rest, 'ln') ? raiseToPower(rest.args[0], createNumber(coefficient)) : null,
    );
  if (!powers.every((power) => power !== null)) return null;
  return continueWithRewrite(expression, search, {
    ruleId: 'limitCombineLogarithms',
    rewritten: markChanged(createCall('ln', multiplyExpressions(...powers))),
  });
}

/** Returns ln(abs(argument)) with each unbounded part as a term of its own: ln(x+1) is ln(x) + ln(1+1/x). */
function splitLogarithm(argument: Expression, search: LimitSearch): Expression | null {
  if (isConstantNamed(argument, 'e')) return ONE;
  if (argument.kind === 'product' || argument.kind === 'power') {
    const terms = getFactors(argument)
      .map(splitPower)
      .map(({ base, exponent }) => {
        const logarithm = splitLogarithm(base, search);
        return logarithm && multiplyExpressions(exponent, logarithm);
      });
    return terms.every((term) => term !== null) ? addExpressions(...terms) : null;
  }
  const sign = findEventualSign(argument, search);
  if (!sign) return null;
  const logarithm = createCall('ln', sign > 0 ? argument : negateExpression(argument));
  const dominantTerm =
    getInfinitySign(search.findValue(logarithm) ?? ONE) === 0 ? null : findDominantTerm(argument, search);
  const dominantLogarithm = dominantTerm && splitLogarithm(dominantTerm, search);
  if (dominantTerm === null || dominantLogarithm === null) return logarithm;
  return addExpressions(
    dominantLogarithm,
    createCall('ln', addExpressions(...getTerms(argument).map((term) => divideExpressions(term, dominantTerm)))),
  );
}

/** Expands products and unbounded logarithms, so that the unbounded terms of ∞ - ∞ cancel. */
export function expandAndCollect(expression: Expression, search: LimitSearch): Derivation | null {
  const withSplitLogarithms = rewriteBottomUp(expression, (node) =>
    isCallTo(node, 'ln') && getInfinitySign(search.findValue(node) ?? ONE) !== 0
      ? splitLogarithm(node.args[0], search)
      : null,
  );
  if (expression.kind !== 'sum' && withSplitLogarithms === expression) return null;
  const terms = collectByDependentPart(
    expression.kind === 'sum' ? expandExpression(withSplitLogarithms) : withSplitLogarithms,
    search.approach.variable,
  );
  const rewritten = addExpressions(...terms.map(({ constant, dependent }) => multiplyExpressions(constant, dependent)));
  return continueWithRewrite(expression, search, { ruleId: 'limitExpand', rewritten: markChanged(rewritten) });
}
