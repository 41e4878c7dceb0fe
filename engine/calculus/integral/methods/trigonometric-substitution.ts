import { type Quadratic, readQuadratic } from '@/engine/algebra/polynomial/coefficients';
import { takeUnsignedRoot } from '@/engine/algebra/radicals';
import { isAssumedNegative } from '@/engine/algebra/signs';
import { CIRCULAR_RATIOS, expandMultipleAngles, type SineCosine } from '@/engine/algebra/trigonometry/sine-cosine';
import type { BuiltinName } from '@/engine/builtins/functions';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, createSymbol, markChanged } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { getNumerator } from '@/engine/expression/rational';
import { getExponentOf, splitRationalPower } from '@/engine/expression/split';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording/index';

import { createScaledIntegral, formatDifferential } from '../notation';
import { omitConstantMultipleStep } from '../steps';
import type { IntegrationProblem } from '../types';

/** The substitution `x = scale*name(θ)`, with the right triangle that undoes it. */
interface Triangle extends SineCosine {
  ruleId: RuleId;
  name: BuiltinName;
  /** The ratio that the square root becomes a multiple of. */
  rootName: BuiltinName;
  angle: Expression;
}

/** `ratio` is `x/scale`, and `root` is the square root divided by the root of the magnitude of `c`. */
function chooseTriangle({ a, c }: Quadratic, ratio: Expression, root: Expression): Triangle {
  if (isAssumedNegative(a)) {
    const angle = createCall('asin', ratio);
    return { ruleId: 'integralSineSubstitution', name: 'sin', rootName: 'cos', sine: ratio, cosine: root, angle };
  }
  if (!isAssumedNegative(c)) {
    const sides = { sine: divideExpressions(ratio, root), cosine: invertExpression(root) };
    return {
      ruleId: 'integralTangentSubstitution',
      name: 'tan',
      rootName: 'sec',
      ...sides,
      angle: createCall('atan', ratio),
    };
  }
  // For a negative x, θ is in the third quadrant, where tan(θ) is positive and θ differs from `angle` by a constant.
  const sides = { sine: divideExpressions(root, ratio), cosine: invertExpression(ratio) };
  return {
    ruleId: 'integralSecantSubstitution',
    name: 'sec',
    rootName: 'tan',
    ...sides,
    angle: createCall('atan', root),
  };
}

function takeMagnitude(coefficient: Expression): Expression {
  return isAssumedNegative(coefficient) ? negateExpression(coefficient) : coefficient;
}

/** Integrates `x^m*(a*x^2+c)^(n/2)` with `x` a multiple of `sin(θ)`, `tan(θ)` or `sec(θ)`. */
export function integrateByTrigonometricSubstitution(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const symbol = createSymbol(variable);
  const monomial = raiseToPower(symbol, createNumber(getExponentOf(integrand, symbol).floor()));
  const { base, exponent } = splitRationalPower(divideExpressions(integrand, monomial));
  const quadratic = exponent.d === 2n ? readQuadratic(base, variable) : null;
  if (quadratic === null || !equalsNumber(quadratic.b, 0) || [quadratic.a, quadratic.c].every(isAssumedNegative))
    return null;

  const squaredRootScale = takeMagnitude(quadratic.c);
  const rootScale = isAssumedNegative(quadratic.a)
    ? takeSquareRoot(squaredRootScale)
    : takeUnsignedRoot(squaredRootScale);
  const scale = divideExpressions(rootScale, takeUnsignedRoot(takeMagnitude(quadratic.a)));
  const triangle = chooseTriangle(
    quadratic,
    divideExpressions(symbol, scale),
    divideExpressions(takeSquareRoot(base), rootScale),
  );
  const angle = problem.createUnusedSymbol(['θ', 'α', 'β']);
  const definition = multiplyExpressions(scale, createCall(triangle.name, angle));
  const derivative = differentiateExpression(definition, angle.name);
  const newIntegrand = multiplyExpressions(
    substituteVariable(monomial, variable, definition),
    raiseToPower(
      multiplyExpressions(rootScale, createCall(triangle.rootName, angle)),
      createNumber(getNumerator(exponent)),
    ),
    derivative,
  );
  const derivation = problem.integrate(newIntegrand, angle.name);
  if (derivation === null) return null;

  const inSides = expandMultipleAngles(derivation.result, { ...triangle, angle, family: CIRCULAR_RATIOS }, angle.name);
  const result = substituteVariable(inSides, angle.name, triangle.angle);
  const line = [
    createEquation(symbol, definition),
    'and',
    formatDifferential(variable, derivative, angle.name),
    'give',
    markChanged(createScaledIntegral(newIntegrand, angle.name)),
  ];
  const [sine, cosine] = [
    createEquation(createCall('sin', angle), triangle.sine),
    createEquation(createCall('cos', angle), triangle.cosine),
  ];
  return {
    result,
    steps: [
      createStep(triangle.ruleId, line),
      ...omitConstantMultipleStep(derivation.steps),
      createStep('integralSubstituteBack', [sine, 'and', cosine, 'give', markChanged(result)]),
    ],
  };
}
