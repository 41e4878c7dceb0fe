/** Rewrites that hold only for integer values of a variable. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { getPolynomialCoefficients, readLinear } from '@/engine/algebra/polynomial/coefficients';
import { createCall, createSymbol, NEGATIVE_ONE, ONE, PI } from '@/engine/expression/create';
import { getInteger, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

/** sin(m*pi*k + b) is (-1)^(m*k)*sin(b), and likewise for the cosine. */
export function rewritePiMultiples(expression: Expression, variable: string): Expression {
  const rewritten = rewriteBottomUp(expression, (node) => {
    const angle = isCallTo(node, 'sin', 'cos') ? readLinear(node.args[0], variable) : null;
    const piMultiple = angle && getInteger(divideExpressions(angle.slope, PI));
    if (node.kind !== 'call' || angle === null || piMultiple === null) return null;
    return multiplyExpressions(
      piMultiple % 2n === 0n ? ONE : raiseToPower(NEGATIVE_ONE, createSymbol(variable)),
      createCall(node.name, angle.offset),
    );
  });
  return evaluateExact(rewritten);
}

/** Takes the sign out of a power such as (-2)^(2k+1) or (-1)^(k^2+k), whose exponent never changes its parity. */
export function extractConstantSigns(expression: Expression, variable: string): Expression {
  return rewriteBottomUp(expression, (node) => {
    if (node.kind !== 'power' || node.base.kind !== 'number' || !hasNegativeCoefficient(node.base)) return null;
    const coefficients = getPolynomialCoefficients(node.exponent, variable)?.map(getInteger) ?? [];
    if (coefficients.length < 2 || !coefficients.every((coefficient) => coefficient !== null)) return null;
    const [offset, ...higherCoefficients] = coefficients;
    if (higherCoefficients.reduce((sum, coefficient) => sum + coefficient) % 2n !== 0n) return null;
    const magnitude = raiseToPower(negateExpression(node.base), node.exponent);
    return offset % 2n === 0n ? magnitude : negateExpression(magnitude);
  });
}
