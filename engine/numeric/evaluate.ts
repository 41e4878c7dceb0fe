import type Fraction from 'fraction.js';

import { estimateLog10 } from '@/engine/expression/rational';
import { getChildren, getStructuralKey } from '@/engine/expression/traverse';
import type { ApproximationNode, ConstantNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { type Ball, convertFractionToBall, getBallSign, getUpperMagnitude, ONE_BALL, ZERO_BALL } from './ball';
import {
  addComplex,
  type ComplexBall,
  createImaginaryValue,
  createRealValue,
  isProvenNonReal,
  isProvenReal,
  multiplyComplex,
} from './complex-ball';
import { expandDefinition } from './definitions';
import { evaluatePrimitiveCall } from './evaluate-call';
import { evaluatePower } from './evaluate-power';
import { catchFailure, EvaluationFailure, type FailureReason } from './failure';
import { addMagnitudes } from './magnitude';
import type { EvaluationPass } from './pass';
import { computePi, computeRealExp } from './real-functions';
import { computeSeparationBound } from './separation-bound';

export type Bindings = ReadonlyMap<string, Fraction>;

export interface BallOptions {
  /** The significant digits of each intermediate result. */
  readonly precision: number;
  readonly bindings?: Bindings;
  /** A function of one of these unknowns is `undefined` where it maps real operands to a non-real value. */
  readonly realDomainVariables?: readonly string[];
}

function evaluateConstant({ name }: ConstantNode, precision: number): ComplexBall {
  if (name === 'pi') return createRealValue(computePi(precision));
  if (name === 'e') return createRealValue(computeRealExp(ONE_BALL, precision));
  if (name === 'i') return createImaginaryValue(ONE_BALL);
  throw new EvaluationFailure('unsupported');
}

function convertApproximationToBall({ midpoint, radius }: ApproximationNode, precision: number): Ball {
  const ball = convertFractionToBall(midpoint, precision);
  return { ...ball, logRadius: addMagnitudes(ball.logRadius, estimateLog10(radius.n) - estimateLog10(radius.d)) };
}

function applyOperation(node: Expression, pass: EvaluationPass, bindings: Bindings | undefined): ComplexBall {
  const { precision, evaluateNode } = pass;
  switch (node.kind) {
    case 'number':
      return createRealValue(convertFractionToBall(node.value, precision));
    case 'approximation':
      return createRealValue(convertApproximationToBall(node, precision));
    case 'symbol': {
      const value = bindings?.get(node.name);
      if (value === undefined) throw new EvaluationFailure('unsupported');
      return createRealValue(convertFractionToBall(value, precision));
    }
    case 'sum':
      return node.terms.map(evaluateNode).reduce((sum, term) => addComplex(sum, term, precision));
    case 'product':
      return node.factors.map(evaluateNode).reduce((product, factor) => multiplyComplex(product, factor, precision));
    case 'power':
      return evaluatePower(node, pass);
    case 'constant':
    case 'call': {
      const definition = expandDefinition(node);
      if (definition !== null) return evaluateNode(definition);
      return node.kind === 'call' ? evaluatePrimitiveCall(node, pass) : evaluateConstant(node, precision);
    }
    default:
      throw new EvaluationFailure(node.kind === 'undefined' ? 'undefined' : 'unsupported');
  }
}

/** Replaces each part of `value` that the separation bound of `node` proves to be zero by an exact zero. */
function recoverExactZeros(node: Expression, value: ComplexBall, pass: EvaluationPass): ComplexBall {
  if (getBallSign(value.real) !== null && getBallSign(value.imaginary) !== null) return value;
  const bound = computeSeparationBound(node, (operand) =>
    isProvenReal(operand === node ? value : pass.evaluateNode(operand)),
  );
  if (bound === null) return value;
  return {
    real: getUpperMagnitude(value.real) < bound ? ZERO_BALL : value.real,
    imaginary: getUpperMagnitude(value.imaginary) < bound ? ZERO_BALL : value.imaginary,
  };
}

function createPass({ precision, bindings, realDomainVariables = [] }: BallOptions): EvaluationPass {
  const valuesByKey = new Map<string, ComplexBall>();
  const pass = { precision, evaluateNode };

  function leavesRealDomain(node: Expression, value: ComplexBall): boolean {
    return (
      isProvenNonReal(value) &&
      realDomainVariables.some((variable) => containsVariable(node, variable)) &&
      getChildren(node).map(evaluateNode).every(isProvenReal)
    );
  }

  function evaluateNode(node: Expression): ComplexBall {
    const key = getStructuralKey(node);
    const cachedValue = valuesByKey.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = recoverExactZeros(node, applyOperation(node, pass, bindings), pass);
    if (leavesRealDomain(node, value)) throw new EvaluationFailure('undefined');
    valuesByKey.set(key, value);
    return value;
  }

  return pass;
}

/** Returns a ball that contains the value of a scalar `expression`, raw or in normal form, or why there is none. */
export function evaluateBall(expression: Expression, options: BallOptions): ComplexBall | FailureReason {
  return catchFailure(() => createPass(options).evaluateNode(expression));
}
