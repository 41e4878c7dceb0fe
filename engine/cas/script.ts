/** The entry of the separately loaded CAS script. No other module imports a value from the library's main entry. */
export { ComputeEngine } from '@cortex-js/compute-engine';
export { IntervalArithmetic } from '@cortex-js/compute-engine/interval';
