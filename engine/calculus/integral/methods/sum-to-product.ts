import { mapSumFactors } from '@/engine/algebra/product-form';
import { readCircularTerms } from '@/engine/algebra/trigonometry/circular-terms';
import { CIRCULAR_RATIOS, listAngles } from '@/engine/algebra/trigonometry/sine-cosine';
import { convertPairToProduct } from '@/engine/algebra/trigonometry/sum-to-product';
import type { Derivation } from '@/engine/derivation/types';

import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Writes sums of two sines or of two cosines as products, where that cancels all angles but one. */
export function integrateBySumToProduct(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const rewritten = mapSumFactors(integrand, (sum) => {
    const terms = readCircularTerms(sum, variable);
    return (terms?.length === 2 ? convertPairToProduct(terms[0], terms[1]) : null) ?? sum;
  });
  return listAngles(rewritten, variable, CIRCULAR_RATIOS).length === 1
    ? continueWithRewrite(problem, 'integralSumToProduct', rewritten)
    : null;
}
