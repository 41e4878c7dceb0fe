import type { DerivationStep, LinePart, Note, WordingParameters } from '@/engine/derivation/types';
import { formatMathText } from '@/engine/format/latex';
import { formatLatexText } from '@/engine/format/latex-names';
import type { MathText, ResultNote, Step } from '@/engine/protocol';
import { MESSAGES, RULES } from '@/engine/wording';
import type { RuleWording } from '@/engine/wording/types';

import type { AngleConverter } from './degrees';
import { formatInlineMath } from './inline-math';

const WORD_SPACE = '\\;\\ ';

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
