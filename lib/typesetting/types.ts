/** All lengths are in em: multiply by the font size. The origin is the top left corner, and y grows downwards. */

export interface MathBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The outlines of all glyphs and rules inside `\class{className}{…}`, or of those outside any class. */
export interface MathLayer {
  className: string | null;
  /** SVG path data, in units of `1 / PATH_UNITS_PER_EM` em. */
  path: string;
}

/** Characters that the math font lacks, to be drawn with a system font. */
export interface FallbackText {
  text: string;
  className: string | null;
  x: number;
  baselineY: number;
  fontSize: number;
}

export interface TypesetMath {
  width: number;
  height: number;
  /** The baseline of the first line. */
  baselineY: number;
  layers: MathLayer[];
  fallbackTexts: FallbackText[];
  /** The boxes of `\changed{…}`, one for each line that it spans. */
  highlights: MathBox[];
}

export interface TypesetOptions {
  bold?: boolean;
  /** Breaks lines at operators, and inside long numbers, to fit this width. */
  maxWidthEm?: number;
}

export const PATH_UNITS_PER_EM = 1000;
/** The class of the macro `\changed{…}`. */
export const HIGHLIGHT_CLASS = 'changed';
/** The class of the macro `\placeholder`, the filled square in a key label. */
export const PLACEHOLDER_CLASS = 'placeholder';
/** The fill of a `<rect>` that gives the box of a highlight and is not part of any path. */
export const HIGHLIGHT_FILL = 'transparent';

export interface SvgElement {
  tagName: string;
  attributes: Partial<Record<string, string>>;
  children: SvgElement[];
  /** The content of a `<text>` element. */
  text: string;
}
