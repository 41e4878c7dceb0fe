import { buildDefinition } from '@/test/app/store-helpers';

import { collectDependants, mapUndefinedNames } from './dependencies';

const DEFINITIONS = ['total=2*h(3)', 'h(x)=a*x', 'a=rate+1', 'p=x^2+y'].map((source) => buildDefinition(source));

it('lists direct dependants before indirect ones', () => {
  expect(collectDependants(DEFINITIONS[2], DEFINITIONS).map(({ name }) => name)).toEqual(['h', 'total']);
});

it('propagates an undefined name to every dependant', () => {
  const entries = [...mapUndefinedNames(DEFINITIONS)].map(([{ name }, undefinedName]) => [name, undefinedName]);
  expect(Object.fromEntries(entries)).toEqual({ a: 'rate', h: 'rate', total: 'rate' });
});

it('does not report a free unknown as undefined', () => {
  expect(mapUndefinedNames([buildDefinition('p=x^2+y')]).size).toBe(0);
});
