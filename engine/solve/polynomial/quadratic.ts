import { getRationalContent } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isNumericConstant, isRadicalNumber } from '@/engine/algebra/expression-kinds';
import { computeDiscriminant } from '@/engine/algebra/polynomial/coefficients';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { createStep } from '@/engine/derivation/create';
import type { DerivationStep } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import {
  createCall,
  createDifference,
  createEquation,
  createNumber,
  createPower,
  createProduct,
  createRelation,
  createSymbol,
  markChanged,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import type { Expression } from '@/engine/expression/types';
import { formatMathText } from '@/engine/format/latex';
import { formatText } from '@/engine/format/text';
import type { MathText } from '@/engine/protocol';

import { listAssumptions } from '../assumptions';
import { decideSign, isZeroConstant } from '../decisions';
import { reduceToValues } from '../reductions';
import { createAssignmentLine } from '../relations';
import { simplifyValue } from '../simplify-value';
import type { Reduction, SolveContext } from '../types';

import { takeAnyRoot } from './binomial';

/** No tree represents `±`. A formatted line is not converted to DEG, so the coefficients must contain no call. */
function formatSubstitutedFormula(
  variable: string,
  [, linear, leading]: readonly Expression[],
  discriminantRoot: Expression,
): MathText {
  const [name, center, root, denominator] = [
    createSymbol(variable),
    negateExpression(linear),
    discriminantRoot,
    multiplyExpressions(TWO, leading),
  ].map(formatMathText);
  const divisorText = /^\d+$/.test(denominator.text) ? denominator.text : `(${denominator.text})`;
  return {
    text: `${name.text}=(${center.text}±${root.text})/${divisorText}`,
    latex: `${name.latex}=\\frac{${center.latex}\\pm${root.latex}}{${denominator.latex}}`,
  };
}

/** Names the coefficients, unless a, b or c could be confused with a letter of the equation. */
function listCoefficientSteps(variable: string, coefficients: readonly Expression[]): DerivationStep[] {
  const names = ['a', 'b', 'c'];
  if (names.includes(variable) || !coefficients.every(isRadicalNumber)) return [];
  const assignments = names.map((name, index) => createAssignmentLine(name, coefficients[2 - index]));
  return [createStep('solveReadCoefficients', joinWithCommas(assignments))];
}

function listFormulaSteps(
  variable: string,
  coefficients: readonly Expression[],
  discriminant: Expression,
): DerivationStep[] {
  const root = createCall('sqrt', discriminant);
  const simplifiedRoot = evaluateExact(root);
  const formulaStep = createStep('solveQuadraticFormula', [formatSubstitutedFormula(variable, coefficients, root)]);
  if (discriminant.kind !== 'number' || isRearrangement(root, simplifiedRoot)) return [formulaStep];
  return [formulaStep, createStep('simplifyRoot', [formatSubstitutedFormula(variable, coefficients, simplifiedRoot)])];
}

function listRoots([, linear, leading]: readonly Expression[], discriminant: Expression): Expression[] {
  const root = takeAnyRoot(discriminant, 2);
  return [negateExpression(root), root].map((term) => {
    const numerator = subtractExpressions(term, linear);
    const denominator = multiplyExpressions(TWO, leading);
    if (isNumericConstant(discriminant)) return simplifyValue(divideExpressions(numerator, denominator));
    const content = createNumber(getRationalContent([...getTerms(numerator), denominator]));
    return divideExpressions(
      multiplyEachTerm(numerator, invertExpression(content)),
      divideExpressions(denominator, content),
    );
  });
}

/** Applies `x = (-b ± sqrt(b^2-4*a*c))/(2*a)`. `coefficients` are in ascending order of degree. */
export function applyQuadraticFormula(
  coefficients: readonly Expression[],
  { variable, domain }: SolveContext,
): Reduction {
  const [constant, linear, leading] = coefficients;
  const discriminant = computeDiscriminant({ a: leading, b: linear, c: constant });
  const rawDiscriminant = createDifference(createPower(linear, TWO), createProduct(createNumber(4), leading, constant));
  const isEvaluated = formatText(rawDiscriminant).length !== formatText(discriminant).length;
  const steps = [
    ...listCoefficientSteps(variable, coefficients),
    createStep(
      'solveDiscriminant',
      createEquation(
        createSymbol('Δ'),
        isEvaluated ? createEquation(rawDiscriminant, markChanged(discriminant)) : rawDiscriminant,
      ),
    ),
  ];
  if (domain === 'real' && decideSign(discriminant) === -1)
    return {
      steps: [...steps, createStep('solveNegativeDiscriminant', createRelation(discriminant, '<', ZERO))],
      cases: [],
    };

  const isFormulaShown = coefficients.every(isRadicalNumber);
  const formulaSteps = isFormulaShown ? listFormulaSteps(variable, coefficients, discriminant) : [];
  const reduction = reduceToValues(
    isFormulaShown ? 'solveSeparateRoots' : 'solveQuadraticFormula',
    createSymbol(variable),
    listRoots(coefficients, isZeroConstant(discriminant) ? ZERO : discriminant),
  );

  return {
    steps: [...steps, ...formulaSteps, ...reduction.steps],
    cases: reduction.cases,
    assumptions: domain === 'real' ? listAssumptions(discriminant, '>=') : [],
  };
}
