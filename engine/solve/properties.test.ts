import fc from 'fast-check';

import { createRational } from '@/engine/expression/create';
import { getFreeVariables } from '@/engine/expression/variables';
import { formatText } from '@/engine/format/text';
import { compileRealFunction } from '@/engine/numeric/sample';
import { evaluateInput, parseRaw } from '@/test/engine-helpers';

import { deriveEquationSolutions, deriveInequalitySolutions } from './derive';
import { listIntegers } from './families/family';
import { containsPoint } from './inequality/intervals';

const RUN_OPTIONS = { seed: 4, numRuns: 40 };
const CONTEXT = { angleMode: 'RAD', precision: 10 };
const smallInteger = fc.integer({ min: -6, max: 6 });
const nonZeroInteger = smallInteger.filter((value) => value !== 0);

const COMPARISONS = {
  '=': (difference) => Math.abs(difference) < 1e-9,
  '≠': (difference) => Math.abs(difference) >= 1e-9,
  '<': (difference) => difference < 0,
  '<=': (difference) => difference <= 0,
  '>': (difference) => difference > 0,
  '>=': (difference) => difference >= 0,
};

function holdsAt(condition, point) {
  if (condition.kind === 'logic') return condition.operands.some((operand) => holdsAt(operand, point));
  const [left, right] = [condition.left, condition.right].map((side) => compileRealFunction(side, ['x'])(point));
  return COMPARISONS[condition.operator](left - right);
}

function includesPoint(answer, point) {
  if (answer.kind === 'verdict') return answer.verdict === 'allValues';
  return answer.intervals.some((interval) => containsPoint(interval, createRational(4 * point, 4)));
}

it('returns exactly the roots from which a polynomial was built', () => {
  fc.assert(
    fc.property(fc.array(smallInteger, { minLength: 1, maxLength: 6 }), nonZeroInteger, (roots, scale) => {
      const polynomial = evaluateInput(`expand(${scale}*${roots.map((root) => `(x-(${root}))`).join('*')})`).exact;
      const expected = [...new Set(roots)].sort((left, right) => left - right).map(String);
      expect(evaluateInput(`${polynomial}=0`).solutions).toEqual(expected);
    }),
    RUN_OPTIONS,
  );
});

it('returns the point from which a linear system was built', () => {
  const matrices = fc
    .tuple(nonZeroInteger, nonZeroInteger, nonZeroInteger, nonZeroInteger)
    .filter(([a, b, c, d]) => a * d !== b * c);
  fc.assert(
    fc.property(matrices, smallInteger, smallInteger, ([a, b, c, d], x, y) => {
      const input = `[${a}x+(${b})y=${a * x + b * y},${c}x+(${d})y=${c * x + d * y}]`;
      expect(evaluateInput(input).solutions).toEqual([`[x=${x},y=${y}]`]);
    }),
    RUN_OPTIONS,
  );
});

it('keeps a known root in every step', () => {
  const builders = fc.constantFrom(
    (root, a) => `7(x+(${a}))-x/2=${7 * (root + a) - root / 2}`,
    (root, a) => `x*(x+(${a}))=${root * (root + a)}`,
    (root, a) => `sqrt(x+(${a * a - root}))=x+(${Math.abs(a) - root})`,
    (root, a) => `|x+(${a})|+|2x|=${Math.abs(root + a) + Math.abs(2 * root)}`,
    (root, a) => `${a}/(x+(${a - root}))+x=${root + 1}`,
    (root, a) => `4^(x+(${a}))=2^(x+(${root + 2 * a}))`,
    (root) => `log(x+(${2 - root}),2)+log(x+(${4 - root}),2)=3`,
  );
  fc.assert(
    fc.property(builders, smallInteger, nonZeroInteger, (buildEquation, root, parameter) => {
      const { steps } = deriveEquationSolutions(parseRaw(buildEquation(root, parameter)), 'x', CONTEXT);
      const lines = steps
        .map(({ line }) => line[0])
        .filter((line) => line.kind && getFreeVariables(line).join() === 'x');
      expect(lines).not.toHaveLength(0);
      expect(lines.filter((line) => !holdsAt(line, root)).map(formatText)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('solves inequalities as direct evaluation does, at their integer endpoints and between them', () => {
  const builders = fc.constantFrom(
    (a, b) => [`${a}x+(${a * b})`, '0'],
    (a, b) => [`(x-(${a}))^2*(x-(${b}))`, '0'],
    (a, b) => [`(x-(${a}))/(x-(${b}))`, '2'],
    (a, b) => [`|x-(${a})|`, `${b}`],
    (a, b) => [`|x-(${a})|+|x|`, `x+(${b})`],
    (a, b) => [`sqrt(x-(${a}))`, `x-(${b})`],
    (a, b) => [`2^(x+(${a}))`, `4^(${b})`],
  );
  const points = listIntegers(-40, 40).map((index) => index / 4);
  fc.assert(
    fc.property(
      builders,
      nonZeroInteger,
      smallInteger,
      fc.constantFrom('<', '<=', '>', '>='),
      (buildSides, a, b, operator) => {
        const inequality = parseRaw(buildSides(a, b).join(operator));
        const { result } = deriveInequalitySolutions(inequality, 'x', CONTEXT);
        expect(points.filter((point) => includesPoint(result, point))).toEqual(
          points.filter((point) => holdsAt(inequality, point)),
        );
      },
    ),
    RUN_OPTIONS,
  );
});
