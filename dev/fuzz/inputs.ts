import fc from 'fast-check';

import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import examples from '@/screens/examples/examples.json';

const EXAMPLE_INPUTS = examples.map((example) => example.input);
const COMMON_ATOMS = ['0', '1', '2', '3', '7', '12', '(-1)', '(1/2)', '0.25', 'x', 'x', 'x', '2x', 'pi', 'e'];
const RARE_ATOMS = ['y', 'i', 'c', 'inf', '1e30', '30°', '5%', '[1,2]', '[[1,2],[3,x]]', '[[0]]', '[]', '{1,2}', '{}'];
const FRAGMENTS = [
  ..."019.,xyei+-*/^()[]{}|=<≥≠!%°∠∪∈√∫²'\\$_ 😀",
  '',
  '',
  'sin',
  ' mod ',
  ' or ',
  ':=',
  '∞',
  'Ans',
  'dx',
];
const TEMPLATES = ['(#+#)', '(#-#)', '#*#', '#/(#)', '(#)^#', '|#|', '(#)!', '[#,#]', '{#,#}'];
const TOP_LEVEL_TEMPLATES = [
  '#',
  '#',
  '#',
  '#=#',
  '#<#',
  'diff(#,x)',
  '∫(#,x)',
  '∫(#,x,#,#)',
  'lim(#,x,#)',
  'Σ(#,x,1,#)',
  'f(x):=#',
];

const CALL_TEMPLATES = Object.entries(BUILTIN_FUNCTIONS).map(([name, { parameterNames }]) => {
  const args = parameterNames.map((parameter) => (parameter === 'variable' || parameter === 'index' ? 'x' : '#'));
  return `${name}(${args.join(',')})`;
});

/** Replaces the first `#` of a template with a value of `firstOperand`, and the others with values of `otherOperand`. */
function fillTemplates(
  templates: readonly string[],
  firstOperand: fc.Arbitrary<string>,
  otherOperand: fc.Arbitrary<string>,
): fc.Arbitrary<string> {
  return fc.constantFrom(...templates).chain((template) => {
    const [head, ...tails] = template.split('#');
    const operands = fc.tuple(...tails.map((_, index) => (index === 0 ? firstOperand : otherOperand)));
    return operands.map((values) => head + values.map((value, index) => value + tails[index]).join(''));
  });
}

const ATOM = fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...COMMON_ATOMS) }, fc.constantFrom(...RARE_ATOMS));

function buildExpression(depth: number): fc.Arbitrary<string> {
  if (depth === 0) return ATOM;
  const operand = buildExpression(depth - 1);
  return fc.oneof(operand, fillTemplates(TEMPLATES, operand, operand), fillTemplates(CALL_TEMPLATES, operand, ATOM));
}

const GENERATED_INPUT = fillTemplates(TOP_LEVEL_TEMPLATES, buildExpression(2), ATOM);

const MUTATED_INPUT = fc
  .record({
    text: fc.oneof(fc.constantFrom(...EXAMPLE_INPUTS), GENERATED_INPUT),
    edits: fc.array(
      fc.record({ position: fc.nat(), deleteCount: fc.nat(2), fragment: fc.constantFrom(...FRAGMENTS) }),
      { minLength: 1, maxLength: 2 },
    ),
  })
  .map(({ text, edits }) =>
    edits.reduce((edited, { position, deleteCount, fragment }) => {
      const index = position % (edited.length + 1);
      return edited.slice(0, index) + fragment + edited.slice(index + deleteCount);
    }, text),
  );

export function listExamplePrefixes(): string[] {
  return [...new Set(EXAMPLE_INPUTS.flatMap((input) => Array.from(input, (_, index) => input.slice(0, index + 1))))];
}

/** Returns `count` distinct inputs: well-formed ones from a grammar, and random edits of those and of the examples. */
export function generateInputs(count: number, seed: number): string[] {
  const arbitrary = fc.noBias(fc.oneof(GENERATED_INPUT, { weight: 2, arbitrary: MUTATED_INPUT }));
  return [...new Set(fc.sample(arbitrary, { seed, numRuns: 2 * count }))].slice(0, count);
}
