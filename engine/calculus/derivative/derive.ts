import { evaluateExact } from '@/engine/algebra/exact-value';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, createSymbol, markChanged } from '@/engine/expression/create';
import { equalsNumber, getFactors, getInteger, getTerms, isCallTo } from '@/engine/expression/inspect';
import { containsNode, getChildren, getStructuralKey, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { formatText } from '@/engine/format/text';
import { verifyDerivative } from '@/engine/verify/derivative';

import { buildRuleTree } from './differentiate';
import { listDerivativeSteps } from './steps';

const MAX_ORDER = 1000;
/** Of a higher derivative's many orders, only the first few and the last are shown. */
const MAX_SHOWN_ORDER_COUNT = 8;
/** The search for the shortest form is slow on large expressions, so later intermediate orders only collect terms. */
const MAX_SIMPLIFIED_ORDER = 3;

export interface DerivativeProblem {
  expression: Expression;
  variable: string;
  order: Expression;
}

function hasSameTerms(left: Expression, right: Expression): boolean {
  const [leftTerms, rightTerms] = [left, right].map((sum) =>
    getTerms(sum)
      .map((term) => getFactors(term).map(formatText).sort().join('*'))
      .sort()
      .join(),
  );
  return leftTerms === rightTerms;
}

function deriveFirstDerivative(
  expression: Expression,
  variable: string,
  shortenResult = simplifyExpression,
): Derivation {
  const tree = buildRuleTree(expression, variable);
  const { steps, unsimplifiedDerivative } = listDerivativeSteps(tree);
  const result = shortenResult(evaluateExact(tree.derivative));
  if (verifyDerivative(result, expression, variable) === 'refuted') throw new UnsolvedError('unsolved');
  return {
    result,
    steps: hasSameTerms(result, unsimplifiedDerivative) ? steps : [...steps, createStep('simplify', result)],
  };
}

/** Lets the steps take the terms or factors in the order in which the user wrote them. */
function restoreWrittenOrder(normalForm: Expression, written: Expression): Expression {
  if (written.kind !== normalForm.kind || (written.kind !== 'sum' && written.kind !== 'product')) return normalForm;
  const reordered = mapChildren(written, (operand) => evaluateExact(operand));
  const [writtenKeys, normalKeys] = [reordered, normalForm].map((node) =>
    getChildren(node).map(getStructuralKey).sort().join(),
  );
  return writtenKeys === normalKeys ? reordered : normalForm;
}

/** True when an identity has removed a logarithm or a trigonometric function, as in ln(e^x) = x. */
function hasEliminatedFunction(written: Expression, normalForm: Expression, variable: string): boolean {
  return containsNode(
    written,
    (node) =>
      node.kind === 'call' &&
      (node.name === 'ln' || isNameIn(TRIGONOMETRY_FUNCTIONS, node.name)) &&
      containsVariable(node, variable) &&
      !containsNode(normalForm, (other) => isCallTo(other, node.name)),
  );
}

export function deriveDerivative({ expression, variable, order }: DerivativeProblem): Derivation {
  const finalOrder = Number(getInteger(order) ?? -1);
  if (finalOrder < 0 || finalOrder > MAX_ORDER) throw new MathError('invalidDerivativeOrder', { maximum: MAX_ORDER });
  let result = evaluateExact(expression);
  const steps = hasEliminatedFunction(expression, result, variable)
    ? [createStep('rewriteBeforeDifferentiating', createEquation(expression, markChanged(result)))]
    : [];
  if (finalOrder === 1) {
    const derivation = deriveFirstDerivative(restoreWrittenOrder(result, expression), variable);
    return { ...derivation, steps: [...steps, ...derivation.steps] };
  }

  for (let currentOrder = 1; currentOrder <= finalOrder; currentOrder += 1) {
    const searchesForms = currentOrder === finalOrder || currentOrder <= MAX_SIMPLIFIED_ORDER;
    const derivation = deriveFirstDerivative(
      evaluateExact(result),
      variable,
      searchesForms ? simplifyExpression : writeAsSingleFraction,
    );
    const isShown = currentOrder === finalOrder || (currentOrder < MAX_SHOWN_ORDER_COUNT && !equalsNumber(result, 0));
    result = derivation.result;
    const line = createEquation(
      createCall('diff', expression, createSymbol(variable), createNumber(currentOrder)),
      markChanged(result),
    );
    if (isShown)
      steps.push(
        createStep('derivativeOfOrder', line, { parameters: { order: currentOrder }, substeps: derivation.steps }),
      );
  }
  return { result, steps };
}
