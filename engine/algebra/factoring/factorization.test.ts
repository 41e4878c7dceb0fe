import { parseNormal } from '@/test/engine-helpers';

import { deriveFactorization } from './factorization';

it.each([
  ['3x^2-12', ['takeOutCommonFactor', 'writeTermsAsSquares', 'factorDifferenceOfSquares']],
  ['8x^3+1', ['writeTermsAsCubes', 'factorSumOfCubes']],
  ['x^3-8y^3', ['writeTermsAsCubes', 'factorDifferenceOfCubes']],
  ['4x^2-12x+9', ['factorPerfectSquare']],
  ['x^3-3x^2+3x-1', ['factorPerfectCube']],
  ['x^2-5x+6', ['factorTrinomial']],
  ['6x^2+x-2', ['splitMiddleTerm', 'factorEachGroup', 'takeOutCommonBracket']],
  ['x^3+2x^2+3x+6', ['factorEachGroup', 'takeOutCommonBracket']],
  ['x^2+2x*y+y^2-9', ['factorPerfectSquare', 'writeTermsAsSquares', 'factorDifferenceOfSquares']],
  ['x^3-6x^2+11x-6', ['useFactorTheorem', 'factorTrinomial']],
  ['x^2+x+1', []],
])('factors %s by the textbook patterns', (input, expectedRuleIds) => {
  expect(deriveFactorization(parseNormal(input)).steps.map(({ ruleId }) => ruleId)).toEqual(expectedRuleIds);
});
