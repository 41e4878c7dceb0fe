import { splitRationalPower } from '@/engine/algebra/patterns/terms';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createCall, createNumber, createPower, createSum, NEGATIVE_ONE, ONE, TWO } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import { rewriteAndNormalize } from '../prepare';
import { mapSides } from '../relations';
import { convertToReduction } from '../steps';
import type { EquationProblem, Reduction } from '../types';

import { listCircularCalls } from './angles';

/** Each entry states `name^2 = constant + coefficient*partner^2`. */
const SQUARE_IDENTITIES = [
  { name: 'sin', constant: ONE, coefficient: NEGATIVE_ONE, partner: 'cos', ruleId: 'solvePythagoreanSine' },
  { name: 'cos', constant: ONE, coefficient: NEGATIVE_ONE, partner: 'sin', ruleId: 'solvePythagoreanSine' },
  { name: 'sec', constant: ONE, coefficient: ONE, partner: 'tan', ruleId: 'solvePythagoreanTangent' },
  { name: 'tan', constant: NEGATIVE_ONE, coefficient: ONE, partner: 'sec', ruleId: 'solvePythagoreanTangent' },
  { name: 'csc', constant: ONE, coefficient: ONE, partner: 'cot', ruleId: 'solvePythagoreanCotangent' },
  { name: 'cot', constant: NEGATIVE_ONE, coefficient: ONE, partner: 'csc', ruleId: 'solvePythagoreanCotangent' },
] as const;

/** Replaces the even powers of one of two functions, so that only the other remains. */
export function applyPythagoreanIdentity({ equation, variable }: EquationProblem): Reduction | null {
  if (listCircularCalls(equation, variable).length !== 2) return null;
  return findFirstResult(SQUARE_IDENTITIES, ({ name, constant, coefficient, partner, ruleId }) => {
    function replaceEvenPower(node: Expression): Expression | null {
      const { base, exponent } = splitRationalPower(node);
      if (!isCallTo(base, name) || !exponent.divisible(2)) return null;
      const square = createSum(
        constant,
        multiplyExpressions(coefficient, raiseToPower(createCall(partner, base.args[0]), TWO)),
      );
      return exponent.equals(2) ? square : createPower(square, createNumber(exponent.div(2)));
    }
    const replaced = mapSides(equation, (side) => replaceOutermost(side, replaceEvenPower));
    return listCircularCalls(replaced, variable).length > 1
      ? null
      : convertToReduction(rewriteAndNormalize(equation, ruleId, replaced));
  });
}
