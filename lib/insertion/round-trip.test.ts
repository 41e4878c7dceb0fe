import fc from 'fast-check';

import { evaluateInput } from '@/test/engine-helpers';

import { convertAngleMode } from './angle-mode';

const X_VALUE = 0.37;

/** Generates a real expression in x, with its value at `X_VALUE` in floating point. */
function createSampleArbitrary(angleMode) {
  const unit = angleMode === 'DEG' ? Math.PI / 180 : 1;
  const leaves = Object.entries({ 2: 2, 30: 30, '1/3': 1 / 3, '-1.5': -1.5, pi: Math.PI, e: Math.E, x: X_VALUE });
  const operations = [
    ['sin(A)', (left) => Math.sin(left * unit)],
    ['cos(A)', (left) => Math.cos(left * unit)],
    ['sin((A)°)', (left) => Math.sin((left * Math.PI) / 180)],
    ['cos((A) rad)', Math.cos],
    ['atan(A)', (left) => Math.atan(left) / unit],
    ['acos(1/(2+(A)^2))', (left) => Math.acos(1 / (2 + left ** 2)) / unit],
    ['sqrt(1+(A)^2)', (left) => Math.hypot(1, left)],
    ['ln(2+abs(A))', (left) => Math.log(2 + Math.abs(left))],
    ['(A)-(B)', (left, right) => left - right],
    ['(A)*(B)', (left, right) => left * right],
    ['(A)/(1+(B)^2)', (left, right) => left / (1 + right ** 2)],
  ];
  const createSample = fc.memo((depth) => {
    const leaf = fc.constantFrom(...leaves).map(([text, value]) => ({ text, value }));
    if (depth <= 1) return leaf;
    const operation = fc
      .tuple(fc.constantFrom(...operations), createSample(), createSample())
      .map(([[template, computeValue], left, right]) => ({
        text: template.replace('A', left.text).replace('B', right.text),
        value: computeValue(left.value, right.value),
      }));
    return fc.oneof({ weight: 1, arbitrary: leaf }, { weight: 4, arbitrary: operation });
  });
  return createSample(4);
}

function expectValue(text, options, expected) {
  const { exact, approx } = evaluateInput(`subs(${text},x,${X_VALUE})`, options);
  expect(Math.abs(Number(approx ?? exact) - expected), text).toBeLessThan(1e-7 * (1 + Math.abs(expected)));
}

describe.each([
  ['DEG', 'RAD'],
  ['RAD', 'DEG'],
])('a result from %s', (angleMode, otherMode) => {
  function checkResults(checkResult) {
    const property = fc.property(createSampleArbitrary(angleMode), ({ text, value }) =>
      checkResult(evaluateInput(text, { angleMode }), value),
    );
    fc.assert(property, { seed: 11, numRuns: 60 });
  }

  it('is printed as input with the same value', () => {
    checkResults(({ exact }, value) => expectValue(exact, { angleMode }, value));
  });

  it(`keeps its value as Ans in ${otherMode}`, () => {
    checkResults(({ storedValue }, value) => {
      const definitions = [{ type: 'variable', name: 'Ans', params: [], body: storedValue.text, angleMode }];
      expectValue('Ans', { angleMode: otherMode, definitions }, value);
    });
  });

  it(`keeps its value when it is inserted in ${otherMode}`, () => {
    checkResults(({ storedValue }, value) =>
      expectValue(convertAngleMode(storedValue, otherMode), { angleMode: otherMode }, value),
    );
  });
});
