import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { isFreeOfJumps } from '@/engine/calculus/continuity';
import { evaluateFiniteValue } from '@/engine/calculus/values';
import { findMaclaurinPolynomialWithCas } from '@/engine/cas/series';
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  createQuotient,
  createSum,
  createSymbol,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber, getInteger } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { verifyTaylorPolynomial } from '@/engine/verify/limit';

import { createTaylorTerm, generateTaylorTerms, type TaylorProblem, type TaylorTerm } from './taylor-terms';

const MAX_DEGREE = 50;

/** Keeps each power of `x-a` intact, in the ascending order in which textbooks write a series. */
function joinTerms(terms: readonly Expression[]): Expression {
  return createSum(...terms.filter((term) => !equalsNumber(term, 0)));
}

function createDerivativesStep(terms: readonly TaylorTerm[], { variable, point }: TaylorProblem): DerivationStep {
  const substeps = terms.map(({ derivative, derivativeValue }, order) => {
    const line = createEquation(
      createCall('subs', derivative, createSymbol(variable), point),
      markChanged(derivativeValue),
    );
    return createStep(order === 0 ? 'taylorFunctionValue' : 'derivativeOfOrder', line, { parameters: { order } });
  });
  const values = terms.map(({ derivativeValue }) => derivativeValue);
  return createStep('taylorDerivatives', joinWithCommas(values), {
    parameters: { point },
    substeps,
  });
}

function writeTaylorFormula(terms: readonly TaylorTerm[], problem: TaylorProblem): Expression {
  return joinTerms(
    terms.map(({ derivativeValue }, order) => {
      if (order === 0 || equalsNumber(derivativeValue, 0)) return markChanged(derivativeValue);
      const power = createTaylorTerm(ONE, order, problem);
      return createProduct(
        markChanged(derivativeValue),
        order === 1 ? power : createQuotient(power, createCall('factorial', createNumber(order))),
      );
    }),
  );
}

/** The CAS also expands a function with a removable singularity, such as sin(x)/x, and needs no large derivatives. */
function findTaylorPolynomialWithCas(problem: TaylorProblem): Expression | null {
  const { expression, variable, point, degree } = problem;
  const centered = substituteVariable(expression, variable, addExpressions(createSymbol(variable), point));
  const series = findMaclaurinPolynomialWithCas(centered, variable, degree);
  const coefficients = series && getPolynomialCoefficients(series, variable);
  if (coefficients === null) return null;
  const polynomial = joinTerms(
    coefficients
      .slice(0, degree + 1)
      .map((coefficient, order) => createTaylorTerm(evaluateExact(coefficient), order, problem)),
  );
  return verifyTaylorPolynomial(polynomial, problem) === 'verified' ? polynomial : null;
}

export function deriveTaylorPolynomial(
  { expression, variable, point }: Omit<TaylorProblem, 'degree'>,
  degreeArgument: Expression,
): Derivation {
  const degree = Number(getInteger(degreeArgument) ?? -1);
  if (degree < 0 || degree > MAX_DEGREE) throw new MathError('invalidTaylorDegree', { maximum: MAX_DEGREE });
  const problem = { expression: evaluateExact(expression), variable, point, degree };
  const isOrdinaryPoint = evaluateFiniteValue(point) !== null && isFreeOfJumps(problem.expression, variable, point);
  const terms = isOrdinaryPoint ? [...generateTaylorTerms(problem)] : [];
  if (terms.length > degree) {
    const result = joinTerms(terms.map(({ term }) => term));
    const formula = writeTaylorFormula(terms, problem);
    const steps = [createDerivativesStep(terms, problem), createStep('taylorFormula', formula)];
    return {
      result,
      steps: isRearrangement(formula, result) ? steps : [...steps, createStep('taylorWorkOutCoefficients', result)],
    };
  }
  const result = isOrdinaryPoint ? findTaylorPolynomialWithCas(problem) : null;
  if (result === null) throw new UnsolvedError('noTaylorPolynomial', { variable, point });
  return { result, steps: [] };
}
