import type { BuiltinName } from '@/engine/builtins/functions';
import { createCall, NEGATIVE_ONE, ONE, TWO, ZERO } from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording/index';

export interface FunctionDerivative {
  ruleId: RuleId;
  /** Returns f'(u) in normal form. */
  evaluateAt(u: Expression): Expression;
}

function squareCall(name: BuiltinName, u: Expression): Expression {
  return raiseToPower(createCall(name, u), TWO);
}

function invertProduct(...factors: Expression[]): Expression {
  return divideExpressions(ONE, multiplyExpressions(...factors));
}

function differentiateArcsine(u: Expression): Expression {
  return invertProduct(takeSquareRoot(subtractExpressions(ONE, raiseToPower(u, TWO))));
}

function differentiateArctangent(u: Expression): Expression {
  return invertProduct(addExpressions(raiseToPower(u, TWO), ONE));
}

function differentiateArcsecant(u: Expression): Expression {
  return invertProduct(createCall('abs', u), takeSquareRoot(subtractExpressions(raiseToPower(u, TWO), ONE)));
}

const STEP_FUNCTION: FunctionDerivative = { ruleId: 'derivativeOfStepFunction', evaluateAt: () => ZERO };

/** The derivative of each built-in with respect to its first argument. */
export const FUNCTION_DERIVATIVES: Partial<Record<BuiltinName, FunctionDerivative>> = {
  ln: { ruleId: 'derivativeOfLn', evaluateAt: invertProduct },
  abs: { ruleId: 'derivativeOfAbs', evaluateAt: (u) => divideExpressions(u, createCall('abs', u)) },
  sin: { ruleId: 'derivativeOfSin', evaluateAt: (u) => createCall('cos', u) },
  cos: { ruleId: 'derivativeOfCos', evaluateAt: (u) => negateExpression(createCall('sin', u)) },
  tan: { ruleId: 'derivativeOfTan', evaluateAt: (u) => squareCall('sec', u) },
  cot: { ruleId: 'derivativeOfCot', evaluateAt: (u) => negateExpression(squareCall('csc', u)) },
  sec: {
    ruleId: 'derivativeOfSec',
    evaluateAt: (u) => multiplyExpressions(createCall('sec', u), createCall('tan', u)),
  },
  csc: {
    ruleId: 'derivativeOfCsc',
    evaluateAt: (u) => multiplyExpressions(NEGATIVE_ONE, createCall('csc', u), createCall('cot', u)),
  },
  asin: { ruleId: 'derivativeOfAsin', evaluateAt: differentiateArcsine },
  acos: { ruleId: 'derivativeOfAcos', evaluateAt: (u) => negateExpression(differentiateArcsine(u)) },
  atan: { ruleId: 'derivativeOfAtan', evaluateAt: differentiateArctangent },
  acot: { ruleId: 'derivativeOfAcot', evaluateAt: (u) => negateExpression(differentiateArctangent(u)) },
  asec: { ruleId: 'derivativeOfAsec', evaluateAt: differentiateArcsecant },
  acsc: { ruleId: 'derivativeOfAcsc', evaluateAt: (u) => negateExpression(differentiateArcsecant(u)) },
  sinh: { ruleId: 'derivativeOfSinh', evaluateAt: (u) => createCall('cosh', u) },
  cosh: { ruleId: 'derivativeOfCosh', evaluateAt: (u) => createCall('sinh', u) },
  tanh: { ruleId: 'derivativeOfTanh', evaluateAt: (u) => squareCall('sech', u) },
  coth: { ruleId: 'derivativeOfCoth', evaluateAt: (u) => negateExpression(squareCall('csch', u)) },
  sech: {
    ruleId: 'derivativeOfSech',
    evaluateAt: (u) => multiplyExpressions(NEGATIVE_ONE, createCall('sech', u), createCall('tanh', u)),
  },
  csch: {
    ruleId: 'derivativeOfCsch',
    evaluateAt: (u) => multiplyExpressions(NEGATIVE_ONE, createCall('csch', u), createCall('coth', u)),
  },
  asinh: {
    ruleId: 'derivativeOfAsinh',
    evaluateAt: (u) => invertProduct(takeSquareRoot(addExpressions(raiseToPower(u, TWO), ONE))),
  },
  acosh: {
    ruleId: 'derivativeOfAcosh',
    evaluateAt: (u) => invertProduct(takeSquareRoot(subtractExpressions(raiseToPower(u, TWO), ONE))),
  },
  atanh: {
    ruleId: 'derivativeOfAtanh',
    evaluateAt: (u) => invertProduct(subtractExpressions(ONE, raiseToPower(u, TWO))),
  },
  floor: STEP_FUNCTION,
  ceil: STEP_FUNCTION,
  round: STEP_FUNCTION,
  sign: STEP_FUNCTION,
};
