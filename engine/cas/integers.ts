/** Number theory from the library's small `numerics` entry, which does not load the CAS. */
import { bigPrimeFactors } from '@cortex-js/compute-engine/numerics';

export {
  bigintGcd as computeIntegerGcd,
  modPow as computeModularPower,
  bigPrimeFactors as computePrimeMultiplicities,
  isPrimeBigint as isPrimeInteger,
} from '@cortex-js/compute-engine/numerics';

/** Returns the multiplicity of each prime factor of the positive `integer`, or null when `timeoutMs` runs out. */
export function findPrimeMultiplicities(integer: bigint, timeoutMs: number): Map<bigint, number> | null {
  try {
    return bigPrimeFactors(integer, Date.now() + timeoutMs);
  } catch (error) {
    if (error instanceof Error && error.name === 'CancellationError') return null;
    throw error;
  }
}
