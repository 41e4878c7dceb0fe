import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { createPolarProduct } from '@/engine/algebra/complex-parts';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isNumericConstant, isRadicalNumber } from '@/engine/algebra/expression-kinds';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { splitPerfectPowers } from '@/engine/algebra/radicals';
import { TWO_PI } from '@/engine/expression/angle-units';
import { createCall, createNumber, createRational, ONE, ZERO } from '@/engine/expression/create';
import { containsKind, splitCoefficient } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm, raiseToInteger } from '@/engine/expression/operations';
import { splitQuotient } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { simplifyValue } from '../simplify-value';

/** Returns one value whose `degree`-th power is `value`. Its sign is arbitrary, so `a^2` has the root `a`. */
export function takeAnyRoot(value: Expression, degree: number): Expression {
  if (isNumericConstant(value)) {
    const radicand =
      isRadicalNumber(value) || containsKind(value, 'approximation') ? value : factorOutCommonFactor(value);
    return simplifyValue(raiseToPower(radicand, createRational(1, degree)));
  }
  const { roots, rest } = splitPerfectPowers(factorToProduct(value), degree);
  const restRoot = isNumericConstant(rest) ? takeAnyRoot(rest, degree) : takeSymbolicRoot(rest, degree);
  return multiplyExpressions(...roots, restRoot);
}

/** Extracts only perfect powers from the rational coefficient, and keeps the rest of `radicand` under one radical. */
function takeSymbolicRoot(radicand: Expression, degree: number): Expression {
  const exponent = createRational(1, degree);
  const magnitude = createNumber(splitCoefficient(radicand).coefficient.abs());
  const extracted = createNumber(splitCoefficient(raiseToPower(magnitude, exponent)).coefficient);
  const { numerator, denominator } = splitQuotient(divideExpressions(radicand, raiseToInteger(extracted, degree)));
  return multiplyExpressions(
    extracted,
    raiseToPower(divideExpressions(expandExpression(numerator), denominator), exponent),
  );
}

/** Lists the `degree` complex roots of the non-zero `value`. */
export function listComplexRoots(value: Expression, degree: number): Expression[] {
  if (degree === 2) {
    const root = takeAnyRoot(value, degree);
    return [negateExpression(root), root];
  }
  const hasPolarForm = isNumericConstant(value) && !containsKind(value, 'approximation');
  const magnitude = takeAnyRoot(hasPolarForm ? evaluateExact(createCall('abs', value)) : value, degree);
  const argument = hasPolarForm ? evaluateExact(createCall('arg', value)) : ZERO;
  return Array.from({ length: degree }, (_, index) => {
    const angle = multiplyEachTerm(
      addExpressions(argument, multiplyExpressions(createNumber(index), TWO_PI)),
      createRational(1, degree),
    );
    const root = expandExpression(multiplyExpressions(magnitude, evaluateExact(createPolarProduct(ONE, angle))));
    return containsKind(root, 'approximation') ? simplifyValue(root) : root;
  });
}
