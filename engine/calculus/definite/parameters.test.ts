import { evaluateInput } from '@/test/engine-helpers';

it.each([
  { input: '∫(x^2,x,0,a)', expected: 'a^3/3' },
  { input: '∫(sqrt(t),t,0,x^2)', expected: '2*abs(x)^3/3' },
  { input: '∫(x^2,x,0,x)', expected: 'x^3/3' },
  { input: '∫(pi*(r^2-x^2),x,-r,r)', expected: '4*pi*r^3/3' },
])('gives $expected for $input without conditions', ({ input, expected }) => {
  expect(evaluateInput(input)).toMatchObject({ exact: expected, notes: [] });
});

it.each([
  { input: '∫(1/x,x,1,t)', expected: 'ln(t)', condition: 't > 0' },
  { input: '∫(e^(-a*x),x,0,inf)', expected: '1/a', condition: 'a > 0' },
  { input: '∫(cos(n*x),x,0,1)', expected: 'sin(n)/n', condition: 'n ≠ 0' },
  { input: '∫(x^(-p),x,1,inf)', expected: '1/(p-1)', condition: 'p > 1' },
  { input: '∫(sec(x)^2,x,0,t)', expected: 'tan(t)', condition: 't > −π/2 and t < π/2' },
])('gives $expected for $input when $condition', ({ input, expected, condition }) => {
  expect(evaluateInput(input)).toMatchObject({ exact: expected, notes: [{ message: `Assumes ${condition}.` }] });
});

it('states a condition for a pole far from the other bound', () => {
  expect(evaluateInput('∫(1/(x-50)^2,x,0,t)').notes).toMatchObject([{ message: 'Assumes t < 50.' }]);
});

it('asks for values when there is no formula', () => {
  expect(evaluateInput('∫(e^(x^2),x,0,t)').errorMessage).toContain('Give the other letters values');
});
