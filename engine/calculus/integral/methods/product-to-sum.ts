import { evaluateExact } from '@/engine/algebra/exact-value';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, NEGATIVE_ONE, ONE, ONE_HALF, TWO } from '@/engine/expression/create';
import { getFactors, getTerms, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { findFirstResult } from '../attempt';
import { isPolynomialIn } from '../forms/polynomials';
import { multiplyEachTerm, partitionFactors, splitRationalPower } from '../forms/terms';
import { CIRCULAR_RATIOS, FUNCTION_FAMILIES, type FunctionFamily, listAngles } from '../forms/trigonometry';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';
import { isExponential } from './exponential-product';

const MAX_WAVE_COUNT = 40;

/** Returns the sine or cosine of `angle` with no minus sign in front of the angle. */
function createWave(name: 'sine' | 'cosine', angle: Expression, family: FunctionFamily): Expression {
  if (!hasFreeVariables(angle)) return evaluateExact(createCall(family[name], angle));
  if (!hasNegativeCoefficient(getTerms(angle)[0])) return createCall(family[name], angle);
  return multiplyExpressions(name === 'sine' ? NEGATIVE_ONE : ONE, createCall(family[name], negateExpression(angle)));
}

function multiplyWaves(left: CallNode, right: CallNode, family: FunctionFamily): Expression {
  if (left.name === family.cosine && right.name === family.sine) return multiplyWaves(right, left, family);
  const name = left.name === right.name ? 'cosine' : 'sine';
  const sumWave = createWave(name, addExpressions(left.args[0], right.args[0]), family);
  const differenceWave = createWave(name, subtractExpressions(left.args[0], right.args[0]), family);
  return right.name === family.sine
    ? multiplyEachTerm(subtractExpressions(differenceWave, sumWave), divideExpressions(family.sign, TWO))
    : multiplyEachTerm(addExpressions(differenceWave, sumWave), ONE_HALF);
}

/** Writes the product of the sines and cosines among the factors of `term` as a sum, and multiplies out. */
export function convertProductToSum(term: Expression, variable: string, family: FunctionFamily): Expression {
  function isWave(node: Expression): node is CallNode {
    return isCallTo(node, family.sine, family.cosine) && containsVariable(node, variable);
  }
  function multiplyByWave(sum: Expression, wave: CallNode): Expression {
    const products = getTerms(sum).map((sumTerm) => {
      const [previousWave, coefficient] = partitionFactors(sumTerm, isWave);
      return multiplyEachTerm(isWave(previousWave) ? multiplyWaves(previousWave, wave, family) : wave, coefficient);
    });
    return addExpressions(...products);
  }

  const waves = getFactors(term)
    .map(splitRationalPower)
    .flatMap(({ base, exponent }) =>
      isWave(base) && exponent.d === 1n && exponent.gt(0) && exponent.lte(MAX_WAVE_COUNT)
        ? Array.from({ length: exponent.valueOf() }, () => base)
        : [],
    );
  if (waves.length < 2) return term;
  return multiplyEachTerm(waves.reduce(multiplyByWave, ONE), divideExpressions(term, multiplyExpressions(...waves)));
}

/** Integrates powers and products of sines and cosines, also when a polynomial or an exponential multiplies them. */
export function integrateByProductToSum(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const [, waveProduct] = partitionFactors(
    integrand,
    (factor) =>
      isPolynomialIn(factor, variable) ||
      (isExponential(factor, variable) && isPolynomialIn(factor.exponent, variable)),
  );
  const powers = getFactors(waveProduct).map(splitRationalPower);
  if (
    !powers.every(
      ({ base, exponent }) => isCallTo(base, 'sin', 'cos', 'sinh', 'cosh') && exponent.d === 1n && exponent.gt(0),
    )
  )
    return null;
  return findFirstResult(FUNCTION_FAMILIES, (family) => {
    const hasOneAngle = family === CIRCULAR_RATIOS && listAngles(integrand, variable, family).length === 1;
    const ruleId = hasOneAngle ? 'integralPowerReduction' : 'integralProductToSum';
    return continueWithRewrite(problem, ruleId, convertProductToSum(integrand, variable, family));
  });
}
