/** The standard factoring patterns. Each takes a sum with no common factor, and returns its rewrites or null. */
import { findFirstResult } from '@/engine/derivation/attempt';
import { listPairs, removeItem } from '@/engine/expression/arrays';
import {
  createDifference,
  createNumber,
  createPower,
  createProduct,
  createSum,
  NEGATIVE_ONE,
  THREE,
  TWO,
} from '@/engine/expression/create';
import {
  equalsNumber,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  splitCoefficient,
  splitPower,
} from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  normalizeExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { findRationalRoot } from '@/engine/expression/rational';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';

import { extractCommonFactor } from '../common-factor';
import { expandExpression, isExpanded } from '../polynomial/expand';
import { createRewrite, type Rewrite } from '../steps/rewrite';

/** Returns the term whose `index`-th power is `term`, or null when it would need a radical. */
function findTermRoot(term: Expression, index: bigint): Expression | null {
  const { coefficient, rest } = splitCoefficient(term);
  const coefficientRoot = findRationalRoot(coefficient.abs(), index);
  if (coefficientRoot === null || (coefficient.lt(0) && index % 2n === 0n)) return null;
  const powers = equalsNumber(rest, 1) ? [] : getFactors(rest).map(splitPower);
  if (powers.some(({ exponent }) => splitCoefficient(exponent).coefficient.div(index).d !== 1n)) return null;
  return multiplyExpressions(
    createNumber(coefficientRoot.mul(coefficient.s)),
    ...powers.map(({ base, exponent }) => raiseToPower(base, divideExpressions(exponent, createNumber(index)))),
  );
}

function factorDifferenceOfSquares({ terms }: SumNode): Rewrite[] | null {
  if (terms.length !== 2) return null;
  const [minuend, negativeTerm] = hasNegativeCoefficient(terms[0]) ? [terms[1], terms[0]] : terms;
  const [first, second] = [findTermRoot(minuend, 2n), findTermRoot(negateExpression(negativeTerm), 2n)];
  if (first === null || second === null) return null;
  const squares = createRewrite(
    'writeTermsAsSquares',
    createDifference(createPower(first, TWO), createPower(second, TWO)),
  );
  const sum = addExpressions(first, second);
  const product = createProduct(subtractExpressions(first, second), sum);
  const hasLikeTerms = getTerms(sum).length < [first, second].flatMap((root) => getTerms(addExpressions(root))).length;
  if (!hasLikeTerms) return [squares, createRewrite('factorDifferenceOfSquares', product)];
  return [
    squares,
    createRewrite(
      'factorDifferenceOfSquares',
      createProduct(createDifference(first, second), createSum(first, second)),
    ),
    createRewrite('addLikeTerms', product),
  ];
}

function factorCubes({ terms }: SumNode): Rewrite[] | null {
  if (terms.length !== 2) return null;
  const [first, second] = terms.map((term) => findTermRoot(term, 3n));
  if (first === null || second === null) return null;
  const isDifference = hasNegativeCoefficient(second);
  const cubes = isDifference
    ? createDifference(createPower(first, THREE), createPower(negateExpression(second), THREE))
    : createSum(createPower(first, THREE), createPower(second, THREE));
  const trinomial = addExpressions(
    raiseToPower(first, TWO),
    multiplyExpressions(NEGATIVE_ONE, first, second),
    raiseToPower(second, TWO),
  );
  return [
    createRewrite('writeTermsAsCubes', cubes),
    createRewrite(
      isDifference ? 'factorDifferenceOfCubes' : 'factorSumOfCubes',
      createProduct(addExpressions(first, second), trinomial),
    ),
  ];
}

/** Returns (a+b)^exponent when that is the sum of `terms`. */
function findBinomialPower(terms: readonly Expression[], exponent: bigint): Expression | null {
  if (terms.length !== Number(exponent) + 1) return null;
  const roots = terms.map((term) => findTermRoot(term, exponent)).filter((root) => root !== null);
  const binomials = listPairs(roots).flatMap((pair) => [addExpressions(...pair), subtractExpressions(...pair)]);
  const expansion = expandExpression(addExpressions(...terms));
  const powers = binomials.map((binomial) => raiseToPower(binomial, createNumber(exponent)));
  return powers.find((power) => areIdentical(expandExpression(power), expansion)) ?? null;
}

function factorPerfectPower({ terms }: SumNode): Rewrite[] | null {
  const power = findBinomialPower(terms, 2n) ?? findBinomialPower(terms, 3n);
  return power && [createRewrite(terms.length === 3 ? 'factorPerfectSquare' : 'factorPerfectCube', power)];
}

function factorPairs(firstPair: readonly Expression[], secondPair: readonly Expression[]): Rewrite[] | null {
  const groups = [firstPair, secondPair].map(extractCommonFactor);
  const [{ cofactor }] = groups;
  if (!areIdentical(cofactor, groups[1].cofactor)) return null;
  const commonFactors = groups.map((group) => group.commonFactor);
  return [
    createRewrite('factorEachGroup', createSum(...commonFactors.map((factor) => createProduct(factor, cofactor)))),
    createRewrite('takeOutCommonBracket', createProduct(addExpressions(...commonFactors), cofactor)),
  ];
}

/** Factors a*u^2+b*u*v+c*v^2 with the two numbers whose product is a*c and whose sum is b. */
function factorTrinomial({ terms }: SumNode): Rewrite[] | null {
  if (terms.length !== 3) return null;
  const [first, middle, last] = terms.map(splitCoefficient);
  if (!areIdentical(multiplyExpressions(first.rest, last.rest), raiseToPower(middle.rest, TWO))) return null;
  const product = first.coefficient.mul(last.coefficient);
  const discriminant = middle.coefficient.mul(middle.coefficient).sub(product.mul(4));
  const root = discriminant.gt(0) ? findRationalRoot(discriminant, 2n) : null;
  if (root === null) return null;

  const numbers = [root.neg(), root].map((offset) => createNumber(middle.coefficient.add(offset).div(2)));
  const middleTerms = numbers.map((number) => multiplyExpressions(number, middle.rest));
  const grouping = factorPairs([terms[0], middleTerms[0]], [middleTerms[1], terms[2]]);
  if (grouping === null) return null;
  const parameters = {
    first: numbers[0],
    second: numbers[1],
    product: createNumber(product),
    sum: createNumber(middle.coefficient),
  };
  return first.coefficient.equals(1)
    ? [createRewrite('factorTrinomial', normalizeExpression(grouping[1].expression), parameters)]
    : [createRewrite('splitMiddleTerm', createSum(terms[0], ...middleTerms, terms[2]), parameters), ...grouping];
}

function factorByGrouping({ terms }: SumNode): Rewrite[] | null {
  if (terms.length !== 4) return null;
  const [first, ...others] = terms;
  return findFirstResult(others.keys(), (index) => factorPairs([first, others[index]], removeItem(others, index)));
}

/** Factors a^2+2*a*b+b^2-c^2. */
function factorGroupedSquare({ terms }: SumNode): Rewrite[] | null {
  if (terms.length !== 4) return null;
  return findFirstResult(terms.entries(), ([index, term]) => {
    const square = hasNegativeCoefficient(term) ? findBinomialPower(removeItem(terms, index), 2n) : null;
    if (square === null) return null;
    const rewrites = factorDifferenceOfSquares({ kind: 'sum', terms: [square, term] });
    return rewrites && [createRewrite('factorPerfectSquare', createSum(square, term)), ...rewrites];
  });
}

/** Factors a^4+k*a^2*b^2+b^4, where `k` may be 0, as (a^2±b^2)^2 minus a square. */
function factorByCompletingSquare(sum: SumNode): Rewrite[] | null {
  if (sum.terms.length > 3 || !isExpanded(sum)) return null;
  const [first, last] = [sum.terms[0], sum.terms[sum.terms.length - 1]].map((term) => findTermRoot(term, 2n));
  if (first === null || last === null) return null;
  return findFirstResult([addExpressions(first, last), subtractExpressions(first, last)], (binomial) => {
    const square = raiseToPower(binomial, TWO);
    const remainder = subtractExpressions(sum, expandExpression(square));
    const rewrites = factorDifferenceOfSquares({ kind: 'sum', terms: [square, remainder] });
    return rewrites && [createRewrite('addAndSubtractMiddleTerm', createSum(square, remainder)), ...rewrites];
  });
}

export const FACTORING_PATTERNS = [
  factorDifferenceOfSquares,
  factorCubes,
  factorPerfectPower,
  factorTrinomial,
  factorByGrouping,
  factorGroupedSquare,
  factorByCompletingSquare,
];
