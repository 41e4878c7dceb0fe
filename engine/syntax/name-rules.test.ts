import { validateDefinitionName, validateParameterNames } from './name-rules';

it.each(['A', 'E', 'rate', 'v_0', 'theta', 'a'.repeat(16)])('accepts the name %s', (name) => {
  expect(validateDefinitionName(name)).toBeNull();
});

it.each(['i', 'e', 'c', 'PI', 'Sin', 'arctan', 'ans', 'k_B', 'or', 'rad'])('rejects the built-in name %s', (name) => {
  expect(validateDefinitionName(name)).toContain('built-in name');
});

it.each([
  ['', 'Enter a name'],
  ['2x', 'starts with a letter'],
  ['my rate', 'starts with a letter'],
  ['a'.repeat(17), 'at most 16'],
])('says why %j is not a name', (name, message) => expect(validateDefinitionName(name)).toContain(message));

it('accepts a one-letter constant as a parameter', () => expect(validateParameterNames(['a', 'c', 'g'])).toBeNull());

it.each([
  [[], 'Enter a name'],
  [['x', 'x'], 'listed twice'],
  [['sin'], 'built-in name'],
])('says why %j is not a parameter list', (params, message) =>
  expect(validateParameterNames(params)).toContain(message),
);
