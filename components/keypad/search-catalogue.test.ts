import { searchCatalogue } from './search-catalogue';

function findSignatures(query) {
  return searchCatalogue(query).flatMap(({ entries }) => entries.map(({ signature }) => signature));
}

it.each([
  { field: 'name', query: ' ISPRIME ', expected: ['isPrime(n)'] },
  { field: 'alias', query: 'hcf', expected: ['gcd(a, b)'] },
  { field: 'description', query: 'deviation standard', expected: ['stdev(list)'] },
  { field: 'section title', query: 'inequalit', expected: ['a < b', 'a ≤ b', 'a > b', 'a ≥ b'] },
])('matches by $field', ({ query, expected }) => {
  expect(findSignatures(query)).toEqual(expected);
});

it('returns no section for a query without a match', () => {
  expect(searchCatalogue('graph')).toEqual([]);
});
