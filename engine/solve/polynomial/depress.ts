import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { buildPolynomial } from '@/engine/cas/coefficients';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { DerivationStep } from '@/engine/derivation/types';
import { createEquation, createNumber, createSymbol, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions } from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { createAssignmentLine } from '../relations';
import { simplifyValue } from '../simplify-value';

interface DepressedPolynomial {
  /** The coefficients of the monic polynomial in `name`, ascending. The second highest is zero. */
  readonly coefficients: readonly Expression[];
  readonly name: string;
  /** The original variable is `name + shift`. */
  readonly shift: Expression;
  readonly steps: readonly DerivationStep[];
}

/** Shifts the variable so that the term of the second highest degree vanishes. */
export function depressPolynomial(coefficients: readonly Expression[], variable: string): DepressedPolynomial {
  const degree = coefficients.length - 1;
  const monicCoefficients = coefficients.map((coefficient) =>
    simplifyValue(divideExpressions(coefficient, coefficients[degree])),
  );
  const shift = divideExpressions(monicCoefficients[degree - 1], createNumber(-degree));
  if (equalsNumber(shift, 0)) return { coefficients: monicCoefficients, name: variable, shift, steps: [] };

  const polynomial = buildPolynomial(monicCoefficients, variable);
  const name = findUnusedName(polynomial, ['t', 'y', 's']);
  const replacement = addExpressions(createSymbol(name), shift);
  const shiftedCoefficients = getPolynomialCoefficients(substituteVariable(polynomial, variable, replacement), name);
  if (shiftedCoefficients === null) throw new UnsolvedError('unsolved');
  const line = createEquation(buildPolynomial(shiftedCoefficients, name), ZERO);
  const parameters = { substitution: createAssignmentLine(variable, replacement) };
  return {
    coefficients: shiftedCoefficients,
    name,
    shift,
    steps: [createStep('solveSubstitute', line, { parameters })],
  };
}
