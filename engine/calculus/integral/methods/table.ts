import { takeLogarithm } from '@/engine/algebra/logarithms';
import type { BuiltinName } from '@/engine/builtins/functions';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createPower,
  createSymbol,
  E,
  markChanged,
  ONE,
  TWO,
} from '@/engine/expression/create';
import { equalsNumber, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { replaceVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { formatText } from '@/engine/format/text';
import type { RuleId } from '@/engine/wording/index';

import { createIntegral } from '../notation';
import { applyFormula } from '../steps';
import type { Integral, IntegrationProblem } from '../types';

type TableEntry = [ruleId: RuleId, integrand: Expression, antiderivative: Expression];

const X = createSymbol('x');

/** Multiplies the named functions of `x`. */
function multiplyCalls(...names: BuiltinName[]): Expression {
  return multiplyExpressions(...names.map((name) => createCall(name, X)));
}

function createLogarithmOfSum(...terms: Expression[]): Expression {
  return createCall('ln', createCall('abs', addExpressions(...terms)));
}

const TABLE: readonly TableEntry[] = [
  ['integralOfReciprocal', invertExpression(X), createLogarithmOfSum(X)],
  ['integralOfExp', raiseToPower(E, X), raiseToPower(E, X)],
  ['integralOfSin', multiplyCalls('sin'), negateExpression(multiplyCalls('cos'))],
  ['integralOfCos', multiplyCalls('cos'), multiplyCalls('sin')],
  ['integralOfTan', multiplyCalls('tan'), negateExpression(createLogarithmOfSum(multiplyCalls('cos')))],
  ['integralOfCot', multiplyCalls('cot'), createLogarithmOfSum(multiplyCalls('sin'))],
  ['integralOfSec', multiplyCalls('sec'), createLogarithmOfSum(multiplyCalls('sec'), multiplyCalls('tan'))],
  [
    'integralOfCsc',
    multiplyCalls('csc'),
    createLogarithmOfSum(multiplyCalls('csc'), negateExpression(multiplyCalls('cot'))),
  ],
  ['integralOfSecSquared', multiplyCalls('sec', 'sec'), multiplyCalls('tan')],
  ['integralOfCscSquared', multiplyCalls('csc', 'csc'), negateExpression(multiplyCalls('cot'))],
  ['integralOfSecTan', multiplyCalls('sec', 'tan'), multiplyCalls('sec')],
  ['integralOfCscCot', multiplyCalls('csc', 'cot'), negateExpression(multiplyCalls('csc'))],
  ['integralOfHyperbolic', multiplyCalls('sinh'), multiplyCalls('cosh')],
  ['integralOfHyperbolic', multiplyCalls('cosh'), multiplyCalls('sinh')],
  ['integralOfHyperbolic', multiplyCalls('tanh'), createCall('ln', multiplyCalls('cosh'))],
  ['integralOfHyperbolic', multiplyCalls('coth'), createLogarithmOfSum(multiplyCalls('sinh'))],
  ['integralOfHyperbolic', multiplyCalls('sech'), createCall('atan', multiplyCalls('sinh'))],
  ['integralOfHyperbolic', multiplyCalls('csch'), createLogarithmOfSum(createCall('tanh', divideExpressions(X, TWO)))],
  ['integralOfHyperbolic', multiplyCalls('sech', 'sech'), multiplyCalls('tanh')],
  ['integralOfHyperbolic', multiplyCalls('csch', 'csch'), negateExpression(multiplyCalls('coth'))],
  ['integralOfHyperbolic', multiplyCalls('sech', 'tanh'), negateExpression(multiplyCalls('sech'))],
  ['integralOfHyperbolic', multiplyCalls('csch', 'coth'), negateExpression(multiplyCalls('csch'))],
];

function applyPowerRule({ integrand, variable }: Integral, exponent: Expression): Derivation {
  const symbol = createSymbol(variable);
  const nextExponent = addExpressions(exponent, ONE);
  const result = divideExpressions(raiseToPower(symbol, nextExponent), nextExponent);
  // A marked exponent keeps a root or a reciprocal in the form of a power.
  const power = createPower(symbol, markChanged(exponent));
  const value =
    formatText(power) === formatText(integrand) || equalsNumber(exponent, 1)
      ? markChanged(result)
      : createEquation(createIntegral(power, variable), markChanged(result));
  return {
    result,
    steps: [createStep('integralPowerRule', createEquation(createIntegral(integrand, variable), value))],
  };
}

/** Integrates a constant, `x^n`, `a^x` and the entries of a textbook's table. */
export function integrateByTable(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const symbol = createSymbol(variable);
  if (!containsVariable(integrand, variable))
    return applyFormula(problem, 'integralOfConstant', multiplyExpressions(integrand, symbol));

  const entry = TABLE.find(([, pattern]) => areIdentical(replaceVariable(pattern, X.name, symbol), integrand));
  if (entry !== undefined) {
    const [ruleId, , antiderivative] = entry;
    return applyFormula(problem, ruleId, replaceVariable(antiderivative, X.name, symbol));
  }

  const { base, exponent } = splitPower(integrand);
  if (areIdentical(base, symbol) && !containsVariable(exponent, variable)) return applyPowerRule(problem, exponent);
  if (areIdentical(exponent, symbol) && !containsVariable(base, variable))
    return applyFormula(problem, 'integralOfExponential', divideExpressions(integrand, takeLogarithm(base)));
  return null;
}
