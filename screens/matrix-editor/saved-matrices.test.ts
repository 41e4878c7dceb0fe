import { buildDefinition } from '@/test/app/store-helpers';

import { getVisibleRows } from './matrix-draft';
import { listSavedMatrices } from './saved-matrices';

it('splits a saved matrix into the texts of its cells', () => {
  const [matrix] = listSavedMatrices([buildDefinition('A=[[gcd(4,6), -1/2], [(1+x)^2, 0]]')], 'RAD');
  expect(getVisibleRows(matrix)).toEqual([
    ['gcd(4,6)', '-1/2'],
    ['(1+x)^2', '0'],
  ]);
});

it('keeps the value of a matrix that was stored in the other angle mode', () => {
  const [matrix] = listSavedMatrices([buildDefinition('A=[[cos(1)]]', { angleMode: 'DEG' })], 'RAD');
  expect(getVisibleRows(matrix)).toEqual([['cos(1°)']]);
});

it.each(['A=5', 'A=[1,2]', 'A=[[1,2],[3]]', 'A=[[1]]*2', 'A(x)=[[x]]', 'A=[[1,2,3,4,5,6,7,8,9,10,11]]'])(
  'does not list %s, which the grid cannot edit',
  (source) => {
    expect(listSavedMatrices([buildDefinition(source)], 'RAD')).toEqual([]);
  },
);
