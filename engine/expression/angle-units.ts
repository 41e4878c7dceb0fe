import { createNumber, PI } from './create';
import { divideExpressions } from './normal-form';

export const RADIANS_PER_DEGREE = divideExpressions(PI, createNumber(180));
export const DEGREES_PER_RADIAN = divideExpressions(createNumber(180), PI);
