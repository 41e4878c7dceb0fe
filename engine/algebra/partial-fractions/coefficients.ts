/** The two textbook methods for the unknown coefficients of a partial-fraction template. */
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createList, createSymbol, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { compareFactors } from '@/engine/expression/order';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { deriveReducedEchelonForm } from '@/engine/matrix/row-reduction';

import { writeAsSingleFraction } from '../fractions/single-fraction';
import { findLinearZero, getPolynomialCoefficients } from '../polynomial/coefficients';
import { evaluateKnownValues } from '../values/known-values';

import type { TemplateTerm } from './template';

interface CoefficientProblem {
  readonly numerator: Expression;
  /** Factored, and of higher degree than `numerator`. */
  readonly denominator: Expression;
  readonly template: readonly TemplateTerm[];
  readonly variable: string;
}

function reduceValue(value: Expression): Expression {
  return evaluateKnownValues(writeAsSingleFraction(evaluateKnownValues(value)));
}

/**
 * At the zero of one linear factor, every other term vanishes. Returns null unless all factors are linear and simple.
 */
function substituteZeros({
  numerator,
  denominator,
  template,
  variable,
}: CoefficientProblem): Derivation<Expression[]> | null {
  const zeros = template.map((term) => findLinearZero(term.denominator, variable)).filter((zero) => zero !== null);
  if (zeros.length < template.length) return null;
  const solutions = template.map((term, index) => {
    const [numeratorValue, cofactorValue] = [numerator, divideExpressions(denominator, term.denominator)].map(
      (polynomial) => reduceValue(substituteVariable(polynomial, variable, zeros[index])),
    );
    const value = reduceValue(divideExpressions(numeratorValue, cofactorValue));
    const solution = createEquation(term.unknowns[0], value);
    const equation = createEquation(numeratorValue, multiplyExpressions(cofactorValue, term.unknowns[0]));
    const parameters = { substitution: createEquation(createSymbol(variable), zeros[index]) };
    const line = equalsNumber(cofactorValue, 1) ? solution : [equation, 'so', solution];
    return { value, step: createStep('substituteFactorZero', line, { parameters }) };
  });
  return { result: solutions.map(({ value }) => value), steps: solutions.map(({ step }) => step) };
}

function equateCoefficients({
  numerator,
  denominator,
  template,
  variable,
}: CoefficientProblem): Derivation<Expression[]> {
  const unknowns = template.flatMap((term) => term.unknowns);
  const columns = template.flatMap((term) => {
    const cofactor = getPolynomialCoefficients(divideExpressions(denominator, term.denominator), variable) ?? [];
    return term.unknowns.map((_, degree) => [...Array.from({ length: degree }, () => ZERO), ...cofactor]);
  });
  columns.push(getPolynomialCoefficients(numerator, variable) ?? []);
  const rows = unknowns.map((_, degree) => columns.map((column) => column.at(degree) ?? ZERO)).reverse();
  const values = deriveReducedEchelonForm(rows, unknowns.length).result.matrix.map((row) =>
    reduceValue(row[unknowns.length]),
  );

  const equations = rows.map((row) =>
    createEquation(
      addExpressions(...unknowns.map((unknown, index) => multiplyExpressions(row[index], unknown))),
      row[unknowns.length],
    ),
  );
  const solutions = unknowns.map((unknown, index) => createEquation(unknown, values[index]));
  solutions.sort((left, right) => compareFactors(left.left, right.left));
  return {
    result: values,
    steps: [
      createStep('equatePowerCoefficients', createList(equations)),
      createStep('solveForNumerators', createList(solutions)),
    ],
  };
}

/** Returns the value of each unknown, in the order of the template. */
export function findTemplateCoefficients(problem: CoefficientProblem): Derivation<Expression[]> {
  return substituteZeros(problem) ?? equateCoefficients(problem);
}
