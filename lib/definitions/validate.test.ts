import { buildDefinition } from '@/test/app/store-helpers';

import { validateDefinition } from './validate';

function validateSource(source, savedSources = [], fields = {}) {
  const definitions = savedSources.map((savedSource) => buildDefinition(savedSource));
  return validateDefinition(buildDefinition(source, { id: undefined, ...fields }), definitions);
}

it.each(['rate=0.045', 'v_0=3', 'abcdefghijklmnop=1', 'A=[[1,2],[3,4]]', 'a=b+1', 'f(p,c)=p*c', 'k=Σ(k,k,1,3)'])(
  'accepts %s',
  (source) => {
    expect(validateSource(source)).toEqual([]);
  },
);

it.each(['=1', '2a=1', '_a=1', 'a b=1', 'é=1', 'abcdefghijklmnopq=1', 'sin=1', 'Pi=1', 'e=1', 'ans=1', 'N_A=1'])(
  'rejects the name of %s',
  (source) => {
    expect(validateSource(source)).toMatchObject([{ field: 'name' }]);
  },
);

it('says that i is the imaginary unit', () => {
  expect(validateSource('i=5')[0].message).toContain('imaginary unit');
});

it('rejects a name that a definition of any type has', () => {
  expect(validateSource('f=1', ['f(x)=x'])[0].message).toBe('You already have a function called f.');
});

it('lets an edited definition keep its name', () => {
  expect(validateSource('a=2', ['a=1'], { id: 'a' })).toEqual([]);
});

it.each([[[]], [['x', 'x']], [['2x']], [['sin']], [['f']]])('rejects the parameters %j of f', (params) => {
  expect(validateSource('f(x)=1', [], { params })).toMatchObject([{ field: 'params' }]);
});

it.each([
  { body: '', isIncomplete: true },
  { body: '2+', isIncomplete: true },
  { body: '2+*3', isIncomplete: false },
])('rejects the body "$body"', ({ body, isIncomplete }) => {
  expect(validateSource(`a=${body}`)).toMatchObject([{ field: 'body', isIncomplete }]);
});

it.each([
  { change: 'a self-reference', source: 'a=a+1', saved: [], message: "a can't use itself." },
  { change: 'a recursive function', source: 'f(x)=f(x-1)', saved: [], message: "f can't use itself." },
  { change: 'an addition', source: 'b=a*2', saved: ['a=b+1'], message: 'b uses a, and a uses b. Change one of them.' },
  {
    change: 'an edit',
    source: 'd=a',
    id: 'd',
    saved: ['a=b', 'b=d', 'd=1'],
    message: 'd uses a, a uses b, and b uses d. Change one of them.',
  },
  {
    change: 'a rename',
    source: 'b=a*2',
    id: 'd',
    saved: ['a=b+1', 'd=a*2'],
    message: 'b uses a, and a uses b. Change one of them.',
  },
])('names the cycle that $change creates', ({ source, saved, id, message }) => {
  expect(validateSource(source, saved, { id })).toEqual([{ field: 'body', title: 'Circular definition', message }]);
});

it.each(['f(x)=x^2', 'f(x):=x^2'])('asks for only the right side when the body of f is %s', (body) => {
  expect(validateSource(`f(x)=${body}`)[0].message).toBe('Enter only the part after the equals sign.');
});

it.each(['a=Ans+1', 'f(x)=2ans*x'])('rejects %s, whose value would change with every result', (source) => {
  expect(validateSource(source)).toMatchObject([{ title: "Ans can't be saved" }]);
});

it('does not take a parameter for the definition of the same name', () => {
  expect(validateSource('a=f(2)', ['f(a)=a^2'])).toEqual([]);
});

it('checks 50 definitions that each use the previous two', () => {
  const saved = Array.from({ length: 50 }, (_, index) => `v${index + 2}=v${index + 1}+v${index}`);
  expect(validateSource('v0=v51', saved)).toMatchObject([{ title: 'Circular definition' }]);
});
