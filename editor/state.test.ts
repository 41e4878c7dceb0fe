import { formatEditorState, parseEditorState, pressEditorKeys } from '@/test/editor-helpers';

import { applyCommand } from './state';

function expectTypedText(keys, expected) {
  expect(pressEditorKeys(keys)).toBe(expected);
}

describe('keys', () => {
  it.each([
    ['1 / 3 + 1 / 6', '1/3+1/6‸'],
    ['x ^ 2 - 5 x', 'x^2-5x‸'],
    ['[ [ 1 , 2 ] , [ 3 , 4 ] ]', '[[1,2],[3,4]]‸'],
    ['1 7 mod 5', '17 mod 5‸'],
  ])('follows the text for %s', expectTypedText);

  it.each([
    ['∫(▢,x,▢,▢) x ^ 2 → 0 → 3', '∫(x^2,x,0,3‸)'],
    ['∫(▢,x,▢,▢) x , 0 , 3', '∫(x,x,0,3‸)'],
    ['∫(▢,x,▢,▢) √(▢) x , 0', '∫(√(x),x,0‸,)'],
    ['(▢)/(▢) 1 + x → 2 → + 1', '(1+x)/(2)+1‸'],
    ['lim(▢,x,▢⁻) x → 0', 'lim(x,x,0‸⁻)'],
  ])('goes to the next empty box in %s', expectTypedText);

  it.each([
    ['d/dx(▢) sin(▢) x ) * x', 'd/dx(sin(x)*x‸)'],
    ['lim(▢,x,▢) ( x + 1 ) / x → 0', 'lim((x+1)/x,x,0‸)'],
    ['det(▢) [ [ 1 , √(▢) 2 ] , [ 3 , 4 ] ] )', 'det([[1,√(2)],[3,4]])‸'],
    ['( sin(▢) x ) )', '(sin(x))‸'],
    ['√(▢) 1 + 2 ← ← ← ( → )', '√((1)‸+2)'],
  ])('keeps brackets paired in %s', expectTypedText);

  it.each([
    ['2 e - 3', '2×e-3‸'],
    ['x i', 'x i‸'],
    ['a sin(▢)', 'a sin(‸)'],
    ['Ans 2', 'Ans 2‸'],
    ['2 * *', '2* *‸'],
    ['x + i ← ⌫', 'x‸ i'],
    ['e - 3 ← ← ← 2', '2‸ e-3'],
  ])('does not merge the tokens of %s', expectTypedText);

  it.each([
    ['2 (▢)/(▢) 3', '2/(3‸)'],
    ['x ^ (▢)/(▢) 1 → 2', 'x^((1)/(2‸))'],
    ['1 / - (▢)/(▢)', '1/-((‸)/())'],
    ['(▢)/(▢) 1 → 2 → ²', '((1)/(2))²‸'],
    ['- (▢)/(▢) 1 → 2 → ²', '-((1)/(2))²‸'],
    ['6 / 3 *10^(▢) 4', '6/(3*10^(4‸))'],
    ['3 ² ²', '(3²)²‸'],
    ['e^(▢) x → ^ 2', '(e^(x))^2‸'],
  ])('gives %s the meaning that is drawn', expectTypedText);

  it.each([
    ['f(‸)', "f'(‸)"],
    ['f(sin(x‸))', "f'(sin(x‸))"],
    ["f'(2)‸", "f''(2)‸"],
  ])('puts a prime after the function name in %s', (markedText, expected) => {
    const definitions = [{ type: 'function', name: 'f', params: ['x'] }];
    const state = applyCommand(parseEditorState(markedText), { type: 'insert', text: "'" }, definitions);
    expect(formatEditorState(state)).toBe(expected);
  });

  it.each([
    ['ln(▢) sin(▢) x = 0', 'ln(sin(x))=0‸'],
    ['(▢)/(▢) x → 2 < 3', '(x)/(2)<3‸'],
    ['solve(▢,▢) √(▢) x = 3', 'solve(√(x)=3‸,)'],
    ['[ abs(▢) x = 1', '[abs(x)=1‸'],
  ])('leaves a finished template for the relation in %s', expectTypedText);

  it.each([
    ['2 ^ 3 → 4', '2^(3)4‸'],
    ['1 / 2 → ²', '(1/(2))²‸'],
    ['∫(▢,x) x → + 1', '∫(x,x)+1‸'],
  ])('returns to the main line on → in %s', expectTypedText);

  it('starts an empty fraction after an equals sign', () => expectTypedText('x = (▢)/(▢) 1', 'x=(1‸)/()'));

  it('takes the number before nCr as its first argument', () => expectTypedText('5 nCr(▢,▢) 2', 'nCr(5,2‸)'));

  it('separates the rows of a matrix', () => expectTypedText('[ [ 1 ] [ 2', '[[1],[2‸'));

  it('starts a power of ten without × when no value is before it', () => expectTypedText('*10^(▢) 3', '10^(3‸)'));

  it('closes an open bracket on → at the end', () => expectTypedText('( 1 + 2 → * 3', '(1+2)*3‸'));

  it('inserts where the caret is drawn when the cursor is inside a name', () => {
    expect(pressEditorKeys('2', 'si‸n(x)')).toBe('2‸sin(x)');
  });
});

describe('delete', () => {
  function expectDeletion(markedText, expected) {
    expect(pressEditorKeys('⌫', markedText)).toBe(expected);
  }

  it.each([
    ['123‸', '12‸'],
    ['2Ans‸', '2‸'],
    ['17 mod ‸', '17‸'],
    ['A⁻¹‸', 'A‸'],
    ['1/‸', '1‸'],
    ['sin(30)‸', 'sin(30‸'],
  ])('removes one symbol from %s', expectDeletion);

  it.each(['sin(‸)', 'sin()‸', '√(‸)', '(‸)/()', '()/(‸)', 'e^(‸)', 'd/dx(‸)', '∫(‸,x,,)', 'Σ(,k,‸,)', '{‸}', '|‸|'])(
    'removes the empty template %s whole',
    (template) => expectDeletion(`1+${template}`, '1+‸'),
  );

  it.each([
    ['√(‸x+1)', '‸x+1'],
    ['(1)/(‸)', '1‸'],
    ['(1+2)/(‸)*3', '(1+2)‸*3'],
  ])('keeps the content when it removes the template in %s', expectDeletion);

  it.each([
    ['√(2)‸', '√(2‸)'],
    ['∫(x^2,x,‸,3)', '∫(x^2‸,x,,3)'],
    ['√(sin(x)‸)', '√(sin(x‸))'],
    ['[[1,‸2]]', '[[1‸,2]]'],
  ])('moves past the structure of %s without breaking it', expectDeletion);
});

it.each([
  ['‸', '14', '14‸'],
  ['‸', '-3', '(-3)‸'],
  ['2^‸', '1/2', '2^(1/2)‸'],
  ['2‸', '14', '2*14‸'],
  ['2x=‸', '14', '2x=14‸'],
  ['‸5', '14', '14‸*5'],
])('inserts a value as one operand: %s with %s', (markedText, text, expected) => {
  expect(formatEditorState(applyCommand(parseEditorState(markedText), { type: 'insertValue', text }))).toBe(expected);
});

describe('undo', () => {
  it('restores the text and the cursor after Clear', () => expectTypedText('1 2 ← Clear Undo', '1‸2'));

  it('skips cursor moves', () => expectTypedText('1 2 ← ← Undo', '1‸'));

  it('is reversed by redo', () => expectTypedText('1 2 Undo Undo Redo', '1‸'));

  it('cannot be reversed after a new edit', () => expectTypedText('1 2 Undo 3 Redo', '13‸'));
});
