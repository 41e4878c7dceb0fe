import { clampValue } from '@/lib/range';

import { abbreviateLatex } from './abbreviate';
import { breakBetweenPhrases } from './line-breaks';
import type { TypesetMath } from './types';
import { typesetLatex } from './typeset';

const MAX_GLYPH_COUNT = { singleLine: 400, wrapped: 800 };
/** MathJax does not count the space at a line break, so a line can be slightly too wide. Shrinking avoids scrolling. */
const MIN_WRAPPED_SCALE = 0.9;
/** In square points. Android throws on a bitmap over 100 MB, and a square point takes up to 64 bytes. */
const MAX_DRAWING_AREA = 1_000_000;
const BREAK_BEFORE_MATRIX_PATTERN = /\\allowbreak(?=(?:[\s{]|\\changed|\\left\[)*\\begin)/g;

interface FitOptions {
  size: number;
  minSize?: number;
  bold?: boolean;
  wrap?: boolean;
  maxWidth?: number;
  maxHeight?: number;
}

interface FittedMath {
  math: TypesetMath;
  /** The font size. `math` may exceed the box when this is `minSize`. */
  size: number;
}

/** Typesets `latex` at the largest size that fits the box. With `wrap`, what is too wide at `minSize` is broken. */
export function fitLatex(latex: string, options: FitOptions): FittedMath {
  const { size, minSize = 0, bold = false, wrap = false, maxWidth = Infinity, maxHeight = Infinity } = options;
  const source = abbreviateLatex(latex, wrap ? MAX_GLYPH_COUNT.wrapped : MAX_GLYPH_COUNT.singleLine);
  const math = typesetLatex(source, { bold });
  const fittedSize = clampValue(Math.min(maxWidth / math.width, maxHeight / math.height), minSize, size);
  if (!wrap || fittedSize <= maxWidth / math.width) return limitDrawingArea(math, fittedSize);
  const wrapOptions = { bold, maxWidthEm: maxWidth / fittedSize };
  const lines = breakBetweenPhrases(source, wrapOptions);
  // Automatic breaks would also fall inside the cells of a matrix, so a matrix starts a line of its own instead.
  const wrappedMath = source.includes('\\begin')
    ? typesetLatex(lines.replace(BREAK_BEFORE_MATRIX_PATTERN, '\\break'), { bold })
    : typesetLatex(lines, wrapOptions);
  const wrappedSize = Math.min(fittedSize, maxWidth / wrappedMath.width);
  return limitDrawingArea(wrappedMath, Math.max(wrappedSize, fittedSize * MIN_WRAPPED_SCALE));
}

function limitDrawingArea(math: TypesetMath, size: number): FittedMath {
  return { math, size: Math.min(size, Math.sqrt(MAX_DRAWING_AREA / (math.width * math.height))) };
}
