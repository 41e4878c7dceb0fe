import { evaluateExact } from '@/engine/algebra/exact-value';
import { collectByDependentPart } from '@/engine/algebra/like-terms';
import { isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { reduceFactorials } from '@/engine/calculus/factorials';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { prependStep } from '@/engine/calculus/steps';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createEquation,
  createNumber,
  createSum,
  INFINITY,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getTerms, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { splitConstantTerm } from '@/engine/expression/split';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { formatMathText } from '@/engine/format/latex';
import type { MathText } from '@/engine/protocol';
import type { RuleId } from '@/engine/wording/index';

import { writeAsFactorialSum } from '../factorial-terms';
import { createLastIndex, isInfiniteRange, shiftIndex } from '../index-range';
import { factorQuotient, findPartialFractions } from '../rational-terms';
import { createSumEquation } from '../steps';
import type { IndexRange } from '../types';

const MAX_SHIFT = 12;

/** Makes the shift (k+1)^2-k identical to k^2+k+1. */
function expandPolynomials(expression: Expression, index: string): Expression {
  return rewriteBottomUp(expression, (node) =>
    node.kind === 'sum' && isPolynomialIn(node, index) ? expandExpression(node) : null,
  );
}

/** Returns F with `term` = F(k+1) - F(k), when the parts of `term` are shifts of each other that cancel. */
export function findTelescopingForm(term: Expression, index: string): Expression | null {
  const parts = collectByDependentPart(expandPolynomials(evaluateExact(term), index), index);
  for (let shift = 1; shift <= MAX_SHIFT && parts.length > 1; shift += 1) {
    for (const earlierPart of parts) {
      const shifted = expandPolynomials(shiftIndex(earlierPart.dependent, index, shift), index);
      const laterPart = parts.find((part) => part !== earlierPart && areIdentical(part.dependent, shifted));
      if (laterPart === undefined) continue;
      // c*f(k+s) is c*f(k) plus the difference of c*(f(k) + … + f(k+s-1)), which leaves one part fewer.
      const earlierTerm = multiplyExpressions(laterPart.constant, earlierPart.dependent);
      const otherTerms = parts
        .filter((part) => part !== laterPart)
        .map(({ constant, dependent }) => multiplyExpressions(constant, dependent));
      const remainder = findTelescopingForm(addExpressions(earlierTerm, ...otherTerms), index);
      return (
        remainder &&
        addExpressions(
          remainder,
          ...Array.from({ length: shift }, (_, offset) => shiftIndex(earlierTerm, index, offset)),
        )
      );
    }
  }
  return parts.length === 0 ? ZERO : null;
}

function splitLogarithms(term: Expression): Expression {
  return rewriteBottomUp(term, (node) =>
    isCallTo(node, 'ln', 'log')
      ? addExpressions(
          ...factorQuotient(node.args[0]).map(({ factor, multiplicity }) =>
            multiplyExpressions(createNumber(multiplicity), createCall(node.name, factor, ...node.args.slice(1))),
          ),
        )
      : null,
  );
}

/** 1/(a+b) = (a-b)/(a^2-b^2) */
function rationalizeDenominators(term: Expression): Expression {
  const rationalized = rewriteBottomUp(term, (node) => {
    if (
      node.kind !== 'power' ||
      !equalsNumber(node.exponent, -1) ||
      node.base.kind !== 'sum' ||
      node.base.terms.length !== 2
    )
      return null;
    const conjugate = subtractExpressions(node.base.terms[0], node.base.terms[1]);
    return divideExpressions(conjugate, expandExpression(multiplyExpressions(conjugate, node.base)));
  });
  return expandExpression(rationalized);
}

const REWRITES: readonly { ruleId: RuleId; rewriteTerm(term: Expression, index: string): Expression | null }[] = [
  { ruleId: 'sumSplitLogarithms', rewriteTerm: splitLogarithms },
  { ruleId: 'sumPartialFractions', rewriteTerm: findPartialFractions },
  { ruleId: 'sumAsFactorials', rewriteTerm: writeAsFactorialSum },
  { ruleId: 'sumRationalize', rewriteTerm: rationalizeDenominators },
];

function writeBracketedTerms(term: Expression, { index, lowerBound, upperBound }: IndexRange): MathText {
  const [first, second, last] = [lowerBound, addExpressions(lowerBound, ONE), upperBound].map((value) =>
    formatMathText(createSum(...getTerms(term).map((part) => substituteVariable(part, index, value)))),
  );
  return {
    text: `(${first.text})+(${second.text})+…+(${last.text})`,
    latex: String.raw`\left(${first.latex}\right)+\left(${second.latex}\right)+\cdots+\left(${last.latex}\right)`,
  };
}

function cancelInnerTerms(term: Expression, range: IndexRange): Derivation | null {
  const antidifference = findTelescopingForm(term, range.index);
  if (antidifference === null) return null;
  const lastIndex = createLastIndex(term, range);
  const upperBound = isInfiniteRange(range) ? lastIndex : range.upperBound;
  const [lowerValue, upperValue] = [range.lowerBound, addExpressions(upperBound, ONE)].map((value) =>
    substituteVariable(antidifference, range.index, value),
  );
  const partialSum = evaluateExact(createDifference(upperValue, reduceFactorials(lowerValue)));
  if (partialSum.kind === 'undefined') return null;
  const { constant, dependent } = splitConstantTerm(partialSum, getFreeVariables(upperBound)[0] ?? range.index);
  const writtenSum =
    equalsNumber(constant, 0) || equalsNumber(dependent, 0) || hasNegativeCoefficient(constant)
      ? partialSum
      : createSum(...getTerms(constant), ...getTerms(dependent));
  const steps = [
    createStep('writeOutTerms', [writeBracketedTerms(term, { ...range, upperBound })]),
    createStep('telescopingSum', createSumEquation(term, { ...range, upperBound }, writtenSum)),
  ];
  if (!isInfiniteRange(range)) return { result: partialSum, steps };
  const result = findLimit(partialSum, lastIndex.name, INFINITY, -1);
  if (result === null || result.kind === 'undefined') return null;
  return {
    result,
    steps: [
      ...steps,
      createStep(
        'limitOfPartialSums',
        createEquation(createCall('limit', writtenSum, lastIndex, INFINITY, ZERO), markChanged(result)),
      ),
    ],
  };
}

/** The result is `inf` or `-inf` when the partial sums are unbounded. */
export function sumTelescopingTerms(term: Expression, range: IndexRange): Derivation | null {
  const asWritten = cancelInnerTerms(term, range);
  if (asWritten !== null) return asWritten;
  return findFirstResult(REWRITES, ({ ruleId, rewriteTerm }) => {
    const rewritten = rewriteTerm(term, range.index);
    if (rewritten === null || areIdentical(rewritten, term)) return null;
    const derivation = cancelInnerTerms(rewritten, range);
    return derivation && prependStep(createStep(ruleId, createEquation(term, markChanged(rewritten))), derivation);
  });
}
