import { tokenizeLatex } from './latex-tokens';
import { typesetLatex } from './typeset';
import type { TypesetOptions } from './types';

const TRAILING_SPACE_PATTERN = /(?:\\[,; ]| )+$/;
const ALTERNATIVE_END = '\\text{ or }';

/**
 * Forces a line break before each phrase that does not fit on the current line. Phrases are separated by `\allowbreak`
 * outside any group. MathJax would instead fill the line, and break a short equation at its equals sign.
 */
export function breakBetweenPhrases(latex: string, { bold, maxWidthEm }: Required<TypesetOptions>): string {
  const measureWidth = (source: string) => typesetLatex(source, { bold }).width;
  const lines = [''];
  let lineWidthEm = 0;
  for (const phrase of splitPhrases(latex)) {
    const content = trimTrailingSpace(phrase);
    if (content !== '' && lineWidthEm > 0 && lineWidthEm + measureWidth(content) > maxWidthEm) {
      lines.push('');
      lineWidthEm = 0;
    }
    lines[lines.length - 1] += phrase;
    lineWidthEm += measureWidth(content) + measureWidth(phrase.slice(content.length));
    // Each alternative starts a line, which keeps the unknowns of a system's solution together.
    if (content.endsWith(ALTERNATIVE_END)) lineWidthEm = Infinity;
  }
  return lines.map(trimTrailingSpace).join('\\break');
}

function splitPhrases(latex: string): string[] {
  const phrases = [''];
  for (const { token, depth } of tokenizeLatex(latex)) {
    if (token === '\\allowbreak' && depth === 0) phrases.push('');
    else phrases[phrases.length - 1] += token;
  }
  return phrases;
}

function trimTrailingSpace(latex: string): string {
  return latex.replace(TRAILING_SPACE_PATTERN, '');
}
