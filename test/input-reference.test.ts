import { readFileSync } from 'node:fs';

import { BUILTIN_CONSTANTS } from '@/engine/builtins/constants';
import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';

import { evaluateInput } from './engine-helpers';

const REFERENCE = readFileSync('docs/input-reference.md', 'utf8').replaceAll('\\|', '|');
const EXAMPLES = [...REFERENCE.matchAll(/`([^`]+)` → `([^`]+)`( in DEG)?/g)];
const AMBIGUOUS_INPUTS = [...REFERENCE.matchAll(/`([^`]+)` → error/g)].map((match) => match[1]);

it.each(EXAMPLES.map(([, input, expected, mode]) => [input, expected, mode ? 'DEG' : 'RAD']))(
  'documents %s as %s in %s',
  (input, expected, angleMode) => {
    const { errorMessage, exact } = evaluateInput(input, { angleMode });
    expect(errorMessage ?? exact).toBe(expected);
  },
);

it.each(AMBIGUOUS_INPUTS)('documents %s as ambiguous', (input) => {
  expect(evaluateInput(input).errorCategory).toBe('syntax');
});

it('lists every built-in name and alias', () => {
  const spellings = Object.entries({ ...BUILTIN_FUNCTIONS, ...BUILTIN_CONSTANTS }).flatMap(
    ([name, { aliases = [] }]) => [name, ...aliases],
  );
  expect(spellings.filter((spelling) => !REFERENCE.includes(`\`${spelling}\``))).toEqual([]);
});
