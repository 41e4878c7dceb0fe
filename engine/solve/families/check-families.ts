import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, Note } from '@/engine/derivation/types';
import { createLogic, createNumber, createRelation, createSymbol, ONE } from '@/engine/expression/create';
import { addExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { findIsolatedBreakpoints } from '@/engine/solve/breakpoints';
import { createOriginalProblem, findRejection } from '@/engine/solve/check';
import { arrangeForDisplay } from '@/engine/solve/display';
import { buildFamilyValue, type Family, getMember, listIntegers, readFamily } from '@/engine/solve/families/family';
import { mergeFamilies } from '@/engine/solve/families/merge';
import { findPeriod, listCallPeriods } from '@/engine/solve/families/period';
import { type FamilyExtent, restrictFamily } from '@/engine/solve/families/restrict';
import { joinWithCommas } from '@/engine/solve/steps';
import { findRationalRatio } from '@/engine/solve/trigonometry/angles';
import type { SolveContext } from '@/engine/solve/types';

const MAX_SPLIT_COUNT = 200;
const NON_EMPTY_EXTENTS: readonly FamilyExtent[] = ['finite', 'bothTails', 'upperTail', 'lowerTail'];

/** Splits `family` into families whose period is a multiple of each of `periods` that is commensurable with its own. */
function splitFamily({ offset, period }: Family, periods: readonly Expression[]): Family[] {
  const ratios = periods.flatMap((other) => findRationalRatio(other, period) ?? []);
  const count = ratios.reduce((multiple, ratio) => multiple.lcm(ratio), ONE.value).valueOf();
  if (count > MAX_SPLIT_COUNT) throw new UnsolvedError('solveUnsolved');
  const getMultiple = (multiple: number) => multiplyExpressions(createNumber(multiple), period);
  return listIntegers(0, count - 1).map((index) => ({
    offset: addExpressions(offset, getMultiple(index)),
    period: getMultiple(count),
  }));
}

/** Keeps the members of the families `values` that solve the raw `equation`, and merges them. */
export function checkFamilies(
  values: readonly Expression[],
  equation: RelationNode,
  context: SolveContext,
): Derivation<Expression[]> {
  if (values.length === 0) return { result: [], steps: [] };
  const { variable, integerName } = context;
  const original = createOriginalProblem([equation], context);
  const isSolution = (value: Expression) => findRejection(original, new Map([[variable, value]])) === null;
  const isPeriodic = findPeriod(equation, variable) !== null;
  const breakpoints = isPeriodic ? [] : findIsolatedBreakpoints(equation, context);
  const periods = listCallPeriods(equation, variable);

  function transformLinearFamilies(
    familyValues: readonly Expression[],
    transform: (families: Family[]) => Family[],
  ): Expression[] {
    const families = transform(familyValues.flatMap((value) => readFamily(value, integerName) ?? []));
    return [
      ...families.map((family) => buildFamilyValue(family, integerName)),
      ...familyValues.filter((value) => readFamily(value, integerName) === null),
    ];
  }
  function findExtent(value: Expression): FamilyExtent {
    if (isPeriodic) return isSolution(getMember(value, integerName, 0)) ? 'bothTails' : 'empty';
    return restrictFamily(value, integerName, breakpoints, isSolution).extent;
  }

  const residues = transformLinearFamilies(values, (families) =>
    families.flatMap((family) => splitFamily(family, periods)),
  );
  const extents = residues.map(findExtent);
  const mergeResidues = (extent: FamilyExtent) =>
    transformLinearFamilies(
      residues.filter((_, index) => extents[index] === extent),
      mergeFamilies,
    );
  const rejected = mergeResidues('empty');
  const steps =
    rejected.length === 0
      ? []
      : [
          createStep(
            'solveRejectFamilies',
            joinWithCommas(rejected.map((value) => createRelation(createSymbol(variable), '≠', value))),
          ),
        ];
  const result: Expression[] = [];
  const notes: Note[] = [];
  for (const value of NON_EMPTY_EXTENTS.flatMap(mergeResidues)) {
    const { conditions, isolatedValues } = isPeriodic
      ? { conditions: [], isolatedValues: [] }
      : restrictFamily(value, integerName, breakpoints, isSolution);
    result.push(...isolatedValues, ...(conditions === null ? [] : [value]));
    if (conditions === null) continue;
    const parameters = {
      name: integerName,
      family: arrangeForDisplay(value, integerName),
      condition: createLogic('and', conditions),
    };
    notes.push({ code: conditions.length === 0 ? 'solveAnyInteger' : 'solveRestrictedInteger', parameters });
  }
  return { result, steps, notes };
}

export function isMemberOfFamily(value: Expression, familyValue: Expression, integerName: string): boolean {
  const family = readFamily(familyValue, integerName);
  return family !== null && findRationalRatio(subtractExpressions(value, family.offset), family.period)?.d === 1n;
}
