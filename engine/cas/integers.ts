/** Number theory from the library's small `numerics` entry, which does not load the CAS. */
export {
  bigintGcd as computeIntegerGcd,
  modPow as computeModularPower,
  bigPrimeFactors as computePrimeMultiplicities,
  isPrimeBigint as isPrimeInteger,
} from '@cortex-js/compute-engine/numerics';
