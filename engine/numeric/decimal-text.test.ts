import fc from 'fast-check';

import { parseRaw } from '@/test/engine-helpers';

import { computeDecimalText } from './decimal-text';
import { createApproximation, createCall, createRational } from '@/engine/expression/create';
import { parseDecimalLiteral } from '@/engine/expression/rational';

function formatInput(input: string, precision = 10) {
  return computeDecimalText(parseRaw(input), precision);
}

// Expected digits come from mpmath at 2,000 digits.
describe('computeDecimalText', () => {
  it.each([
    ['pi', 2, '3.1'],
    ['sqrt(2)', 30, '1.41421356237309504880168872421'],
    ['re(sin(1+i))', 30, '1.29845758141597729482604236581'],
    ['hbar*10^34', 15, '1.05457181764616'],
  ])('rounds %s to %i digits', (input, precision, expected) => {
    expect(formatInput(input, precision)).toBe(expected);
  });

  it.each([
    ['1+(1-cos(10^-30))*10^60', '1.5'],
    ['ln(1+10^-40)', '1e-40'],
    ['(sqrt(10^40+1)-10^20)*10^20/3', '0.1666666667'],
    ['exp(pi*sqrt(163))-640320^3-744', '-7.499274028e-13'],
    ['1-tanh(500)', '1.01519178e-434'],
    ['acos(1-10^-60)', '1.414213562e-30'],
  ])('recovers the digits that cancel in %s', (input, expected) => {
    expect(formatInput(input)).toBe(expected);
  });

  it.each([
    ['sin(10^40)', '-0.569633401'],
    ['sin(3^1000)', '0.4602333625'],
    ['tan(1.57079632679489661923132169163975)', '6.934338683e32'],
  ])('reduces the angle of %s without loss', (input, expected) => {
    expect(formatInput(input)).toBe(expected);
  });

  it.each([
    ['9^9^9', '4.281247732e369693099'],
    ['exp(-10^9)', '1.249534272e-434294482'],
    ['30000!', '2.759537246e121287'],
    ['(10^9)!', '9.904626579e8565705522'],
    ['nCr(10^9,5*10^8)', '1.163914977e301029991'],
    ['1+exp(-5*10^14)', '1'],
    ['1+exp(-10^13)^1000', '1'],
    ['tanh(10^30)', '1'],
    ['atan(9^9^9)', '1.570796327'],
    ['cos(exp(-10^9))', '1'],
  ])('handles the extreme exponent in %s', (input, expected) => {
    expect(formatInput(input)).toBe(expected);
  });

  it.each([
    ['sqrt', '1.674149228-0.8959774761i'],
    ['cbrt', '1.451856618-0.4934035341i'],
    ['exp', '-7.315110095-1.042743656i'],
    ['ln', '1.282474679-0.9827937232i'],
    ['sin', '9.154499147+4.16890696i'],
    ['cos', '-4.189625691+9.109227894i'],
    ['tan', '-0.003764025642-1.003238627i'],
    ['sec', '-0.04167496441-0.0906111372i'],
    ['csc', '0.09047320975-0.04120098629i'],
    ['cot', '-0.003739710376+0.9967577966i'],
    ['asin', '0.5706527843-1.98338703i'],
    ['acos', '1.000143542+1.98338703i'],
    ['atan', '1.40992105-0.229072683i'],
    ['asec', '1.420410722-0.2313346986i'],
    ['acsc', '0.1503856043+0.2313346986i'],
    ['acot', '0.1608752772+0.229072683i'],
    ['sinh', '-3.59056459-0.5309210862i'],
    ['cosh', '-3.724545505-0.51182257i'],
    ['tanh', '0.965385879+0.009884375038i'],
    ['sech', '-0.2635129752+0.03621163656i'],
    ['csch', '-0.2725486615+0.04030057886i'],
    ['coth', '1.035746638-0.01060478347i'],
    ['asinh', '1.968637926-0.9646585044i'],
    ['acosh', '1.98338703-1.000143542i'],
    ['atanh', '0.1469466662-1.338972522i'],
    ['sign', '0.5547001962-0.8320502943i'],
    ['arg', '-0.9827937232'],
  ])('gives the principal value of %s(2-3i)', (name, expected) => {
    expect(formatInput(`${name}(2-3i)`)).toBe(expected);
  });

  it.each([
    ['ln(-1)', '3.141592654i'],
    ['asin(2)', '1.570796327-1.316957897i'],
    ['acos(2)', '1.316957897i'],
    ['acos(-2)', '3.141592654-1.316957897i'],
    ['atan(2i)', '1.570796327+0.5493061443i'],
    ['asinh(2i)', '1.316957897+1.570796327i'],
    ['acosh(1/2)', '1.047197551i'],
    ['atanh(2)', '0.5493061443-1.570796327i'],
    ['(-2)^pi', '-7.966178304-3.797398699i'],
    ['ln(-1-10^-50*i)', '5e-101-3.141592654i'],
    ['sqrt(-4-10^-40*i)', '2.5e-41-2i'],
  ])('takes the right side of the branch cut for %s', (input, expected) => {
    expect(formatInput(input)).toBe(expected);
  });

  it.each([
    ['(-8)^(1/3)', '-2'],
    ['root(-32,5)', '-2'],
    ['(-2)^0.4', '1.319507911'],
  ])('takes the real odd root in %s', (input, expected) => {
    expect(formatInput(input)).toBe(expected);
  });

  it.each([
    ['floor(sqrt(2)*sqrt(8))', '4'],
    ['ceil(1+exp(-200))', '2'],
    ['round(2.675,2)', '2.68'],
    ['round(-sqrt(25/4))', '-3'],
  ])('decides the jump in %s', (input, expected) => {
    expect(formatInput(input)).toBe(expected);
  });

  it.each([
    ['0.125+exp(-100)', '0.13'],
    ['0.125-exp(-100)', '0.12'],
  ])('decides the near tie %s', (input, expected) => {
    expect(formatInput(input, 2)).toBe(expected);
  });

  it('prints a proven zero', () => {
    expect(formatInput('sqrt(2)*sqrt(3)-sqrt(6)')).toBe('0');
  });

  it.each(['ln(6)-ln(2)-ln(3)', '1/(sqrt(2)^2-2)', 'tan(pi/2)', 'ln(0)', '0^0', '9^9^9^9', 'x+1', 'inf'])(
    'establishes no digit of %s',
    (input) => {
      expect(formatInput(input)).toBeNull();
    },
  );

  it('shows only the digits that an approximate operand determines', () => {
    const operand = createApproximation(parseDecimalLiteral('2'), parseDecimalLiteral('1e-5'));
    expect(computeDecimalText(createCall('sqrt', operand), 10)).toBe('1.4142');
  });

  it('recovers a rational from a function of its inverse', () => {
    const names = fc.constantFrom(
      ['exp', 'ln'] as const,
      ['tan', 'atan'] as const,
      ['sinh', 'asinh'] as const,
      ['cos', 'acos'] as const,
    );
    const property = fc.property(names, fc.integer({ min: 1, max: 1e6 }), ([outerName, innerName], count) => {
      const rational = createRational(7 * count + 1, 7000);
      expect(computeDecimalText(createCall(outerName, createCall(innerName, rational)), 30)).toBe(
        computeDecimalText(rational, 30),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
