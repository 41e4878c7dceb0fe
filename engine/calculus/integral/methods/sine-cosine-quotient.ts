import { CIRCULAR_RATIOS, createSineCosine } from '@/engine/algebra/trigonometry/sine-cosine';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import type { Derivation } from '@/engine/derivation/types';
import { createSymbol, TWO } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { splitConstantFactor, splitQuotient } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Returns `[a, b]` for `a*sin(x)+b*cos(x)`, or null for any other expression. */
function readAmplitudes(expression: Expression, variable: string): Expression[] | null {
  const sinusoids = Object.values(createSineCosine(createSymbol(variable), CIRCULAR_RATIOS));
  const terms = getTerms(expression).map((term) => splitConstantFactor(term, variable));
  if (!terms.every(({ dependent }) => sinusoids.some((sinusoid) => areIdentical(sinusoid, dependent)))) return null;
  return sinusoids.map((sinusoid) =>
    addExpressions(
      ...terms.filter(({ dependent }) => areIdentical(sinusoid, dependent)).map(({ constant }) => constant),
    ),
  );
}

/** Integrates `(a*sin(x)+b*cos(x))/D` for `D = c*sin(x)+d*cos(x)` by writing the numerator as `A*D+B*D'`. */
export function integrateSineCosineQuotient(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const { numerator, denominator } = splitQuotient(integrand);
  const [numeratorAmplitudes, denominatorAmplitudes] = [
    readAmplitudes(numerator, variable),
    readAmplitudes(denominator, variable),
  ];
  if (numeratorAmplitudes === null || denominatorAmplitudes === null) return null;
  const [[a, b], [c, d]] = [numeratorAmplitudes, denominatorAmplitudes];
  const scale = invertExpression(addExpressions(raiseToPower(c, TWO), raiseToPower(d, TWO)));
  const logarithmicDerivative = divideExpressions(differentiateExpression(denominator, variable), denominator);
  const split = addExpressions(
    multiplyExpressions(scale, addExpressions(multiplyExpressions(a, c), multiplyExpressions(b, d))),
    multiplyExpressions(
      scale,
      subtractExpressions(multiplyExpressions(b, c), multiplyExpressions(a, d)),
      logarithmicDerivative,
    ),
  );
  return continueWithRewrite(problem, 'integralSplitNumerator', split);
}
