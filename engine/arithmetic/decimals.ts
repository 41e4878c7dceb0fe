/** Keeps the steps in decimals for as long as the user's decimals give terminating ones. */
import { isDecimal, isDivisor } from '@/engine/algebra/expression-kinds';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import { findValueRewrite } from '@/engine/algebra/values/known-values';
import { createDifference, createNumber, createQuotient, createSum, ONE } from '@/engine/expression/create';
import { getTerms, isCallTo } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import { replaceOutermost } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, NumberNode } from '@/engine/expression/types';
import { formatRationalAsDecimal } from '@/engine/format/decimal';
import type { RuleId } from '@/engine/wording';

import { getSumRule } from './fractions';
import type { Operation } from './operation';

const MAX_DECIMAL_DIGIT_COUNT = 15;

function convertToDecimal(value: Expression): NumberNode | null {
  if (value.kind !== 'number') return null;
  const literal = formatRationalAsDecimal(value.value, MAX_DECIMAL_DIGIT_COUNT);
  return parseDecimalLiteral(literal).equals(value.value) ? { ...value, literal } : null;
}

/** Explains `200+10%`, which arrives as the raw product `200*(1+0.1)` whose 1 is the node `ONE`. */
export function explainPercentageChange(node: Expression): Rewrite[] | null {
  if (node.kind !== 'product' || node.factors.length !== 2) return null;
  const [amount, multiplier] = node.factors;
  if (amount.kind !== 'number' || getTerms(multiplier)[0] !== ONE || !containsNode(multiplier, isDecimal)) return null;
  const rate = normalizeExpression(createDifference(multiplier, ONE));
  if (rate.kind !== 'number') return null;
  const [percentage, change] = [100, amount.value].map((factor) =>
    convertToDecimal(createNumber(rate.value.abs().mul(factor))),
  );
  if (percentage === null || change === null) return null;
  const combine = rate.value.lt(0) ? createDifference : createSum;
  return [createRewrite('takePercentage', combine(amount, change), { percentage, amount })];
}

function getOperationRule(node: Expression): RuleId | null {
  switch (node.kind) {
    case 'sum':
      return getSumRule(node.terms);
    case 'product':
      return node.factors.some(isDivisor) ? 'divideNumbers' : 'multiplyNumbers';
    case 'power':
      return 'evaluatePower';
    default:
      return isCallTo(node, 'sqrt', 'cbrt', 'root')
        ? 'takeExactRoot'
        : (findValueRewrite(normalizeExpression(node))?.ruleId ?? null);
  }
}

/**
 * Explains an operation that has a decimal operand: in decimals when all its numbers are, and otherwise in fractions.
 */
export function explainDecimalOperation({ node, value }: Operation): Rewrite[] {
  const ruleId = getOperationRule(node);
  const decimal = convertToDecimal(value);
  const hasFraction = containsNode(
    node,
    (operand) => operand.kind === 'number' && operand.literal === undefined && operand.value.d !== 1n,
  );
  if (ruleId !== null && decimal !== null && !hasFraction) return [createRewrite(ruleId, decimal)];
  return [
    createRewrite(
      'writeDecimalsAsFractions',
      replaceOutermost(node, (operand) => (isDecimal(operand) ? createNumber(operand.value) : null)),
    ),
  ];
}

/** Writes a finished decimal over a power of ten, as 0.75 is 75/100. */
export function writeOverPowerOfTen({ value }: NumberNode): Expression {
  let denominator = 1n;
  while (denominator % value.d !== 0n) denominator *= 10n;
  return denominator === 1n
    ? createNumber(value)
    : createQuotient(createNumber(value.mul(denominator)), createNumber(denominator));
}
