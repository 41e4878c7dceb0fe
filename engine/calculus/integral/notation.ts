import { createCall, createNegation, createProduct, createSymbol } from '@/engine/expression/create';
import { equalsNumber, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { formatMathText } from '@/engine/format/latex';
import { formatLatexName } from '@/engine/format/latex-names';
import type { MathText } from '@/engine/protocol';

export function createIntegral(integrand: Expression, variable: string): Expression {
  return createCall('integrate', integrand, createSymbol(variable));
}

/** Writes the integral of `integrand` with its constant factor in front. */
export function createScaledIntegral(integrand: Expression, variable: string): Expression {
  if (!containsVariable(integrand, variable) && !hasNegativeCoefficient(integrand))
    return createIntegral(integrand, variable);
  if (!containsVariable(integrand, variable))
    return createNegation(createIntegral(negateExpression(integrand), variable));
  const { constant, dependent } = splitConstantFactor(integrand, variable);
  const integral = createIntegral(dependent, variable);
  return equalsNumber(constant, 1) ? integral : createProduct(constant, integral);
}

function formatDifferentialFactor(derivative: Expression): MathText {
  if (equalsNumber(derivative, 1)) return { text: '', latex: '' };
  if (equalsNumber(derivative, -1)) return { text: '-', latex: '-' };
  const { text, latex } = formatMathText(derivative);
  return derivative.kind === 'sum'
    ? { text: `(${text}) `, latex: `\\left(${latex}\\right)` }
    : { text: `${text} `, latex: `${latex}\\,` };
}

/** Writes `du = derivative dx`, where `u` is `name` and `x` is `variable`. */
export function formatDifferential(name: string, derivative: Expression, variable: string): MathText {
  const factor = formatDifferentialFactor(derivative);
  return {
    text: `d${name}=${factor.text}d${variable}`,
    latex: `d${formatLatexName(name)}=${factor.latex}d${formatLatexName(variable)}`,
  };
}
