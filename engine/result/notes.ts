import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { BUILTIN_FUNCTIONS, isNameIn } from '@/engine/builtins/functions';
import type { Answer, Note } from '@/engine/derivation/types';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { containsNode, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { computeDecimalText } from '@/engine/numeric/decimal-text';
import type { AngleMode, ResultAction } from '@/engine/protocol';
import type { ResolvedInput } from '@/engine/resolve/resolve';
import { listNodes } from '@/engine/syntax/traverse';
import type { SyntaxNode } from '@/engine/syntax/types';

import { dependsOnAngleMode } from './degrees';

export interface ParsedInput extends ResolvedInput {
  text: string;
  tree: SyntaxNode;
}

const CONSTANT_DIGIT_COUNT = 12;
const COMMON_ANGLE_STEP = 15;

export function hasTrigonometricCalculus(expression: Expression): boolean {
  return containsNode(
    expression,
    (node) => isCallTo(node, 'diff', 'integrate', 'limit', 'taylor') && dependsOnAngleMode(node.args[0]),
  );
}

/** Lists the written arguments of trigonometric functions that have no explicit unit. */
function listWrittenAngles(tree: SyntaxNode): SyntaxNode[] {
  return listNodes(tree)
    .flatMap((node) =>
      node.kind === 'call' &&
      node.callee.role === 'builtin' &&
      BUILTIN_FUNCTIONS[node.callee.name].angleConversion === 'argument'
        ? node.args
        : [],
    )
    .filter(
      (angle) =>
        !listNodes(angle).some((node) => node.kind === 'postfix' && (node.operator === '°' || node.operator === 'rad')),
    );
}

function resemblesDegrees(angle: SyntaxNode): boolean {
  if (angle.kind === 'sign') return resemblesDegrees(angle.operand);
  return (
    angle.kind === 'number' &&
    Number.isSafeInteger(Number(angle.literal)) &&
    Number(angle.literal) !== 0 &&
    Number(angle.literal) % COMMON_ANGLE_STEP === 0
  );
}

function listAngleModeNotes({ tree, expression }: ParsedInput, angleMode: AngleMode): Note[] {
  const angles = listWrittenAngles(tree);
  if (angleMode === 'RAD') {
    return angles.some(resemblesDegrees)
      ? [{ code: 'anglesInRadians', action: { type: 'setAngleMode', label: 'Switch to DEG', angleMode: 'DEG' } }]
      : [];
  }
  const hasPiInAngle = angles.flatMap(listNodes).some((node) => node.kind === 'name' && node.name === 'pi');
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

/** Returns `text` with the brackets that it leaves open closed, so that more can follow it. */
function closeBrackets(text: string, tree: SyntaxNode): string {
  const closingBrackets: Record<string, string> = { '[': ']', '{': '}', '|': '|' };
  const openings = listNodes(tree).flatMap((node) =>
    'brackets' in node && node.brackets?.close === null ? [node.brackets.open.start] : [],
  );
  return (
    text +
    openings
      .sort((left, right) => right - left)
      .map((index) => closingBrackets[text[index]] ?? ')')
      .join('')
  );
}

export function createSolveAction({ text, tree }: Pick<ParsedInput, 'text' | 'tree'>, variable: string): ResultAction {
  const equation = tree.kind === 'call' && tree.callee.name === 'solve' ? tree.args[0] : tree;
  const source = closeBrackets(text.slice(0, equation.span.end), equation).slice(equation.span.start);
  return { type: 'replaceInput', label: `Solve for ${variable}`, input: `solve(${source},${variable})` };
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
