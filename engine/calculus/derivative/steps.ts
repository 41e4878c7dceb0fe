import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
import { createCall, createEquation, createSymbol, markChanged } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import type { RuleTree } from './differentiate';

const PART_RULES: Partial<Record<RuleId, RuleId>> = {
  derivativeSumRule: 'differentiateEachTerm',
  productRule: 'differentiateEachFactor',
  quotientRule: 'differentiateQuotientParts',
  chainRule: 'differentiateInnerFunction',
};

export function createDerivative(expression: Expression, variable: string): Expression {
  return createCall('diff', expression, createSymbol(variable));
}

/** For the chain rule: states u and the derivative of the outer function. */
function listOuterFunctionSteps({ expression, match }: RuleTree): DerivationStep[] {
  if (match.outerFunction === undefined) return [];
  const { applyTo, derivative } = match.outerFunction;
  const u = createSymbol(findUnusedName(expression, ['u', 'v', 'w']));
  return [
    createStep('nameInnerFunction', createEquation(u, match.parts[0])),
    createStep(
      derivative.ruleId,
      createEquation(createDerivative(applyTo(u), u.name), markChanged(derivative.evaluateAt(u))),
    ),
  ];
}

/** Returns the steps of `tree` as one step that is named after its outermost rule. */
function nestSteps(tree: RuleTree): DerivationStep {
  const { expression, variable, match, children, derivative } = tree;
  const result = markChanged(derivative);
  const calculation = match.combineDerivatives(children.map((child) => child.derivative));
  const showsCalculation = children.length > 0 && !isRearrangement(calculation, derivative);
  const substeps = [...listOuterFunctionSteps(tree), ...children.map(nestSteps)];
  return createStep(
    match.ruleId,
    createEquation(
      createDerivative(expression, variable),
      showsCalculation ? createEquation(calculation, result) : result,
    ),
    { substeps },
  );
}

/** Returns the steps of `tree`, and the unsimplified derivative that the last of them shows. */
export function listDerivativeSteps(tree: RuleTree): { steps: DerivationStep[]; unsimplifiedDerivative: Expression } {
  const { variable, match, children } = tree;
  if (children.length === 0) return { steps: [nestSteps(tree)], unsimplifiedDerivative: tree.derivative };
  const pending = match.combineDerivatives(match.parts.map((part) => markChanged(createDerivative(part, variable))));
  const unsimplifiedDerivative = match.combineDerivatives(children.map((child) => markChanged(child.derivative)));
  const steps = [
    createStep(match.ruleId, pending, { substeps: listOuterFunctionSteps(tree) }),
    createStep(PART_RULES[match.ruleId] ?? 'differentiateRemainingPart', unsimplifiedDerivative, {
      substeps: children.map(nestSteps),
    }),
  ];
  return { steps, unsimplifiedDerivative };
}
