import { createSymbol } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';

import { evaluateWithCas } from './evaluate';
import { runWithCas } from './library';

/** The library checks its time limit only between its own steps, so a call can take longer. */
const TIME_LIMIT_MS = 150;

/** Returns the library's unverified antiderivative, or null when it finds none quickly. */
export function integrateWithCas(integrand: Expression, variable: string): Expression | null {
  return runWithCas((engine) =>
    engine.withTimeLimit(TIME_LIMIT_MS, () => evaluateWithCas('Integrate', integrand, createSymbol(variable))),
  );
}
