import { evaluateExact } from '@/engine/algebra/exact-value';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { applyAngleAddition } from '@/engine/algebra/trigonometry/addition-formulas';
import { FORWARD_FUNCTIONS } from '@/engine/algebra/trigonometry/ratios';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createCall, createEquation, createNumber, createSum } from '@/engine/expression/create';
import { getTerms, isCallTo, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm } from '@/engine/expression/split';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import { convertToReduction } from '../reductions';
import { mapSides } from '../relations';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';

import { convertToAngleUnit } from './angles';

const MAX_MULTIPLE = 4n;

/** Evaluates the sine or cosine of a sum of `angles` by the addition formulas. */
function evaluateAtAngleSum(name: 'sin' | 'cos', [first, ...others]: readonly Expression[]): Expression {
  if (others.length === 0) return evaluateExact(createCall(name, first));
  const remainder = createSum(...others);
  const formula = replaceOutermost(applyAngleAddition(name, first, remainder), (node) =>
    isCallTo(node, 'sin', 'cos') && node.args[0] === remainder ? evaluateAtAngleSum(node.name, others) : null,
  );
  return evaluateExact(formula);
}

/** Writes `2*asin(x)` as `asin(x)` twice. Returns null for a term that is no small multiple of an inverse function. */
function listRepeatedAngles(term: Expression): Expression[] | null {
  const { coefficient, rest } = splitCoefficient(term);
  if (!isCallTo(rest, 'asin', 'acos', 'atan') || coefficient.d > 1n || coefficient.n > MAX_MULTIPLE) return null;
  return Array.from({ length: Number(coefficient.n) }, () => multiplyExpressions(createNumber(coefficient.s), rest));
}

/** Isolates one of several inverse trigonometric functions and applies its forward function to both sides. */
export function applyFunctionToInverses(problem: EquationProblem): Reduction | null {
  const { equation, difference, variable } = problem;
  const terms = getTerms(splitConstantTerm(difference, variable).dependent).map((term) =>
    splitConstantFactor(term, variable),
  );
  if (terms.length < 2) return null;
  return findFirstResult(terms, ({ constant: coefficient, dependent: call }) => {
    if (!isCallTo(call, 'asin', 'acos', 'atan')) return null;
    const otherSide = subtractExpressions(call, multiplyEachTerm(difference, invertExpression(coefficient)));
    const { constant, dependent } = splitConstantTerm(otherSide, variable);
    const angleLists = getTerms(dependent).map(listRepeatedAngles);
    if (angleLists.includes(null)) return null;
    const angles = [constant, ...angleLists.flatMap((list) => list ?? [])];

    const name = FORWARD_FUNCTIONS[call.name];
    const right =
      name === 'tan'
        ? writeAsSingleFraction(divideExpressions(evaluateAtAngleSum('sin', angles), evaluateAtAngleSum('cos', angles)))
        : evaluateAtAngleSum(name, angles);
    if (right.kind === 'undefined') return null;
    const isolated = mapSides(createEquation(call, otherSide), (side) => convertToAngleUnit(side, problem));
    const isolation = appendRewrite(startDerivation(equation), 'solveIsolateInverse', isolated);
    return convertToReduction(
      appendRewrite(isolation, 'solveApplyFunction', createEquation(call.args[0], right), { name }),
    );
  });
}
