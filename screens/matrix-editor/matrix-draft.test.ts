import { buildDefinition } from '@/test/app/store-helpers';

import { createEmptyDraft } from './matrix-draft';

it('names a new matrix with the first free letter', () => {
  expect(createEmptyDraft(['A=1', 'B(x)=x', 'D=2'].map((source) => buildDefinition(source))).name).toBe('C');
});
