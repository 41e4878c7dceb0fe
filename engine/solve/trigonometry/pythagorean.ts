import { listPythagoreanTerms } from '@/engine/algebra/trigonometry/polynomials';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createNumber, createPower, createSum } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { splitRationalPower } from '@/engine/expression/split';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import { rewriteAndNormalize } from '../prepare';
import { convertToReduction } from '../reductions';
import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

import { listCircularCalls } from './angles';

/** The functions whose squares are replaced, in order of preference. */
const SQUARE_IDENTITIES = [
  { name: 'sin', ruleId: 'solvePythagoreanSine' },
  { name: 'cos', ruleId: 'solvePythagoreanSine' },
  { name: 'sec', ruleId: 'solvePythagoreanTangent' },
  { name: 'tan', ruleId: 'solvePythagoreanTangent' },
  { name: 'csc', ruleId: 'solvePythagoreanCotangent' },
  { name: 'cot', ruleId: 'solvePythagoreanCotangent' },
] as const;

/** Replaces the even powers of one of two functions, so that only the other remains. */
export function replaceEvenPowers({ equation, variable }: EquationProblem): Reduction | null {
  if (listCircularCalls(equation, variable).length !== 2) return null;
  return findFirstResult(SQUARE_IDENTITIES, ({ name, ruleId }) => {
    function replaceEvenPower(node: Expression): Expression | null {
      const { base, exponent } = splitRationalPower(node);
      if (!isCallTo(base, name) || !exponent.divisible(2)) return null;
      const square = createSum(...listPythagoreanTerms(base));
      return exponent.equals(2) ? square : createPower(square, createNumber(exponent.div(2)));
    }
    const replaced = mapSides(equation, (side) => replaceOutermost(side, replaceEvenPower));
    return listCircularCalls(replaced, variable).length > 1
      ? null
      : convertToReduction(rewriteAndNormalize(equation, ruleId, replaced));
  });
}
