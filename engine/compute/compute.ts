import { createIntegrationConstant } from '@/engine/calculus/integral/derive';
import { deriveValue } from '@/engine/algebra/derive';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { dischargeAssumptions } from '@/engine/calculus/assumptions/bound-variable';
import { listExcludedCases, restrictToAssumptions } from '@/engine/calculus/assumptions/restrict-answer';
import { listRangeAssumptions } from '@/engine/calculus/assumptions/series-notes';
import { createStep, createValueAnswer } from '@/engine/derivation/create';
import { MathError, UndefinedValueError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation, DerivationStep, Note } from '@/engine/derivation/types';
import { createEquation, createSet, createSum, createSymbol, markChanged, UNDEFINED } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { areIdentical, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import { deriveMatrixArithmetic } from '@/engine/matrix/derive';

import { isSumOfAntiderivatives } from './antiderivatives';
import { evaluateElements, requireDefined, requireScalar } from './collections';
import { findOperationHandler } from './handlers';
import { isCollection, isCondition, isStatement } from './predicates';
import { computeStatement } from './statements';
import type { OperandEvaluator, OperationHandler } from './types';

/** The mutable state of one computation, which accumulates the steps and notes of its operands. */
interface ComputeState {
  context: ComputeContext;
  steps: DerivationStep[];
  notes: Note[];
  operandsWithStep: Expression[];
  /** True when one `+C` on the final result stands for the constants of all nested antiderivatives. */
  sharesIntegrationConstant: boolean;
  /** The unknowns of the input and the constants of integration so far. */
  usedSymbols: Expression[];
}

function addIntegrationConstant(antiderivative: Expression, state: ComputeState): Expression {
  if (state.sharesIntegrationConstant) return antiderivative;
  const constant = createIntegrationConstant(createSum(antiderivative, ...state.usedSymbols));
  state.usedSymbols.push(constant);
  return createSum(antiderivative, constant);
}

function convertAnswerToValue(answer: Answer, operand: Expression, state: ComputeState): Expression {
  if (answer.kind === 'value') return answer.value;
  if (answer.kind === 'antiderivative') return addIntegrationConstant(answer.value, state);
  if (answer.kind === 'solutions' && answer.variables.length === 1) {
    const roots = createSet(answer.solutions.map(({ values }) => values[0]));
    const isFamily = getFreeVariables(roots).some((name) => !containsVariable(operand, name));
    if (isFamily) throw new MathError('infiniteSolutionSet');
    return roots;
  }
  if (answer.kind === 'verdict' && answer.verdict === 'noSolution') return createSet([]);
  if (answer.kind === 'verdict' && (answer.verdict === 'diverges' || answer.verdict === 'doesNotExist'))
    return UNDEFINED;
  throw new MathError('valueExpected');
}

function createEvaluator(state: ComputeState): OperandEvaluator {
  return {
    context: state.context,
    reduceOperand: (operand) => reduceOperand(operand, state),
    reduceScalar: (operand) => requireScalar(reduceOperand(operand, state)),
    evaluateOperand: (operand) => evaluateElements(reduceOperand(operand, state), evaluateExact),
    computeValue: (expression) => computeValue(expression, state.context),
  };
}

/** The formula of an operand may hold only under a condition, which must then hold wherever `call` uses it. */
function runOperation(handleOperation: OperationHandler, call: CallNode, state: ComputeState): Derivation<Answer> {
  const noteCount = state.notes.length;
  const evaluator = createEvaluator(state);
  const derivation = handleOperation(call, evaluator);
  state.notes.push(...dischargeAssumptions(state.notes.splice(noteCount), call, evaluator.computeValue));
  return derivation;
}

/** Computes arithmetic or a scalar function that has a vector, a matrix or a set among its reduced operands. */
function applyToCollections(reduced: Expression): Derivation<Answer> | Expression {
  const operands = getChildren(reduced);
  if (isCallTo(reduced, 'min', 'max')) {
    const elements = operands.flatMap((operand) => (isCollection(operand) ? operand.items : [operand]));
    if (elements.length > 0) return { ...reduced, args: elements.map(requireScalar) };
  }
  if (reduced.kind === 'call') throw new MathError('scalarArgumentExpected', { name: reduced.name });
  if (operands.some((operand) => operand.kind === 'set')) throw new MathError('arithmeticOnSet');
  const evaluated = mapChildren(reduced, (operand) => evaluateElements(operand, evaluateExact));
  const isArithmetic = evaluated.kind === 'sum' || evaluated.kind === 'product' || evaluated.kind === 'power';
  return isArithmetic ? createValueAnswer(deriveMatrixArithmetic(evaluated)) : reduced;
}

/** Computes `expression` when it is an operation. Otherwise returns it with its operands reduced. */
function reduceNode(expression: Expression, state: ComputeState): Derivation<Answer> | Expression {
  if (isCondition(expression)) throw new MathError('valueExpected');
  if (expression.kind === 'call') {
    const handleOperation = findOperationHandler(expression.name);
    if (handleOperation !== null) return runOperation(handleOperation, expression, state);
  }
  const reduced = mapChildren(expression, (operand) => reduceOperand(operand, state));
  const hasCollectionOperand = !isCollection(reduced) && getChildren(reduced).some(isCollection);
  return hasCollectionOperand ? applyToCollections(reduced) : reduced;
}

function reduceOperand(operand: Expression, state: ComputeState): Expression {
  const outcome = reduceNode(operand, state);
  if ('kind' in outcome) return outcome;
  const value = requireDefined(convertAnswerToValue(outcome.result, operand, state));
  state.notes.push(...(outcome.notes ?? []));
  if (outcome.steps.length > 0 && !state.operandsWithStep.some((part) => areIdentical(part, operand))) {
    state.operandsWithStep.push(operand);
    const ruleId = isCallTo(operand, 'diff') ? 'findDerivativeFirst' : 'workOutPart';
    state.steps.push(createStep(ruleId, createEquation(operand, markChanged(value)), { substeps: outcome.steps }));
  }
  return value;
}

function computeRoot(expression: Expression, state: ComputeState): Derivation<Answer> {
  if (isStatement(expression)) return computeStatement(expression, [], createEvaluator(state));
  const outcome = reduceNode(expression, state);
  if (!('kind' in outcome)) return outcome;
  if (isCollection(outcome))
    return createValueAnswer({
      result: evaluateElements(outcome, (item) => deriveValue(item).result),
      steps: [],
    });
  if (state.steps.length > 0) state.steps.push(createStep('substituteParts', outcome));
  const derivation = deriveValue(outcome);
  return {
    ...derivation,
    result: { kind: state.sharesIntegrationConstant ? 'antiderivative' : 'value', value: derivation.result },
  };
}

function createComputeState(expression: Expression, context: ComputeContext): ComputeState {
  return {
    context,
    steps: [],
    notes: [],
    operandsWithStep: [],
    sharesIntegrationConstant: isSumOfAntiderivatives(expression),
    usedSymbols: getFreeVariables(expression).map(createSymbol),
  };
}

function isFalseStatement(statement: Expression, context: ComputeContext): boolean {
  const { result } = computeAnswer(statement, context);
  return result.kind === 'verdict' && (result.verdict === 'false' || result.verdict === 'noSolution');
}

/** Computes a resolved input, nested operations first. */
export function computeAnswer(expression: Expression, context: ComputeContext): Derivation<Answer> {
  const state = createComputeState(expression, context);
  try {
    const { result, steps, notes = [] } = computeRoot(expression, state);
    const operandNotes = [
      ...state.notes,
      ...(result.kind === 'solutions' || result.kind === 'intervals' ? listRangeAssumptions(expression) : []),
    ];
    const statement = isCallTo(expression, 'solve') ? expression.args[0] : expression;
    if (
      !listExcludedCases(statement, result, operandNotes).every((excludedCase) =>
        isFalseStatement(excludedCase, context),
      )
    )
      throw new UnsolvedError('innerFormulaHasCases');
    return {
      result: restrictToAssumptions(result, operandNotes),
      steps: [...state.steps, ...steps],
      notes: [...operandNotes, ...notes],
    };
  } catch (error) {
    if (error instanceof UndefinedValueError) return createValueAnswer({ result: UNDEFINED, steps: [] });
    throw error;
  }
}

export function computeValue(expression: Expression, context: ComputeContext): Expression {
  try {
    return createEvaluator(createComputeState(expression, context)).evaluateOperand(expression);
  } catch (error) {
    if (error instanceof UndefinedValueError) return UNDEFINED;
    throw error;
  }
}
