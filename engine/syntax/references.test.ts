import { collectReferencedNames, findUndefinedName } from './references';

const DEFINITIONS = [
  { type: 'function', name: 'f', params: ['x'] },
  { type: 'constant', name: 'r', params: [] },
];

it.each([
  ['f(r)+b+r', ['f', 'r', 'b']],
  ['sin(pi*p)+c', []],
  ['Σ(r^2,r,1,n)', ['n']],
  ['Σ(r,r,1,r)', ['r']],
  ['d/dr(r^2)', []],
])('collects the free names of %s, where p is a parameter', (body, expected) => {
  expect(collectReferencedNames({ body, params: ['p'] }, DEFINITIONS)).toEqual(expected);
});

it.each([
  ['b+1', 'b'],
  ['tax*2', 'tax'],
  ['tax2*2', 'tax2'],
  ['tax_rate*2', 'tax_rate'],
  ['v_max*2', 'v_max'],
  ['2rb', 'b'],
  ['pib', 'b'],
  ['h(2)', 'h'],
  ['f(x)+r*t', null],
])('finds the undefined name in %s', (body, expected) => {
  expect(findUndefinedName({ body, params: [] }, DEFINITIONS)).toBe(expected);
});
