/** Searches the forms that the identities produce for the one of least complexity. */
import { recoverFromMathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { IMAGINARY_UNIT } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getInteger } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { areIdentical, countNodes, getChildren, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { splitComplexParts } from '../complex-parts';
import { isNumericConstant, isRationalFunction, isSumOfMonomials } from '../expression-kinds';
import { applyRule, deriveChildren, startDerivation } from '../steps/derivation';

import { listAlgebraicNumberForms } from './algebraic-number-forms';
import { measureComplexity, selectSimplestDerivation } from './complexity';
import { listConstantForms } from './constant-forms';
import { gatherOverDenominator } from './display-layout';
import { listExponentialForms } from './exponential-forms';
import { listFunctionForms } from './function-forms';
import { listLogarithmicForms } from './logarithmic-forms';
import { listRadicalForms } from './radical-forms';
import { listRationalForms } from './rational-forms';
import { listTrigonometricForms } from './trigonometric-forms';

const IDENTITY_FAMILIES = [
  listRadicalForms,
  listTrigonometricForms,
  listExponentialForms,
  listLogarithmicForms,
  listFunctionForms,
  listAlgebraicNumberForms,
  listConstantForms,
];
const MAX_IDENTITY_NODE_COUNT = 250;
const MAX_CONSTANT_COMPLEXITY = 100;
const MAX_REPEATED_NODE_COUNT = 50;

/** The decimal is the useful form of such a constant. */
function isLongConstant(expression: Expression): boolean {
  return isNumericConstant(expression) && measureComplexity(expression) > MAX_CONSTANT_COMPLEXITY;
}

/** Repeats only while the complexity decreases, so it terminates. */
function searchForms(derivation: Derivation): Derivation {
  if (isSumOfMonomials(derivation.result) || isLongConstant(derivation.result)) return derivation;
  const rationalForm = selectSimplestDerivation(listRationalForms(derivation));
  if (isRationalFunction(rationalForm.result) || countNodes(derivation.result) > MAX_IDENTITY_NODE_COUNT)
    return rationalForm;
  const candidates = new Map<string, Derivation>();
  for (const candidate of IDENTITY_FAMILIES.flatMap((listForms) => listForms(derivation))) {
    const key = getStructuralKey(candidate.result);
    if (!candidates.has(key) && !areIdentical(candidate.result, derivation.result)) candidates.set(key, candidate);
  }
  const simplest = selectSimplestDerivation([rationalForm, ...[...candidates.values()].flatMap(listRationalForms)]);
  return simplest === derivation || countNodes(simplest.result) > MAX_REPEATED_NODE_COUNT
    ? simplest
    : searchForms(simplest);
}

/** A denominator is searched together with its numerator, since the two may cancel. */
function simplifyFactor(factor: Expression): Derivation {
  return factor.kind === 'power' && getInteger(factor.exponent) !== null
    ? deriveChildren(factor, simplifyTree)
    : simplifyTree(factor);
}

const simplifyTree = memoizeByNode((expression): Derivation => {
  if (getChildren(expression).length === 0 || isSumOfMonomials(expression)) return startDerivation(expression);
  const withSimpleChildren = deriveChildren(expression, expression.kind === 'product' ? simplifyFactor : simplifyTree);
  // A candidate that is too large to expand is not the simplest form.
  return recoverFromMathError(() => searchForms(withSimpleChildren)) ?? withSimpleChildren;
});

/** `value` is a result of `evaluateExact`. A line of the steps may repeat the one before it. */
export function deriveSimplestForm(value: Expression): Derivation {
  if (containsConstant(value, 'inf')) return startDerivation(value);
  const parts = isNumericConstant(value) ? splitComplexParts(value) : null;
  if (parts === null) return simplifyTree(value);
  if (equalsNumber(parts.imaginary, 0))
    return applyRule(simplifyTree(value), 'writeAsSingleFraction', gatherOverDenominator);
  const [real, imaginary] = [parts.real, parts.imaginary].map((part) => deriveSimplestForm(part).result);
  return applyRule(startDerivation(value), 'groupComplexParts', () =>
    addExpressions(real, multiplyExpressions(imaginary, IMAGINARY_UNIT)),
  );
}
