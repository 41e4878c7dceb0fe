import type { DerivationStep, LinePart, Note, WordingParameters } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';
import { formatMathText } from '@/engine/format/latex';
import { formatLatexText } from '@/engine/format/latex-names';
import { formatText } from '@/engine/format/text';
import type { MathText, ResultNote, Step } from '@/engine/protocol';
import { MESSAGES, RULES } from '@/engine/wording';
import type { RuleWording } from '@/engine/wording/types';

/** Converts a tree in radians to the angle mode in which it is shown. */
export type AngleConverter = (expression: Expression) => Expression;

const MAX_PARAMETER_LENGTH = 60;
const WORD_SPACE = '\\;\\ ';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Writes math inside a sentence as on paper, as far as plain text allows: `3*x^2-pi` is `3x² − π`. */
function formatInlineMath(expression: Expression): string {
  const text = formatText(expression)
    .replace(/\bpi\b/g, 'π')
    .replace(/\binf\b/g, '∞')
    .replace(/\babs\(([^()]*)\)/g, '|$1|')
    .replace(/\bsqrt(?:\((\w+)\))?/g, '√$1')
    .replace(/(?<![\w√/^.])([\d.]+)\*(?=[a-df-zπθ√(])/gi, '$1')
    .replace(/\^(\d+)(?![\d.])/g, (_, digits: string) =>
      [...digits].map((digit) => SUPERSCRIPT_DIGITS[Number(digit)]).join(''),
    )
    .replace(/(?<=[^(,=<>≠[{])(?<!\de)([+-])|(<=|>=|[=<>≠])/g, ' $1$2 ')
    .replaceAll('<=', '≤')
    .replaceAll('>=', '≥')
    .replaceAll('*', '·')
    .replaceAll('-', '−')
    .replaceAll(',', ', ');
  return text.length > MAX_PARAMETER_LENGTH ? `${text.slice(0, MAX_PARAMETER_LENGTH)}…` : text;
}

export function fillTemplate(template: string, parameters: WordingParameters, convertAngles: AngleConverter): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = parameters[name] ?? placeholder;
    return typeof value === 'object' ? formatInlineMath(convertAngles(value)) : String(value);
  });
}

function formatLinePart(part: LinePart, index: number, convertAngles: AngleConverter): MathText {
  if (part === ',') return { text: ',', latex: ',\\ \\ \\allowbreak ' };
  if (typeof part === 'string')
    return { text: part, latex: `${index === 0 ? '' : WORD_SPACE}${formatLatexText(part)}${WORD_SPACE}\\allowbreak ` };
  if (!('kind' in part)) return part;
  const { text, latex } = formatMathText(convertAngles(part));
  // In a group, a leading minus sign stays unary, and a line breaks between parts before it breaks inside one.
  return { text, latex: index === 0 ? latex : `{${latex}}` };
}

export function formatStep(
  { ruleId, parameters, line, substeps }: DerivationStep,
  convertAngles: AngleConverter,
): Step {
  const { title, formula }: RuleWording = RULES[ruleId];
  const parts = line.map((part, index) => formatLinePart(part, index, convertAngles));
  return {
    rule: fillTemplate(title, parameters, convertAngles),
    expression: parts
      .map((part) => part.text)
      .join(' ')
      .replaceAll(' ,', ','),
    latex: parts.map((part) => part.latex).join(' '),
    formulaLatex: formula ?? null,
    substeps: substeps.map((substep) => formatStep(substep, convertAngles)),
  };
}

/** Formats `notes`, each distinct message once. */
export function formatNotes(notes: readonly Note[], convertAngles: AngleConverter): ResultNote[] {
  const formattedNotes = notes.map(({ code, parameters = {}, action = null }) => ({
    message: fillTemplate(MESSAGES[code], parameters, convertAngles),
    action,
  }));
  return [...new Map(formattedNotes.map((note) => [note.message, note])).values()];
}
