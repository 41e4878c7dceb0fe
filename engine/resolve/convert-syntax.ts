import { FREE_UNKNOWN_NAMES } from '@/engine/builtins/unknowns';
import { MathError } from '@/engine/derivation/errors';
import { createCall, createConstant, createPower, createRational, createSymbol, ONE } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import type { NameSyntax, PostfixSyntax, SyntaxNode } from '@/engine/syntax/types';

import { convertAngleUnit, convertPolarForm } from './angles';
import { convertCall, convertDerivative } from './calls';
import { convertChain, negateOperand } from './chains';
import { resolveVariable } from './definitions';
import { convertNumberLiteral, convertPercentage } from './literals';
import type { Scope } from './types';

function allowsUnknown(name: string, scope: Scope): boolean {
  const definition = scope.definitionStack.at(-1);
  if (definition === undefined || definition.angleMode !== undefined) return true;
  return definition.type !== 'constant' && FREE_UNKNOWN_NAMES.has(name);
}

function convertName(node: NameSyntax, scope: Scope): Expression {
  const boundName = scope.boundNames.get(node.name);
  if (boundName !== undefined) return createSymbol(boundName);
  if (node.role === 'constant') return createConstant(node.name);
  if (node.role === 'definition') return resolveVariable(node.name, scope);
  if (node.role === 'unknown' && allowsUnknown(node.name, scope)) return createSymbol(node.name);
  throw new MathError('undefinedName', { name: node.name });
}

function convertPostfix(node: PostfixSyntax, scope: Scope): Expression {
  const operand = convertSyntax(node.operand, scope);
  switch (node.operator) {
    case 'factorial':
    case 'transpose':
      return createCall(node.operator, operand);
    case '%':
      scope.resolver.hasDecimalInput = true;
      return convertPercentage(operand);
    case '°':
    case 'rad':
      return convertAngleUnit(operand, node.operator, scope);
    case '=':
      return operand;
  }
}

/** Converts an error-free syntax tree to an unsimplified expression in radians, with definitions expanded. */
export function convertSyntax(node: SyntaxNode, scope: Scope): Expression {
  switch (node.kind) {
    case 'number':
      return convertNumberLiteral(node.literal, scope);
    case 'vulgarFraction':
      return createRational(node.numerator, node.denominator);
    case 'name':
      return convertName(node, scope);
    case 'group':
      return convertSyntax(node.content, scope);
    case 'list':
    case 'set':
      return { kind: node.kind, items: node.items.map((item) => convertSyntax(item, scope)) };
    case 'sign':
      return node.operator === '-'
        ? negateOperand(convertSyntax(node.operand, scope))
        : convertSyntax(node.operand, scope);
    case 'postfix':
      return convertPostfix(node, scope);
    case 'power':
      return createPower(
        convertSyntax(node.base, scope),
        convertSyntax(node.exponent, { ...scope, isInExponent: true }),
      );
    case 'polar':
      return convertPolarForm(
        convertSyntax(node.modulus, scope),
        convertSyntax(node.angle, { ...scope, isInExponent: false }),
        scope,
      );
    case 'sum':
    case 'product':
    case 'setOperation':
    case 'relation':
    case 'logic':
      return convertChain(node, scope);
    case 'call':
      return convertCall(node, scope);
    case 'derivative':
      return convertDerivative(node, scope);
    case 'differential':
      return ONE;
    case 'placeholder':
    case 'invalid':
    case 'assignment':
      throw new MathError('valueExpected');
  }
}
