import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import type { Answer, Note } from '@/engine/derivation/types';
import { containsKind } from '@/engine/expression/inspect';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { computeDecimalText } from '@/engine/numeric/decimal-text';
import type { AngleMode } from '@/engine/protocol';
import { findAngleArgument, listValueNames } from '@/engine/syntax/inspect';
import { listNodes } from '@/engine/syntax/traverse';
import type { SyntaxNode } from '@/engine/syntax/types';

import { hasTrigonometricCalculus } from './angle-usage';
import { createSolveAction } from './corrections';
import type { ParsedInput } from './types';

const CONSTANT_DIGIT_COUNT = 12;
const COMMON_ANGLE_STEP = 15;

function isAngleUnit(node: SyntaxNode): boolean {
  return node.kind === 'postfix' && (node.operator === '°' || node.operator === 'rad');
}

/** Lists the written arguments of trigonometric functions that have no explicit unit. */
function listWrittenAngles(tree: SyntaxNode): SyntaxNode[] {
  return listNodes(tree)
    .flatMap((node) => findAngleArgument(node) ?? [])
    .filter((angle) => !listNodes(angle).some(isAngleUnit));
}

function resemblesDegrees(angle: SyntaxNode): boolean {
  if (angle.kind === 'sign') return resemblesDegrees(angle.operand);
  if (angle.kind !== 'number') return false;
  const value = Number(angle.literal);
  return Number.isSafeInteger(value) && value !== 0 && value % COMMON_ANGLE_STEP === 0;
}

function listAngleModeNotes({ tree, expression }: ParsedInput, angleMode: AngleMode): Note[] {
  const angles = listWrittenAngles(tree);
  if (angleMode === 'RAD') {
    return angles.some(resemblesDegrees)
      ? [{ code: 'anglesInRadians', action: { type: 'setAngleMode', label: 'Switch to DEG', angleMode: 'DEG' } }]
      : [];
  }
  const hasPiInAngle = angles.flatMap(listValueNames).includes('pi');
  return hasPiInAngle || hasTrigonometricCalculus(expression)
    ? [{ code: 'anglesInDegrees', action: { type: 'setAngleMode', label: 'Switch to RAD', angleMode: 'RAD' } }]
    : [];
}

export function listPhysicalConstantNotes(expression: Expression): Note[] {
  return listSubexpressions(expression).flatMap((node): Note[] => {
    if (node.kind !== 'constant' || !isNameIn(PHYSICAL_CONSTANTS, node.name)) return [];
    const { description, unit, value } = PHYSICAL_CONSTANTS[node.name];
    return [
      {
        code: 'physicalConstant',
        parameters: {
          name: node.name,
          description,
          unit,
          value: computeDecimalText(node, CONSTANT_DIGIT_COUNT) ?? value,
        },
      },
    ];
  });
}

/** Explains a True or False that an equation has only because its variables are defined. */
function listDefinedVariableNotes(input: ParsedInput, answer: Answer): Note[] {
  const isTruthValue = answer.kind === 'verdict' && (answer.verdict === 'true' || answer.verdict === 'false');
  if (!isTruthValue || !containsKind(input.expression, 'relation')) return [];
  return [...input.variableValues]
    .filter(([name]) => name !== 'Ans')
    .map(([name, value]) => ({
      code: 'definedVariable',
      parameters: { name, value },
      action: createSolveAction(input, name),
    }));
}

/** Engineers and Python write the imaginary unit as j, and SymPy as I. */
function listImaginaryUnitNotes(answer: Answer): Note[] {
  const name = answer.kind === 'value' ? getFreeVariables(answer.value).join() : '';
  return name === 'j' || name === 'I' ? [{ code: 'letterIsUnknown', parameters: { name } }] : [];
}

export function listInputNotes(input: ParsedInput, answer: Answer, angleMode: AngleMode): Note[] {
  return [
    ...listDefinedVariableNotes(input, answer),
    ...listAngleModeNotes(input, angleMode),
    ...listImaginaryUnitNotes(answer),
  ];
}
