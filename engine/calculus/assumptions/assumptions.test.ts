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
