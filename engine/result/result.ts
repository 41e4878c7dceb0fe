import { MATH_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import { UnsummedSeriesError } from '@/engine/calculus/series/infinite-sum';
import { createStep } from '@/engine/derivation/create';
import { type MathError, SeveralUnknownsError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { formatRationalAsDecimal } from '@/engine/format/decimal';
import {
  type AngleMode,
  type EngineDefinition,
  type EvalResult,
  type EvaluateOptions,
  IDLE_RESULT,
  type Step,
  type StoredValue,
} from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { listNodes } from '@/engine/syntax/traverse';
import { MESSAGES } from '@/engine/wording';

import { formatAnswer } from './answer';
import { listNameCorrections } from './corrections';
import { hasExactDecimal } from './decimals';
import { convertToDegreeMode, dependsOnAngleMode, getAngleConversion, isAngleVariable } from './degrees';
import { formatDetails } from './details';
import { classifyInput } from './kind';
import {
  createSolveAction,
  hasTrigonometricCalculus,
  listInputNotes,
  listPhysicalConstantNotes,
  type ParsedInput,
} from './notes';
import { type AngleConverter, fillTemplate, formatNotes, formatStep } from './wording';

/** Past this many characters in one value, its decimal is easier to read. */
const MAX_READABLE_LENGTH = 48;
const MAX_STORED_DECIMAL_DIGIT_COUNT = 30;
const MAX_DEFINITION_STEP_NODE_COUNT = 200;

function keepRadians(expression: Expression): Expression {
  return expression;
}

function selectAngleConverter(angleMode: AngleMode): AngleConverter {
  return angleMode === 'DEG' ? convertToDegreeMode : keepRadians;
}

/** The rules of calculus hold in radians, so its steps convert first and stay in radians. */
function formatSteps(
  input: Expression,
  { steps }: Derivation<Answer>,
  fields: EvalResult,
  angleMode: AngleMode,
): Step[] {
  if (angleMode === 'RAD' || steps.length === 0 || !hasTrigonometricCalculus(input))
    return steps.map((step) => formatStep(step, selectAngleConverter(angleMode)));
  const inRadians = replaceOutermost(input, (node) =>
    getAngleConversion(node) === 'argument' ? markChanged(normalizeExpression(node)) : null,
  );
  const formattedSteps = [createStep('convertToRadians', inRadians), ...steps].map((step) =>
    formatStep(step, keepRadians),
  );
  const isAlreadyStated = fields.exact === '' || formattedSteps.at(-1)?.expression.endsWith(fields.exact);
  return isAlreadyStated || fields.isVerbal
    ? formattedSteps
    : [
        ...formattedSteps,
        formatStep(createStep('convertToDegrees', [{ text: fields.exact, latex: fields.exactLatex }]), keepRadians),
      ];
}

function prefersDecimal({ hasDecimalInput }: ParsedInput, fields: EvalResult): boolean {
  const { exact, approx, solutions } = fields;
  if (approx === null) return false;
  const values = (solutions.length > 0 ? solutions : [exact]).flatMap((text) =>
    /^[[{]/.test(text) ? text.split(',') : [text],
  );
  return (
    fields.prefersDecimal || exact === '' || hasDecimalInput || values.some((text) => text.length > MAX_READABLE_LENGTH)
  );
}

function selectStoredValue(input: ParsedInput, answer: Answer, { storedValue }: EvalResult): StoredValue | null {
  if (storedValue === null || !('value' in answer)) return storedValue;
  const { value } = answer;
  // The text of `d/di(i^3)` would be read back with the imaginary unit for its unknown.
  if (getFreeVariables(value).some((name) => isNameIn(MATH_CONSTANTS, name))) return null;
  if (!input.hasDecimalInput || value.kind !== 'number' || value.value.d === 1n) return storedValue;
  return hasExactDecimal(value, MAX_STORED_DECIMAL_DIGIT_COUNT)
    ? { ...storedValue, text: formatRationalAsDecimal(value.value, MAX_STORED_DECIMAL_DIGIT_COUNT) }
    : storedValue;
}

/** Shows the input with the body of each defined function in place of its call. */
function listDefinitionSteps({ tree, expression }: ParsedInput, convertAngles: AngleConverter): Step[] {
  const names = listNodes(tree).flatMap((node) =>
    node.kind === 'call' && node.callee.role === 'definition' ? [node.callee.name] : [],
  );
  if (names.length === 0 || tree.kind === 'assignment' || countNodes(expression) > MAX_DEFINITION_STEP_NODE_COUNT)
    return [];
  const parameters = { names: [...new Set(names)].join(' and ') };
  return [formatStep(createStep('useDefinition', expression, { parameters }), convertAngles)];
}

export function formatResult(
  input: ParsedInput,
  derivation: Derivation<Answer>,
  { angleMode, precision, includeDetails }: EvaluateOptions,
): EvalResult {
  const answer = derivation.result;
  // In sin(120t)=1, t is a time and not an angle.
  const areRootsInDegrees =
    angleMode === 'DEG' &&
    answer.kind === 'solutions' &&
    dependsOnAngleMode(input.expression) &&
    answer.variables.every((variable) => variable !== 't' && isAngleVariable(input.expression, variable));
  const options = { angleMode, precision, convertAngles: selectAngleConverter(angleMode), areRootsInDegrees };
  const fields: EvalResult = { ...IDLE_RESULT, ...formatAnswer(answer, options) };
  const usesConstantValues = fields.approx !== null || fields.isVerbal;
  const notes = [
    ...listInputNotes(input, answer, angleMode),
    ...(derivation.notes ?? []),
    ...(usesConstantValues ? listPhysicalConstantNotes(input.expression) : []),
  ];
  return {
    ...fields,
    ...(includeDetails && answer.kind === 'value' && !fields.isVerbal ? formatDetails(answer.value, options) : {}),
    status: 'ok',
    storedValue: selectStoredValue(input, answer, fields),
    kind: classifyInput(input.expression),
    prefersDecimal: prefersDecimal(input, fields),
    steps: [
      ...listDefinitionSteps(input, options.convertAngles),
      ...formatSteps(input.expression, derivation, fields, angleMode),
    ],
    notes: formatNotes(notes, options.convertAngles),
  };
}

export function formatError(
  error: MathError,
  input: Pick<ParsedInput, 'text' | 'tree'>,
  angleMode: AngleMode,
): EvalResult {
  const undefinedName = error.code === 'undefinedName' ? error.parameters.name : null;
  const nameSpans = listNodes(input.tree).flatMap((node) => {
    if (node.kind === 'call')
      return node.callee.role === 'undefined' && node.callee.name === undefinedName ? [node.nameSpan] : [];
    return node.kind === 'name' && node.role === 'undefined' && node.name === undefinedName ? [node.span] : [];
  });
  return {
    ...IDLE_RESULT,
    status: 'error',
    errorMessage: fillTemplate(MESSAGES[error.code], error.parameters, selectAngleConverter(angleMode)),
    errorCategory: error instanceof UnsolvedError ? 'unsolved' : 'math',
    steps:
      error instanceof UnsummedSeriesError
        ? error.steps.map((step) => formatStep(step, selectAngleConverter(angleMode)))
        : [],
    errorSpan: nameSpans[0] ?? null,
    followUps:
      error instanceof SeveralUnknownsError
        ? error.unknowns.map((unknown) => createSolveAction(input, unknown))
        : nameSpans.slice(0, 1).flatMap((span) => listNameCorrections(input.text, span)),
  };
}

/** A body that has no value yet, such as one with an undefined name, can still be saved. The reason becomes a note. */
export function formatPendingDefinition(
  definition: EngineDefinition,
  failure: EvalResult,
  definitions: readonly EngineDefinition[],
): EvalResult {
  return {
    ...IDLE_RESULT,
    status: 'ok',
    exact: definition.body,
    exactLatex: formatInputLatex(definition.body, definitions, definition.params),
    notes: failure.errorMessage === null ? [] : [{ message: failure.errorMessage, action: null }],
    definition,
  };
}
