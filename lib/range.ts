/** Returns the integers from `first` to `last`, both included. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Limits `value` to the range from `min` to `max`. `max` takes precedence when it is less than `min`. */
export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
