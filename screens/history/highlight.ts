import { normalizeSearchText } from './search';

/** Stands for a token that shows no searchable text. No search term contains it, so no match crosses it. */
const BOUNDARY = '\n';

/** Each rule matches a self-contained piece of LaTeX, and gives its text as a replacement pattern. */
const TOKEN_RULES: readonly [pattern: RegExp, text: string][] = [
  [/\\(?:operatorname|text|mathrm)\{([^{}]*)\}/, '$1'],
  [/\\frac\{(\w+)\}\{(\w+)\}/, '$1/$2'],
  [/\\sqrt\{([\w+-]+)\}/, 'sqrt($1)'],
  [/\^\{(-?\w+)\}/, '^$1'],
  [/\\(pi|lim|sum|inf)(?:ty)?(?![A-Za-z])/, '$1'],
  [/\\(?:cdot|times)(?![A-Za-z])|\\,| /, ''],
  [/\\(?:begin|end|class|unicode)\{[^{}]*\}|\\\\(?:\[\w+\])?/, BOUNDARY],
  [/(?:\\left|\\right|[_^])(?:\\[A-Za-z]+|\\?.)/, BOUNDARY],
  [/\\[A-Za-z]+|\\.|[{}&'[\]]/, BOUNDARY],
  [/./, '$&'],
];
const TOKEN_PATTERN = new RegExp(TOKEN_RULES.map(([pattern]) => pattern.source).join('|'), 'g');

/** Wraps each visible occurrence of `searchTerm`, which must be normalized, in `\changed{…}`. */
export function highlightMatches(latex: string, searchTerm: string): string {
  // Multiplication signs have no text in `TOKEN_RULES`, because typeset math often omits them.
  const term = searchTerm.replaceAll('*', '');
  if (term === '') return latex;
  const tokens = Array.from(latex.matchAll(TOKEN_PATTERN), ([token]) => token);
  const tokenTexts = tokens.map(getTokenText);
  const text = tokenTexts.join('');
  const tokenIndexByOffset = tokenTexts.flatMap((tokenText, index) => Array<number>(tokenText.length).fill(index));

  let offset = text.indexOf(term);
  while (offset !== -1) {
    const lastIndex = tokenIndexByOffset[offset + term.length - 1];
    wrapTokens(tokens, tokenIndexByOffset[offset], lastIndex);
    offset = text.indexOf(term, tokenIndexByOffset.lastIndexOf(lastIndex) + 1);
  }
  return tokens.join('');
}

function getTokenText(token: string): string {
  const rule = TOKEN_RULES.find(([pattern]) => pattern.exec(token)?.[0] === token);
  return rule === undefined ? BOUNDARY : normalizeSearchText(token.replace(...rule));
}

function wrapTokens(tokens: string[], firstIndex: number, lastIndex: number): void {
  // An exponent has to stay attached to its base, so a match that starts in one is marked inside it.
  if (tokens[firstIndex].startsWith('^')) {
    tokens[firstIndex] = `^{\\changed${tokens[firstIndex].slice(1)}}`;
    if (firstIndex < lastIndex) wrapTokens(tokens, firstIndex + 1, lastIndex);
    return;
  }
  tokens[firstIndex] = `\\changed{${tokens[firstIndex]}`;
  tokens[lastIndex] += '}';
}
