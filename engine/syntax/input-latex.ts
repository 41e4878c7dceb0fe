import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';

import { translateInput } from './foreign/translate';
import { layOutTree } from './layout/lay-out';
import type { FenceLayout, LayoutNode, Row } from './layout/types';
import { parseInput } from './parse';
import type { DefinitionSignature } from './types';

const TALL_CONTENT = /\\(frac|sqrt|int|sum|prod|lim|begin)/;

function printScripts({ lower, upper }: { lower: Row; upper: Row }): string {
  return (lower.length > 0 ? `_{${printRow(lower)}}` : '') + (upper.length > 0 ? `^{${printRow(upper)}}` : '');
}

function printFence({ delimiters: [open, close], content }: FenceLayout): string {
  const source = printRow(content);
  // `\left` adds a space after a function name, but without it TeX reads the minus in `|-x|` as a subtraction.
  return open === '|' || TALL_CONTENT.test(source) ? `\\left${open}${source}\\right${close}` : open + source + close;
}

function printNode(node: LayoutNode): string {
  switch (node.kind) {
    case 'symbol':
      return node.latex;
    case 'stop':
      return '';
    case 'box':
      return '\\square ';
    case 'thinSpace':
      return '\\,';
    case 'fraction':
      return `\\frac{${printRow(node.numerator)}}{${printRow(node.denominator)}}`;
    case 'scripts':
      return printScripts(node);
    case 'largeOperator':
      return `${node.latex}${printScripts(node)} `;
    case 'radical':
      return `\\sqrt${node.degree.length > 0 ? `[{${printRow(node.degree)}}]` : ''}{${printRow(node.radicand)}}`;
    case 'fence':
      return printFence(node);
    case 'table': {
      const rows = node.rows.map((cells) => cells.map((cell) => `{${printRow(cell)}}`).join('&'));
      const rowSeparator = rows.some((row) => TALL_CONTENT.test(row)) ? '\\\\[3pt]' : '\\\\';
      return `\\begin{matrix}${rows.join(rowSeparator)}\\end{matrix}`;
    }
  }
}

function printRow(row: Row): string {
  const nodes = row.filter((node) => node.kind !== 'stop');
  // TeX rejects a second superscript on one base.
  const needsEmptyBase = (index: number) => nodes[index].kind === 'scripts' && nodes[index - 1]?.kind === 'scripts';
  return nodes.map((node, index) => (needsEmptyBase(index) ? '{}' : '') + printNode(node)).join('');
}

/** Typesets any input or exact result as it is read, even when it is unfinished or invalid. */
export function formatInputLatex(
  text: string,
  definitions: readonly DefinitionSignature[] = [],
  params?: readonly string[],
): string {
  if (text.trim() === '') return '';
  const options = { definitions, params, maxLength: MAX_DEFINITION_BODY_LENGTH };
  const { tree, error } = parseInput(text, options);
  const translation = error && translateInput(text, definitions);
  const shownTree = translation === null ? tree : parseInput(translation, options).tree;
  return printRow(layOutTree(shownTree, { text: translation ?? text, isEditable: false }));
}
