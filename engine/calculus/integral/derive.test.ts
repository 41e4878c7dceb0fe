import { compileRealFunction } from '@/engine/numeric/sample';
import { evaluateInput, flattenSteps, parseRaw } from '@/test/engine-helpers';

import { deriveAntiderivative } from './derive';

function integrateText(integrand: string) {
  return evaluateInput(`∫(${integrand},x)`);
}

describe('forms of antiderivatives', () => {
  it.each([
    { integrand: 'x^2', expected: 'x^3/3+C' },
    { integrand: '1/x', expected: 'ln(abs(x))+C' },
    { integrand: '6x^2-8x+3', expected: '2*x^3-4*x^2+3*x+C' },
    { integrand: 'x*(x^2+3)^500', expected: '(x^2+3)^501/1002+C' },
    { integrand: '2x/(x^2+7)', expected: 'ln(x^2+7)+C' },
    { integrand: '1/(x^2+4x+13)', expected: 'atan((x+2)/3)/3+C' },
    { integrand: 'abs(x-3)', expected: '(x-3)*abs(x-3)/2+C' },
  ])('integrates $integrand to $expected', ({ integrand, expected }) => {
    expect(integrateText(integrand).exact).toBe(expected);
  });

  it.each([
    { integrand: '1/sqrt(x^2-9)', point: -5 },
    { integrand: 'sqrt(x^2-25)/x', point: -6 },
    { integrand: 'sqrt(x^2+x^4)', point: -2 },
    { integrand: 'asec(x)', point: -3 },
    { integrand: '1/(x+cbrt(x))', point: -8 },
    { integrand: 'sqrt(1+cos(x))', point: 4 },
  ])('has the real slope of $integrand at $point', ({ integrand, point }) => {
    const computeValue = compileRealFunction(deriveAntiderivative(parseRaw(integrand), 'x').result, ['x']);
    const slope = (computeValue(point + 1e-5) - computeValue(point - 1e-5)) / 2e-5;
    expect(slope).toBeCloseTo(compileRealFunction(parseRaw(integrand), ['x'])(point), 6);
  });

  it.each([-3, 3])('is continuous where the argument of abs vanishes, at %d', (zero) => {
    const computeValue = compileRealFunction(deriveAntiderivative(parseRaw('abs(x^2-9)'), 'x').result, ['x']);
    expect(computeValue(zero + 1e-9)).toBeCloseTo(computeValue(zero - 1e-9), 6);
  });
});

describe('choice of method', () => {
  it.each([
    { integrand: 'x^2*cos(x^3)', rule: 'Substitution' },
    { integrand: 'x*e^(5x)', rule: 'Integration by parts' },
    { integrand: 'x^6*sin(x)', rule: 'Repeated integration by parts' },
    { integrand: 'e^(2x)*sin(5x)', rule: 'The integral appears on both sides: solve for it' },
    { integrand: '3^x*e^(2x)', rule: 'Write as one exponential' },
    { integrand: 'log(x,3)', rule: 'Change of base' },
    { integrand: 'x^2/(3x+2)', rule: 'Polynomial long division' },
    { integrand: '(x+7)/(x^2-x-6)', rule: 'Partial fractions' },
    { integrand: '1/(x^2+6x+11)', rule: 'Complete the square' },
    { integrand: '1/(x^2+3)^3', rule: 'Reduction formula' },
    { integrand: '1/(x^3+8)^2', rule: 'Lower the power of the denominator' },
    { integrand: '1/(x^4+9)', rule: 'Partial fractions over the real numbers' },
    { integrand: '1/(x^3-3x+1)', rule: 'Partial fractions at each root of the denominator' },
    { integrand: 'sin(x)^5*cos(x)^4', rule: 'Save a factor for the substitution and use a Pythagorean identity' },
    { integrand: 'cos(5x)^2', rule: 'Power-reducing identities' },
    { integrand: 'sin(7x)*cos(2x)', rule: 'Product-to-sum identities' },
    { integrand: '(sin(9x)+sin(5x))/(cos(9x)+cos(5x))', rule: 'Sum-to-product identities' },
    { integrand: 'tanh(x)^2', rule: 'Pythagorean identity' },
    { integrand: 'sec(x)^7', rule: 'Reduction formula' },
    { integrand: 'cos(x)/(2sin(x)+3cos(x))', rule: 'Split the numerator to match a derivative' },
    { integrand: 'sqrt(1-cos(x))', rule: 'Half-angle identity' },
    { integrand: '1/(5+sin(x)^2)', rule: 'Use identities to write it in terms of tan(x)' },
    { integrand: '1/(7+2sin(x))', rule: 'Weierstrass substitution' },
    { integrand: 'e^x*cosh(x)', rule: 'Write with exponentials' },
    { integrand: 'sqrt(49-x^2)', rule: 'Trigonometric substitution' },
    { integrand: '1/(3+sqrt(x+2))', rule: 'Rationalising substitution' },
    { integrand: '1/cbrt(x^3+5)', rule: 'Rationalising substitution' },
    { integrand: '1/((x^2+2)*sqrt(x^2+x+2))', rule: 'Rationalising substitution' },
    { integrand: 'x^2/sqrt(x^2+3x+5)', rule: 'Undetermined coefficients' },
    { integrand: '(x^2-1)/((x^2+1)*sqrt(x^4+5x^2+1))', rule: 'Substitution' },
    { integrand: '1/(x+sqrt(x^2+x+3))', rule: 'Multiply by the conjugate' },
    { integrand: 'e^acos(x)', rule: 'Substitution' },
    { integrand: '(x+1)*e^x/(x+2)^2', rule: 'Recognise a derivative' },
  ])('integrates $integrand with "$rule"', ({ integrand, rule }) => {
    expect(flattenSteps(integrateText(integrand).steps).map((step) => step.rule)).toContain(rule);
  });
});

describe('steps', () => {
  it('states u and du of a substitution', () => {
    expect(integrateText('x^2*cos(x^3)').steps[0].expression).toContain('u=x^3 and du=3*x^2 dx');
  });

  it('states u and dv of an integration by parts', () => {
    expect(integrateText('x*e^(5x)').steps[0].expression).toContain('u=x and dv=e^(5*x) dx');
  });

  it('adds the constant of integration in the last step', () => {
    expect(integrateText('2x').steps.at(-1)?.expression).toBe('x^2+C');
  });

  it('substitutes the exponent of an exponential', () => {
    expect(integrateText('e^(2x)').steps[0].expression).toContain('u=2*x');
  });

  it('marks the part that a step changes', () => {
    expect(integrateText('x^2/(3x+2)').steps[0].latex).toContain('\\changed{');
  });
});

describe('conditions and failures', () => {
  it('states the value of a parameter that the formula excludes', () => {
    expect(integrateText('x^n').notes.map((note) => note.message)).toContain('Assumes n ≠ −1.');
  });

  it.each(['e^(x^3)', 'cos(x)/x', '1+e^(-1000*(x-50)^2)'])(
    'reports that it finds no antiderivative of %s',
    (integrand) => {
      expect(integrateText(integrand).errorMessage).toContain("couldn't find an antiderivative");
    },
  );
});
