import { getMatrixRows } from '@/engine/expression/inspect';
import { parseRaw } from '@/test/engine-helpers';

import { verifyDeterminant, verifyMatrixProduct } from './matrix';

function parseRows(text: string) {
  return getMatrixRows(parseRaw(text)) ?? [];
}

it.each([
  ['[[2,x],[4,3]]', 'verified'],
  ['[[3,4],[x,2]]', 'refuted'],
])('finds the product %s %s', (product, expected) => {
  expect(verifyMatrixProduct(parseRows('[[x,2],[3,4]]'), parseRows('[[0,1],[1,0]]'), parseRows(product))).toBe(
    expected,
  );
});

it.each([
  ['[[0,0,2],[0,3,0],[5,0,0]]', '-30', 'verified'],
  ['[[0,0,2],[0,3,0],[5,0,0]]', '30', 'refuted'],
  ['[[x,i],[i,x]]', 'x^2+1', 'verified'],
  ['[[x,i],[i,x]]', 'x^2-1', 'refuted'],
])('finds det(%s) = %s %s', (matrix, determinant, expected) => {
  expect(verifyDeterminant(parseRows(matrix), parseRaw(determinant))).toBe(expected);
});
