import { z } from 'zod';

import { type RecordFormat, storedValueSchema } from './record-format';

const draftSchema = z.object({
  input: z.string().catch(''),
  /** The value of `Ans`. */
  answer: storedValueSchema.nullable().catch(null),
});

export type Draft = z.infer<typeof draftSchema>;

export const DRAFT_FORMAT: RecordFormat<Draft> = {
  key: 'draft',
  schema: draftSchema,
  defaultData: draftSchema.parse({}),
  maxByteCount: 125_000,
  mergeData: (olderDraft, newerDraft) => ({
    input: newerDraft.input || olderDraft.input,
    answer: newerDraft.answer ?? olderDraft.answer,
  }),
};
