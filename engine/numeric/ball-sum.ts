import { addBalls, type Ball, ZERO_BALL } from './ball';

export function sumBalls(terms: readonly Ball[], precision: number): Ball {
  return terms.reduce((sum, term) => addBalls(sum, term, precision), ZERO_BALL);
}
