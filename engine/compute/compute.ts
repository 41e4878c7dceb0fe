import { deriveValue } from '@/engine/algebra/derive';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { dischargeAssumptions, restrictToAssumptions } from '@/engine/calculus/definite/assumptions';
import { listRangeAssumptions } from '@/engine/calculus/series/range';
import { createStep, createValueAnswer } from '@/engine/derivation/create';
import { MathError, UndefinedValueError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation, DerivationStep, Note } from '@/engine/derivation/types';
import { createEquation, createSet, createSum, createSymbol, markChanged, UNDEFINED } from '@/engine/expression/create';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { areIdentical, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import { deriveMatrixArithmetic } from '@/engine/matrix/derive';

import { createIntegrationConstant, isSumOfAntiderivatives } from './antiderivatives';
import { finishCollection, isCollection, requireScalar } from './collections';
import { findOperationHandler } from './handlers';
import { computeStatement, isStatement } from './statements';
import type { OperandEvaluator, OperationHandler } from './types';

/** The working that the operands of one input have produced so far. */
interface Worksheet {
  context: ComputeContext;
  steps: DerivationStep[];
  notes: Note[];
  /** The operands that already have a step. */
  shownParts: Expression[];
  /** True when one `+C` on the final result stands for the constants of all nested antiderivatives. */
  sharesIntegrationConstant: boolean;
  /** The unknowns of the input and the constants of integration so far. */
  usedSymbols: Expression[];
}

function addIntegrationConstant(antiderivative: Expression, sheet: Worksheet): Expression {
  if (sheet.sharesIntegrationConstant) return antiderivative;
  const constant = createIntegrationConstant(createSum(antiderivative, ...sheet.usedSymbols));
  sheet.usedSymbols.push(constant);
  return createSum(antiderivative, constant);
}

function convertAnswerToValue(answer: Answer, operand: Expression, sheet: Worksheet): Expression {
  if (answer.kind === 'value') return answer.value;
  if (answer.kind === 'antiderivative') return addIntegrationConstant(answer.value, sheet);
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

function requireDefined(value: Expression): Expression {
  if (containsKind(value, 'undefined')) throw new UndefinedValueError();
  return value;
}

/** Applies `evaluateScalar` to a reduced scalar, or to each element of a reduced collection. */
function evaluateElements(reduced: Expression, evaluateScalar: (scalar: Expression) => Expression): Expression {
  if (!isCollection(reduced)) return requireDefined(evaluateScalar(reduced));
  return finishCollection({ ...reduced, items: reduced.items.map((item) => evaluateElements(item, evaluateScalar)) });
}

function createEvaluator(sheet: Worksheet): OperandEvaluator {
  return {
    context: sheet.context,
    reduceOperand: (operand) => reduceOperand(operand, sheet),
    reduceScalar: (operand) => requireScalar(reduceOperand(operand, sheet)),
    evaluateOperand: (operand) => evaluateElements(reduceOperand(operand, sheet), evaluateExact),
    computeValue: (expression) => computeValue(expression, sheet.context),
  };
}

/** The formula of an operand may hold only under a condition, which must then hold wherever `call` uses it. */
function runOperation(handleOperation: OperationHandler, call: CallNode, sheet: Worksheet): Derivation<Answer> {
  const noteCount = sheet.notes.length;
  const evaluator = createEvaluator(sheet);
  const derivation = handleOperation(call, evaluator);
  sheet.notes.push(...dischargeAssumptions(sheet.notes.splice(noteCount), call, evaluator.computeValue));
  return derivation;
}

/** Computes `expression` when it is an operation. Otherwise returns it with its operands reduced. */
function reduceNode(expression: Expression, sheet: Worksheet): Derivation<Answer> | Expression {
  if (expression.kind === 'relation' || expression.kind === 'logic') throw new MathError('valueExpected');
  if (expression.kind === 'call') {
    const handleOperation = findOperationHandler(expression.name);
    if (handleOperation !== null) return runOperation(handleOperation, expression, sheet);
  }
  const reduced = mapChildren(expression, (operand) => reduceOperand(operand, sheet));
  const operands = getChildren(reduced);
  if (isCollection(reduced) || !operands.some(isCollection)) return reduced;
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

function reduceOperand(operand: Expression, sheet: Worksheet): Expression {
  const outcome = reduceNode(operand, sheet);
  if ('kind' in outcome) return outcome;
  const value = requireDefined(convertAnswerToValue(outcome.result, operand, sheet));
  sheet.notes.push(...(outcome.notes ?? []));
  if (outcome.steps.length > 0 && !sheet.shownParts.some((part) => areIdentical(part, operand))) {
    sheet.shownParts.push(operand);
    sheet.steps.push(
      createStep(
        isCallTo(operand, 'diff') ? 'findDerivativeFirst' : 'workOutPart',
        createEquation(operand, markChanged(value)),
        { substeps: outcome.steps },
      ),
    );
  }
  return value;
}

function computeRoot(expression: Expression, sheet: Worksheet): Derivation<Answer> {
  if (isStatement(expression)) return computeStatement(expression, [], createEvaluator(sheet));
  const outcome = reduceNode(expression, sheet);
  if (!('kind' in outcome)) return outcome;
  if (isCollection(outcome))
    return createValueAnswer({
      result: evaluateElements(outcome, (item) => deriveValue(item).result),
      steps: [],
    });
  if (sheet.steps.length > 0) sheet.steps.push(createStep('substituteParts', outcome));
  const derivation = deriveValue(outcome);
  return {
    ...derivation,
    result: { kind: sheet.sharesIntegrationConstant ? 'antiderivative' : 'value', value: derivation.result },
  };
}

function createWorksheet(expression: Expression, context: ComputeContext): Worksheet {
  return {
    context,
    steps: [],
    notes: [],
    shownParts: [],
    sharesIntegrationConstant: isSumOfAntiderivatives(expression),
    usedSymbols: getFreeVariables(expression).map(createSymbol),
  };
}

/** Computes a resolved input, nested operations first. */
export function computeAnswer(expression: Expression, context: ComputeContext): Derivation<Answer> {
  const sheet = createWorksheet(expression, context);
  try {
    const { result, steps, notes = [] } = computeRoot(expression, sheet);
    const operandNotes = [
      ...sheet.notes,
      ...(result.kind === 'solutions' || result.kind === 'intervals' ? listRangeAssumptions(expression) : []),
    ];
    return {
      result: restrictToAssumptions(result, operandNotes),
      steps: [...sheet.steps, ...steps],
      notes: [...operandNotes, ...notes],
    };
  } catch (error) {
    if (error instanceof UndefinedValueError) return createValueAnswer({ result: UNDEFINED, steps: [] });
    throw error;
  }
}

export function computeValue(expression: Expression, context: ComputeContext): Expression {
  try {
    return createEvaluator(createWorksheet(expression, context)).evaluateOperand(expression);
  } catch (error) {
    if (error instanceof UndefinedValueError) return UNDEFINED;
    throw error;
  }
}
