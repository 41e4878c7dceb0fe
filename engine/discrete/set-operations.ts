import { createStep, createVerdictAnswer } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Answer, Derivation, Note } from '@/engine/derivation/types';
import { createCall, createSet, markChanged } from '@/engine/expression/create';
import type { CallNode, Expression, SetNode } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { formatMathText } from '@/engine/format/latex';

import { createMembershipTest, normalizeSet } from './sets';

function readSet(operand: Expression, name: string): SetNode {
  if (operand.kind !== 'set') throw new MathError('setExpected', { name });
  return operand;
}

function readSets({ name, args }: CallNode): SetNode[] {
  return args.map((argument) => readSet(argument, name));
}

function markElements(set: SetNode, isMarked: (element: Expression) => boolean): SetNode {
  return createSet(set.items.map((element) => (isMarked(element) ? markChanged(element) : element)));
}

function listLetterNotes(call: CallNode): Note[] {
  return hasFreeVariables(call) ? [{ code: 'lettersAreDistinct' }] : [];
}

export function deriveUnion(call: CallNode): Derivation {
  const sets = readSets(call);
  const result = normalizeSet(createSet(sets.flatMap((set) => set.items)));
  const isInFirstSet = createMembershipTest(sets[0].items);
  const line = markElements(result, (element) => !isInFirstSet(element));
  return { result, steps: [createStep('setUnion', line)] };
}

/** Keeps the elements of the first set that all sets share, or else the others. */
function filterFirstSet(call: CallNode, ruleId: 'setIntersection' | 'setDifference'): Derivation {
  const sets = readSets(call);
  const membershipTests = sets.map((set) => createMembershipTest(set.items));
  const isShared = (element: Expression) => membershipTests.every((isMember) => isMember(element));
  const result = createSet(
    sets[0].items.filter((element) => (ruleId === 'setIntersection' ? isShared(element) : !isShared(element))),
  );
  const markedCall = createCall(call.name, ...sets.map((set) => markElements(set, isShared)));
  const markingSteps = sets[0].items.some(isShared) ? [createStep('markCommonElements', markedCall)] : [];
  return {
    result,
    steps: [...markingSteps, createStep(markingSteps.length > 0 ? ruleId : 'disjointSets', result)],
    notes: listLetterNotes(call),
  };
}

export function deriveIntersection(call: CallNode): Derivation {
  return filterFirstSet(call, 'setIntersection');
}

export function deriveDifference(call: CallNode): Derivation {
  return filterFirstSet(call, 'setDifference');
}

export function deriveMembership(call: CallNode): Derivation<Answer> {
  const [candidate, operand] = call.args;
  const set = readSet(operand, call.name);
  const isCandidate = createMembershipTest([candidate]);
  if (set.items.some(isCandidate))
    return createVerdictAnswer('true', [
      createStep('setMember', createCall('member', candidate, markElements(set, isCandidate))),
    ]);
  if (hasFreeVariables(candidate) && !hasFreeVariables(set) && set.items.length > 0)
    throw new MathError('membershipDependsOnUnknown', { variable: getFreeVariables(candidate)[0] });
  const [left, right] = [candidate, set].map(formatMathText);
  const line = { text: `${left.text}∉${right.text}`, latex: `${left.latex}\\notin ${right.latex}` };
  return { ...createVerdictAnswer('false', [createStep('setNonMember', [line])]), notes: listLetterNotes(call) };
}
