import fc from 'fast-check';

import { compileRealFunction } from '@/engine/numeric/sample';
import { parseNormal } from '@/test/engine-helpers';

import { findAntiderivative } from './find-antiderivative';

const SAMPLE_POINTS = [-2.83, -1.21, -0.37, 0.53, 1.67, 3.19];
const STEP = 1e-6;

const coefficientArbitrary = fc.constantFrom(-3, -2, -1, 1, 2, 3, 5);
const polynomialArbitrary = fc
  .array(coefficientArbitrary, { minLength: 2, maxLength: 3 })
  .map((coefficients) => `(${coefficients.map((coefficient, degree) => `(${coefficient})*x^${degree}`).join('+')})`);
const factorArbitrary = fc.oneof(
  polynomialArbitrary,
  fc.tuple(fc.constantFrom('1/', 'sqrt', '1/sqrt', 'ln', 'abs'), polynomialArbitrary).map((parts) => parts.join('')),
  fc
    .tuple(fc.constantFrom('sin', 'cos', 'exp', 'atan', 'cosh'), coefficientArbitrary)
    .map(([name, rate]) => `${name}(${rate}*x)`),
);

it('returns only antiderivatives whose difference quotient is the integrand', () => {
  fc.assert(
    fc.property(fc.oneof(polynomialArbitrary, factorArbitrary), factorArbitrary, (firstFactor, secondFactor) => {
      const integrand = parseNormal(`(${firstFactor})*(${secondFactor})`);
      const derivation = findAntiderivative({ integrand, variable: 'x' });
      fc.pre(derivation !== null);
      const computeIntegrand = compileRealFunction(integrand, ['x']);
      const computeAntiderivative = compileRealFunction(derivation.result, ['x']);
      for (const point of SAMPLE_POINTS.filter((candidate) => Number.isFinite(computeIntegrand(candidate)))) {
        const slope = (computeAntiderivative(point + STEP) - computeAntiderivative(point - STEP)) / (2 * STEP);
        const expected = computeIntegrand(point);
        expect(Math.abs(slope - expected)).toBeLessThan(1e-4 * (1 + Math.abs(expected)));
      }
    }),
    { seed: 5, numRuns: 50 },
  );
});
