import { evaluateInput } from '@/test/engine-helpers';

it.each([
  { input: '∫(∫(1/y,y,1,x),x,1,e)', expected: '1' },
  { input: '∫(∫(1,y,0,sqrt(1-x^2)),x,-1,1)', expected: 'pi/2' },
  { input: 'lim(∫(1/x^2,x,1,t),t,inf)', expected: '1' },
])('uses an inner formula whose conditions hold: $input is $expected', ({ input, expected }) => {
  expect(evaluateInput(input)).toMatchObject({ exact: expected, notes: [] });
});

it.each(['∫(∫(abs(y),y,0,x),x,-1,1)', '∫(∫(abs(x-y),y,0,1),x,0,1)', 'lim(∫(1/(x-50)^2,x,0,t),t,inf)'])(
  'gives no value for %s, which leaves the range of the inner formula',
  (input) => {
    expect(evaluateInput(input).status).toBe('error');
  },
);

it('drops a solution at which the inner formula does not hold', () => {
  expect(evaluateInput('∫(abs(y),y,0,x)=2').solutions).toEqual(['2']);
});

it.each(['Σ(x^k,k,0,inf)=1/2', '∫(e^(-a*x)*sin(x),x,0,inf)=1'])(
  'rejects the root of %s at which the operand diverges',
  (input) => {
    expect(evaluateInput(input).errorCategory).toBe('unsolved');
  },
);

it('excludes an interval bound at which the series diverges', () => {
  expect(evaluateInput('Σ(x^k,k,0,inf)>=1/2').exact).toBe('-1<x<1');
});

it('drops a solution that makes the range of a sum empty', () => {
  expect(evaluateInput('Σ(2k-11,k,1,n)=0').solutions).toEqual(['10']);
});

it.each(['Σ(k,k,1,n)=5', 'Σ(2^k,k,0,n)=1000'])('rejects the non-integer root of %s', (input) => {
  expect(evaluateInput(input).errorMessage).toContain('are integers');
});

it('does not report "No solution" when the formula excludes a value, here the solution n=0', () => {
  expect(evaluateInput('∫(cos(n*x),x,0,pi)=pi').errorCategory).toBe('unsolved');
});

it('omits the excluded value of a bound variable from the notes', () => {
  expect(evaluateInput('lim(∫(cos(n*x),x,0,1),n,0)')).toMatchObject({ exact: '1', notes: [] });
});

it('gives no solution set that omits a value which the inner formula excludes', () => {
  expect(evaluateInput('∫(e^(k*x),x,0,1)>=1').errorCategory).toBe('unsolved');
});

it('solves a statement that is false at the value which the inner formula excludes', () => {
  expect(evaluateInput('∫(e^(k*x),x,0,1)>1').exact).toBe('k>0');
});
