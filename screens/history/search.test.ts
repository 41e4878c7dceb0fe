import { buildEntry } from '@/test/app/store-helpers';

import { filterEntries, normalizeSearchText } from './search';

function matchesQuery(entry, query) {
  return filterEntries([entry], normalizeSearchText(query)).length > 0;
}

it.each(['SQRT', '√8', '2pi', '2 × pi', '4*sqrt(2)', '17.77'])('finds 2π√8 by "%s"', (query) => {
  expect(matchesQuery(buildEntry('2π√8', { exactResult: '4*sqrt(2)*pi', approxResult: '17.77153175' }), query)).toBe(
    true,
  );
});

it.each(['23', '36', '.*'])('does not find 2*3, which is 6, by "%s"', (query) => {
  expect(matchesQuery(buildEntry('2*3', { exactResult: '6' }), query)).toBe(false);
});
