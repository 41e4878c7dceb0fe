import { factorEachSum } from '@/engine/algebra/common-factor';
import { selectSimplest } from '@/engine/algebra/forms/complexity';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { createRealLogarithm, isNonNegativeOnDomain } from '@/engine/algebra/signs';
import { createCall, ONE } from '@/engine/expression/create';
import {
  equalsNumber,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  isConstantNamed,
  splitPower,
} from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

/** The term `coefficient*ln(operand)` or `coefficient*ln(abs(operand))`. */
interface LogarithmicTerm {
  coefficient: Expression;
  operand: Expression;
  isAbsolute: boolean;
}

function readLogarithmicTerm(term: Expression, variable: string): LogarithmicTerm | null {
  const { constant, dependent } = splitConstantFactor(term, variable);
  if (!isCallTo(dependent, 'ln')) return null;
  const [argument] = dependent.args;
  const isAbsolute = isCallTo(argument, 'abs');
  return { coefficient: constant, operand: isAbsolute ? argument.args[0] : argument, isAbsolute };
}

function buildLogarithmicTerm({ coefficient, operand, isAbsolute }: LogarithmicTerm): Expression {
  return multiplyExpressions(coefficient, isAbsolute ? createRealLogarithm(operand) : createCall('ln', operand));
}

/** Shortens `k*ln(u)` by dropping the constant factor of `u` or by splitting `u`, which changes it by a constant. */
export function shortenLogarithm(term: Expression, variable: string): Expression {
  const logarithm = readLogarithmicTerm(term, variable);
  if (logarithm === null) return term;
  const { coefficient } = logarithm;
  const { constant, dependent: operand } = splitConstantFactor(factorEachSum(logarithm.operand), variable);
  const splitLogarithms = getFactors(operand).map((factor) => {
    const { base, exponent } = splitPower(factor);
    return multiplyExpressions(coefficient, exponent, isConstantNamed(base, 'e') ? ONE : createRealLogarithm(base));
  });
  const isAbsolute = logarithm.isAbsolute || !isNonNegativeOnDomain(constant);
  const unscaledTerm = buildLogarithmicTerm({ coefficient, operand, isAbsolute });
  return selectSimplest([
    unscaledTerm,
    hasNegativeCoefficient(logarithm.operand) ? unscaledTerm : term,
    addExpressions(...splitLogarithms),
  ]);
}

/** Applies `k*ln(p) - k*ln(q) = k*ln(p/q)` to each pair of `terms` where that is shorter. */
export function mergeOppositeLogarithms(terms: readonly Expression[], variable: string): readonly Expression[] {
  const logarithms = terms.map((term) => readLogarithmicTerm(term, variable));
  for (const [index, minuend] of logarithms.entries()) {
    if (minuend === null || hasNegativeCoefficient(minuend.coefficient)) continue;
    for (const [otherIndex, subtrahend] of logarithms.entries()) {
      if (subtrahend === null || !equalsNumber(addExpressions(minuend.coefficient, subtrahend.coefficient), 0))
        continue;
      const merged = buildLogarithmicTerm({
        coefficient: minuend.coefficient,
        operand: writeAsSingleFraction(divideExpressions(minuend.operand, subtrahend.operand)),
        isAbsolute: minuend.isAbsolute || subtrahend.isAbsolute,
      });
      const shortest = selectSimplest([
        shortenLogarithm(merged, variable),
        addExpressions(terms[index], terms[otherIndex]),
      ]);
      const otherTerms = terms.filter((_, termIndex) => termIndex !== index && termIndex !== otherIndex);
      return [...getTerms(shortest), ...mergeOppositeLogarithms(otherTerms, variable)];
    }
  }
  return terms;
}
