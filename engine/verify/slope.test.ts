import { parseRaw } from '@/test/engine-helpers';

import { verifyAntiderivative } from './antiderivative';
import { verifyDerivative } from './derivative';

describe('verifyAntiderivative', () => {
  it.each([
    ['x^3/3+7', 'x^2'],
    ['5', '0'],
    ['ln(abs(x))', '1/x'],
    ['asin(x/a)', '1/sqrt(a^2-x^2)'],
    ['3/4*x^(4/3)', 'cbrt(x)'],
    ['sin(10^15*x)', '10^15*cos(10^15*x)'],
    ['sin(e^(x^2))', '2x*e^(x^2)*cos(e^(x^2))'],
    ['sqrt(-x^2-1)', '-x/sqrt(-x^2-1)'],
    ['-i*e^(i*x)', 'e^(i*x)'],
  ])('verifies %s for %s', (antiderivative, integrand) => {
    expect(verifyAntiderivative(parseRaw(antiderivative), parseRaw(integrand), 'x')).toBe('verified');
  });

  it.each([
    ['x^3/2', 'x^2'],
    ['x^2/2', 'abs(x)'],
    ['x^2/2+x/10^20', 'x'],
    ['sqrt(2)*sin(x)', 'sqrt(1+cos(2x))'],
    ['sin(a*x)', 'cos(a*x)'],
  ])('refutes %s, whose derivative is not %s', (antiderivative, integrand) => {
    expect(verifyAntiderivative(parseRaw(antiderivative), parseRaw(integrand), 'x')).toBe('refuted');
  });

  it.each([
    ['ln(x)', '1/x'],
    ['atanh(x)', '1/(1-x^2)'],
    ['ln(100-x)', '1/(x-100)'],
    ['x+i', '1'],
  ])('refutes %s, which is not real everywhere that %s is', (antiderivative, integrand) => {
    expect(verifyAntiderivative(parseRaw(antiderivative), parseRaw(integrand), 'x')).toBe('refuted');
  });
});

describe('verifyDerivative', () => {
  it.each([
    ['1/x', 'ln(x)', 'verified'],
    ['1', 'x+i', 'verified'],
    ['1/x^2', 'ln(x)', 'refuted'],
  ])('checks %s on the domain of %s', (derivative, expression, expected) => {
    expect(verifyDerivative(parseRaw(derivative), parseRaw(expression), 'x')).toBe(expected);
  });
});
