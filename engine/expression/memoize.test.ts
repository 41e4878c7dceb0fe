import { createSum, ONE, PI } from './create';
import { clearNodeCaches, memoizeByNode } from './memoize';

const NODE = createSum(ONE, PI);

it('computes once for each node', () => {
  const getResult = memoizeByNode(() => ({}));
  expect(getResult(NODE)).toBe(getResult(NODE));
});

it('computes again after the caches are cleared', () => {
  const getResult = memoizeByNode(() => ({}));
  const firstResult = getResult(NODE);
  clearNodeCaches();
  expect(getResult(NODE)).not.toBe(firstResult);
});
