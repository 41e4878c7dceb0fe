import { createNumber, createPower, createProduct, createRational, createSum } from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getTerms,
  isCallTo,
  splitCoefficient,
} from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { leadWithPositiveTerm } from '@/engine/format/layout';

import { getRationalContent, writeOverIntegerDenominator } from '../common-factor';
import { isNumericConstant, isRadical, isRadicalNumber, isSumOfMonomials } from '../expression-kinds';

/** Writes a sum of fractions over one denominator where a textbook does, as in (sqrt(6)-sqrt(2))/4 and (e^2-1)/2. */
export function gatherOverDenominator(constant: Expression): Expression {
  if (constant.kind !== 'sum') return constant;
  const denominators = constant.terms.map((term) => splitCoefficient(term).coefficient.d);
  const commonDenominator = getRationalContent(constant.terms).d;
  const isShared = isRadicalNumber(constant)
    ? denominators.includes(commonDenominator)
    : denominators.every((denominator) => denominator === commonDenominator);
  return isShared && !denominators.includes(1n) ? writeOverIntegerDenominator(constant) : constant;
}

/** Writes sqrt(2)*x^(5/2) as x^2*sqrt(2*x). The result is not in normal form. */
function writeWithOneRadicalSign(term: Expression): Expression {
  const factors = getFactors(term);
  const radicals = factors
    .filter(isRadical)
    .filter(({ base, exponent }) => base.kind !== 'sum' && exponent.value.gt(0));
  const index = radicals.at(0)?.exponent.value.d;
  if (index === undefined || radicals.every(isNumericConstant) || containsConstant(term, 'i')) return term;
  if (radicals.some(({ exponent }) => exponent.value.d !== index)) return term;
  const cofactor = multiplyExpressions(
    ...factors.filter((factor) => radicals.every((radical) => radical !== factor)),
    ...radicals.map(({ base, exponent }) => raiseToPower(base, createNumber(exponent.value.floor()))),
  );
  const radicand = multiplyExpressions(
    ...radicals.map(({ base, exponent }) => raiseToPower(base, createNumber(exponent.value.n % index))),
  );
  return createProduct(
    ...(equalsNumber(cofactor, 1) ? [] : getFactors(cofactor)),
    createPower(radicand, createRational(1, index)),
  );
}

/**
 * Lays out a simplified normal form for display: each part of a+bi is one fraction, -sin(x)+1 is 1-sin(x), and roots
 * have a radical sign when they had one in the input `raw`.
 */
export function arrangeForDisplay(result: Expression, raw: Expression): Expression {
  if (isSumOfMonomials(result)) return result;
  if (!isNumericConstant(result)) {
    const hasRadicalSign = containsNode(raw, (node) => isCallTo(node, 'sqrt', 'cbrt', 'root'));
    return leadWithPositiveTerm(hasRadicalSign ? createSum(...getTerms(result).map(writeWithOneRadicalSign)) : result);
  }
  const terms = getTerms(result);
  const realTerms = terms.filter((term) => !containsConstant(term, 'i'));
  if (realTerms.length < 2 || realTerms.length === terms.length) return result;
  return createSum(
    gatherOverDenominator(createSum(...realTerms)),
    ...terms.filter((term) => !realTerms.includes(term)),
  );
}
