import { createCall, E, ONE } from '@/engine/expression/create';
import { isCallTo, isConstantNamed } from '@/engine/expression/inspect';
import type { CallNode, Expression } from '@/engine/expression/types';

export type LogarithmCall = CallNode & { name: 'ln' | 'log' };

export function isLogarithm(expression: Expression): expression is LogarithmCall {
  return isCallTo(expression, 'ln', 'log');
}

export function getLogarithmBase(call: LogarithmCall): Expression {
  return call.name === 'ln' ? E : call.args[1];
}

export function createLogarithm(argument: Expression, base: Expression): Expression {
  return isConstantNamed(base, 'e') ? createCall('ln', argument) : createCall('log', argument, base);
}

export function takeLogarithm(argument: Expression): Expression {
  return isConstantNamed(argument, 'e') ? ONE : createCall('ln', argument);
}
