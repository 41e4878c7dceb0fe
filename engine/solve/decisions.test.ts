import { evaluateInput } from '@/test/engine-helpers';

it.each(['x+tanh(500)=x+1', 'x+cos(e^(-200))=x+1', 'sqrt(x)=tanh(500)-1', 'sin(x)=coth(500)', 'x^2<=tanh(500)-1'])(
  'distinguishes a tiny constant from zero: %s has no solution',
  (input) => {
    expect(evaluateInput(input).exact).toBe('No solution');
  },
);

it.each([
  ['x^2-2x+tanh(300)=0', ['1-sqrt(1-tanh(300))', '1+sqrt(1-tanh(300))']],
  ['e^x=1-tanh(500)', ['ln(1-tanh(500))']],
])('keeps the roots of %s, which depend on a tiny constant', (input, expected) => {
  expect(evaluateInput(input).solutions).toEqual(expected);
});

it.each(['x+tanh(50000)=x+1', 'x^2-2x+tanh(50000)=0'])('reports %s as undecidable', (input) => {
  expect(evaluateInput(input).errorMessage).toContain('too close together');
});

it.each(['(atan(1/2)+atan(1/3)-pi/4)x=0', '(ln(6)-ln(2)-ln(3))x(x-1)=0'])(
  'finds the hidden zero coefficient of %s',
  (input) => {
    expect(evaluateInput(input).exact).toBe('All values');
  },
);
