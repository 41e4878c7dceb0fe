import { z } from 'zod';

import { angleModeSchema, type RecordFormat } from './record-format';

export const MIN_PRECISION = 2;
export const MAX_PRECISION = 30;

const settingsSchema = z.object({
  precision: z.int().min(MIN_PRECISION).max(MAX_PRECISION).catch(10),
  angleMode: angleModeSchema.catch('RAD'),
  displayMode: z.enum(['exactFirst', 'decimalFirst']).catch('exactFirst'),
  notation: z.enum(['normal', 'scientific', 'engineering']).catch('normal'),
  showSteps: z.boolean().catch(true),
  historyLimit: z.int().min(100).max(5000).catch(1000),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  haptics: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const SETTINGS_FORMAT: RecordFormat<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultData: DEFAULT_SETTINGS,
  maxByteCount: 1000,
  mergeData(olderSettings, newerSettings) {
    const changedNames = settingsSchema
      .keyof()
      .options.filter((name) => newerSettings[name] !== DEFAULT_SETTINGS[name]);
    return { ...olderSettings, ...Object.fromEntries(changedNames.map((name) => [name, newerSettings[name]])) };
  },
};
