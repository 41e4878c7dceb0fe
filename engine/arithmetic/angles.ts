/** The lines of the circular functions at angles that a textbook does not tabulate. */
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import { applyAngleAddition } from '@/engine/algebra/trigonometry/addition-formulas';
import { createSideRatio, isRatioCall, type RatioName, reflectAngle } from '@/engine/algebra/trigonometry/ratios';
import { createPiMultiple, getPiCoefficient } from '@/engine/algebra/trigonometry/special-angles';
import type { Evaluator } from '@/engine/algebra/values/types';
import { findFirstResult } from '@/engine/derivation/attempt';
import {
  createCall,
  createDifference,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  ONE,
  ONE_HALF,
  TWO,
} from '@/engine/expression/create';
import { equalsNumber, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, negateExpression, normalizeExpression } from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import { areIdentical, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

const QUARTER_PI = createPiMultiple(createRational(1, 4).value);
const SIXTH_PI = createPiMultiple(createRational(1, 6).value);

/** Returns the raw form of `name(45°+30°)` or, for a negative `sign`, of `name(45°-30°)`. */
function expandSpecialSum(
  name: 'sin' | 'cos' | 'tan',
  sign: number,
  getRatio: (name: RatioName, angle: Expression) => Expression,
): Expression {
  const [combine, combineOppositely] = sign < 0 ? [createDifference, createSum] : [createSum, createDifference];
  const multiplyRatios = (first: RatioName, second: RatioName) =>
    createProduct(getRatio(first, QUARTER_PI), getRatio(second, SIXTH_PI));
  if (name === 'sin') return combine(multiplyRatios('sin', 'cos'), multiplyRatios('cos', 'sin'));
  if (name === 'cos') return combineOppositely(multiplyRatios('cos', 'cos'), multiplyRatios('sin', 'sin'));
  return createQuotient(
    combine(getRatio(name, QUARTER_PI), getRatio(name, SIXTH_PI)),
    combineOppositely(ONE, multiplyRatios(name, name)),
  );
}

/** Derives the `value` at 15° and 75° from 45° and 30°, and at 22.5° and 67.5° from the double angle. */
export function explainDerivedAngle(node: Expression, value: Expression, evaluate: Evaluator): Rewrite[] | null {
  if (!isCallTo(node, 'sin', 'cos', 'tan')) return null;
  const piCoefficient = getPiCoefficient(evaluate(node.args[0]));
  if (piCoefficient === null || piCoefficient.lt(0) || piCoefficient.gt(ONE_HALF.value)) return null;
  if (piCoefficient.d === 8n) {
    const cosine = createCall('cos', createPiMultiple(piCoefficient.mul(2)));
    const squaredSides = { opposite: createDifference(ONE, cosine), adjacent: createSum(ONE, cosine), hypotenuse: TWO };
    const root = createCall('sqrt', createSideRatio(node.name, squaredSides));
    return [
      createRewrite('useHalfAngle', root),
      createRewrite(
        'useSpecialAngle',
        replaceOutermost(root, (part) => (part === cosine ? evaluate(cosine) : null)),
      ),
      createRewrite('simplifyRoot', value),
    ];
  }
  if (piCoefficient.d !== 12n) return null;
  const sign = piCoefficient.n === 1n ? -1 : 1;
  const angle = (sign < 0 ? createDifference : createSum)(QUARTER_PI, SIXTH_PI);
  return [
    createRewrite('splitIntoSpecialAngles', createCall(node.name, angle)),
    createRewrite(
      node.name === 'tan' ? 'useTangentAddition' : 'useAngleAddition',
      expandSpecialSum(node.name, sign, createCall),
    ),
    createRewrite(
      'useSpecialAngle',
      expandSpecialSum(node.name, sign, (name, part) => evaluate(createCall(name, part))),
    ),
    createRewrite(node.name === 'tan' ? 'useDenominatorConjugate' : 'multiplyTerms', value),
  ];
}

function listUntabulatedAngles(node: Expression, evaluate: Evaluator): Expression[] {
  const calls = listSubexpressions(node).filter((part) => isCallTo(part, 'sin', 'cos'));
  const angles = listDistinct(calls.map(({ args }) => evaluate(args[0])));
  const isTabulated = (angle: Expression) => [1n, 2n, 3n, 4n, 6n].includes(getPiCoefficient(angle)?.d ?? 1n);
  return angles.every(isTabulated) ? [] : angles;
}

/** Reads a constant such as sin(75°)*cos(15°)-cos(75°)*sin(15°) as one sine or cosine. */
export function contractAngles(node: Expression, evaluate: Evaluator): Rewrite[] | null {
  const angles = listUntabulatedAngles(node, evaluate);
  if (angles.length === 0 || angles.length > 2) return null;
  const [first, second = first] = angles;
  const normalNode = normalizeExpression(node);
  const anglePairs = [
    [first, second],
    [first, negateExpression(second)],
    [second, negateExpression(first)],
  ];
  return findFirstResult(['sin', 'cos'] as const, (name) =>
    findFirstResult(anglePairs, ([left, right]) => {
      const expansion = replaceOutermost(applyAngleAddition(name, left, right), (part) =>
        isRatioCall(part) && hasNegativeCoefficient(part.args[0]) ? reflectAngle(part) : null,
      );
      if (!areIdentical(normalizeExpression(expansion), normalNode)) return null;
      const angle = addExpressions(left, right);
      if (equalsNumber(angle, 0)) return name === 'cos' ? [createRewrite('usePythagoreanIdentity', ONE)] : null;
      return [
        createRewrite(left === right ? 'useDoubleAngle' : 'useAngleAddition', createCall(name, createSum(left, right))),
        createRewrite('workOutAngle', createCall(name, angle)),
      ];
    }),
  );
}
