import { factorEachSum, factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { simplifyCompositions } from '@/engine/algebra/compositions';
import { selectSimplest } from '@/engine/algebra/forms/complexity';
import { combineFractions, hasNestedFraction, writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { estimateDegree, isPolynomialIn, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { scaleRadicands } from '@/engine/algebra/radicals';
import { type Replacement, replaceSubexpression } from '@/engine/algebra/replace';
import { isNonNegativeOnDomain, simplifySigns } from '@/engine/algebra/signs';
import { convertToSineCosine } from '@/engine/algebra/trigonometry/sine-cosine';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { appendResult } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, markChanged } from '@/engine/expression/create';
import { containsConstant, containsKind, getTerms, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions } from '@/engine/expression/normal-form';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, SymbolNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import { createScaledIntegral, formatDifferential } from './notation';
import { applyFormula, omitConstantMultipleStep } from './steps';
import type { IntegrationProblem } from './types';

/** From this depth on, a linear substitution is summarized in one step. */
const MIN_SUMMARIZED_DEPTH = 2;

export interface Substitution {
  /** The new variable. */
  symbol: SymbolNode;
  /** The value of `symbol` in the old variable. */
  definition: Expression;
  /** The integrand in the new variable, with the factor from the differential. */
  integrand: Expression;
  ruleId?: RuleId;
  /** Rewrites a node of the result, after substituting back, in the form that the old integrand has. */
  restoreNode?: (node: Expression) => Expression | null;
}

/** Returns the derivative as one fraction where the chain rule leaves a fraction within a sum. */
export function differentiateToFraction(expression: Expression, variable: string): Expression {
  const derivative = differentiateExpression(expression, variable);
  return expression.kind === 'call' && hasNestedFraction(derivative) ? writeAsSingleFraction(derivative) : derivative;
}

/**
 * Writes the integral in the variable `u = definition`, or returns null when the old variable remains.
 * `isolateOperand` decides how far the equation `definition = u` may be solved to remove it.
 */
export function findSubstitution(
  { integrand, variable, createUnusedSymbol }: IntegrationProblem,
  definition: Expression,
  isolateOperand: (replacement: Replacement, variable: string) => Replacement | null,
): Substitution | null {
  const symbol = createUnusedSymbol();
  const [numerator, denominator] = [integrand, differentiateToFraction(definition, variable)].map((part) =>
    scaleRadicands(
      factorEachSum(replaceSubexpression(part, { target: definition, value: symbol }, variable)),
      variable,
    ),
  );
  let quotient = convertToSineCosine(divideExpressions(numerator, denominator), variable);
  let replacement: Replacement | null = { target: definition, value: symbol };
  while (replacement !== null && containsVariable(quotient, variable)) {
    quotient = replaceSubexpression(quotient, replacement, variable);
    replacement = isolateOperand(replacement, variable);
  }
  if (containsVariable(quotient, variable) || quotient.kind === 'undefined') return null;
  return { symbol, definition, integrand: simplifySigns(quotient, isNonNegativeOnDomain(definition) ? [symbol] : []) };
}

/** Replaces `atan(tan(x))` by `x`. Both have the derivative 1, and `x` has no jumps. */
function cancelArctangent(node: Expression): Expression | null {
  return isCallTo(node, 'atan') && isCallTo(node.args[0], 'tan') ? node.args[0].args[0] : null;
}

/** The integral of `1/u` is `ln(u)` when `u` is complex. */
function removeAbsoluteValue(node: Expression): Expression | null {
  return isCallTo(node, 'abs') ? node.args[0] : null;
}

/** Adds partial fractions again, because their common denominator often simplifies in the old variable. */
function recombineFractions(derivation: Derivation, variable: string): Derivation {
  const terms = getTerms(derivation.result);
  const fractions = terms.filter(
    (term) => isRationalIn(term, variable) && !isPolynomialIn(term, variable) && containsKind(term, 'sum'),
  );
  if (fractions.length < 2) return derivation;
  const sum = addExpressions(...fractions);
  const { numerator, denominator } = combineFractions(sum);
  const otherTerms = terms.filter((term) => !fractions.includes(term));
  return appendResult(
    derivation,
    'simplify',
    addExpressions(
      selectSimplest([sum, divideExpressions(factorOutCommonFactor(numerator), expandExpression(denominator))]),
      ...otherTerms,
    ),
  );
}

/** Integrates in the new variable and substitutes back. */
export function continueWithSubstitution(
  problem: IntegrationProblem,
  { symbol, definition, integrand, ruleId = 'integralSubstitution', restoreNode = () => null }: Substitution,
): Derivation | null {
  const { variable } = problem;
  const innerDerivation = problem.integrate(integrand, symbol.name);
  if (innerDerivation === null) return null;
  const derivation = recombineFractions(innerDerivation, symbol.name);
  const antiderivative = containsConstant(definition, 'i')
    ? rewriteBottomUp(derivation.result, removeAbsoluteValue)
    : derivation.result;
  const substituted = rewriteBottomUp(substituteVariable(antiderivative, symbol.name, definition), restoreNode);
  const hasArctangent = containsNode(integrand, (node) => isCallTo(node, 'atan'));
  const result = simplifySigns(
    simplifyCompositions(hasArctangent ? substituted : rewriteBottomUp(substituted, cancelArctangent), variable),
  );
  const innerSteps = omitConstantMultipleStep(derivation.steps);
  const isStandardIntegral =
    innerSteps.length === 1 && innerSteps[0].substeps.length === 0 && !containsKind(integrand, 'sum');
  if (isStandardIntegral && problem.depth >= MIN_SUMMARIZED_DEPTH && estimateDegree(definition, variable) === 1)
    return applyFormula(problem, 'integralLinearArgument', result);
  const differential = formatDifferential(symbol.name, differentiateToFraction(definition, variable), variable);
  const newIntegral = markChanged(createScaledIntegral(integrand, symbol.name));
  return {
    result,
    steps: [
      createStep(ruleId, [createEquation(symbol, definition), 'and', differential, 'give', newIntegral]),
      ...innerSteps,
      createStep('integralSubstituteBack', [createEquation(symbol, definition), 'gives', markChanged(result)]),
    ],
  };
}
