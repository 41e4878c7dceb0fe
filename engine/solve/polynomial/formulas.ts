import { getCommonDenominator } from '@/engine/algebra/common-factor';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { buildPolynomial } from '@/engine/cas/coefficients';
import { createEquation, createList, createSymbol, ZERO } from '@/engine/expression/create';
import { containsConstant, containsKind, getTerms } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';

import { listAssumptions } from '../assumptions';
import { isIdenticallyZero } from '../decisions';
import { compareSolutionValues } from '../ordering';
import { moveTermsLeft } from '../prepare';
import { prependSteps, reduceToContradiction, reduceToEquation, reduceToValues } from '../reductions';
import { multiplySides } from '../relations';
import { recognizeRoot } from '../search/resolve-region';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction, SolveContext } from '../types';

import { applyCubicFormula } from './cubic';
import { approximatePolynomialRoots } from './numeric-roots';
import { applyQuadraticFormula } from './quadratic';
import { applyQuarticFormula } from './quartic';

function applyFormulaOfDegree(coefficients: readonly Expression[], context: SolveContext): Reduction | null {
  const degree = coefficients.length - 1;
  if (degree === 2) return applyQuadraticFormula(coefficients, context);
  if (containsKind(createList(coefficients), 'approximation')) return null;
  if (degree === 3 && context.allowsCubicFormula) return applyCubicFormula(coefficients, context);
  return degree === 4 ? applyQuarticFormula(coefficients, context) : null;
}

function findRootsNumerically(
  coefficients: readonly Expression[],
  { variable, domain }: SolveContext,
): Reduction | null {
  const expression = buildPolynomial(coefficients, variable);
  const roots = approximatePolynomialRoots(coefficients)
    ?.filter((root) => domain === 'complex' || !containsConstant(root, 'i'))
    .map((root) => recognizeRoot({ expression, variable }, root));
  if (roots === undefined) return null;
  return roots.length > 0
    ? reduceToValues('solveNumericPolynomial', createSymbol(variable), roots.sort(compareSolutionValues))
    : reduceToContradiction('solveNoRealRoots', createEquation(expression, ZERO));
}

/** Solves a polynomial equation that does not factor: in radicals up to degree 4, and numerically above. */
export function solvePolynomialByFormula(problem: EquationProblem): Reduction | null {
  const moved = moveTermsLeft(problem.equation);
  const value = getCommonDenominator(getTerms(moved.result.left));
  const standardForm = appendRewrite(moved, 'solveClearFractions', multiplySides(moved.result, value), { value });
  const coefficients = getPolynomialCoefficients(standardForm.result.left, problem.variable);
  if (coefficients === null || coefficients.length < 3) return null;
  const leading = coefficients[coefficients.length - 1];
  if (isIdenticallyZero(leading))
    return reduceToEquation(
      problem,
      'simplify',
      createEquation(buildPolynomial(coefficients.slice(0, -1), problem.variable), ZERO),
    );
  const reduction = applyFormulaOfDegree(coefficients, problem) ?? findRootsNumerically(coefficients, problem);
  return (
    reduction && {
      ...prependSteps(standardForm.steps, reduction),
      assumptions: [...listAssumptions(leading, '≠'), ...(reduction.assumptions ?? [])],
    }
  );
}
