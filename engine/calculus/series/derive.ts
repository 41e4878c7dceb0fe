import { deriveFactored } from '@/engine/algebra/derive';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { listSimplifySteps } from '@/engine/calculus/steps';
import { createStep, createValueAnswer } from '@/engine/derivation/create';
import { MathError, recoverFromMathError, UndefinedValueError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { createEquation, createNumber, markChanged, ZERO } from '@/engine/expression/create';
import { containsKind, getInfinitySign, getInteger, isCallTo } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { containsNode, countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { verifyEquivalence } from '@/engine/verify/equivalence';

import { deriveFiniteProduct } from './finite-product';
import { countTerms, isInfiniteRange } from './index-range';
import { deriveInfiniteProduct } from './infinite-product';
import { deriveInfiniteSum } from './infinite-sum';
import { applyBinomialTheorem } from './methods/binomial-theorem';
import { sumPowersAndGeometricTerms } from './methods/power-sums';
import { sumTelescopingTerms } from './methods/telescoping';
import { createIteration } from './steps';
import { evaluateTermByTerm } from './term-by-term';
import type { IndexRange, IteratedOperation, TermEvaluator } from './types';
import { canReachUndefinedTerm, hasUndefinedTerm, hasZeroFactor } from './undefined-terms';

/** Up to this many terms, a student writes them out. */
const MAX_SHORT_TERM_COUNT = 6n;
/** A nested operator's formula can fail at single indexes, so such terms are computed one by one up to this count. */
const MAX_NESTED_TERM_COUNT = 200n;
const CHECKED_TERM_COUNT = 4n;

function checkBounds({ index, lowerBound, upperBound }: IndexRange): void {
  const isValid = [lowerBound, upperBound].every((bound) =>
    hasFreeVariables(bound)
      ? !containsVariable(bound, index)
      : getInteger(bound) !== null || (bound === upperBound && getInfinitySign(bound) > 0),
  );
  if (!isValid || getInfinitySign(lowerBound) !== 0) throw new MathError('invalidSumBounds');
}

function findClosedForm(term: Expression, problem: IteratedOperation): Derivation | null {
  if (problem.operation === 'product') return deriveFiniteProduct(term, problem);
  return (
    sumPowersAndGeometricTerms(term, problem) ??
    applyBinomialTheorem(term, problem) ??
    sumTelescopingTerms(term, problem)
  );
}

/** Checks the same closed form, over the first few terms only, against those terms combined directly. */
function findVerifiedClosedForm(
  term: Expression,
  problem: IteratedOperation,
  evaluator: TermEvaluator,
): Derivation | null {
  const derivation = findClosedForm(term, problem);
  if (derivation === null) return null;
  const shortProblem = {
    ...problem,
    term,
    upperBound: addExpressions(problem.lowerBound, createNumber(CHECKED_TERM_COUNT - 1n)),
  };
  const shortForm = findClosedForm(term, shortProblem);
  const isRefuted =
    shortForm !== null &&
    verifyEquivalence(shortForm.result, evaluateTermByTerm(shortProblem, CHECKED_TERM_COUNT, evaluator).result) ===
      'refuted';
  return isRefuted || derivation.result.kind === 'undefined' ? null : derivation;
}

function deriveByFormula(problem: IteratedOperation, evaluator: TermEvaluator): Derivation<Answer> {
  const term = evaluator.evaluateOperand(problem.term);
  if (hasUndefinedTerm(problem, evaluator)) throw new UndefinedValueError();
  if (term.kind === 'list' || term.kind === 'set') throw new MathError('scalarExpected');
  if (problem.operation === 'product' && hasZeroFactor(problem, evaluator))
    return createValueAnswer({
      result: ZERO,
      steps: [
        createStep(
          'productWithZeroFactor',
          createEquation(createIteration('product', term, problem), markChanged(ZERO)),
        ),
      ],
    });
  if (canReachUndefinedTerm(problem, evaluator)) throw new UnsolvedError('laterTermUndefined');
  if (isInfiniteRange(problem))
    return problem.operation === 'sum'
      ? deriveInfiniteSum(term, problem, evaluator.context)
      : deriveInfiniteProduct(term, problem, evaluator.context);
  const derivation = findVerifiedClosedForm(term, problem, evaluator);
  if (derivation === null) throw new UnsolvedError(problem.operation === 'sum' ? 'sumUnsolved' : 'productUnsolved');
  return createValueAnswer(derivation);
}

/** Textbooks give such a closed form in factors, as in n(n+1)(2n+1)/6. */
function isRationalInUnknowns(value: Expression): boolean {
  return (
    hasFreeVariables(value) &&
    !containsNode(
      value,
      (node) => node.kind === 'call' || (node.kind === 'power' && getInteger(node.exponent) === null),
    )
  );
}

function selectShorterForm(value: Expression): Expression {
  const simplified = simplifyExpression(value);
  // Simplifying turns 2^(n+1) into 2*2^n, which saves one node and reads worse.
  const hasExponential = containsNode(value, (node) => node.kind === 'power' && hasFreeVariables(node.exponent));
  const isLonger = hasExponential && countNodes(simplified) + 1 >= countNodes(value);
  return writePowersAsDivisors(isLonger ? value : simplified);
}

function simplifyAnswer(derivation: Derivation<Answer>, { computeValue }: TermEvaluator): Derivation<Answer> {
  const { result: answer, steps } = derivation;
  if (answer.kind !== 'value' || containsKind(answer.value, 'approximation')) return derivation;
  const value = computeValue(answer.value);
  const result = isRationalInUnknowns(value) ? deriveFactored(value).result : selectShorterForm(value);
  return createValueAnswer({ ...derivation, result, steps: [...steps, ...listSimplifySteps(steps, result)] });
}

export function deriveIteratedOperation(problem: IteratedOperation, evaluator: TermEvaluator): Derivation<Answer> {
  checkBounds(problem);
  const termCount = getInteger(countTerms(problem));
  if (termCount === null) return simplifyAnswer(deriveByFormula(problem, evaluator), evaluator);
  const hasNestedOperator = containsNode(problem.term, (node) =>
    isCallTo(node, 'integrate', 'limit', 'sum', 'product', 'rank'),
  );
  const isShort =
    termCount <= (hasNestedOperator || problem.operation === 'product' ? MAX_NESTED_TERM_COUNT : MAX_SHORT_TERM_COUNT);
  const byFormula = isShort ? null : recoverFromMathError(() => deriveByFormula(problem, evaluator));
  return byFormula === null
    ? createValueAnswer(evaluateTermByTerm(problem, termCount, evaluator))
    : simplifyAnswer(byFormula, evaluator);
}
