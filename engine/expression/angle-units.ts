import { createNumber, PI, TWO } from './create';
import { divideExpressions, multiplyExpressions } from './normal-form';

export const HALF_PI = divideExpressions(PI, TWO);
export const TWO_PI = multiplyExpressions(TWO, PI);
export const RADIANS_PER_DEGREE = divideExpressions(PI, createNumber(180));
export const DEGREES_PER_RADIAN = divideExpressions(createNumber(180), PI);
