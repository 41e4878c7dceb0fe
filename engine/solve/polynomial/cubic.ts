/** Solves the depressed cubic `t^3 + p*t + q`, where `p` is `linear` and `q` is `constant`. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { TWO_PI } from '@/engine/expression/angle-units';
import {
  createCall,
  createNumber,
  createRational,
  createSymbol,
  IMAGINARY_UNIT,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  ONE_THIRD,
  THREE,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { containsKind, equalsNumber } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import type { Expression } from '@/engine/expression/types';
import { isRealValue } from '@/engine/numeric/sign';
import type { RuleId } from '@/engine/wording';

import { listAssumptions } from '../assumptions';
import { decideSign } from '../decisions';
import { prependSteps, reduceToValues } from '../reductions';
import type { Reduction, SolveContext } from '../types';

import { listComplexRoots } from './binomial';
import { depressPolynomial } from './depress';

/** Three real roots have no form in real radicals: `t = 2*sqrt(-p/3)*cos((acos(-q/2*(-p/3)^(-3/2)) + 2*pi*k)/3)`. */
function listTrigonometricRoots(linear: Expression, constant: Expression): Expression[] {
  const radius = takeSquareRoot(divideExpressions(linear, createNumber(-3)));
  const angle = evaluateExact(
    createCall('acos', divideExpressions(constant, multiplyExpressions(createNumber(-2), raiseToPower(radius, THREE)))),
  );
  return [NEGATIVE_ONE, ZERO, ONE].map((turnCount) => {
    const third = multiplyEachTerm(addExpressions(angle, multiplyExpressions(turnCount, TWO_PI)), ONE_THIRD);
    return multiplyExpressions(
      TWO,
      radius,
      containsKind(third, 'call') ? createCall('cos', third) : evaluateExact(createCall('cos', third)),
    );
  });
}

function takeCubeRoot(radicand: Expression): Expression {
  return decideSign(radicand) === -1
    ? negateExpression(takeCubeRoot(negateExpression(radicand)))
    : raiseToPower(radicand, ONE_THIRD);
}

/** `t = u+v` and `t = -(u+v)/2 ± sqrt(3)/2*(u-v)*i`, where `u^3, v^3 = -q/2 ± sqrt(discriminant)` and `u*v = -p/3`. */
function listCardanoRoots(linear: Expression, constant: Expression, discriminant: Expression): Expression[] {
  const center = divideExpressions(constant, createNumber(-2));
  const first = takeCubeRoot(addExpressions(center, takeSquareRoot(discriminant)));
  const areRadicandsReal =
    decideSign(discriminant) === 1 && isRealValue(linear) === true && isRealValue(constant) === true;
  const second = areRadicandsReal
    ? takeCubeRoot(subtractExpressions(center, takeSquareRoot(discriminant)))
    : divideExpressions(linear, multiplyExpressions(createNumber(-3), first));
  const sum = addExpressions(first, second);
  const realPart = multiplyEachTerm(sum, createRational(-1, 2));
  const imaginaryPart = multiplyExpressions(
    ONE_HALF,
    takeSquareRoot(THREE),
    subtractExpressions(first, second),
    IMAGINARY_UNIT,
  );
  return [sum, addExpressions(realPart, imaginaryPart), subtractExpressions(realPart, imaginaryPart)];
}

/** `coefficients` are in ascending order of degree. */
export function applyCubicFormula(coefficients: readonly Expression[], { variable }: SolveContext): Reduction {
  const { coefficients: depressedCoefficients, shift, steps } = depressPolynomial(coefficients, variable);
  const [constant, linear] = depressedCoefficients;
  function reduceToRoots(ruleId: RuleId, depressedRoots: readonly Expression[]): Reduction {
    const roots = depressedRoots.map((root) => addExpressions(root, shift));
    return prependSteps(steps, reduceToValues(ruleId, createSymbol(variable), roots));
  }
  if (equalsNumber(linear, 0))
    return reduceToRoots(
      'solveRootsOfUnity',
      equalsNumber(constant, 0) ? [ZERO, ZERO, ZERO] : listComplexRoots(negateExpression(constant), 3),
    );

  const discriminant = expandExpression(
    addExpressions(
      raiseToPower(divideExpressions(constant, TWO), TWO),
      raiseToPower(divideExpressions(linear, THREE), THREE),
    ),
  );
  const hasThreeRealRoots =
    decideSign(discriminant) === -1 && decideSign(linear) === -1 && isRealValue(constant) === true;
  return hasThreeRealRoots
    ? reduceToRoots('solveTrigonometricCubic', listTrigonometricRoots(linear, constant))
    : {
        ...reduceToRoots('solveCardano', listCardanoRoots(linear, constant, discriminant)),
        assumptions: listAssumptions(linear, '≠'),
      };
}
