/** Reads one JSON request per line from standard input, and writes one `EvalResult` with `elapsedMs` per line. */
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { CRASH_RESULT } from '@/engine/worker/messages';

import { createThreadEngine, warmUpEngine } from './thread-engine';

const requestSchema = z.object({
  input: z.string(),
  angleMode: z.enum(['DEG', 'RAD']).default('RAD'),
  precision: z.int().min(2).max(30).default(10),
  budgetMs: z.number().positive().default(10_000),
  includeDetails: z.boolean().optional(),
});

const engine = await createThreadEngine();
await warmUpEngine(engine);

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === '') continue;
  const { input, ...options } = requestSchema.parse(JSON.parse(line));
  const startTime = performance.now();
  const result = await engine.evaluate(input, options);
  console.log(JSON.stringify({ ...result, elapsedMs: performance.now() - startTime }));

  const hasRestarted = result.status === 'timeout' || result === CRASH_RESULT;
  if (hasRestarted) await warmUpEngine(engine);
}

process.stdout.end(() => process.exit());
