import { estimateLog10 } from '@/engine/expression/rational';

const MAX_STEP_DIGIT_COUNT = 60;

/** False when steps would have to show a number that is too long to read. */
export function fitsInStep(...integers: bigint[]): boolean {
  return integers.every((integer) => estimateLog10(integer) < MAX_STEP_DIGIT_COUNT);
}
