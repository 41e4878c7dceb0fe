/** Checks every prefix of every example, then `--count` generated inputs. Exits with status 1 on any failure. */
import { parseArgs } from 'node:util';

import { checkInput } from './check-input';
import { generateInputs, listExamplePrefixes } from './inputs';

const { values } = parseArgs({
  options: { count: { type: 'string', default: '100000' }, seed: { type: 'string', default: '1' } },
});
const inputs = [...listExamplePrefixes(), ...generateInputs(Number(values.count), Number(values.seed))];
const outcomeCounts = { idle: 0, evaluating: 0, ok: 0, error: 0, timeout: 0, failure: 0 };

for (const [index, input] of inputs.entries()) {
  const angleMode = index % 4 === 0 ? 'DEG' : 'RAD';
  try {
    const status = checkInput(input, angleMode);
    outcomeCounts[status] += 1;
    if (status === 'timeout') console.log(`timeout ${index} ${angleMode} ${input}`);
  } catch (error) {
    outcomeCounts.failure += 1;
    console.log(`failure ${index} ${angleMode} ${input}\n`, error);
  }
}

const { ok, error, timeout, failure } = outcomeCounts;
console.log(`${inputs.length} inputs: ${ok} results, ${error} messages, ${timeout} timeouts, ${failure} failures`);
process.exitCode = failure === 0 ? 0 : 1;
