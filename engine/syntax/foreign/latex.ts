import { GREEK_LETTERS } from '@/engine/builtins/greek-letters';

import { bracketOperand, findClosingIndex } from '../bracket-text';
import { matchAt } from '../scanner';
import { applyTextRules, type TextRules } from '../text-rules';
import { findBuiltinName } from '../vocabulary';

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

const MARKUP_RULES: TextRules = {
  styleWrapper: [/^\s*\{\\(?:display|text)style([^]*)\}\s*$/, '$1'],
  uprightName: [/\\(?:mathrm|operatorname)\s*\{\s*(\w+)\s*\}/g, ' $1'],
  degreeSign: [/\^\s*(?:\\circ|\{\\circ\s*\})/g, '°'],
  spacingAndMathDelimiters: [/\\[()[\],;:! ]|~/g, ' '],
  percentSign: [/\\%/g, '%'],
  bracedComma: [/\{,\}/g, ','],
  // A script without braces is one character.
  singleCharacterScript: [/([_^]\d)(?=\d)/g, '$1 '],
  sizedFraction: [/\\[dt]frac/g, '\\frac'],
  derivativeOperator: [
    /\\frac\s*\{\s*(?:d|\\partial)(?:(\^)\{?(\d)\}?)?\s*\}\s*\{\s*(?:d|\\partial)\s*(\w|\\[a-z]+)(?:\^\{\d\}|\^\d)?\s*\}/g,
    ' d$1$2/d$3$1$2 ',
  ],
};

/** Plain braces group, and escaped ones enclose a set. */
const BRACE_RULES: TextRules = {
  subscript: [/_\{(\w+)\}/g, '_$1 '],
  groupStart: [/(?<!\\)\{/g, '('],
  groupEnd: [/(?<!\\)\}/g, ')'],
  setBrace: [/\\([{}])/g, '$1'],
};

/** A command or an escape that no set difference `A\B` resembles. */
const LATEX_MARKER = /\\(?:[a-z]{2}|[,[}])|\\\(.*\\\)/i;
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
  return insertQuotient(prefix, quotient, suffix) ?? source;
}

/** Puts `quotient` between `prefix` and `suffix`, bracketed unless it is a whole term. Returns null when ambiguous. */
function insertQuotient(prefix: string, quotient: string, suffix: string): string | null {
  const startsTerm = /[=+({,]\s*$/.test(prefix);
  const endsTerm = /^\s*([-+=)},]|$)/.test(suffix);
  if (startsTerm && endsTerm) return prefix + quotient + suffix;
  // In `\sin\frac{1}{2}x` the x may be in the argument.
  const followsFunctionName = /[a-z]{2} +$/i.test(prefix);
  const precedesLetter = /^\s*[a-zθπ](?![a-z])/i.test(suffix);
  if (followsFunctionName && precedesLetter) return null;
  // In `x\frac{1}{2}` the bracket must not make a call.
  const prefixWithOperator = prefix.replace(/(?<![a-z])([a-z])\s*$/i, '$1*');
  return `${prefixWithOperator}(${quotient})${suffix}`;
}

function convertMatrix(_: string, kind: string, cells: string): string {
  const matrix = `[[${cells.replaceAll('&', ',').replaceAll('\\\\', '],[').replace(/\s+/g, ' ')}]]`;
  return kind === 'v' ? ` det(${matrix})` : matrix;
}

function convertCommand(command: string, name: string): string {
  const isBuiltinName = name.length > 1 && name !== 'sqrt' && findBuiltinName(name) !== undefined;
  return COMMAND_TEXTS.get(name) ?? (isBuiltinName ? ` ${name} ` : command);
}

/** Converts the commands of school mathematics. Any other command keeps its backslash. */
export function convertLatex(source: string): string {
  if (!LATEX_MARKER.test(source)) return source;
  const plainSource = applyTextRules(source.replace(MATRIX, convertMatrix), MARKUP_RULES);
  return applyTextRules(convertCommandArguments(plainSource.replace(/\\([a-z]+)/gi, convertCommand)), BRACE_RULES);
}
