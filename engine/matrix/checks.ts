import { UnsolvedError } from '@/engine/derivation/errors';
import type { Verification } from '@/engine/verify/types';

export function assertNotRefuted(verification: Verification): void {
  if (verification === 'refuted') throw new UnsolvedError('unsolved');
}
