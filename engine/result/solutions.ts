import type { Solution } from '@/engine/derivation/types';
import { createList, createSet } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { formatLatexName } from '@/engine/format/latex-names';
import { isRealValue } from '@/engine/numeric/sign';
import type { EvalResult, MathText, SolutionDetail } from '@/engine/protocol';

import { hasExactDecimal } from './decimals';
import { createStoredValue, type DisplayOptions, type FormattedValue, formatValue, createTextFields } from './values';

const SOLUTION_SEPARATOR = ',\\ \\ \\allowbreak ';
const SYSTEM_SEPARATOR = '\\;\\text{ or }\\;\\allowbreak ';

interface FormattedSolution {
  /** In both lines, `text` is an entry of `solutions` and `latex` names the unknowns. */
  bestLine: MathText;
  decimalLine: MathText;
  detail: SolutionDetail;
}

function classifyDomain(values: readonly Expression[]): SolutionDetail['domain'] {
  const areReal = values.map((value) => (hasFreeVariables(value) ? null : isRealValue(value)));
  if (areReal.includes(false)) return 'complex';
  return areReal.includes(null) ? null : 'real';
}

/** Typesets `30+360*n` as 30°+360°n. Any other shape of root has no single place for the sign. */
function addDegreeSigns({ text, latex }: MathText): MathText {
  const isPlainAngle = /^(-?[\d.]+\+)?-?[\d.]+(\*[nk])?$/.test(text);
  return { text, latex: isPlainAngle ? latex.replace(/\d(?=\s*([+nk]|$))/g, '$&^{\\circ}') : latex };
}

function formatRoot(value: Expression, options: DisplayOptions): FormattedValue {
  const formatted = formatValue(value, options);
  if (!options.areRootsInDegrees) return formatted;
  const best = addDegreeSigns(formatted.best);
  return { best, exact: formatted.exact && best, approx: formatted.approx && addDegreeSigns(formatted.approx) };
}

function formatSolution(
  variables: readonly string[],
  { values, multiplicity }: Solution,
  options: DisplayOptions,
): FormattedSolution {
  const isSystem = variables.length > 1;
  const formattedValues = values.map((value) => formatRoot(value, options));

  function joinAssignments(shownValues: readonly MathText[]): MathText {
    const latexParts = shownValues.map((shown, index) => {
      const isRounded = shown !== formattedValues[index].exact && !hasExactDecimal(values[index], options.precision);
      return `${formatLatexName(variables[index])}${isRounded ? '\\approx ' : '='}${shown.latex}`;
    });
    const text = isSystem
      ? `[${shownValues.map((shown, index) => `${variables[index]}=${shown.text}`).join(',')}]`
      : shownValues[0].text;
    return { text, latex: latexParts.join(SOLUTION_SEPARATOR) };
  }

  const bestLine = joinAssignments(formattedValues.map(({ best }) => best));
  const decimalLine = joinAssignments(formattedValues.map(({ approx, best }) => approx ?? best));
  const hasDecimal = formattedValues.some(({ approx }) => approx !== null);
  const presentation = isSystem
    ? { variableLatex: null, latex: bestLine.latex, approx: hasDecimal ? decimalLine : null }
    : {
        variableLatex: formatLatexName(variables[0]),
        latex: formattedValues[0].best.latex,
        approx: formattedValues[0].approx,
      };
  const isApproximate = formattedValues.some(({ exact }) => exact === null);
  return {
    bestLine,
    decimalLine,
    detail: { ...presentation, isApproximate, domain: classifyDomain(values), multiplicity },
  };
}

/** Returns one source with ± for two that differ in one sign only, or null. */
function mergeOppositeSigns(first: string, second: string): string | null {
  const index = [...first].findIndex((character, characterIndex) => character !== second[characterIndex]);
  const [negativeRest, otherRest] =
    first[index] === '-' ? [first.slice(index), second.slice(index)] : [second.slice(index), first.slice(index)];
  const prefix = first.slice(0, index);
  // Only the first term has no plus sign: 2-√3 and 2√3 are not a pair.
  const plusSign = /(=|\\approx )$/.test(prefix) ? '' : '+';
  const isOpposite = index !== -1 && negativeRest.startsWith('-') && otherRest === plusSign + negativeRest.slice(1);
  return isOpposite ? `${prefix}\\pm ${negativeRest.slice(1)}` : null;
}

function mergePairs(sources: readonly string[]): string[] {
  const mergedSources: string[] = [];
  for (const source of sources) {
    const merged = mergeOppositeSigns(mergedSources.at(-1) ?? '', source);
    if (merged !== null) mergedSources.pop();
    mergedSources.push(merged ?? source);
  }
  return mergedSources;
}

function joinLines(lines: readonly MathText[], variableCount: number): MathText {
  const sources = lines.map((line) => line.latex);
  const groups = (variableCount > 1 ? sources : mergePairs(sources)).map((source) => `{${source}}`);
  return {
    text: lines.length === 1 ? lines[0].text : `{${lines.map((line) => line.text).join(',')}}`,
    latex: groups.join(variableCount > 1 ? SYSTEM_SEPARATOR : SOLUTION_SEPARATOR),
  };
}

export function formatSolutions(
  variables: readonly string[],
  solutions: readonly Solution[],
  options: DisplayOptions,
): Partial<EvalResult> {
  const formatted = solutions.map((solution) => formatSolution(variables, solution, options));
  const solutionDetails = formatted.map(({ detail }) => detail);
  const points = solutions.map(({ values }) => (variables.length > 1 ? createList(values) : values[0]));
  const bestLines = formatted.map(({ bestLine }) => bestLine);
  const decimalLines = formatted.map(({ decimalLine }) => decimalLine);
  const isExact = solutionDetails.every((detail) => !detail.isApproximate);
  const hasDecimal = solutionDetails.some((detail) => detail.approx !== null);
  return {
    ...createTextFields({
      exact: isExact ? joinLines(bestLines, variables.length) : null,
      approx: hasDecimal ? joinLines(decimalLines, variables.length) : null,
    }),
    isApproxRounded: !hasExactDecimal(createList(points), options.precision),
    solutions: formatted.map(({ bestLine }) => bestLine.text),
    solutionDetails,
    storedValue: createStoredValue(points.length === 1 ? points[0] : createSet(points), options),
  };
}
