/** The functions and the non-integer powers of complex numbers, as principal values in the form a+bi. */
import {
  createCall,
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  E,
  IMAGINARY_UNIT,
  ONE_HALF,
  PI,
  TWO,
  UNDEFINED,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, isCallTo, isConstantNamed, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import type { CallNode, Expression, PowerNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { computeSign, isRealValue } from '@/engine/numeric/sign';
import { collectDomainConditions } from '@/engine/verify/domain';

import {
  type ComplexParts,
  createComplexNumber,
  createPolarProduct,
  isTooLongToSplit,
  splitComplexParts,
} from '../complex-parts';
import { createRewrite, type Rewrite } from '../steps/rewrite';
import { restoreRatios } from '../trigonometry/products';

import type { Evaluator } from './types';

function rewriteArgument({ real, imaginary }: ComplexParts): Rewrite | null {
  const [realSign, imaginarySign] = [computeSign(real), computeSign(imaginary)];
  if (realSign === null || imaginarySign === null) return null;
  if (realSign === 0)
    return createRewrite(
      'takeArgumentOnAxis',
      imaginarySign === 0 ? UNDEFINED : multiplyExpressions(createRational(imaginarySign, 2), PI),
    );
  if (imaginarySign === 0) return createRewrite('takeArgumentOnAxis', realSign > 0 ? ZERO : PI);
  const tangent = restoreRatios(divideExpressions(imaginary, real));
  const angle = createCall(
    'atan',
    isCallTo(splitCoefficient(tangent).rest, 'tan', 'cot') ? tangent : createQuotient(imaginary, real),
  );
  if (realSign > 0) return createRewrite('takeArgument', angle);
  return createRewrite(
    'takeArgumentInLeftHalf',
    imaginarySign > 0 ? createSum(angle, PI) : createDifference(angle, PI),
  );
}

/** A part without `i` can still be non-real, as ln(1-g) is, and as sqrt(x) is for a negative `x`. */
function isAlwaysReal(part: Expression): boolean {
  if (!hasFreeVariables(part)) return isRealValue(part) === true;
  return collectDomainConditions(part).every(({ operator }) => operator === '≠');
}

export function rewriteComplexCall({ name, args: [argument] }: CallNode): Rewrite | null {
  const parts = splitComplexParts(argument);
  if (parts === null || ![parts.real, parts.imaginary].every(isAlwaysReal)) return null;
  switch (name) {
    case 're':
      return createRewrite('takeRealPart', parts.real);
    case 'im':
      return createRewrite('takeImaginaryPart', parts.imaginary);
    case 'conj':
      return createRewrite(
        'takeConjugate',
        subtractExpressions(parts.real, multiplyExpressions(parts.imaginary, IMAGINARY_UNIT)),
      );
    default:
      return hasFreeVariables(argument) ? null : rewriteArgument(parts);
  }
}

function rewriteComplexSquareRoot(radicand: Expression, { real, imaginary }: ComplexParts): Rewrite | null {
  const imaginarySign = computeSign(imaginary);
  if (imaginarySign === null) return null;
  const modulus = createCall('abs', radicand);
  const realRoot = createCall('sqrt', createQuotient(createSum(modulus, real), TWO));
  const imaginaryRoot = createCall('sqrt', createQuotient(createDifference(modulus, real), TWO));
  return createRewrite(
    'takeComplexSquareRoot',
    createComplexNumber(realRoot, imaginarySign < 0 ? createNegation(imaginaryRoot) : imaginaryRoot),
  );
}

/** Applies z^w = e^(w*ln(z)) to a constant power whose base is negative or non-real, or whose exponent is non-real. */
export function rewriteComplexPower(power: PowerNode, evaluate: Evaluator): Rewrite | null {
  const { base, exponent } = power;
  const [baseParts, exponentParts] = [splitComplexParts(base), splitComplexParts(exponent)];
  if (baseParts === null || exponentParts === null) return null;
  if (isTooLongToSplit(power)) return null;
  if (!equalsNumber(baseParts.imaginary, 0) && equalsNumber(exponent, ONE_HALF.value))
    return rewriteComplexSquareRoot(base, baseParts);
  const { real, imaginary } = exponentParts;
  const [baseModulus, baseAngle] = [createCall('abs', base), createCall('arg', base)].map(evaluate);
  const modulus = createProduct(
    createPower(baseModulus, real),
    createPower(E, createNegation(createProduct(imaginary, baseAngle))),
  );
  const angle = createSum(createProduct(real, baseAngle), createProduct(imaginary, createCall('ln', baseModulus)));
  const polarProduct = createPolarProduct(evaluate(modulus), evaluate(angle));
  if (isConstantNamed(base, 'e')) return createRewrite('useEulerFormula', polarProduct);
  return createRewrite(equalsNumber(imaginary, 0) ? 'useDeMoivre' : 'usePrincipalPower', polarProduct);
}
