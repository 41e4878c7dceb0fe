import { BUILTIN_FUNCTIONS, type BuiltinName, CALCULUS_FUNCTIONS, isNameIn } from '@/engine/builtins/functions';
import { COMMON_UNKNOWN_NAMES, selectMainUnknown } from '@/engine/builtins/unknowns';
import { MathError } from '@/engine/derivation/errors';
import { createCall, createList, createNumber, createSymbol } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName, getFreeVariables } from '@/engine/expression/variables';
import { listValueNames } from '@/engine/syntax/inspect';
import type { CallSyntax, DerivativeSyntax, SyntaxNode } from '@/engine/syntax/types';

import { createCallInAngleMode } from './angles';
import { applyDefinedFunction } from './definitions';
import { bindName } from './scope';
import type { Scope } from './types';

const LIMIT_DIRECTIONS = { '+': 1, '-': -1, both: 0 };

function formatSignature(name: BuiltinName): string {
  const parameters = BUILTIN_FUNCTIONS[name].parameterNames.map((parameter) => parameter.replace('Bound', ' bound'));
  return `${name}(${parameters.join(', ')})`;
}

function checkArgumentCount(name: BuiltinName, argumentCount: number): void {
  const { parameterNames, requiredCount = parameterNames.length, isVariadic } = BUILTIN_FUNCTIONS[name];
  const hasOneBound = name === 'integrate' && argumentCount === 3;
  if (argumentCount < requiredCount || (argumentCount > parameterNames.length && !isVariadic) || hasOneBound) {
    throw new MathError('argumentCount', { signature: formatSignature(name) });
  }
}

function readVariableName(node: SyntaxNode, operator: BuiltinName): string {
  if (node.kind !== 'name') throw new MathError('variableExpected', { signature: formatSignature(operator) });
  return node.name;
}

/** Returns the only unknown of `operand`. With none, returns a written `c` or `g`, or else `x`. */
function findDefaultVariable(operator: BuiltinName, operand: SyntaxNode, scope: Scope): string {
  const unknowns = getFreeVariables(scope.resolver.convertSyntax(operand, scope));
  if (unknowns.length > 1)
    throw new MathError('variableAmbiguous', { operator, variable: selectMainUnknown(unknowns) });
  const writtenNames = listValueNames(operand);
  return unknowns[0] ?? COMMON_UNKNOWN_NAMES.find((name) => writtenNames.includes(name)) ?? 'x';
}

/** Converts an operator whose second argument names a variable of its first. */
function convertOperator(
  name: BuiltinName,
  [operand, variableNode, ...otherNodes]: readonly SyntaxNode[],
  scope: Scope,
): Expression[] {
  const { convertSyntax } = scope.resolver;
  const variable =
    variableNode === undefined ? findDefaultVariable(name, operand, scope) : readVariableName(variableNode, name);
  const isDummyVariable = otherNodes.length > 0 && name !== 'diff' && name !== 'taylor';
  const symbolName = isDummyVariable
    ? findUnusedName(createList(scope.reservedNames.map(createSymbol)), [variable])
    : (scope.boundNames.get(variable) ?? variable);
  return [
    convertSyntax(operand, bindName(scope, variable, symbolName)),
    createSymbol(symbolName),
    ...otherNodes.map((node) => convertSyntax(node, scope)),
  ];
}

function flattenCollection(node: SyntaxNode): readonly SyntaxNode[] {
  return node.kind === 'list' || node.kind === 'set' ? node.items : [node];
}

/** Returns `solve([equations], [variables])`, from arguments with or without brackets around either group. */
function convertSolve(args: readonly SyntaxNode[], scope: Scope): Expression {
  const otherNodes = args.slice(1).flatMap(flattenCollection);
  const equationNodes = [...flattenCollection(args[0]), ...otherNodes.filter((node) => node.kind === 'relation')];
  const variables = [
    ...new Set(otherNodes.filter((node) => node.kind !== 'relation').map((node) => readVariableName(node, 'solve'))),
  ];
  const innerScope = variables.reduce((outerScope, variable) => bindName(outerScope, variable, variable), scope);
  return createCall(
    'solve',
    createList(equationNodes.map((node) => scope.resolver.convertSyntax(node, innerScope))),
    createList(variables.map(createSymbol)),
  );
}

export function convertDerivative({ operand, variable, order }: DerivativeSyntax, scope: Scope): Expression {
  return createCall('diff', ...convertOperator('diff', [operand, variable], scope), createNumber(order));
}

export function convertCall({ callee, args, primeCount, direction }: CallSyntax, scope: Scope): Expression {
  function convertArguments(): Expression[] {
    const argumentScope = { ...scope, isInExponent: callee.name === 'exp' };
    return args.map((argument) => scope.resolver.convertSyntax(argument, argumentScope));
  }

  if (callee.role === 'undefined') throw new MathError('undefinedName', { name: callee.name });
  if (callee.role !== 'builtin') return applyDefinedFunction(callee.name, convertArguments(), primeCount, scope);
  const { name } = callee;
  checkArgumentCount(name, args.length);
  if (name === 'solve') return convertSolve(args, scope);
  if (name === 'limit')
    return createCall(
      name,
      ...convertOperator(name, args, scope),
      createNumber(LIMIT_DIRECTIONS[direction?.sign ?? 'both']),
    );
  if (isNameIn(CALCULUS_FUNCTIONS, name) || name === 'apart' || name === 'subs')
    return createCall(name, ...convertOperator(name, args, scope));
  return createCallInAngleMode(name, convertArguments(), scope);
}
