import { findCommonUnit } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep, Note } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import { createLogic, createNumber, createRelation, createSymbol, ONE } from '@/engine/expression/create';
import { equalsNumber, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { splitConstantTerm } from '@/engine/expression/split';
import { containsNode, listDistinct } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { findAllBreakpoints } from '../breakpoints';
import { createOriginalProblem, isSolutionOf } from '../check';
import { isMeromorphic } from '../context';
import { arrangeSolutionValue } from '../display';
import { findRationalRatio } from '../rational-ratio';
import { applyToRelation, decideRelation } from '../relations';
import { listCircularCalls } from '../trigonometry/angles';
import type { SolveContext } from '../types';

import { buildFamilyValue, type Family, getMember, listIntegers, readFamily } from './family';
import { mergeFamilies } from './merge';
import { findPeriod, listCallPeriods } from './period';
import { type FamilyExtent, type RestrictedFamily, restrictFamily } from './restrict';

const MAX_SPLIT_COUNT = 200;
const NON_EMPTY_EXTENTS: readonly FamilyExtent[] = ['finite', 'bothTails', 'upperTail', 'lowerTail'];

/** A family with the conditions on its integer, or a single member of one. */
interface CheckedFamily {
  readonly value: Expression;
  readonly conditions: readonly RelationNode[];
}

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

/** True when periodic breakpoints may exclude members in a pattern that `splitFamily` does not separate. */
function hasUnseparatedPeriods(equation: RelationNode, variable: string): boolean {
  if (containsNode(equation, (node) => isCallTo(node, 'mod'))) return true;
  const splitAngles = listCircularCalls(equation, variable)
    .map(({ args }) => expandExpression(evaluateExact(args[0])))
    .map((angle) => splitConstantTerm(angle, variable));
  const angles = splitAngles.map(({ dependent }) => dependent);
  const commonAngle = findCommonUnit(angles);
  if (commonAngle !== null) return listDistinct(angles).length > 1 && readLinear(commonAngle, variable) === null;
  // A phase can move the one member that incommensurable families share arbitrarily far from 0.
  if (splitAngles.some(({ constant }) => !equalsNumber(constant, 0))) return true;
  // With incommensurable periods, only a root, a logarithm or a piecewise function excludes whole ranges of members.
  return containsNode(equation, (node) => !isMeromorphic(node) && listCircularCalls(node, variable).length > 0);
}

function findIsolatedBreakpoints(equation: RelationNode, context: SolveContext): Expression[] {
  const breakpoints = findAllBreakpoints(equation, context);
  if (breakpoints.some(hasFreeVariables) && hasUnseparatedPeriods(equation, context.variable))
    throw new UnsolvedError('solveUnsolved');
  return breakpoints.filter((point) => !hasFreeVariables(point));
}

/** Applies `transform` to the linear families among `values`, and keeps the others. */
function transformLinearFamilies(
  values: readonly Expression[],
  integerName: string,
  transform: (families: Family[]) => Family[],
): Expression[] {
  const families = transform(values.flatMap((value) => readFamily(value, integerName) ?? []));
  return [
    ...families.map((family) => buildFamilyValue(family, integerName)),
    ...values.filter((value) => readFamily(value, integerName) === null),
  ];
}

function listRejectionSteps(variable: string, values: readonly Expression[]): DerivationStep[] {
  const relations = values.map((value) => createRelation(createSymbol(variable), '≠', value));
  return values.length === 0 ? [] : [createStep('solveRejectFamilies', joinWithCommas(relations))];
}

function listFamilyNotes({ value, conditions }: CheckedFamily, integerName: string): Note[] {
  if (!containsVariable(value, integerName)) return [];
  const parameters = {
    name: integerName,
    family: arrangeSolutionValue(value, integerName),
    condition: createLogic('and', conditions),
  };
  return [{ code: conditions.length === 0 ? 'solveAnyInteger' : 'solveRestrictedInteger', parameters }];
}

/** Keeps the members of the families `values` that solve the raw `equation`, and merges them. */
export function checkFamilies(
  values: readonly Expression[],
  equation: RelationNode,
  context: SolveContext,
): Derivation<CheckedFamily[]> {
  if (values.length === 0) return { result: [], steps: [] };
  const { variable, integerName } = context;
  const original = createOriginalProblem([equation], context);
  const isPeriodic = findPeriod(equation, variable) !== null;
  const breakpoints = isPeriodic ? [] : findIsolatedBreakpoints(equation, context);
  function restrictToSolutions(value: Expression): RestrictedFamily {
    if (!isPeriodic) return restrictFamily(value, original, breakpoints);
    return isSolutionOf(original, getMember(value, integerName, 0))
      ? { extent: 'bothTails', conditions: [], isolatedValues: [] }
      : { extent: 'empty', conditions: null, isolatedValues: [] };
  }

  const periods = listCallPeriods(equation, variable);
  const residues = transformLinearFamilies(values, integerName, (families) =>
    families.flatMap((family) => splitFamily(family, periods)),
  );
  const extents = residues.map((residue) => restrictToSolutions(residue).extent);
  function mergeResidues(extent: FamilyExtent): Expression[] {
    const matchingResidues = residues.filter((_, index) => extents[index] === extent);
    return transformLinearFamilies(matchingResidues, integerName, mergeFamilies);
  }

  const result = NON_EMPTY_EXTENTS.flatMap(mergeResidues).flatMap((value): CheckedFamily[] => {
    const { conditions, isolatedValues } = restrictToSolutions(value);
    const members = isolatedValues.map((member) => ({ value: member, conditions: [] }));
    return conditions === null ? members : [...members, { value, conditions }];
  });
  return {
    result,
    steps: listRejectionSteps(variable, mergeResidues('empty')),
    notes: result.flatMap((family) => listFamilyNotes(family, integerName)),
  };
}

export function isMemberOfFamily(
  point: Expression,
  { value, conditions }: CheckedFamily,
  integerName: string,
): boolean {
  const family = readFamily(value, integerName);
  const index = family && findRationalRatio(subtractExpressions(point, family.offset), family.period);
  if (index?.d !== 1n) return false;
  const assignment = new Map([[integerName, createNumber(index)]]);
  return conditions.every((condition) => decideRelation(applyToRelation(condition, assignment)));
}
