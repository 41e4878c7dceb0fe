import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { AngleMode, EvalResult, Step } from '@/engine/protocol';
import { listNodes } from '@/engine/syntax/traverse';

import { getAngleConversion, hasTrigonometricCalculus } from './angle-usage';
import { selectAngleConverter } from './degrees';
import type { ParsedInput } from './types';
import { formatStep } from './wording';

const MAX_DEFINITION_STEP_NODE_COUNT = 200;

export function formatSteps(steps: readonly DerivationStep[], angleMode: AngleMode): Step[] {
  const convertAngles = selectAngleConverter(angleMode);
  return steps.map((step) => formatStep(step, convertAngles));
}

/** Shows the input with the body of each defined function in place of its call. */
function listDefinitionSteps({ tree, expression }: ParsedInput): DerivationStep[] {
  const names = listNodes(tree).flatMap((node) =>
    node.kind === 'call' && node.callee.role === 'definition' ? [node.callee.name] : [],
  );
  if (names.length === 0 || tree.kind === 'assignment' || countNodes(expression) > MAX_DEFINITION_STEP_NODE_COUNT)
    return [];
  const parameters = { names: [...new Set(names)].join(' and ') };
  return [createStep('useDefinition', expression, { parameters })];
}

/** The rules of calculus hold in radians, so in DEG its steps convert `input` to radians and `result` back. */
function formatStepsInRadians(input: Expression, steps: readonly DerivationStep[], result: EvalResult): Step[] {
  const inputInRadians = replaceOutermost(input, (node) =>
    getAngleConversion(node) === 'argument' ? markChanged(normalizeExpression(node)) : null,
  );
  const formattedSteps = formatSteps([createStep('convertToRadians', inputInRadians), ...steps], 'RAD');
  const isAlreadyStated = result.exact === '' || formattedSteps.at(-1)?.expression.endsWith(result.exact);
  if (isAlreadyStated || result.isVerbal) return formattedSteps;
  const finalStep = createStep('convertToDegrees', [{ text: result.exact, latex: result.exactLatex }]);
  return [...formattedSteps, ...formatSteps([finalStep], 'RAD')];
}

/** Formats the `steps` that lead from `input` to `result`. */
export function formatResultSteps(
  input: ParsedInput,
  steps: readonly DerivationStep[],
  result: EvalResult,
  angleMode: AngleMode,
): Step[] {
  const needsRadians = angleMode === 'DEG' && steps.length > 0 && hasTrigonometricCalculus(input.expression);
  return [
    ...formatSteps(listDefinitionSteps(input), angleMode),
    ...(needsRadians ? formatStepsInRadians(input.expression, steps, result) : formatSteps(steps, angleMode)),
  ];
}
