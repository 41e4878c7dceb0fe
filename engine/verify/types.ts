/** `refuted` rests on a counterexample. `verified` means that the result agrees at every point that was checked. */
export type Verification = 'verified' | 'refuted' | 'inconclusive';
