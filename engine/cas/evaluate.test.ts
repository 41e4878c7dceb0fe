import { formatText } from '@/engine/format/text';
import { evaluateInput, parseNormal } from '@/test/engine-helpers';

import { evaluateWithCas } from './evaluate';
import { convertFromMathJson } from './from-math-json';
import { setCasLoader } from './library';
import * as casScript from './script';

it.each(['D*N+E', 'θ^2+α', '10^40*x+1/3', 'c*x', 'sin(x)+sqrt(2)*i'])(
  'returns %s from the library unchanged',
  (input) => {
    const expression = parseNormal(input);
    expect(formatText(evaluateWithCas('ExpandAll', expression))).toBe(formatText(expression));
  },
);

it.each([[0.5], ['ComplexInfinity'], [['Erf', 1]]])('has no exact form for the library result %j', (json) => {
  expect(convertFromMathJson(json)).toBeNull();
});

it.each(['1/3+1/6', 'sqrt(8)+sin(pi/4)', 'factor(x^4+4)'])('does not load the CAS for %s', (input) => {
  const loadScript = vi.fn(() => casScript);
  setCasLoader(loadScript);
  evaluateInput(input);
  expect(loadScript).not.toHaveBeenCalled();
});
