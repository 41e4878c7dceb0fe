import { evaluateInput } from '@/test/engine-helpers';

it.each([
  ['sin(x)=1/2', ['pi/6+2*pi*n', '5*pi/6+2*pi*n']],
  ['4cos(x)^2=1', ['pi/3+pi*n', '2*pi/3+pi*n']],
  ['cos(2x)=cos(x)', ['2*pi*n/3']],
  ['sin(x)+cos(x)=1', ['2*pi*n', 'pi/2+2*pi*n']],
  ['sin(x)cos(x)=1/4', ['pi/12+pi*n', '5*pi/12+pi*n']],
  ['sin(x)+sin(2x)+sin(3x)=0', ['pi*n/2', '2*pi*n/3']],
  ['sec(x)^2-2tan(x)=4', ['atan(3)+pi*n', '3*pi/4+pi*n']],
  ['sin(x)^3+cos(x)^3=-1', ['pi+2*pi*n', '3*pi/2+2*pi*n']],
  ['x*sin(x)=0', ['pi*n']],
])('merges the families of %s', (input, expected) => {
  expect(evaluateInput(input).solutions).toEqual(expected);
});

it.each([
  ['tan(3x)=tan(x)', ['pi*n']],
  ['sec(x)+tan(x)=1', ['2*pi*n']],
  ['|sin(x)|=cos(x)', ['pi/4+2*pi*n', '7*pi/4+2*pi*n']],
  ['sqrt(4-x^2)sin(pi*x)=0', ['-2', '-1', '0', '1', '2']],
])('drops the extraneous members of the families of %s', (input, expected) => {
  expect(evaluateInput(input).solutions).toEqual(expected);
});

it.each([
  ['sin(x)/x=0', 'n ≠ 0'],
  ['cos(e^x)=0', 'n ≥ 0'],
  ['sin(x^2+500)=0', 'n ≥ 160'],
  ['sin(e^x-500)=0', 'n ≥ −159'],
  ['sin(sqrt(x)-500)=0', 'n ≥ −159'],
])('restricts the integer of %s to %s', (input, expected) => {
  expect(evaluateInput(input).notes[0].message).toContain(expected);
});

it.each([
  ['sin(2x+30)=1/2', ['180*n', '60+180*n']],
  ['tan(x)=2', ['atan(2)+180*n']],
  ['asin(x)=30', ['1/2']],
])('solves %s in DEG', (input, expected) => {
  expect(evaluateInput(input, { angleMode: 'DEG' }).solutions).toEqual(expected);
});

it('does not use one integer for two nested families', () => {
  expect(evaluateInput('sin(cos(x))=1/2').solutions).toEqual(['1.019726744+2*pi*n', '5.263458563+2*pi*n']);
});

it('lists the solutions within a given interval', () => {
  expect(evaluateInput('sin(x)=1/2,0<=x<2pi').solutions).toEqual(['pi/6', '5*pi/6']);
});

it('leaves no whole period in the offset of a family', () => {
  expect(evaluateInput('9sin(x)^2=1').solutions).toEqual(['asin(1/3)+pi*n', '-asin(1/3)+pi*n']);
});

it('keeps the isolated members that lie outside the range of a family', () => {
  expect(evaluateInput('sin(pi*x)*sqrt((x-3)(x+1)(x+3))=0').solutions).toEqual(['-3', '-2', '-1', 'n']);
});

it.each([
  'sin(x^2)*sqrt(100-x)=0',
  'sin(x)*sqrt(cos(pi*x/1000))=0',
  'sin(x^2)/cos(x^2/20)=0',
  'mod(x,2)*sqrt(500-mod(x,1000))=0',
])('reports %s as unsolved, because distant members leave the domain', (input) => {
  expect(evaluateInput(input).errorCategory).toBe('unsolved');
});

it('gives no family of which a shifted, incommensurable denominator may exclude one member', () => {
  expect(evaluateInput('x*sin(x)/sin(sqrt(2)*(x-20pi))=0').errorCategory).toBe('unsolved');
});
