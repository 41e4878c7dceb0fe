import { recoverFromMathError } from '@/engine/derivation/errors';
import { createNumber } from '@/engine/expression/create';
import { getInteger } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { bindVariables, listSamplePoints } from '@/engine/verify/sample-points';

import { findBreakpoints } from './breakpoints';
import { createRealContext } from './context';
import { chooseTestPoint, listGaps, REAL_LINE } from './inequality/intervals';
import { applyAssignment } from './relations';
import type { Assignment, SolveContext } from './types';

/** Lists one value of `name` between each two breakpoints of `statement`. Lists none when those cannot be found. */
function listTestValues(statement: Expression, name: string, context: SolveContext): Expression[] {
  const values = recoverFromMathError(() => {
    const breakpoints = findBreakpoints(statement, createRealContext(statement, name, context));
    return breakpoints.length === 0 ? [] : listGaps(breakpoints, REAL_LINE).map(chooseTestPoint);
  });
  return values ?? [];
}

/** Varies each parameter of `sample` in turn across the breakpoints of `statement`, however distant they are. */
export function listBreakpointSamples(statement: Expression, sample: Assignment, context: SolveContext): Assignment[] {
  return [...sample.keys()].flatMap((name) => {
    const otherEntries = [...sample].filter(([otherName]) => otherName !== name);
    return listTestValues(applyAssignment(statement, new Map(otherEntries)), name, context)
      .filter((value) => name !== context.integerName || getInteger(value) !== null)
      .map((value) => new Map([...otherEntries, [name, value]]));
  });
}

/** Assigns the fixed sample points to the parameters of `statement`. */
export function listFixedSamples(statement: Expression, { integerName }: SolveContext): Assignment[] {
  const parameters = getFreeVariables(statement);
  return listSamplePoints(statement, parameters.length).map((point) => {
    const bindings = [...bindVariables(parameters, point)];
    return new Map(bindings.map(([name, value]) => [name, createNumber(name === integerName ? value.round() : value)]));
  });
}
