/** Derivatives and limits of a function that an integral with a variable bound defines. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { continueDerivation } from '@/engine/algebra/steps/derivation';
import { multiplyEachTerm } from '@/engine/algebra/terms';
import { type DerivativeProblem, deriveDerivative } from '@/engine/calculus/derivative/derive';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { listSimplifySteps } from '@/engine/calculus/display';
import { deriveLimit } from '@/engine/calculus/limit/derive';
import { orientApproach } from '@/engine/calculus/limit/find-limit';
import { listOscillators } from '@/engine/calculus/limit/methods/oscillation';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import { isSmooth } from '@/engine/calculus/limit/smoothness';
import { createLimit } from '@/engine/calculus/limit/steps';
import type { Approach } from '@/engine/calculus/limit/types';
import { createStep } from '@/engine/derivation/create';
import { recoverFromMathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import {
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
  createSymbol,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber, getInfinitySign, getInteger, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { replaceOutermost, replaceVariable } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName, getBoundVariable } from '@/engine/expression/variables';

interface IntegralFunction {
  integral: CallNode;
  /** The enclosing expression is `coefficient * integral + remainder`. */
  coefficient: Expression;
  remainder: Expression;
}

function readIntegralFunction(expression: Expression, variable: string): IntegralFunction | null {
  const operators = listSubexpressions(expression).filter((node) => getBoundVariable(node) !== null);
  const [integral] = operators;
  if (operators.length !== 1 || !isCallTo(integral, 'integrate') || integral.args.length !== 4) return null;
  if (getBoundVariable(integral) !== variable && containsVariable(integral.args[0], variable)) return null;
  const placeholder = createSymbol(findUnusedName(createSum(expression, createSymbol(variable)), ['I', 'J']));
  const line = readLinear(
    evaluateExact(replaceOutermost(expression, (node) => (node === integral ? placeholder : null))),
    placeholder.name,
  );
  return line && { integral, coefficient: line.slope, remainder: line.offset };
}

/** Rules out an integral that diverges at the constant `bound`. */
function isIntegrandFiniteAt(integral: CallNode, bound: Expression): boolean {
  const variable = getBoundVariable(integral);
  if (variable === null || getInfinitySign(bound) !== 0) return false;
  const answer = recoverFromMathError(() => deriveLimit(integral.args[0], { variable, point: bound, direction: 0 }));
  return answer?.result.kind === 'value' && getInfinitySign(answer.result.value) === 0;
}

/** d/dx of the integral of f from a(x) to b(x) is f(b)*b' - f(a)*a'. */
function differentiateIntegral(integral: CallNode, variable: string): Derivation | null {
  const [integrand, symbol, lowerBound, upperBound] = integral.args;
  const constantBounds = [lowerBound, upperBound].filter((bound) => !containsVariable(bound, variable));
  if (symbol.kind !== 'symbol' || !constantBounds.every((bound) => isIntegrandFiniteAt(integral, evaluateExact(bound))))
    return null;
  const terms = [upperBound, lowerBound].flatMap((bound, index) => {
    if (constantBounds.includes(bound)) return [];
    const value = replaceVariable(integrand, symbol.name, bound);
    const slope = differentiateExpression(evaluateExact(bound), variable);
    const term = equalsNumber(slope, 1) ? value : createProduct(value, slope);
    return index === 0 ? term : createNegation(term);
  });
  if (terms.length === 0) return null;
  const line = createEquation(createDerivative(integral, variable), markChanged(createSum(...terms)));
  return { result: evaluateExact(createSum(...terms)), steps: [createStep('derivativeOfIntegral', line)] };
}

function differentiateIntegralFunction(
  { integral, coefficient, remainder }: IntegralFunction,
  variable: string,
): Derivation | null {
  const derivation = containsVariable(coefficient, variable) ? null : differentiateIntegral(integral, variable);
  return (
    derivation && {
      ...derivation,
      result: addExpressions(
        multiplyExpressions(coefficient, derivation.result),
        differentiateExpression(remainder, variable),
      ),
    }
  );
}

export function deriveIntegralDerivative({ expression, variable, order }: DerivativeProblem): Derivation | null {
  const integralFunction = (getInteger(order) ?? 0n) > 0n ? readIntegralFunction(expression, variable) : null;
  const first = integralFunction && differentiateIntegralFunction(integralFunction, variable);
  if (first === null) return null;
  return continueDerivation(first, (derivative) => {
    if (!equalsNumber(order, 1))
      return deriveDerivative({ expression: derivative, variable, order: subtractExpressions(order, ONE) });
    const result = simplifyExpression(derivative);
    return { result, steps: listSimplifySteps(first.steps, result) };
  });
}

/** L'Hôpital's rule for 0/0, where the numerator has an integral whose bounds meet at the limit point. */
export function deriveIntegralLimit(expression: Expression, approach: Approach): Derivation | null {
  const { variable } = approach;
  const quotient = readIntegralFunction(expression, variable);
  if (quotient === null) return null;
  const { integral } = quotient;
  const denominator = divideExpressions(ONE, quotient.coefficient);
  const remainder = multiplyEachTerm(quotient.remainder, denominator);
  const isZeroOverZero = runLimitSearch(orientApproach(approach), (search) => {
    const [lowerBound, upperBound] = integral.args.slice(2).map(evaluateExact);
    const meetingPoint = search.findValue(lowerBound);
    const vanishingParts = [subtractExpressions(upperBound, lowerBound), remainder, denominator];
    return (
      meetingPoint !== null &&
      vanishingParts.every((part) => equalsNumber(search.findValue(part) ?? ONE, 0)) &&
      vanishingParts.every((part) => isSmooth(part, variable) && listOscillators(part, search).length === 0) &&
      isIntegrandFiniteAt(integral, meetingPoint)
    );
  });
  const numerator = isZeroOverZero
    ? differentiateIntegralFunction({ integral, coefficient: ONE, remainder }, variable)
    : null;
  if (numerator === null) return null;
  const denominatorDerivative = differentiateExpression(denominator, variable);
  const rewritten = createQuotient(numerator.result, denominatorDerivative);
  const limit = deriveLimit(rewritten, approach);
  if (limit.result.kind !== 'value') return null;
  const denominatorLine = createEquation(createDerivative(denominator, variable), markChanged(denominatorDerivative));
  const step = createStep('lhopitalForZeros', createLimit(markChanged(rewritten), approach), {
    substeps: [...numerator.steps, createStep('lhopitalDenominator', denominatorLine)],
  });
  return { ...limit, result: limit.result.value, steps: [step, ...limit.steps] };
}
