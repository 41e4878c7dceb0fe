import { array, assert, constantFrom, integer, oneof, pre, property, tuple } from 'fast-check';

import { verifyEquivalence } from '@/engine/verify/equivalence';
import { evaluateInput, parseRaw } from '@/test/engine-helpers';

const RUN_OPTIONS = { seed: 4, numRuns: 60 };

function generateInput(leaf, functionNames, depth) {
  if (depth === 0) return leaf;
  const operand = generateInput(leaf, functionNames, depth - 1);
  return oneof(
    {
      weight: 3,
      arbitrary: tuple(operand, constantFrom('+', '-', '*', '/'), operand).map((parts) => `(${parts.join('')})`),
    },
    tuple(operand, constantFrom('2', '3', '(-1)')).map(([base, exponent]) => `(${base}^${exponent})`),
    tuple(constantFrom(...functionNames), operand).map(([name, argument]) => `${name}(${argument})`),
  );
}

const constantInput = generateInput(
  constantFrom('2', '(-3)', '(5/6)', '0.25', 'sqrt(8)', 'i', '(pi/6)'),
  ['sqrt', 'abs', 'cos', 'ln'],
  2,
);
const algebraicInput = generateInput(constantFrom('x', 'y', '3', '(x-1)', '(2-x)'), ['sqrt', 'abs', 'cbrt', 'exp'], 2);
const trigonometricInput = generateInput(constantFrom('1', 'sin(x)', 'cos(x)', 'tan(x)', 'cos(2x)'), ['abs'], 2);

describe.each([
  ['constants', '', constantInput],
  ['algebraic expressions', 'simplify', algebraicInput],
  ['algebraic expressions', 'expand', algebraicInput],
  ['algebraic expressions', 'factor', algebraicInput],
  ['trigonometric expressions', 'simplify', trigonometricInput],
])('%s with the command "%s"', (_, command, inputs) => {
  it('prints a result and step lines that parse back to the value of the input', () => {
    assert(
      property(inputs, (input) => {
        const { exact, steps } = evaluateInput(`${command}(${input})`);
        pre(exact !== 'Undefined');
        const lines = [exact, ...steps.map(({ expression }) => expression).filter((line) => !line.includes('='))];
        expect(lines.filter((line) => verifyEquivalence(parseRaw(line), parseRaw(input)) === 'refuted')).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});

it('factors an expanded product of linear factors as it factors the product', () => {
  const linearFactor = tuple(integer({ min: 1, max: 4 }), integer({ min: -9, max: 9 })).map(
    ([slope, offset]) => `(${slope}x+(${offset}))`,
  );
  assert(
    property(array(linearFactor, { minLength: 2, maxLength: 5 }), (factors) => {
      const product = factors.join('*');
      const expansion = evaluateInput(`expand(${product})`).exact;
      expect(evaluateInput(`factor(${expansion})`).exact).toBe(evaluateInput(`factor(${product})`).exact);
    }),
    RUN_OPTIONS,
  );
});
