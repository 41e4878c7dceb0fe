import fc from 'fast-check';

import { PASTED_TEXT_ARBITRARY } from '@/test/editor-helpers';

import { parseInput } from './parse';
import { tokenizeInput } from './tokenize';
import { listNodes } from './traverse';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 3000 };

it.each([
  ['sin(30)+*3', '*', 'Something is missing before ×'],
  ['2 3', '3', 'An operator is missing'],
  ['2 1/2', '1', 'mixed number'],
  ['1.2.3', '.3', 'one decimal point'],
  ['1,5', ',', 'comma is unclear'],
  ['1,234', ',', 'comma is unclear'],
  ['4*(2,5)', ',', 'comma is unclear'],
  ['2x=1,5', ',', 'comma is unclear'],
  ['2x\n3y', '\n', 'one calculation at a time'],
  ['5!!', '!', 'Double factorial'],
  ['10%3', '3', 'use mod'],
  ['3x4+1', 'x', 'To multiply'],
  ['m*3x10^8', 'x', 'To multiply'],
  ['(2+3)x4', 'x', 'To multiply'],
  ['x.5', '.', 'To multiply'],
  ['log(1,000)', ',', 'comma is unclear'],
  ['[1,250, 2,500]', ',', 'comma is unclear'],
  ['[1 -2]', '[1 -2]', 'with commas'],
  ['6.67×10−11', '10−11', 'power of ten'],
  ['sin-1(0.5)', '-1', 'sin^-1(x)'],
  ['∫0^1 x dx', '∫0^', 'bounds'],
  ['sin2 x+cos2 x', '2', 'sin^2(x)'],
  ['log3 (9)', 'log3', 'log_3(x)'],
  ['e⁻ˣ²', '²', 'e^(-x^2)'],
  ['3. x^2=4', '3.', "exercise's number"],
  ['x+y=3 x-y=1', ' ', 'comma between two equations'],
  ['0.(3)', '.(3)', 'repeating decimal'],
  ['0x1F', '0x1F', 'hexadecimal'],
  ['Log[2]', 'Log[', 'ln(x)'],
  ['x^2 at x=3', 'at', 'this word'],
  ['7//2', '//', 'floor(7/2)'],
  ['degrees(1)', 'degrees', 'after its value'],
  ['(dy)/(dx)', 'dx', 'd/dx(…)'],
  ['³√27', '³', 'root(16, 4)'],
  ['√[3]{8}', '[3]', 'root(16, 4)'],
  ['0.333...', '..', 'Use a fraction'],
  ['∫x=1 dx', 'd', "can't be used here"],
  ['g(3)', 'g', 'g is a constant'],
  ['dy/dx', 'dx', 'd/dx(…)'],
  ['d(x^2+1)/dx', 'dx', 'd/dx(…)'],
  ['d²/dx(x)', 'd²/dx', 'must match'],
  ['ln^-1(x)', 'ln^-1', 'is unclear'],
  ["y'=2", "'", 'prime'],
  ['(1+2]', ']', 'no matching opening bracket'],
  ['[1,2;3,4]', ';', 'with commas'],
  ['lim x->0', '->', 'lim(sin(x)/x, x, 0)'],
  ['\\frac{1}{2}', '\\frac', 'LaTeX'],
  ['𝑥+😀', '😀', "can't read “😀”"],
  ['sin(x):=1', 'sin(x)', 'built-in name'],
])('marks the offending text in %j', (input, offendingText, message) => {
  const { error } = parseInput(input);
  expect(error).toMatchObject({ category: 'syntax', message: expect.stringContaining(message) });
  expect(input.slice(error.span.start, error.span.end)).toBe(offendingText);
});

it.each([
  ['2+', 'Enter a value'],
  ['1/', 'Enter the denominator'],
  ['()/(2)', 'Enter the numerator'],
  ['e^()', 'Enter the exponent'],
  ['∫(x^2,x,,)', 'Enter the lower bound'],
  ['solve(x^2=', 'Enter the right side'],
  ['x+y=3,x-y=', 'Enter the right side'],
  ['x+y=3,x-y', 'Enter another equation after the comma'],
  ['1+.', 'Enter a digit after the decimal point'],
])('reports %s as incomplete', (input, message) => {
  expect(parseInput(input).error).toMatchObject({ category: 'incomplete', message });
});

describe('limits', () => {
  it('accepts 2,000 characters', () => expect(parseInput('1+'.repeat(999) + '11').error).toBeNull());

  it('names the length limit', () => expect(parseInput('1'.repeat(2001)).error.message).toContain('2,000'));

  it('accepts 100 nesting levels', () => expect(parseInput('('.repeat(100) + '1').error).toBeNull());

  it.each(['(', '-', '2^', '√', 'sin ', '∫', 'd/dx ', '|', 'log_'])(
    'names the nesting limit for repeated %j',
    (prefix) => {
      expect(parseInput(prefix.repeat(101) + '1').error.message).toContain('100 levels');
    },
  );
});

it('returns a tree that covers every token of any text', () => {
  const property = fc.property(PASTED_TEXT_ARBITRARY, (text) => {
    const { span } = parseInput(text).tree;
    return tokenizeInput(text, {}).every((token) => span.start <= token.span.start && token.span.end <= span.end);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('reports an error for any tree that has an empty box or invalid text', () => {
  const property = fc.property(PASTED_TEXT_ARBITRARY, (text) => {
    const { tree, error } = parseInput(text);
    return error !== null || listNodes(tree).every(({ kind }) => kind !== 'placeholder' && kind !== 'invalid');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
