import { type ComplexParts, splitComplexParts } from '@/engine/algebra/complex-parts';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { createRealLogarithm } from '@/engine/algebra/signs';
import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import { createCall, createSymbol, IMAGINARY_UNIT, TWO, ZERO } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { replaceVariable, substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';
import { findPolynomialRoots } from '@/engine/solve/polynomial/roots';

import { computeResiduePolynomial, readPartialFraction } from '../partial-fraction';
import { applyFormula } from '../steps';
import type { IntegrationProblem } from '../types';

const ROOT_CONTEXT: ComputeContext = { angleMode: 'RAD', precision: 10 };
const REAL_PART = createSymbol('#real');
const IMAGINARY_PART = createSymbol('#imaginary');

/** Adds `residue*ln(x-r)` for `r = α±β*i`: with the residue `p±q*i`, that is `p*ln((x-α)^2+β^2) - 2q*atan((x-α)/β)`. */
function integrateConjugatePair(residue: Expression, root: ComplexParts, variable: string): Expression | null {
  const genericRoot = addExpressions(REAL_PART, multiplyExpressions(IMAGINARY_PART, IMAGINARY_UNIT));
  const parts = splitComplexParts(expandExpression(substituteVariable(residue, variable, genericRoot)));
  if (parts === null) return null;
  const offset = subtractExpressions(createSymbol(variable), REAL_PART);
  const squaredDistance = addExpressions(raiseToPower(offset, TWO), raiseToPower(IMAGINARY_PART, TWO));
  const formula = subtractExpressions(
    multiplyExpressions(parts.real, createCall('ln', squaredDistance)),
    multiplyExpressions(TWO, parts.imaginary, createCall('atan', divideExpressions(offset, IMAGINARY_PART))),
  );
  return substituteVariable(replaceVariable(formula, REAL_PART.name, root.real), IMAGINARY_PART.name, root.imaginary);
}

function integrateAtRoot(residue: Expression, root: Expression, variable: string): Expression | null {
  const parts = containsKind(root, 'approximation') ? null : splitComplexParts(evaluateExact(root));
  if (parts === null) return null;
  const imaginarySign = computeSign(parts.imaginary);
  if (imaginarySign !== 0) return imaginarySign === -1 ? ZERO : integrateConjugatePair(residue, parts, variable);
  const logarithm = createRealLogarithm(subtractExpressions(createSymbol(variable), parts.real));
  return multiplyExpressions(substituteVariable(residue, variable, parts.real), logarithm);
}

/** Applies `∫P/Q = Σ P(r)/Q'(r)*ln(x-r)` over the roots `r` of an irreducible cubic or quartic `Q`. */
export function integrateByRootSum(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const fraction = readPartialFraction(integrand, variable);
  if (fraction?.multiplicity !== 1 || getFreeVariables(fraction.factor).length > 1) return null;
  const degree = estimateDegree(fraction.factor, variable);
  if (degree < 3 || degree > 4 || estimateDegree(fraction.numerator, variable) >= degree) return null;
  const roots = findPolynomialRoots(getPolynomialCoefficients(fraction.factor, variable) ?? [], ROOT_CONTEXT);
  if (roots?.length !== degree) return null;
  const residue = computeResiduePolynomial(fraction, variable);
  const terms = roots.map(({ value }) => integrateAtRoot(residue, value, variable));
  return terms.every((term) => term !== null)
    ? applyFormula(problem, 'integralRootSum', addExpressions(...terms))
    : null;
}
