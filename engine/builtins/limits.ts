export const MAX_INPUT_LENGTH = 2000;
/** Large enough for a 10 × 10 matrix of expressions. */
export const MAX_DEFINITION_BODY_LENGTH = 20_000;
export const MAX_NESTING_DEPTH = 100;
export const MAX_EXACT_DIGIT_COUNT = 100_000;
export const MAX_MATRIX_DIMENSION = 10;
