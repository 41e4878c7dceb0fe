import fc from 'fast-check';

import { formatText } from '@/engine/format/text';
import { verifyEquivalence } from '@/engine/verify/equivalence';
import { parseNormal } from '@/test/engine-helpers';

const ATOMS = ['2', '3', '10', 'x', 'd', 'g', 'e', 'i', 'pi', 'θ', 'x1', 'C2', 'v_max', 'k_B'];
const FORMS = ['A+B', 'A-B', 'A*B', 'A/B', 'x^A', 'A^2', '-A', 'sqrt(A)', 'sin(A)', 'abs(A)', 'log(A,B)', '(A+n)!'];

const { expression: EXPRESSION_ARBITRARY } = fc.letrec((tie) => ({
  expression: fc.oneof({ maxDepth: 3 }, fc.constantFrom(...ATOMS), tie('operation'), tie('operation')),
  operation: fc
    .tuple(fc.constantFrom(...FORMS), tie('expression'), tie('expression'))
    .map(([form, left, right]) => form.replace(/[AB]/g, (operand) => `(${operand === 'A' ? left : right})`)),
}));

it('reads any printed expression back as the same expression', () => {
  const property = fc.property(EXPRESSION_ARBITRARY, (input) => {
    const expression = parseNormal(input);
    fc.pre(expression.kind !== 'undefined');
    expect(verifyEquivalence(parseNormal(formatText(expression)), expression)).not.toBe('refuted');
  });
  fc.assert(property, { seed: 6, numRuns: 1000 });
});
