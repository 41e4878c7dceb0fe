/** The entry points for a bare scalar and for the algebra commands. Each result is verified, and in display form. */
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createSum, markChanged, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import type { MessageCode } from '@/engine/wording';

import { createPolarProduct } from './complex-parts';
import { deriveDefaultForm, deriveSimplifiedForm } from './default-form';
import { evaluateExact } from './exact-value';
import { deriveExpandedForm } from './expanded-form';
import { hasSymbolicDenominator, isRationalFunction } from './expression-kinds';
import { deriveFactorization } from './factoring/factorization';
import { finishDerivation } from './finish';
import { arrangeForDisplay } from './forms/display-layout';
import { deriveSingleFraction } from './fractions/steps';
import { deriveDecomposition } from './partial-fractions/decompose';
import { isProvenIrreducible } from './polynomial/factor';
import { listSumFactors } from './product-form';
import { simplifyExpression } from './simplify';
import { applyRule, continueDerivation, startDerivation } from './steps/derivation';
import { isRearrangement } from './steps/repeated-lines';

function finishInDisplayForm(raw: Expression, derivation: Derivation): Derivation {
  return finishDerivation(
    raw,
    applyRule(derivation, 'simplify', (result) => arrangeForDisplay(result, raw)),
  );
}

/** Adds the note `code` when the result of a command is only its operand `raw` again. */
function noteUnchangedResult(raw: Expression, derivation: Derivation, code: MessageCode): Derivation {
  if (derivation.steps.length > 0 || !hasFreeVariables(raw) || !isRearrangement(raw, derivation.result))
    return derivation;
  return { ...derivation, notes: [...(derivation.notes ?? []), { code }] };
}

/** What a bare scalar shows: a small polynomial is expanded, and anything else is simplified. */
export function deriveValue(raw: Expression): Derivation {
  return finishInDisplayForm(raw, deriveDefaultForm(raw));
}

export function deriveSimplified(raw: Expression): Derivation {
  return noteUnchangedResult(raw, finishInDisplayForm(raw, deriveSimplifiedForm(raw)), 'noSimplerForm');
}

export function deriveExpanded(raw: Expression, context: ComputeContext): Derivation {
  return noteUnchangedResult(raw, finishDerivation(raw, deriveExpandedForm(raw, context)), 'nothingToExpand');
}

export function deriveFactored(raw: Expression): Derivation {
  const value = evaluateExact(raw);
  const collected = applyRule(startDerivation(raw), 'simplify', () => value);
  const fraction =
    isRationalFunction(value) && hasSymbolicDenominator(value)
      ? continueDerivation(collected, deriveSingleFraction)
      : collected;
  const factored = continueDerivation(fraction, deriveFactorization);
  if (!listSumFactors(factored.result).every(isProvenIrreducible)) throw new UnsolvedError('factoringIncomplete');
  return factored.result.kind === 'sum'
    ? finishDerivation(raw, { ...factored, notes: [{ code: 'irreduciblePolynomial' }] })
    : noteUnchangedResult(raw, finishDerivation(raw, factored), 'noFurtherFactors');
}

export function derivePartialFractions(raw: Expression, variable: string): Derivation {
  const value = evaluateExact(raw);
  if (value.kind === 'undefined') return deriveValue(raw);
  const decomposition = deriveDecomposition(value, variable);
  if (decomposition === null) throw new MathError('notRationalFunction', { variable });
  const derivation = finishDerivation(raw, { result: createSum(...decomposition.terms), steps: decomposition.steps });
  return noteUnchangedResult(raw, derivation, 'noFurtherPartialFractions');
}

/** The angle of the answer is in radians, in (-π, π]. */
export function derivePolar(value: Expression): Derivation<Answer> {
  if (hasFreeVariables(value)) throw new MathError('polarNeedsNumber');
  const number = evaluateExact(simplifyExpression(value));
  if (equalsNumber(number, 0)) return { result: { kind: 'polar', modulus: ZERO, angle: ZERO }, steps: [] };
  const [modulusCall, angleCall] = [createCall('abs', number), createCall('arg', number)];
  const [modulus, angle] = [modulusCall, angleCall].map(deriveSimplified);
  const modulusStep = createStep('findPolarModulus', createEquation(modulusCall, modulus.result), {
    substeps: modulus.steps,
  });
  const polarProduct = createPolarProduct(modulus.result, markChanged(angle.result));
  return {
    result: { kind: 'polar', modulus: modulus.result, angle: angle.result },
    steps: [modulusStep, createStep('findPolarAngle', createEquation(number, polarProduct))],
  };
}
