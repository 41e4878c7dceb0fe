import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createPower, createProduct, createSymbol, markChanged } from '@/engine/expression/create';
import { equalsNumber, getFactors } from '@/engine/expression/inspect';
import { divideExpressions, normalizeExpression } from '@/engine/expression/normal-form';
import { getStructuralKey } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { extractCommonFactor } from '../common-factor';
import { findLinearZero } from '../polynomial/coefficients';
import { expandExpression, isExpanded } from '../polynomial/expand';
import { factorToProduct } from '../polynomial/factor';
import { listSumFactors } from '../product-form';
import { startDerivation } from '../steps/derivation';
import { removeRepeatedLines } from '../steps/repeated-lines';
import { createRewrite, type Rewrite } from '../steps/rewrite';

import { FACTORING_PATTERNS } from './patterns';

const MAX_PATTERN_COUNT = 24;

/** Explains the library's factors where no pattern applies: by a rational zero, or else as they are. */
function explainLibraryFactors(sum: SumNode, product: Expression): Rewrite[] {
  const variables = getFreeVariables(sum);
  for (const factor of variables.length === 1 ? listSumFactors(product) : []) {
    const zero = findLinearZero(factor, variables[0]);
    if (zero === null) continue;
    const quotient = expandExpression(divideExpressions(product, factor));
    const parameters = { zero: createEquation(createSymbol(variables[0]), zero), factor };
    return [createRewrite('useFactorTheorem', createProduct(factor, quotient), parameters)];
  }
  return [createRewrite('splitIntoIrreducibleFactors', product)];
}

/** Returns the lines of the next factoring of `sum`, or null when it does not factor. */
function explainNextFactoring(sum: SumNode): Rewrite[] | null {
  const { commonFactor, cofactor } = extractCommonFactor(sum.terms);
  const commonFactorRuleId = equalsNumber(commonFactor, -1) ? 'takeOutMinusSign' : 'takeOutCommonFactor';
  if (!equalsNumber(commonFactor, 1)) return [createRewrite(commonFactorRuleId, createProduct(commonFactor, cofactor))];
  const patternRewrites = findFirstResult(FACTORING_PATTERNS, (applyPattern) => applyPattern(sum));
  if (patternRewrites !== null) return patternRewrites;
  if (!isExpanded(sum)) return [createRewrite('expandAndCollect', expandExpression(sum))];
  const product = factorToProduct(sum);
  return product.kind === 'sum' ? null : explainLibraryFactors(sum, product);
}

function replaceSumFactor(product: Expression, sum: SumNode, replacement: Expression): Expression {
  const factors = getFactors(product).map((factor) => {
    if (factor === sum) return replacement;
    return factor.kind === 'power' && factor.base === sum ? createPower(replacement, factor.exponent) : factor;
  });
  return createProduct(...factors);
}

/**
 * Factors a polynomial, or a quotient of polynomials, in normal form over the rationals. The result has the factors of
 * `factorToProduct`, and each line of the steps is a form of the whole expression.
 */
export function deriveFactorization(polynomial: Expression): Derivation {
  const steps: DerivationStep[] = [];
  const finishedKeys = new Set<string>();
  let product = polynomial;
  let patternCount = 0;
  while (patternCount < MAX_PATTERN_COUNT) {
    const sum = listSumFactors(product).find((factor) => !finishedKeys.has(getStructuralKey(factor)));
    if (sum === undefined) return { result: product, steps: removeRepeatedLines(polynomial, steps) };
    const rewrites = explainNextFactoring(sum);
    if (rewrites === null) {
      finishedKeys.add(getStructuralKey(sum));
      continue;
    }
    for (const { ruleId, expression, parameters } of rewrites)
      steps.push(createStep(ruleId, replaceSumFactor(product, sum, markChanged(expression)), { parameters }));
    product = normalizeExpression(replaceSumFactor(product, sum, rewrites[rewrites.length - 1].expression));
    patternCount += 1;
  }
  return startDerivation(factorToProduct(product));
}
