import { formatLatexText } from '@/engine/format/latex-names';
import { convertLatexToSvg } from '@/generated/mathjax';

import { flattenSvg } from './flatten';
import type { SvgElement, TypesetMath, TypesetOptions } from './types';

const MAX_CACHE_ENTRY_COUNT = 400;
/** A number is one token to TeX, which cannot break inside it. */
const DIGIT_GROUP_PATTERN = /\d{5}(?=\d)|\d(?=\\,)/g;
const LONG_NUMBER_PATTERN = /(?:\d(?:\\,)?){16,}/g;
const NUMERIC_CELL_PATTERN = /&\{(-?(?:[\d.]+|\\frac\{\d+\}\{\d+\}))\}(?=&|\\\\|\\end)/g;

/** In least-recently-used order. */
const cache = new Map<string, TypesetMath>();

/** Typesets `latex` synchronously. Invalid LaTeX is shown as its source text, and too deeply nested LaTeX as dots. */
export function typesetLatex(latex: string, options: TypesetOptions = {}): TypesetMath {
  const key = `${options.bold ?? false} ${options.maxWidthEm} ${latex}`;
  const math = cache.get(key) ?? flattenSvg(convertWithOptions(latex, options));
  cache.delete(key);
  cache.set(key, math);
  if (cache.size > MAX_CACHE_ENTRY_COUNT) {
    const [oldestKey] = cache.keys();
    cache.delete(oldestKey);
  }
  return math;
}

function convertWithOptions(latex: string, { bold, maxWidthEm }: TypesetOptions): SvgElement {
  const source = maxWidthEm === undefined ? ungroupNumericCells(latex) : allowBreaksInNumbers(latex);
  try {
    return convertLatexToSvg(bold ? `\\boldsymbol{${source}}` : source, maxWidthEm);
  } catch (error) {
    // MathJax recurses through array callbacks, which in Hermes use the thread's native stack of about 1 MB.
    if (error instanceof RangeError) return convertLatexToSvg('\\cdots');
    if (!(error instanceof SyntaxError)) throw error;
    return convertLatexToSvg(formatLatexText(latex), maxWidthEm);
  }
}

/** The braces around a matrix cell do not affect its layout, but cost MathJax two more nodes. */
function ungroupNumericCells(latex: string): string {
  return latex.replace(NUMERIC_CELL_PATTERN, '&$1');
}

function allowBreaksInNumbers(latex: string): string {
  return latex.replace(LONG_NUMBER_PATTERN, (digits) => digits.replace(DIGIT_GROUP_PATTERN, '$&\\allowbreak '));
}
