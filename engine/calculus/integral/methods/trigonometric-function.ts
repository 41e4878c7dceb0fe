import { extractCommonFactor, findCommonUnit } from '@/engine/algebra/common-factor';
import { flattenRationalFunction } from '@/engine/algebra/fractions/single-fraction';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { replaceSubexpression } from '@/engine/algebra/replace';
import {
  CIRCULAR_RATIOS,
  createSineCosine,
  expandMultipleAngles,
  FUNCTION_FAMILIES,
  type FunctionFamily,
  listAngles,
} from '@/engine/algebra/trigonometry/sine-cosine';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { prependStep } from '@/engine/calculus/steps';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createNumber,
  createSymbol,
  markChanged,
  NEGATIVE_ONE,
  ONE,
  TWO,
} from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import { getExponentOf, splitConstantTerm } from '@/engine/expression/split';
import { rewriteBottomUp, substituteVariable } from '@/engine/expression/substitute';
import { areIdentical, containsNode, countNodes } from '@/engine/expression/traverse';
import type { Expression, SymbolNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, type Substitution } from '../change-variable';
import { createIntegral } from '../notation';
import { createSignStep, reduceSignPowers, restoreSign } from '../sign-symbol';
import type { Integral, IntegrationProblem } from '../types';

const SINE = createSymbol('#sine');
const COSINE = createSymbol('#cosine');

/** The integral as `∫integrand dθ`, with `integrand` written in `SINE` and `COSINE` of `θ = angle`. */
interface TrigonometricIntegral {
  integrand: Expression;
  angle: Expression;
  family: FunctionFamily;
}

/** A substitution whose integrand still contains `cofunction`, the square of which is known in the new variable. */
interface PartialSubstitution extends Substitution {
  cofunction: SymbolNode;
  cofunctionSquare: Expression;
  cofunctionCall: Expression;
}

function readTrigonometricIntegral(
  { integrand, variable }: Integral,
  family: FunctionFamily,
): TrigonometricIntegral | null {
  const angles = listAngles(integrand, variable, family).filter((angle) => estimateDegree(angle, variable) === 1);
  const angle = findCommonUnit(angles.map((multiple) => splitConstantTerm(multiple, variable).dependent));
  if (angle === null) return null;
  const expanded = expandMultipleAngles(integrand, { sine: SINE, cosine: COSINE, angle, family }, variable);
  if (containsVariable(expanded, variable)) return null;
  return { integrand: divideExpressions(expanded, differentiateExpression(angle, variable)), angle, family };
}

/** Lists the substitutions of Bioche's rules: `u = cos(θ)`, `u = sin(θ)` and `u = tan(θ)`. */
function listPartialSubstitutions(
  { integrand, angle, family }: TrigonometricIntegral,
  symbol: SymbolNode,
): PartialSubstitution[] {
  const signedSquare = multiplyExpressions(family.sign, raiseToPower(symbol, TWO));
  const { sine, cosine } = createSineCosine(angle, family);
  return [
    {
      symbol,
      definition: sine,
      integrand: divideExpressions(substituteVariable(integrand, SINE.name, symbol), COSINE),
      cofunction: COSINE,
      cofunctionSquare: subtractExpressions(ONE, signedSquare),
      cofunctionCall: cosine,
    },
    {
      symbol,
      definition: cosine,
      integrand: divideExpressions(
        substituteVariable(integrand, COSINE.name, symbol),
        multiplyExpressions(NEGATIVE_ONE, family.sign, SINE),
      ),
      cofunction: SINE,
      cofunctionSquare: subtractExpressions(family.sign, signedSquare),
      cofunctionCall: sine,
    },
    {
      symbol,
      definition: createCall(family.tangent, angle),
      integrand: multiplyExpressions(
        substituteVariable(integrand, SINE.name, multiplyExpressions(symbol, COSINE)),
        COSINE,
        COSINE,
      ),
      cofunction: COSINE,
      cofunctionSquare: invertExpression(addExpressions(ONE, signedSquare)),
      cofunctionCall: cosine,
    },
  ];
}

/** Removes the even powers of `cofunction`, and writes its absolute value with `signSymbol`. */
function removeCofunction(
  { integrand, cofunction, cofunctionSquare }: PartialSubstitution,
  signSymbol: SymbolNode,
): Expression {
  const factored = rewriteBottomUp(integrand, (node) => {
    if (node.kind !== 'sum' || !containsVariable(node, cofunction.name)) return null;
    const lowestPower = raiseToPower(
      cofunction,
      createNumber(getExponentOf(extractCommonFactor(node.terms).commonFactor, cofunction)),
    );
    return multiplyExpressions(lowestPower, multiplyEachTerm(node, invertExpression(lowestPower)));
  });
  const absoluteValue = { target: createCall('abs', cofunction), value: multiplyExpressions(signSymbol, cofunction) };
  const signed = reduceSignPowers(replaceSubexpression(factored, absoluteValue, cofunction.name), signSymbol);
  const square = { target: raiseToPower(cofunction, TWO), value: cofunctionSquare };
  const candidates = [integrand, signed].map((candidate) => replaceSubexpression(candidate, square, cofunction.name));
  return candidates.find((candidate) => !containsVariable(candidate, cofunction.name)) ?? integrand;
}

function applyBiocheRules(problem: IntegrationProblem, integral: TrigonometricIntegral): Derivation | null {
  const [symbol, signSymbol] = [problem.createUnusedSymbol(), problem.createUnusedSymbol(['s'])];
  const substitutions = listPartialSubstitutions(integral, symbol)
    .map((substitution) => ({ ...substitution, integrand: removeCofunction(substitution, signSymbol) }))
    .filter(({ integrand, cofunction }) => !containsVariable(integrand, cofunction.name))
    .sort((left, right) => countNodes(left.integrand) - countNodes(right.integrand));
  return findFirstResult(substitutions, (substitution) => {
    const integrand = flattenRationalFunction(substitution.integrand, symbol.name);
    const derivation = continueWithSubstitution(problem, { ...substitution, integrand });
    if (derivation === null) return null;
    const { definition, cofunctionCall } = substitution;
    const rewritten = multiplyExpressions(
      substituteVariable(integrand, symbol.name, definition),
      differentiateExpression(definition, problem.variable),
    );
    const line = createIntegral(markChanged(rewritten), problem.variable);
    if (containsVariable(integrand, signSymbol.name))
      return restoreSign(
        prependStep(createSignStep(signSymbol, cofunctionCall, line), derivation),
        signSymbol,
        cofunctionCall,
      );
    const step = createStep('integralWriteInOneRatio', line, { parameters: { ratio: definition } });
    return areIdentical(rewritten, problem.integrand) ? derivation : prependStep(step, derivation);
  });
}

function applyWeierstrassSubstitution(
  problem: IntegrationProblem,
  { integrand, angle, family }: TrigonometricIntegral,
): Derivation | null {
  const symbol = problem.createUnusedSymbol(['t', 'u', 'w']);
  const signedSquare = multiplyExpressions(family.sign, raiseToPower(symbol, TWO));
  const scale = invertExpression(addExpressions(ONE, signedSquare));
  const inCosine = substituteVariable(integrand, SINE.name, multiplyExpressions(TWO, symbol, scale));
  const inTangent = substituteVariable(
    inCosine,
    COSINE.name,
    multiplyExpressions(subtractExpressions(ONE, signedSquare), scale),
  );
  if (containsNode(inTangent, (node) => node.kind === 'call' && containsVariable(node, symbol.name))) return null;
  return continueWithSubstitution(problem, {
    symbol,
    definition: createCall(family.tangent, divideExpressions(angle, TWO)),
    integrand: flattenRationalFunction(multiplyExpressions(TWO, scale, inTangent), symbol.name),
    ruleId: family === CIRCULAR_RATIOS ? 'integralWeierstrassSubstitution' : 'integralRationalizingSubstitution',
  });
}

/** Integrates a function of the sine and cosine of one angle, by Bioche's rules or else with `t = tan(θ/2)`. */
export function integrateTrigonometricFunction(problem: IntegrationProblem): Derivation | null {
  const integral = findFirstResult(FUNCTION_FAMILIES, (family) => readTrigonometricIntegral(problem, family));
  return integral && (applyBiocheRules(problem, integral) ?? applyWeierstrassSubstitution(problem, integral));
}
