import { type ConstantMetadata, MATH_CONSTANTS, PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';

import { type CatalogueSection, createEntry, createFunctionEntries, createFunctionEntry } from './entries';

function createConstantEntries(constants: Readonly<Record<string, ConstantMetadata>>) {
  return Object.entries(constants).map(([name, { description, latex, aliases }]) =>
    createEntry(name, description, latex, aliases?.[0] ?? name),
  );
}

/** The unknowns that have no key of their own. */
export const CATALOGUE_LETTERS = ['z', 't', 'n', 'k', 'a', 'b', 'r', 'θ'];

export const BASIC_SECTIONS: readonly CatalogueSection[] = [
  {
    title: 'Algebra',
    entries: [
      createFunctionEntry('solve', 'x{=}\\,?', 'solve(▢,▢)'),
      createEntry('[a = b, c = d]', 'System of equations', '\\left\\{{}^▢_▢\\right.', '[▢,▢]'),
      createFunctionEntry('simplify', '\\tfrac{2x}{2}'),
      createFunctionEntry('expand', 'a{+}b'),
      createFunctionEntry('factor', '(\\,)(\\,)'),
      createFunctionEntry('apart', '\\tfrac{a}{b}{+}\\tfrac{c}{d}'),
      createFunctionEntry('subs', 'x{\\mapsto}a', 'subs(▢,x,▢)'),
    ],
  },
  {
    title: 'Inequalities',
    entries: [
      createEntry('a < b', 'Less than', '<', '<'),
      createEntry('a ≤ b', 'Less than or equal to', '\\le', '≤'),
      createEntry('a > b', 'Greater than', '>', '>'),
      createEntry('a ≥ b', 'Greater than or equal to', '\\ge', '≥'),
    ],
  },
  {
    title: 'Fractions, powers and roots',
    entries: [
      createEntry('a / b', 'Fraction', '\\tfrac{▢}{▢}', '(▢)/(▢)'),
      createEntry('a%', 'Percent: 200 + 10% is 220', '\\%', '%'),
      createEntry('x²', 'Square', '▢^2', '²'),
      createEntry('a × 10^n', 'Times a power of ten', '10^▢', '*10^(▢)'),
      createFunctionEntry('sqrt', '\\sqrt{▢}', '√(▢)'),
      createFunctionEntry('cbrt', '\\sqrt[3]{▢}'),
      createFunctionEntry('root', '\\sqrt[n]{▢}'),
    ],
  },
  {
    title: 'Size and rounding',
    entries: [
      createFunctionEntry('abs', '|▢|'),
      createFunctionEntry('round', '\\approx'),
      createFunctionEntry('floor', '\\lfloor ▢\\rfloor'),
      createFunctionEntry('ceil', '\\lceil ▢\\rceil'),
      createFunctionEntry('sign', '\\pm'),
      ...createFunctionEntries('min', 'max'),
    ],
  },
  {
    title: 'Complex numbers',
    entries: [
      createFunctionEntry('re', '\\mathrm{Re}'),
      createFunctionEntry('im', '\\mathrm{Im}'),
      createFunctionEntry('conj', '\\bar{z}'),
      createFunctionEntry('arg'),
      createFunctionEntry('polar', 'r\\angle\\theta'),
      createEntry('r ∠ θ', 'A number from its length and angle', '\\angle', '∠'),
    ],
  },
  {
    title: 'Saved values',
    entries: [
      createEntry('Ans', 'The last result', '\\mathrm{Ans}', 'Ans'),
      createEntry('r := value', 'Define a variable, then press =', '{:}{=}', ':='),
      createEntry('f(x) := formula', 'Define a function, then press =', 'f(x)', 'f(x):='),
    ],
  },
  { title: 'Constants', entries: createConstantEntries(MATH_CONSTANTS) },
  { title: 'Physical constants', entries: createConstantEntries(PHYSICAL_CONSTANTS) },
];
