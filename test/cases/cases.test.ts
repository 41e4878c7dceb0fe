/** Runs the model-labelled cases in this directory: one input and its expected result on each line. */
import { readFileSync } from 'node:fs';

import { parseDecimalLiteral } from '@/engine/expression/rational';
import { verifyAntiderivative } from '@/engine/verify/antiderivative';
import { verifyEquivalence } from '@/engine/verify/equivalence';
import { evaluateInput, parseRaw } from '@/test/engine-helpers';

function haveEqualValues(actual, expected) {
  return actual === expected || verifyEquivalence(parseRaw(actual), parseRaw(expected)) === 'verified';
}

const ASSERTIONS = {
  text: (result, { exact }) => expect(result).toMatchObject({ status: 'ok', exact }),
  value: (result, { value }) => expect(result.exact).toSatisfy((exact) => haveEqualValues(exact, value)),
  approx: (result, { approx }) =>
    expect(parseDecimalLiteral(result.approx).toFraction()).toBe(parseDecimalLiteral(approx).toFraction()),
  error: (result, { contains = '' }) =>
    expect(result).toMatchObject({ status: 'error', errorMessage: expect.stringContaining(contains) }),
  antiderivative: (result, { integrand, variable }) =>
    expect(verifyAntiderivative(parseRaw(result.storedValue.text), parseRaw(integrand), variable)).toBe('verified'),
  solutions(result, { solutions }) {
    const matchedSolutions = result.solutions.map(
      (actual) => solutions.find((expected) => haveEqualValues(actual, expected)) ?? actual,
    );
    expect(matchedSolutions.sort()).toEqual([...solutions].sort());
  },
};

describe.each(['language', 'regressions', 'extensions'])('%s', (fileName) => {
  const lines = readFileSync(`test/cases/${fileName}.jsonl`, 'utf8').trim().split('\n');

  it.each(lines.map((line) => JSON.parse(line)))(
    '$note: $input',
    ({ input, angleMode = 'RAD', precision = 10, expected }) => {
      ASSERTIONS[expected.kind](evaluateInput(input, { angleMode, precision }), expected);
    },
  );
});
