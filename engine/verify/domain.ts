import { createCall, createRelation, NEGATIVE_ONE, ONE, ZERO } from '@/engine/expression/create';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression, PowerNode, RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { expandDefinition } from '@/engine/numeric/definitions';
import { readRationalExponent } from '@/engine/numeric/evaluate-power';
import { computeSign } from '@/engine/numeric/sign';

function listPowerConditions({ base, exponent }: PowerNode): RelationNode[] {
  if (!hasFreeVariables(base)) return computeSign(base) === 0 ? [createRelation(exponent, '>', ZERO)] : [];
  const rationalExponent = readRationalExponent(exponent);
  const allowsZero = computeSign(exponent) === 1;
  const allowsNegative = rationalExponent !== null && rationalExponent.d % 2n === 1n;
  if (allowsNegative) return allowsZero ? [] : [createRelation(base, '≠', ZERO)];
  return [createRelation(base, allowsZero ? '>=' : '>', ZERO)];
}

function listCallConditions(call: CallNode): RelationNode[] {
  const [argument, ...otherArguments] = call.args;
  switch (call.name) {
    case 'sqrt':
    case 'root': {
      const power = expandDefinition(call);
      const indexConditions = otherArguments.map((index) => createRelation(index, '≠', ZERO));
      return [...(power?.kind === 'power' ? listPowerConditions(power) : []), ...indexConditions];
    }
    case 'ln':
    case 'log':
    case 'log2':
    case 'log10':
      return [
        ...call.args.map((operand) => createRelation(operand, '>', ZERO)),
        ...otherArguments.map((base) => createRelation(base, '≠', ONE)),
      ];
    case 'tan':
    case 'sec':
      return [createRelation(createCall('cos', argument), '≠', ZERO)];
    case 'cot':
    case 'csc':
      return [createRelation(createCall('sin', argument), '≠', ZERO)];
    case 'asin':
    case 'acos':
      return [createRelation(argument, '>=', NEGATIVE_ONE), createRelation(argument, '<=', ONE)];
    case 'asec':
    case 'acsc':
      return [createRelation(createCall('abs', argument), '>=', ONE)];
    case 'acosh':
      return [createRelation(argument, '>=', ONE)];
    case 'atanh':
      return [createRelation(argument, '>', NEGATIVE_ONE), createRelation(argument, '<', ONE)];
    case 'csch':
    case 'coth':
    case 'arg':
      return [createRelation(argument, '≠', ZERO)];
    case 'mod':
      return otherArguments.map((modulus) => createRelation(modulus, '≠', ZERO));
    default:
      return [];
  }
}

function listNodeConditions(node: Expression): RelationNode[] {
  if (node.kind === 'power') return listPowerConditions(node);
  return node.kind === 'call' ? listCallConditions(node) : [];
}

/**
 * Lists the conditions on the unknowns under which the raw `expression` has a real value. Each has a
 * left side in normal form and a number on the right. A power with an unknown in both base and exponent is taken to need
 * a positive base.
 */
export function collectDomainConditions(expression: Expression): RelationNode[] {
  const conditions = listSubexpressions(expression)
    .filter(hasFreeVariables)
    .flatMap(listNodeConditions)
    .filter(hasFreeVariables)
    .map((condition) => ({ ...condition, left: normalizeExpression(condition.left) }));
  return listDistinct(conditions);
}
