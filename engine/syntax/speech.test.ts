import { formatSpeech } from './speech';

it.each([
  ['x^2-5x+6=0', 'x squared minus 5 x plus 6 equals 0'],
  ['(1)/(3)', '1 over 3'],
  ['1/2x', '1 over 2 times x'],
  ['1/(2x)', '1 over open bracket 2 x close bracket'],
  ['sqrt(x)+1', 'square root of x plus 1'],
  ['sqrt(x+1)', 'square root of open bracket x plus 1 close bracket'],
  ['sin(θ)^2', 'sine of theta, all squared'],
  ['1.5e-7', '1.5 times 10 to the power minus 7'],
  ['∫(x^2,x,0,)', 'integral from 0 to empty box of x squared d x'],
  ['lim(x_1,x,0+)', 'limit as x approaches 0 from the right of x sub 1'],
  ['[[1,2],[3,4]]', 'matrix, row 1: 1, 2; row 2: 3, 4, end matrix'],
  ['x^2 from 0 to 3 is (1+8)', 'x squared from 0 to 3 is open bracket 1 plus 8 close bracket'],
  ['{}∪{1}', 'empty set union set 1, end set'],
])('speaks %s as "%s"', (input, expected) => expect(formatSpeech(input)).toBe(expected));
