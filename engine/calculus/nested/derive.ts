import { ELEMENTARY_FUNCTIONS, isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import type { TermEvaluator } from '@/engine/calculus/series/types';
import { createValueAnswer } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { ONE } from '@/engine/expression/create';
import { containsNode } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';

import { deriveIntegralDerivative } from './integral-derivative';
import { deriveIntegralLimit } from './integral-limit';
import { deriveIntegralTaylorPolynomial } from './integral-taylor';
import { deriveRiemannSumLimit } from './riemann-sum';

type CallHandler<Evaluator> = (call: CallNode, evaluator: Evaluator) => Derivation<Answer>;

/** True for a list or a call such as `det` or `simplify`, which must be computed before a rule here can apply. */
function needsComputing(node: Expression): boolean {
  if (node.kind !== 'call') return node.kind === 'list' || node.kind === 'set';
  const { name } = node;
  return (
    name !== 'integrate' &&
    name !== 'sum' &&
    !isNameIn(ELEMENTARY_FUNCTIONS, name) &&
    !isNameIn(TRIGONOMETRY_FUNCTIONS, name)
  );
}

function deriveWithoutInnerValue({ name, args }: CallNode, evaluator: TermEvaluator): Derivation | null {
  const [expression, symbol, ...otherArguments] = args;
  if (symbol.kind !== 'symbol' || containsNode(expression, needsComputing)) return null;
  const values = otherArguments.map(evaluator.computeValue);
  if (name === 'diff') return deriveIntegralDerivative({ expression, variable: symbol.name, order: values[0] ?? ONE });
  if (name === 'taylor')
    return deriveIntegralTaylorPolynomial({ expression, variable: symbol.name, point: values[0] }, values[1]);
  const approach = { variable: symbol.name, point: values[0], direction: computeSign(values[1]) ?? 0 };
  return deriveIntegralLimit(expression, approach) ?? deriveRiemannSumLimit(expression, approach, evaluator.context);
}

/** Extends the handler of `diff`, `taylor` or `limit` to an operand with an integral or a sum that has no closed form. */
export function addNestedOperatorRules<Evaluator extends TermEvaluator>(
  handleOperation: CallHandler<Evaluator>,
): CallHandler<Evaluator> {
  return (call, evaluator) => {
    // The fundamental theorem gives a shorter derivative than differentiating the closed form does.
    const derivative = call.name === 'diff' ? deriveWithoutInnerValue(call, evaluator) : null;
    if (derivative !== null) return createValueAnswer(derivative);
    try {
      return handleOperation(call, evaluator);
    } catch (error) {
      const derivation = error instanceof UnsolvedError ? deriveWithoutInnerValue(call, evaluator) : null;
      if (derivation === null) throw error;
      return createValueAnswer(derivation);
    }
  };
}
