/** Families of definite integrals with a known value and no elementary antiderivative. */
import { factorEachSum } from '@/engine/algebra/common-factor';
import { isExponential } from '@/engine/algebra/compositions';
import { takeLogarithm } from '@/engine/algebra/logarithms';
import { readQuadratic } from '@/engine/algebra/polynomial/coefficients';
import { CIRCULAR_RATIOS, readRatio } from '@/engine/algebra/trigonometry/sine-cosine';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { HALF_PI } from '@/engine/expression/angle-units';
import {
  createCall,
  createNumber,
  createRational,
  createSymbol,
  E,
  INFINITY,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  PI,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, isCallTo, isConstantNamed } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { partitionFactors, splitConstantFactor, splitConstantTerm, splitQuotient } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { multiplyIntegerRange } from '@/engine/numeric/factorial';
import type { RuleId } from '@/engine/wording/index';

import { hasBounds, isPositiveAtSample } from '../interval';
import { readPowerTerm, readRate, splitVariablePower } from '../power-terms';
import { applyDefiniteFormula } from '../steps';
import type { DefiniteProblem } from '../types';

interface StandardIntegral {
  ruleId: RuleId;
  /** The lower bound is 0. */
  upperBound: Expression;
  /** Returns the value for an integrand without a constant factor, or null when it is not of this family. */
  findValue(integrand: Expression, problem: DefiniteProblem): Expression | null;
}

/** ζ(n)/π^n for the even `n` that textbooks use. */
const ZETA_COEFFICIENTS = new Map([
  [2, createRational(1, 6)],
  [4, createRational(1, 90)],
  [6, createRational(1, 945)],
  [8, createRational(1, 9450)],
]);

/** `sin(a*x^2)` and `cos(a*x^2)`, and the forms `sin(a*x)/sqrt(x)` and `cos(a*x)/sqrt(x)` with twice their value. */
function findFresnelValue(integrand: Expression, problem: DefiniteProblem): Expression | null {
  const { exponent, cofactor } = splitVariablePower(integrand, problem.variable);
  const phase = isCallTo(cofactor, 'sin', 'cos') ? readPowerTerm(cofactor.args[0], problem.variable) : null;
  if (
    phase === null ||
    !exponent.add(1).mul(2).equals(phase.exponent) ||
    !isPositiveAtSample(phase.coefficient, problem)
  )
    return null;
  return divideExpressions(
    takeSquareRoot(divideExpressions(HALF_PI, phase.coefficient)),
    createNumber(phase.exponent.abs()),
  );
}

/** `cos(k*x)/(a*x^2+c)` and `x*sin(k*x)/(a*x^2+c)`. */
function findLaplaceValue(integrand: Expression, problem: DefiniteProblem): Expression | null {
  const { variable } = problem;
  const { numerator, denominator } = splitQuotient(integrand);
  const { exponent, cofactor: sinusoid } = splitVariablePower(numerator, variable);
  const quadratic = readQuadratic(denominator, variable);
  if (quadratic === null || !equalsNumber(quadratic.b, 0) || !isCallTo(sinusoid, 'sin', 'cos')) return null;
  const frequency = exponent.equals(sinusoid.name === 'sin' ? 1 : 0) ? readRate(sinusoid.args[0], variable) : null;
  const width = takeSquareRoot(divideExpressions(quadratic.c, quadratic.a));
  if (frequency === null || ![frequency, width].every((constant) => isPositiveAtSample(constant, problem))) return null;
  return divideExpressions(
    multiplyExpressions(HALF_PI, raiseToPower(E, multiplyExpressions(NEGATIVE_ONE, frequency, width))),
    multiplyExpressions(quadratic.a, sinusoid.name === 'cos' ? width : ONE),
  );
}

/** `e^(-a*x^2)*cos(k*x)`. */
function findGaussianCosineValue(integrand: Expression, problem: DefiniteProblem): Expression | null {
  const { variable } = problem;
  const [sinusoid, exponential] = partitionFactors(integrand, (factor) => factor.kind === 'call');
  if (!isCallTo(sinusoid, 'cos') || !isExponential(exponential, variable)) return null;
  const decay = readPowerTerm(
    multiplyExpressions(NEGATIVE_ONE, exponential.exponent, takeLogarithm(exponential.base)),
    variable,
  );
  const frequency = readRate(sinusoid.args[0], variable);
  if (frequency === null || !decay?.exponent.equals(2) || !isPositiveAtSample(decay.coefficient, problem)) return null;
  const exponent = divideExpressions(
    raiseToPower(frequency, TWO),
    multiplyExpressions(createNumber(-4), decay.coefficient),
  );
  return multiplyExpressions(
    ONE_HALF,
    takeSquareRoot(divideExpressions(PI, decay.coefficient)),
    raiseToPower(E, exponent),
  );
}

/** `x^n/(e^(a*x)-1)` and `x^n/(e^(a*x)+1)` for an odd `n`. */
function findZetaValue(integrand: Expression, problem: DefiniteProblem): Expression | null {
  const { variable } = problem;
  const { exponent, cofactor } = splitVariablePower(integrand, variable);
  const { constant: offset, dependent } = splitConstantTerm(invertExpression(cofactor), variable);
  const order = createNumber(exponent.add(1));
  const coefficient = ZETA_COEFFICIENTS.get(order.value.valueOf());
  const rate =
    isExponential(dependent, variable) && isConstantNamed(dependent.base, 'e')
      ? readRate(dependent.exponent, variable)
      : null;
  if (coefficient === undefined || rate === null || !isPositiveAtSample(rate, problem)) return null;
  const factorial = createNumber(multiplyIntegerRange(1n, exponent.n));
  const value = multiplyExpressions(factorial, coefficient, raiseToPower(divideExpressions(PI, rate), order));
  if (equalsNumber(offset, -1)) return value;
  return equalsNumber(offset, 1)
    ? multiplyExpressions(value, subtractExpressions(ONE, raiseToPower(ONE_HALF, createNumber(exponent))))
    : null;
}

/** `ln(1+x^k)/x` and `ln(1-x^k)/x`. */
function findDilogarithmValue(integrand: Expression, { variable }: DefiniteProblem): Expression | null {
  const logarithm = multiplyExpressions(integrand, createSymbol(variable));
  const term = isCallTo(logarithm, 'ln') ? readPowerTerm(subtractExpressions(logarithm.args[0], ONE), variable) : null;
  if (term === null || term.exponent.lt(0) || !equalsNumber(raiseToPower(term.coefficient, TWO), 1)) return null;
  return divideExpressions(
    raiseToPower(PI, TWO),
    createNumber(term.exponent.mul(equalsNumber(term.coefficient, 1) ? 12 : -6)),
  );
}

/** The logarithm of one of the six trigonometric ratios of `x`. */
function findLogSineValue(integrand: Expression, { upperBound }: DefiniteProblem): Expression | null {
  const ratio = isCallTo(integrand, 'ln') ? readRatio(integrand.args[0], CIRCULAR_RATIOS) : null;
  if (ratio?.angle.kind !== 'symbol') return null;
  return multiplyExpressions(
    createNumber(-ratio.sineExponent - ratio.cosineExponent),
    upperBound,
    createCall('ln', TWO),
  );
}

const STANDARD_INTEGRALS: readonly StandardIntegral[] = [
  { ruleId: 'fresnelIntegral', upperBound: INFINITY, findValue: findFresnelValue },
  { ruleId: 'laplaceIntegral', upperBound: INFINITY, findValue: findLaplaceValue },
  { ruleId: 'gaussianCosineIntegral', upperBound: INFINITY, findValue: findGaussianCosineValue },
  { ruleId: 'zetaIntegral', upperBound: INFINITY, findValue: findZetaValue },
  { ruleId: 'dilogarithmIntegral', upperBound: ONE, findValue: findDilogarithmValue },
  { ruleId: 'logSineIntegral', upperBound: HALF_PI, findValue: findLogSineValue },
  { ruleId: 'logSineIntegral', upperBound: PI, findValue: findLogSineValue },
];

export function applyStandardIntegral(problem: DefiniteProblem): Derivation | null {
  const { constant, dependent } = splitConstantFactor(factorEachSum(problem.integrand), problem.variable);
  return findFirstResult(STANDARD_INTEGRALS, ({ ruleId, upperBound, findValue }) => {
    const value = hasBounds(problem, ZERO, upperBound) ? findValue(dependent, problem) : null;
    return value && applyDefiniteFormula(problem, ruleId, multiplyExpressions(constant, value));
  });
}
