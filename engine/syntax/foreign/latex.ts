import { GREEK_LETTERS } from '@/engine/builtins/greek-letters';

import { findClosingIndex, matchAt } from '../scanner';
import { findBuiltinName } from '../vocabulary';
import { applyRules, bracketOperand, type RewriteRule } from './rewrite';

const COMMANDS_BY_TEXT = {
  '': ['left', 'right', 'big', 'bigl', 'bigr', 'Big', 'Bigl', 'Bigr', 'displaystyle', 'textstyle', 'limits'],
  ' ': ['quad', 'qquad'],
  '*': ['cdot', 'times'],
  '/': ['div'],
  '|': ['vert', 'lvert', 'rvert'],
  '≤': ['le', 'leq'],
  '≥': ['ge', 'geq'],
  '≠': ['ne', 'neq'],
  '→': ['to', 'rightarrow'],
  π: ['pi'],
  '∞': ['infty'],
  '∫': ['int'],
  Σ: ['sum'],
  Π: ['prod'],
  '∪': ['cup'],
  '∩': ['cap'],
  '∖': ['setminus'],
  '∈': ['in'],
  '∠': ['angle'],
  '⌊': ['lfloor'],
  '⌋': ['rfloor'],
  '⌈': ['lceil'],
  '⌉': ['rceil'],
};

const COMMAND_TEXTS = new Map<string, string>([
  ...Object.entries(GREEK_LETTERS),
  ...Object.entries(COMMANDS_BY_TEXT).flatMap(([text, names]) => names.map((name) => [name, text] as const)),
]);

const MARKUP_RULES: readonly RewriteRule[] = [
  [/^\s*\{\\(?:display|text)style([^]*)\}\s*$/, '$1'],
  [/\\(?:mathrm|operatorname)\s*\{\s*(\w+)\s*\}/g, ' $1'],
  [/\^\s*(?:\\circ|\{\\circ\s*\})/g, '°'],
  [/\\[()[\],;:! ]|~/g, ' '],
  [/\\%/g, '%'],
  [/\{,\}/g, ','],
  // A script without braces is one character.
  [/([_^]\d)(?=\d)/g, '$1 '],
  [/\\[dt]frac/g, '\\frac'],
  [
    /\\frac\s*\{\s*(?:d|\\partial)(?:(\^)\{?(\d)\}?)?\s*\}\s*\{\s*(?:d|\\partial)\s*(\w|\\[a-z]+)(?:\^\{\d\}|\^\d)?\s*\}/g,
    ' d$1$2/d$3$1$2 ',
  ],
];

/** Plain braces group, and escaped ones enclose a set. */
const BRACE_RULES: readonly RewriteRule[] = [
  [/_\{(\w+)\}/g, '_$1 '],
  [/(?<!\\)\{/g, '('],
  [/(?<!\\)\}/g, ')'],
  [/\\([{}])/g, '$1'],
];

const MATRIX = /\\begin\{([bpv])matrix\}([^]*?)(?:\\\\\s*)?\\end\{\1matrix\}/g;
/** `2\frac{1}{2}` may be a mixed number, so it is left for the parser to reject. */
const COMMAND_WITH_ARGUMENTS =
  /\\(?!(?<=(?<![_^])\d\s*\\)frac\s*(?:\{\d+\}|\d)\s*(?:\{\d+\}|\d))(frac|binom|sqrt)\s*(?:\[([^\]]*)\])?/;

/** Reads a group in braces, or one command or character. */
function readArgument(source: string, index: number): { text: string; end: number } {
  const token = matchAt(/\s*(?:\\[a-z]+|\S)?/iy, source, index)?.[0] ?? '';
  if (!token.endsWith('{')) return { text: token, end: index + token.length };
  const closingIndex = findClosingIndex(source, index);
  return { text: convertCommandArguments(source.slice(index + token.length, closingIndex)), end: closingIndex + 1 };
}

function convertCommandArguments(source: string): string {
  const match = COMMAND_WITH_ARGUMENTS.exec(source);
  if (match === null) return source;
  const [command, name, degree] = match;
  const prefix = source.slice(0, match.index);
  const first = readArgument(source, match.index + command.length);
  const last = name === 'sqrt' ? first : readArgument(source, first.end);
  const suffix = convertCommandArguments(source.slice(last.end));
  if (name === 'sqrt') return prefix + (degree ? ` root(${first.text},${degree})` : `√(${first.text})`) + suffix;
  if (name === 'binom') return `${prefix} nCr(${first.text},${last.text})${suffix}`;
  const quotient = `${bracketOperand(first.text)}/${bracketOperand(last.text)}`;
  const isWholeTerm = /[=+({,]\s*$/.test(prefix) && /^\s*([-+=)},]|$)/.test(suffix);
  if (isWholeTerm) return prefix + quotient + suffix;
  // In `\sin\frac{1}{2}x` the x may be in the argument. In `x\frac{1}{2}` the bracket must not make a call.
  if (/[a-z]{2} +$/i.test(prefix) && /^\s*[a-zθπ](?![a-z])/i.test(suffix)) return source;
  return `${prefix.replace(/(?<![a-z])([a-z])\s*$/i, '$1*')}(${quotient})${suffix}`;
}

function convertMatrix(_: string, kind: string, cells: string): string {
  const matrix = `[[${cells.replaceAll('&', ',').replaceAll('\\\\', '],[').replace(/\s+/g, ' ')}]]`;
  return kind === 'v' ? ` det(${matrix})` : matrix;
}

function convertCommand(command: string, name: string): string {
  return (
    COMMAND_TEXTS.get(name) ?? (name.length > 1 && name !== 'sqrt' && findBuiltinName(name) ? ` ${name} ` : command)
  );
}

/** Converts the commands of school mathematics. Any other command keeps its backslash. */
export function convertLatex(source: string): string {
  if (!/\\(?:[a-z]{2}|[,[}])|\\\(.*\\\)/i.test(source)) return source;
  const plainSource = applyRules(source.replace(MATRIX, convertMatrix), MARKUP_RULES);
  return applyRules(convertCommandArguments(plainSource.replace(/\\([a-z]+)/gi, convertCommand)), BRACE_RULES);
}
