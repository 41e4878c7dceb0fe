import { verifyEquivalence } from '@/engine/verify/equivalence';
import { evaluateInput, parseRaw } from '@/test/engine-helpers';

function expectExactValue({ input, expected }: { input: string; expected: string }) {
  expect(verifyEquivalence(parseRaw(evaluateInput(input).exact), parseRaw(expected))).toBe('verified');
}

describe('exact values', () => {
  it.each([
    { input: '∫(x^2,x,0,3)', expected: '9' },
    { input: '∫(x^2,x,3,0)', expected: '-9' },
    { input: '∫(1/(1+x^2),x,0,1)', expected: 'pi/4' },
    { input: '∫(1/x,x,-3,-1)', expected: '-ln(3)' },
    { input: '∫(cbrt(x),x,-8,1)', expected: '-45/4' },
  ])('applies the fundamental theorem: $input is $expected', expectExactValue);

  it.each([
    { input: '∫(1/(5+3cos(x)),x,0,4pi)', expected: 'pi' },
    { input: '∫(1/(1+3sin(x)^2),x,0,pi)', expected: 'pi/2' },
  ])('accounts for jumps of the antiderivative: $input is $expected', expectExactValue);

  it.each([
    { input: '∫(sqrt(x^2),x,-2,1)', expected: '5/2' },
    { input: '∫(abs(abs(x)-1),x,-3,2)', expected: '7/2' },
    { input: '∫(sqrt(2+2cos(x)),x,0,2pi)', expected: '8' },
    { input: '∫(floor(x^2),x,0,2)', expected: '5-sqrt(2)-sqrt(3)' },
    { input: '∫(max(x,x^2),x,-1,2)', expected: '19/6' },
  ])('splits where the formula changes: $input is $expected', expectExactValue);

  it.each([
    { input: '∫(e^(-x),x,0,inf)', expected: '1' },
    { input: '∫(ln(x),x,0,1)', expected: '-1' },
    { input: '∫(1/sqrt(9-x^2),x,0,3)', expected: 'pi/2' },
    { input: '∫(1/sqrt(abs(x)),x,-1,4)', expected: '6' },
    { input: '∫(1/x-1/(x+2),x,1,inf)', expected: 'ln(3)' },
    { input: '∫(x*e^(-x)*sin(x),x,0,inf)', expected: '1/2' },
  ])('takes limits for an improper integral: $input is $expected', expectExactValue);

  it.each([
    { input: '∫(x^3*cos(x^2)/(1+x^4),x,-2,2)', expected: '0' },
    { input: '∫(x^2/(1+e^x),x,-3,3)', expected: '9' },
  ])('uses symmetry: $input is $expected', expectExactValue);

  it.each([
    { input: '∫(e^(-4(x-1000)^2),x,-inf,inf)', expected: 'sqrt(pi)/2' },
    { input: '∫(x^(3/2)*e^(-x),x,0,inf)', expected: '3sqrt(pi)/4' },
    { input: '∫(sin(3x)^2/x^2,x,0,inf)', expected: '3pi/2' },
    { input: '∫((e^(-2x)-e^(-7x))/x,x,0,inf)', expected: 'ln(7/2)' },
    { input: '∫(cos(2x^2),x,0,inf)', expected: 'sqrt(pi)/4' },
    { input: '∫(cos(3x)/(x^2+4),x,0,inf)', expected: 'pi/(4e^6)' },
    { input: '∫(e^(-x^2)*cos(2x),x,0,inf)', expected: 'sqrt(pi)/(2e)' },
    { input: '∫(x^3/(e^x-1),x,0,inf)', expected: 'pi^4/15' },
    { input: '∫(ln(1+x^3)/x,x,0,1)', expected: 'pi^2/36' },
    { input: '∫(ln(sec(x)),x,0,pi/2)', expected: 'pi*ln(2)/2' },
    { input: '∫(sin(x)^60,x,0,pi)', expected: 'pi*nCr(60,30)/2^60' },
    { input: '∫(1/(x^7+1),x,0,inf)', expected: 'pi/(7sin(pi/7))' },
  ])('recognizes the standard integrals: $input is $expected', expectExactValue);

  it('follows the angle mode', () => {
    expect(evaluateInput('∫(sin(x),x,0,180)', { angleMode: 'DEG' }).exact).toBe('360/pi');
  });
});

describe('integrals without a value', () => {
  it.each([
    '∫(1/x,x,1,inf)',
    '∫(1/x,x,-1,1)',
    '∫(1/(x-2)^2,x,0,5)',
    '∫(sec(x)^2,x,0,pi)',
    '∫(cos(x),x,0,inf)',
    '∫(x^3,x,-inf,inf)',
    '∫(e^x/x,x,-1,1)',
    '∫(1/ln(x),x,2,inf)',
  ])('reports that %s diverges', (input) => {
    expect(evaluateInput(input).exact).toBe('Diverges');
  });

  it('names the interval on which the integrand is not real', () => {
    expect(evaluateInput('∫(sqrt(x),x,-1,1)').errorMessage).toContain('no real value between −1 and 0');
  });

  it('rejects a bound that is not real', () => {
    expect(evaluateInput('∫(x,x,0,i)').errorMessage).toContain('must be real');
  });

  it('gives no number for a divergence that it cannot prove', () => {
    expect(evaluateInput('∫((2+sin(x))/x,x,1,inf)').status).toBe('error');
  });
});
