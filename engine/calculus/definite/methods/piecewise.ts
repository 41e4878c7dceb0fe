import { convertToAbsAndFloor } from '@/engine/algebra/piecewise';
import type { Derivation } from '@/engine/derivation/types';

import { findInteriorZeros } from '../critical-points';
import { listInnermostPiecewiseCalls, listSwitchExpressions, selectBranches } from '../piecewise';
import { continueWithIntegral, splitInterval } from '../steps';
import type { DefiniteProblem } from '../types';

/** Splits the interval where `abs`, `floor` or a related function switches, and uses one formula on each piece. */
export function integratePiecewise(problem: DefiniteProblem): Derivation | null {
  const integrand = convertToAbsAndFloor(problem.integrand, problem.variable);
  const calls = listInnermostPiecewiseCalls(integrand, problem.variable);
  const switches = calls.map((call) => listSwitchExpressions(call, problem));
  if (calls.length === 0 || !switches.every((expressions) => expressions !== null)) return null;
  const points = findInteriorZeros(switches.flat(), problem);
  if (points === null) return null;
  if (points.length > 0) return splitInterval(problem, points, 'definiteSplitPiecewise');
  const branch = selectBranches(integrand, calls, problem);
  return branch && continueWithIntegral(problem, { integrand: branch }, { ruleId: 'definiteSelectBranch' });
}
