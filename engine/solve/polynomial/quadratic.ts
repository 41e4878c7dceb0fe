import { getRationalContent } from '@/engine/algebra/common-factor';
import { isNumericConstant } from '@/engine/algebra/expression-kinds';
import { expandExpression } from '@/engine/algebra/polynomial';
import { invertExpression, multiplyEachTerm } from '@/engine/calculus/integral/forms/terms';
import { createStep } from '@/engine/derivation/create';
import {
  createCall,
  createDifference,
  createEquation,
  createLogic,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRelation,
  createSum,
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
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { formatText } from '@/engine/format/text';
import { haveSameOperands } from '@/engine/solve/prepare';
import { createAssignmentLine } from '@/engine/solve/relations';
import { reduceToValues } from '@/engine/solve/steps';
import type { Reduction, SolveContext } from '@/engine/solve/types';
import { decideSign, isZeroConstant, listAssumptions, simplifyValue } from '@/engine/solve/values';

import { takeAnyRoot } from './binomial';

function computeDiscriminant([constant, linear, leading]: readonly Expression[]): Expression {
  return expandExpression(
    subtractExpressions(raiseToPower(linear, TWO), multiplyExpressions(createNumber(4), leading, constant)),
  );
}

function createFormulaLine(
  variable: string,
  [, linear, leading]: readonly Expression[],
  discriminant: Expression,
): Expression {
  const root = createCall('sqrt', discriminant);
  const values = [createNegation(root), root].map((term) =>
    createQuotient(createSum(negateExpression(linear), term), multiplyExpressions(TWO, leading)),
  );
  return createLogic(
    'or',
    values.map((value) => createAssignmentLine(variable, value)),
  );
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
  const discriminant = computeDiscriminant(coefficients);
  const rawDiscriminant = createDifference(createPower(linear, TWO), createProduct(createNumber(4), leading, constant));
  const isEvaluated = formatText(rawDiscriminant).length !== formatText(discriminant).length;
  const steps = [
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

  const formulaLine = createFormulaLine(variable, coefficients, discriminant);
  const reduction = reduceToValues(
    'simplify',
    createSymbol(variable),
    listRoots(coefficients, isZeroConstant(discriminant) ? ZERO : discriminant),
  );
  const isSimplified = !haveSameOperands(
    formulaLine,
    createLogic(
      'or',
      reduction.cases.map(({ equation }) => equation),
    ),
  );
  return {
    steps: [...steps, createStep('solveQuadraticFormula', formulaLine), ...(isSimplified ? reduction.steps : [])],
    cases: reduction.cases,
    assumptions: domain === 'real' ? listAssumptions(discriminant, '>=') : [],
  };
}
