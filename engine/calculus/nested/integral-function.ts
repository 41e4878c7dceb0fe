/** Derivatives and limits of a function that an integral with a variable bound defines. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { continueDerivation } from '@/engine/algebra/steps/derivation';
import { isFiniteValue } from '@/engine/calculus/definite/end-value';
import { type DerivativeProblem, deriveDerivative } from '@/engine/calculus/derivative/derive';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { deriveTaylorPolynomial } from '@/engine/calculus/derivative/taylor';
import type { TaylorProblem } from '@/engine/calculus/derivative/taylor-terms';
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
  createNumber,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createSymbol,
  INFINITY,
  markChanged,
  NEGATIVE_INFINITY,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber, getInfinitySign, getInteger, getTerms, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { replaceOutermost, replaceVariable, substituteVariable } from '@/engine/expression/substitute';
import { areIdentical, listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName, getBoundVariable, hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, isRealValue } from '@/engine/numeric/sign';

import { listSingularPoints } from './singular-points';

interface IntegralFunction {
  integral: CallNode;
  /** The enclosing expression is `coefficient * integral + remainder`. */
  coefficient: Expression;
  remainder: Expression;
}

const SAMPLE_VALUES = [1, 3, 11, -1, -11].map((numerator) => createRational(numerator, 2));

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

function isIntegrandFiniteAt(integral: CallNode, bound: Expression): boolean {
  const variable = getBoundVariable(integral);
  if (variable === null || getInfinitySign(bound) !== 0) return false;
  const answer = recoverFromMathError(() => deriveLimit(integral.args[0], { variable, point: bound, direction: 0 }));
  return answer?.result.kind === 'value' && getInfinitySign(answer.result.value) === 0;
}

/** True when the integrand is bounded between the bounds for `variable` = `value`. */
function isProperAt(integral: CallNode, variable: string, value: Expression): boolean {
  const [integrand, symbol, ...bounds] = integral.args;
  const ends = bounds.map((bound) => evaluateExact(replaceVariable(bound, variable, value)));
  if (symbol.kind !== 'symbol' || ends.some((end) => !isFiniteValue(end) || isRealValue(end) === false)) return false;
  const [lowerBound, upperBound] = ends.some(hasFreeVariables)
    ? [NEGATIVE_INFINITY, INFINITY]
    : ends.sort((left, right) => compareValues(left, right) ?? 0);
  const points = listSingularPoints({ integrand, variable: symbol.name, lowerBound, upperBound });
  return points?.every((point) => isIntegrandFiniteAt(integral, point)) ?? false;
}

/** d/dx of the integral of f from a(x) to b(x) is f(b)*b' - f(a)*a'. */
function differentiateIntegral(integral: CallNode, variable: string): Derivation | null {
  const [integrand, symbol, lowerBound, upperBound] = integral.args;
  if (symbol.kind !== 'symbol' || !SAMPLE_VALUES.some((value) => isProperAt(integral, variable, value))) return null;
  const terms = [upperBound, lowerBound].flatMap((bound, index) => {
    if (!containsVariable(bound, variable)) return [];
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

/** Integrates the integrand's Taylor polynomial, for an integral from the expansion point to the variable. */
export function deriveIntegralTaylorPolynomial(
  { expression, variable, point }: Omit<TaylorProblem, 'degree'>,
  degree: Expression,
): Derivation | null {
  if (!isCallTo(expression, 'integrate') || expression.args.length !== 4 || (getInteger(degree) ?? 0n) < 1n)
    return null;
  const [, , lowerBound, upperBound] = expression.args;
  if (!areIdentical(evaluateExact(lowerBound), point) || !areIdentical(upperBound, createSymbol(variable))) return null;
  const derivative = deriveIntegralDerivative({ expression, variable, order: ONE });
  if (derivative === null) return null;
  const polynomial = deriveTaylorPolynomial(
    { expression: derivative.result, variable, point },
    subtractExpressions(degree, ONE),
  );
  const offset = subtractExpressions(upperBound, point);
  const terms = getTerms(polynomial.result)
    .map(evaluateExact)
    .map((term) => {
      const order = estimateDegree(term, variable);
      const coefficient = substituteVariable(term, variable, addExpressions(point, ONE));
      return multiplyExpressions(
        coefficient,
        createRational(1, order + 1),
        raiseToPower(offset, createNumber(order + 1)),
      );
    });
  const result = createSum(...terms);
  return {
    result,
    steps: [...derivative.steps, ...polynomial.steps, createStep('taylorIntegrateTerms', markChanged(result))],
  };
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
