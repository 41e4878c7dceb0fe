import { evaluateInput } from '@/test/engine-helpers';

it.each([
  ['f(x)=x^2', 'Define f', 'f(x):=x^2'],
  ['4a(2b)', 'Multiply by a', '4a*(2b)'],
  ['2tg30', 'Use tan', '2tan30'],
  ['lim(1/x,x,oo)', 'Use ∞', 'lim(1/x,x,∞)'],
  ['=AVERAGE(1,2)', 'Use mean', 'mean(1,2)'],
])('offers a correction for %s', (input, label, expected) => {
  expect(evaluateInput(input).followUps).toEqual([{ type: 'replaceInput', label, input: expected }]);
});

it('says how an input in another notation was read', () => {
  expect(evaluateInput('=1+2')).toMatchObject({ exact: '3', notes: [{ message: 'Read as 1+2' }] });
});

it('reports the error that remains after the translation', () => {
  expect(evaluateInput('=1,5*2').errorMessage).toContain('comma is unclear');
});

it.each([
  ['x+y=2[3+(4', 'solve(x+y=2[3+(4)],x)'],
  ['x+y=∣3', 'solve(x+y=∣3|,x)'],
  ['x+y=2［3', 'solve(x+y=2［3],x)'],
])('closes the open brackets of %s in the action that solves it', (input, expected) => {
  expect(evaluateInput(input).followUps[0].input).toBe(expected);
});
