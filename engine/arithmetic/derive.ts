/** Works out a raw scalar one operation at a time. */
import { isDecimal } from '@/engine/algebra/expression-kinds';
import { selectSimplest } from '@/engine/algebra/forms/complexity';
import { applyRule } from '@/engine/algebra/steps/derivation';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import type { Evaluator } from '@/engine/algebra/values/types';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { createProduct, createSum, markChanged, UNDEFINED } from '@/engine/expression/create';
import { containsKind, getFactors, getTerms } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { containsNode, getStructuralKey, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { writeOverPowerOfTen } from './decimals';
import { explainOperation } from './explain';
import { findOperations, isTooLongToShow, type Operation } from './operation';

const MAX_ROUND_COUNT = 50;

function describeRules(rewrites: readonly Rewrite[]): string {
  return rewrites
    .map(({ ruleId, parameters }) => [ruleId, ...Object.values(parameters).map(getStructuralKey)].join())
    .join();
}

/** Explains the operation that goes first, together with those of the same priority that use the same rules. */
function explainNextOperations(operations: readonly Operation[], evaluate: Evaluator): Map<Expression, Rewrite[]> {
  const priority = Math.max(...operations.map((operation) => operation.priority));
  const entries = operations
    .filter((operation) => operation.priority === priority)
    .map((operation) => [operation.node, explainOperation(operation, evaluate)] as const);
  return new Map(entries.filter(([, rewrites]) => describeRules(rewrites) === describeRules(entries[0][1])));
}

/** Once an inverse function has given its angle, the factor 180/π that DEG puts before it is applied without a step. */
function applyDegreeFactor(node: Expression): Expression {
  const [factor, angle, ...otherFactors] = getFactors(node);
  if (factor !== DEGREES_PER_RADIAN || otherFactors.length > 0 || containsKind(angle, 'call')) return node;
  const degrees = createSum(...getTerms(angle).map((term) => normalizeExpression(createProduct(factor, term))));
  return containsNode(angle, (part) => part.isChanged === true) ? markChanged(degrees) : degrees;
}

/** Splices a sum that stands as a term into its parent, as when a bracket has been multiplied out. */
function replaceOperations(tree: Expression, findReplacement: (node: Expression) => Expression | null): Expression {
  const replacement = findReplacement(tree);
  if (replacement !== null) return replacement;
  if (tree.kind !== 'sum')
    return applyDegreeFactor(mapChildren(tree, (child) => replaceOperations(child, findReplacement)));
  return createSum(
    ...tree.terms.flatMap((term) => {
      const newTerm = replaceOperations(term, findReplacement);
      if (term.kind === 'sum' || newTerm.kind !== 'sum') return newTerm;
      return newTerm.isChanged ? newTerm.terms.map(markChanged) : newTerm.terms;
    }),
  );
}

function applyRewrites(tree: Expression, rewritesByNode: ReadonlyMap<Expression, Rewrite[]>): Derivation {
  const [firstRewrites] = rewritesByNode.values();
  const steps = firstRewrites.map(({ ruleId, parameters }, index) => {
    const line = replaceOperations(tree, (node) => {
      const rewrites = rewritesByNode.get(node);
      return rewrites === undefined ? null : markChanged(rewrites[index].expression);
    });
    return createStep(ruleId, containsKind(line, 'undefined') ? UNDEFINED : line, { parameters });
  });
  return { result: replaceOperations(tree, (node) => rewritesByNode.get(node)?.at(-1)?.expression ?? null), steps };
}

/** Returns the value that `evaluate` gives `raw`, with its steps, or with none when they would be too long to read. */
export function deriveStepByStep(raw: Expression, evaluate: Evaluator): Derivation {
  const value = evaluate(raw);
  const steps: DerivationStep[] = [];
  let expression = raw;
  for (let round = 0; round < MAX_ROUND_COUNT && !isTooLongToShow(expression); round += 1) {
    if (containsKind(expression, 'undefined')) return { result: value, steps: value.kind === 'undefined' ? steps : [] };
    const { tree, operations } = findOperations(expression, evaluate);
    if (operations.length === 0 && !isDecimal(tree))
      return applyRule({ result: evaluate(tree), steps }, 'simplify', (result) => selectSimplest([result, value]));
    const rewritesByNode = isDecimal(tree)
      ? new Map([[tree, [createRewrite('writeDecimalsAsFractions', writeOverPowerOfTen(tree))]]])
      : explainNextOperations(operations, evaluate);
    const derivation = applyRewrites(tree, rewritesByNode);
    steps.push(...derivation.steps);
    expression = derivation.result;
  }
  return { result: value, steps: [] };
}
