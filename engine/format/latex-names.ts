import { GREEK_LETTERS } from '@/engine/builtins/greek-letters';

const GREEK_COMMANDS = new Map<string, string>(
  Object.entries(GREEK_LETTERS).map(([name, letter]) => [letter, `{\\${name}}`]),
);

/** Typesets any string as upright text. Characters that TeX would interpret are given by code point. */
export function formatLatexText(text: string): string {
  return text
    .split(/([\\{}$&#%_^~])/)
    .map((segment, index) =>
      index % 2 === 1 ? `\\unicode{${segment.charCodeAt(0)}}` : segment && `\\text{${segment}}`,
    )
    .join('');
}

/** Typesets the name of an unknown or a definition: `x`, `θ`, `rate`, or `v_0` and `x1` with a subscript. */
export function formatLatexName(name: string): string {
  const [, stem, subscript] = /^([^_\d]+)(?:_|(?=\d))([A-Za-z\d]+)$/.exec(name) ?? [];
  if (stem !== undefined)
    return `${formatLatexName(stem)}_{${subscript.length > 1 ? `\\mathrm{${subscript}}` : subscript}}`;
  if (/^[A-Za-z]$/.test(name)) return name;
  return GREEK_COMMANDS.get(name) ?? `{${formatLatexText(name)}}`;
}

export function formatLatexFunctionName(name: string): string {
  return `\\operatorname{${name}}`;
}
