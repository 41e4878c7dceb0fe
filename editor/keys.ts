/** Marks an empty box in the text of a key. */
export const BOX_MARK = '▢';

/** Whether the key applies to the operand before it alone, as a power does. */
export function isPostfixKey(keyText: string): boolean {
  return /^[\^²³⁻ᵀ!%°]/.test(keyText);
}

/** Whether the key needs a value before it, so that after a commit it continues from the result. */
export function isOperatorKey(keyText: string): boolean {
  return isPostfixKey(keyText) || /^([+\-*/=<>≤≥≠∠∪∩\\∈]| (mod|rad)\b)/.test(keyText);
}
