import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import type { Derivation, RealInterval } from '@/engine/derivation/types';
import { INFINITY, NEGATIVE_INFINITY } from '@/engine/expression/create';
import type { RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';

import { isolateLinearVariable } from '../isolate';
import { normalizeSides } from '../prepare';
import { SATISFYING_SIGNS, subtractSides } from '../relations';
import type { SolveContext } from '../types';

/** Solves a linear inequality by isolating its variable. The coefficient of the variable must be a constant. */
export function solveLinearInequality(raw: RelationNode, context: SolveContext): Derivation<RealInterval[]> | null {
  if (collectDomainConditions(raw).length > 0) return null;
  const normalized = normalizeSides(raw);
  const linear = readLinear(subtractSides(normalized.result), context.variable);
  const isolation =
    linear === null || hasFreeVariables(linear.slope) ? null : isolateLinearVariable(normalized.result, context);
  if (isolation === null) return null;

  const signs = SATISFYING_SIGNS[isolation.result.operator];
  const below = {
    lowerBound: NEGATIVE_INFINITY,
    upperBound: isolation.value,
    includesLowerBound: false,
    includesUpperBound: signs.includes(0),
  };
  const above = {
    lowerBound: isolation.value,
    upperBound: INFINITY,
    includesLowerBound: signs.includes(0),
    includesUpperBound: false,
  };
  return {
    result: [...(signs.includes(-1) ? [below] : []), ...(signs.includes(1) ? [above] : [])],
    steps: [...normalized.steps, ...isolation.steps],
  };
}
