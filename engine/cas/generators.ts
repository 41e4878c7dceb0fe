/** Presents any scalar to the library as a rational function over Q, so that it cannot rewrite calls or radicals. */
import type Fraction from 'fraction.js';

import { createList, createNumber, createPower, createProduct, createSymbol, ONE } from '@/engine/expression/create';
import { equalsNumber, getInteger, getTerms, splitCoefficient, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions, normalizeExpression, raiseToPower } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { getStructuralKey, mapChildren } from '@/engine/expression/traverse';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

/** A power beyond these limits is a generator of its own, which bounds the degrees that the library receives. */
export const MAX_GENERATOR_DEGREE = 1000n;
const MAX_ROOT_INDEX = 12n;

interface GeneratorForm {
  /** The given expressions, with a symbol for each constant, call, radical, exponential and approximation. */
  readonly expressions: readonly Expression[];
  restoreGenerators(expression: Expression): Expression;
}

/** Returns the replacement of `unit^degree`. */
type PowerReplacer = (unit: PowerNode, degree: Fraction) => Expression;

function replacePower(base: Expression, exponent: Expression, replace: PowerReplacer): Expression {
  const { coefficient, rest } = splitCoefficient(exponent);
  if (coefficient.n <= MAX_GENERATOR_DEGREE && coefficient.d <= MAX_ROOT_INDEX)
    return replace(createPower(base, rest), coefficient);
  const sign = createNumber(coefficient.s);
  return replace(createPower(base, multiplyExpressions(sign, exponent)), sign.value);
}

/** Rebuilds `expression` with `replace` applied to each power of a generator. The result is not in normal form. */
function mapGeneratorPowers(expression: Expression, replace: PowerReplacer): Expression {
  if (expression.kind === 'number') return expression;
  if (expression.kind === 'sum' || expression.kind === 'product')
    return mapChildren(expression, (child) => mapGeneratorPowers(child, replace));
  const { base, exponent } = splitPower(expression);
  const factors = getTerms(exponent).flatMap((term) => {
    if (base.kind === 'number' && exponent.kind === 'sum' && getInteger(term) !== null) return createPower(base, term);
    if (base.kind !== 'sum' || term.kind !== 'number') return replacePower(base, term, replace);
    const fractionalPart = term.value.mod(1);
    const integerPart = term.value.sub(fractionalPart);
    return [
      integerPart.equals(0) ? ONE : createPower(mapGeneratorPowers(base, replace), createNumber(integerPart)),
      fractionalPart.equals(0) ? ONE : replacePower(base, createNumber(fractionalPart), replace),
    ];
  });
  return createProduct(...factors);
}

/** Powers of one base share a generator: `x-sqrt(x)` becomes `G^2-G`, and `e^(2*x)+e^x` becomes `G^2+G`. */
export function replaceGenerators(expressions: readonly Expression[]): GeneratorForm {
  const units = new Map<string, { unit: PowerNode; degreeGcd: Fraction }>();
  for (const expression of expressions) {
    mapGeneratorPowers(expression, (unit, degree) => {
      const key = getStructuralKey(unit);
      units.set(key, { unit, degreeGcd: degree.gcd(units.get(key)?.degreeGcd ?? 1) });
      return unit;
    });
  }

  const generatorsByName = new Map<string, Expression>();
  const replacementsByUnit = new Map<string, { symbol: Expression; degreeGcd: Fraction }>();
  for (const [key, { unit, degreeGcd }] of units) {
    if (unit.base.kind === 'symbol' && equalsNumber(unit.exponent, 1) && degreeGcd.equals(1)) continue;
    const name = findUnusedName(createList(expressions), [`G${generatorsByName.size}`]);
    generatorsByName.set(name, raiseToPower(unit.base, multiplyExpressions(createNumber(degreeGcd), unit.exponent)));
    replacementsByUnit.set(key, { symbol: createSymbol(name), degreeGcd });
  }

  function replaceUnit(unit: PowerNode, degree: Fraction): Expression {
    const { symbol = unit.base, degreeGcd = ONE.value } = replacementsByUnit.get(getStructuralKey(unit)) ?? {};
    return createPower(symbol, createNumber(degree.div(degreeGcd)));
  }
  return {
    expressions:
      generatorsByName.size === 0
        ? expressions
        : expressions.map((expression) => normalizeExpression(mapGeneratorPowers(expression, replaceUnit))),
    restoreGenerators: (expression) =>
      rewriteBottomUp(expression, (node) =>
        node.kind === 'symbol' ? (generatorsByName.get(node.name) ?? null) : null,
      ),
  };
}
