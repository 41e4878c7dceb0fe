/** The layout tree: the two-dimensional arrangement of the input, without sizes. */
import type { SourceSpan } from '@/engine/protocol';

import type { SyntaxNode } from '../types';

export type Row = readonly LayoutNode[];

export interface SymbolLayout {
  readonly kind: 'symbol';
  readonly latex: string;
  /** TeX's atom class, which sets the space around the symbol. */
  readonly atomClass: 'ordinary' | 'binary' | 'relation' | 'punctuation';
  /** The text that the symbol stands for, or null when it is part of a template. */
  readonly span: SourceSpan | null;
}

/** A position at which the caret can be drawn for the cursor `index`. A `box` is an empty template box. */
export type CursorStop =
  | { readonly kind: 'stop'; readonly index: number }
  | { readonly kind: 'box'; readonly index: number; readonly hint: string };

export interface FractionLayout {
  readonly kind: 'fraction';
  readonly numerator: Row;
  readonly denominator: Row;
}

/** Attaches to the node before it. An absent script is an empty row. */
export interface ScriptsLayout {
  readonly kind: 'scripts';
  readonly lower: Row;
  readonly upper: Row;
}

export interface LargeOperatorLayout {
  readonly kind: 'largeOperator';
  readonly latex: '\\int' | '\\sum' | '\\prod' | '\\lim';
  readonly lower: Row;
  readonly upper: Row;
}

export interface RadicalLayout {
  readonly kind: 'radical';
  readonly radicand: Row;
  readonly degree: Row;
}

/** The LaTeX of an opening and a closing delimiter. */
export type Delimiters = readonly [open: string, close: string];

export interface FenceLayout {
  readonly kind: 'fence';
  readonly delimiters: Delimiters;
  readonly content: Row;
  /** The delimiters that are not in the text. */
  readonly implied: 'none' | 'close' | 'both';
  /** The closing bracket in the text, when the closing delimiter stands for it alone. */
  readonly closeSpan: SourceSpan | null;
}

export interface TableLayout {
  readonly kind: 'table';
  readonly rows: readonly (readonly Row[])[];
}

export type LayoutNode =
  | SymbolLayout
  | CursorStop
  | { readonly kind: 'thinSpace' }
  | FractionLayout
  | ScriptsLayout
  | LargeOperatorLayout
  | RadicalLayout
  | FenceLayout
  | TableLayout;

export interface LayoutContext {
  readonly text: string;
  /** An editable layout shows every typed symbol. A read-only one follows print: `2*x` is `2x`. */
  readonly isEditable: boolean;
  /** Lets the rules recurse without a circular import. */
  readonly layOutNode: (node: SyntaxNode) => Row;
}
