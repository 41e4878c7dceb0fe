import { DEBOUNCE_MS } from '@/stores/calculator/live-evaluator';

import { advanceTime, renderApp } from './render-app';
import { createSeededStorage, readStoredData } from './store-helpers';

type RenderCalculatorOptions = Parameters<typeof renderApp>[0] & {
  /** Stored data by key. */
  data?: Record<string, unknown>;
};

/** Renders the Calculator with `input` restored as its draft, and waits for the live evaluation to start. */
export async function renderCalculator(input: string, { data, ...options }: RenderCalculatorOptions = {}) {
  const storage = createSeededStorage({ draft: { input }, ...data });
  const app = await renderApp({ storage, ...options });
  await advanceTime(DEBOUNCE_MS);
  return { ...app, getInput: (): string => readStoredData(storage, 'draft').input };
}
