import { isExponential, isInverseFunctionCall } from '@/engine/algebra/compositions';
import { estimateDegree, isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { listNonNegativeOperands, simplifySigns } from '@/engine/algebra/signs';
import { prependStep } from '@/engine/calculus/steps';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createSum, markChanged, NEGATIVE_ONE } from '@/engine/expression/create';
import { equalsNumber, getFactors } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
} from '@/engine/expression/normal-form';
import { partitionFactors, splitRationalPower } from '@/engine/expression/split';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { differentiateToFraction } from '../change-variable';
import { expandNumerator } from '../expand-numerator';
import { formatDifferential } from '../notation';
import { simplifyAntiderivative } from '../simplify-antiderivative';
import { continueWithReduction } from '../steps';
import type { IntegrationProblem } from '../types';

/** From this degree on, a textbook lists the repeated integrations in a table. */
const MIN_TABULAR_DEGREE = 3;

interface PartsChoice {
  /** The product `u*v`. */
  integratedPart: Expression;
  uDerivative: Expression;
  v: Expression;
  step: DerivationStep;
}

/** Differentiates `u` and integrates `vDerivative`. Returns null when that integral is not found. */
export function chooseParts(problem: IntegrationProblem, u: Expression, vDerivative: Expression): PartsChoice | null {
  const { integrand, variable } = problem;
  const derivation = problem.integrate(vDerivative);
  if (derivation === null) return null;
  const v = simplifySigns(simplifyAntiderivative(derivation.result, variable), listNonNegativeOperands(integrand));
  const uDerivative = differentiateToFraction(u, variable);
  const [uSymbol, vSymbol] = [problem.createUnusedSymbol(['u', 'U']), problem.createUnusedSymbol(['v', 'V'])];
  const line = [
    createEquation(uSymbol, u),
    'and',
    formatDifferential(vSymbol.name, vDerivative, variable),
    'give',
    formatDifferential(uSymbol.name, uDerivative, variable),
    'and',
    createEquation(vSymbol, v),
  ];
  const isTableForm =
    (vDerivative.kind === 'call' || isExponential(vDerivative, variable)) &&
    isFunctionOfLinearArguments(vDerivative, variable);
  const step = createStep('integralChooseParts', line, {
    parameters: { u: uSymbol.name, v: vSymbol.name },
    substeps: derivation.steps.length > 1 && !isTableForm ? derivation.steps : [],
  });
  return { integratedPart: multiplyExpressions(u, v), uDerivative, v, step };
}

function applyParts(problem: IntegrationProblem, u: Expression): Derivation | null {
  const choice = chooseParts(problem, u, divideExpressions(problem.integrand, u));
  if (choice === null) return null;
  const derivation = continueWithReduction(problem, {
    ruleId: 'integrationByParts',
    integratedPart: choice.integratedPart,
    remainingIntegrand: multiplyExpressions(NEGATIVE_ONE, choice.v, choice.uDerivative),
  });
  return derivation && prependStep(choice.step, derivation);
}

function applyTabularParts(problem: IntegrationProblem, polynomial: Expression): Derivation | null {
  const choices: PartsChoice[] = [];
  let [u, vDerivative] = [polynomial, divideExpressions(problem.integrand, polynomial)];
  while (!equalsNumber(u, 0)) {
    const choice = chooseParts(problem, u, vDerivative);
    if (choice === null) return null;
    choices.push(choice);
    [u, vDerivative] = [expandExpression(choice.uDerivative), expandNumerator(choice.v, problem.variable)];
  }
  const terms = choices.map(({ integratedPart }, index) =>
    index % 2 === 0 ? integratedPart : negateExpression(integratedPart),
  );
  const step = createStep('integralTabularParts', markChanged(createSum(...terms)), {
    substeps: choices.map((choice) => choice.step),
  });
  return { result: addExpressions(...terms), steps: [step] };
}

/** True for a positive integer power of a logarithm or an inverse function, which differentiation simplifies. */
function isInverseFunctionPower(factor: Expression): boolean {
  const { base, exponent } = splitRationalPower(factor);
  return isInverseFunctionCall(base) && exponent.d === 1n && exponent.gt(0);
}

/** True when `variable` occurs only in linear exponents and in linear arguments of direct functions. */
function isFunctionOfLinearArguments(node: Expression, variable: string): boolean {
  if (!containsVariable(node, variable)) return true;
  if (node.kind === 'symbol' || isInverseFunctionCall(node)) return false;
  const takesArgument = node.kind === 'call' || isExponential(node, variable);
  return getChildren(node).every((child) =>
    takesArgument ? estimateDegree(child, variable) <= 1 : isFunctionOfLinearArguments(child, variable),
  );
}

/** Applies `∫u dv = u*v - ∫v du`, where `u` is a logarithm or an inverse function, or else a polynomial. */
export function integrateByParts(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const inverseFactors = getFactors(integrand).filter(isInverseFunctionPower);
  if (inverseFactors.length > 0) return findFirstResult(inverseFactors, (factor) => applyParts(problem, factor));
  const [polynomial, cofactor] = partitionFactors(integrand, (factor) => isPolynomialIn(factor, variable));
  const degree = estimateDegree(polynomial, variable);
  if (degree === 0 || !containsVariable(cofactor, variable) || !isFunctionOfLinearArguments(cofactor, variable))
    return null;
  return degree < MIN_TABULAR_DEGREE ? applyParts(problem, polynomial) : applyTabularParts(problem, polynomial);
}
