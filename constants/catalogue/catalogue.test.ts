import { applyCommand, createEditorState } from '@/editor/state';
import { BUILTIN_CONSTANTS } from '@/engine/builtins/constants';
import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import { parseInput } from '@/engine/syntax/parse';
import { listNodes } from '@/engine/syntax/traverse';
import { convertLatexToSvg } from '@/generated/mathjax';

import { DIGIT_ROWS } from '../keypad/fixed-rows';
import { SECOND_FUNCTION_ROWS, TAB_ROWS } from '../keypad/tabs';
import { CATALOGUE } from './catalogue';

const entries = Object.values(CATALOGUE).flatMap(({ sections }) => sections.flatMap((section) => section.entries));
const keys = [...Object.values(TAB_ROWS), SECOND_FUNCTION_ROWS, DIGIT_ROWS].flat(2);

function listInsertedNames({ template }) {
  const { text } = applyCommand(createEditorState(), { type: 'insert', text: template });
  return listNodes(parseInput(text).tree).map((node) => node.callee?.name ?? node.name);
}

it('inserts every built-in function and constant', () => {
  const insertedNames = new Set(entries.flatMap(listInsertedNames));
  const builtinNames = Object.keys({ ...BUILTIN_FUNCTIONS, ...BUILTIN_CONSTANTS });
  expect(builtinNames.filter((name) => !insertedNames.has(name))).toEqual([]);
});

it.each(['<', '≤', '>', '≥', ':=', "'", '∠'])('inserts the operator %s, which has no key', (operator) => {
  expect(entries.map(({ template }) => template)).toContain(operator);
});

it('has valid LaTeX for every entry and key', () => {
  const sources = [...entries, ...keys].flatMap(({ latex }) => latex?.replaceAll('▢', '{\\placeholder}') ?? []);
  for (const source of sources) expect(() => convertLatexToSvg(source), source).not.toThrow();
});
