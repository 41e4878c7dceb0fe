/** The text that Result Detail copies to the clipboard. */
import { formatLatexText } from '@/engine/format/latex-names';
import type { EvalResult, MathText, Step } from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { collectUsedDefinitions } from '@/lib/definitions/dependencies';
import { formatDefinitionLatex, formatSignature } from '@/lib/definitions/display';
import type { DetailCalculation } from '@/stores/result-detail-store';

/** A line of a worked solution: words or math, indented by `depth`. */
interface SolutionLine {
  depth: number;
  content: string | MathText;
}

/** The exact result, or the decimal of a numeric-only one. */
export function getResultMath({ exact, exactLatex, approx, approxLatex }: EvalResult): MathText {
  return exact === '' ? { text: approx ?? '', latex: approxLatex ?? '' } : { text: exact, latex: exactLatex };
}

/** Replaces the macros that only Surd's typesetter defines, so that `latex` compiles with amsmath alone. */
export function convertToStandardLatex(latex: string): string {
  return latex.replace(/\\changed(?=\{)|\\allowbreak ?/g, '').replace(/\\unicode\{(\d+)\}/g, '\\texttt{\\char$1}');
}

/** Returns the input and the definitions that it uses, without which a worked solution cannot be read. */
export function listProblemLines({ input, definitions }: DetailCalculation): MathText[] {
  const definitionLines = collectUsedDefinitions(input, definitions).map((definition) => ({
    text: `where ${formatSignature(definition)}=${definition.body}`,
    latex: `\\text{where }${formatDefinitionLatex(definition, definitions)}`,
  }));
  return [{ text: input, latex: formatInputLatex(input, definitions) }, ...definitionLines];
}

export function formatSolutionText(problemLines: MathText[], result: EvalResult): string {
  return buildSolutionLines(problemLines, result)
    .map(({ depth, content }) => '   '.repeat(depth) + (typeof content === 'string' ? content : content.text))
    .join('\n');
}

export function formatSolutionLatex(problemLines: MathText[], result: EvalResult): string {
  const rows = buildSolutionLines(problemLines, result).map(
    ({ depth, content }) =>
      `& ${'\\quad '.repeat(depth)}${typeof content === 'string' ? formatLatexText(content) : content.latex}`,
  );
  return convertToStandardLatex(`\\begin{align*}\n${rows.join(' \\\\\n')}\n\\end{align*}`);
}

function buildSolutionLines(problemLines: MathText[], result: EvalResult): SolutionLine[] {
  return [
    ...problemLines.map((content) => ({ depth: 0, content })),
    ...buildStepLines(result.steps, []),
    { depth: 0, content: result.exact === '' ? 'Result (approx)' : 'Result' },
    { depth: 1, content: getResultMath(result) },
    ...result.notes.map((note) => ({ depth: 0, content: note.message })),
  ];
}

/** A step's expression follows its substeps, which derive it. */
function buildStepLines(steps: Step[], parentNumbers: number[]): SolutionLine[] {
  return steps.flatMap((step, index) => {
    const numbers = [...parentNumbers, index + 1];
    return [
      { depth: parentNumbers.length, content: `${numbers.join('.')}. ${step.rule}` },
      ...buildStepLines(step.substeps, numbers),
      { depth: numbers.length, content: { text: step.expression, latex: step.latex } },
    ];
  });
}
