import { evaluateExact } from '@/engine/algebra/exact-value';
import { type CircularCall, RECIPROCAL_FUNCTIONS } from '@/engine/algebra/trigonometry/ratios';
import { isNameIn } from '@/engine/builtins/functions';
import { createStep } from '@/engine/derivation/create';
import { TWO_PI } from '@/engine/expression/angle-units';
import { createCall, createEquation, ONE, PI, ZERO } from '@/engine/expression/create';
import { containsKind, equalsNumber } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { listAssumptions } from '../assumptions';
import { decideSign } from '../decisions';
import type { Family } from '../families/family';
import { mergeFamilies } from '../families/merge';
import { prependSteps, reduceToCases, reduceToContradiction, reduceToValues } from '../reductions';
import { mapSides } from '../relations';
import { simplifyValue } from '../simplify-value';
import type { Reduction, SolveContext } from '../types';

import { convertToAngleUnit, createAngleEquation } from './angles';

const PRIMARY_FUNCTIONS = {
  sin: { inverseName: 'asin', ruleId: 'solveSine' },
  cos: { inverseName: 'acos', ruleId: 'solveCosine' },
  tan: { inverseName: 'atan', ruleId: 'solveTangent' },
} as const;

function listFamilies(name: keyof typeof PRIMARY_FUNCTIONS, value: Expression, principalAngle: Expression): Family[] {
  if (name === 'tan' || equalsNumber(value, 0)) return [{ offset: principalAngle, period: PI }];
  const mirroredAngle = subtractExpressions(name === 'sin' ? PI : ZERO, principalAngle);
  return [principalAngle, mirroredAngle].map((offset) => ({ offset, period: TWO_PI }));
}

/** Solves `call = value` for the angle, as periodic families. */
export function invertCircularFunction(call: CircularCall, value: Expression, context: SolveContext): Reduction | null {
  const {
    name,
    args: [angle],
  } = call;
  const contradiction = reduceToContradiction('solveOutsideRange', createEquation(call, value), { name });
  if (!isNameIn(PRIMARY_FUNCTIONS, name)) {
    if (equalsNumber(value, 0))
      return name === 'cot' ? reduceToValues('solveZeroCotangent', createCall('cos', angle), [ZERO]) : contradiction;
    const reciprocal = simplifyValue(invertExpression(value));
    return {
      ...reduceToValues('solveTakeReciprocals', createCall(RECIPROCAL_FUNCTIONS[name], angle), [reciprocal]),
      assumptions: name === 'cot' ? listAssumptions(value, '≠') : [],
    };
  }
  const magnitude = createCall('abs', value);
  if (name !== 'tan' && decideSign(subtractExpressions(magnitude, ONE)) === 1) return contradiction;

  const { inverseName, ruleId } = PRIMARY_FUNCTIONS[name];
  const inverseCall = createCall(inverseName, value);
  const principalAngle = containsKind(value, 'approximation') ? simplifyValue(inverseCall) : evaluateExact(inverseCall);
  const principalLine = mapSides(createEquation(inverseCall, principalAngle), (side) =>
    convertToAngleUnit(side, context),
  );
  const families = mergeFamilies(listFamilies(name, value, principalAngle));
  const singleFamilyRuleId = areIdentical(families[0].period, PI) ? 'solveTangent' : 'solveFullTurns';
  const reduction = reduceToCases(
    families.length === 1 ? singleFamilyRuleId : ruleId,
    families.map((family) => createAngleEquation(angle, family, context)),
  );
  return {
    ...prependSteps(
      containsKind(principalAngle, 'call') ? [] : [createStep('solvePrincipalAngle', principalLine)],
      reduction,
    ),
    assumptions: name === 'tan' ? [] : listAssumptions(magnitude, '<=', ONE),
  };
}
