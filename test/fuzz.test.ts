import { checkInput } from '@/dev/fuzz/check-input';
import { generateInputs, listExamplePrefixes } from '@/dev/fuzz/inputs';

it('ends every prefix of every example in a result, a message or a timeout', () => {
  for (const input of listExamplePrefixes()) expect.soft(() => checkInput(input, 'RAD'), input).not.toThrow();
}, 180_000);

it('ends generated and mutated inputs in a result, a message or a timeout', () => {
  for (const input of generateInputs(600, 7)) expect.soft(() => checkInput(input, 'DEG'), input).not.toThrow();
}, 180_000);
