import { ALGEBRA_MESSAGES, ALGEBRA_RULES } from './algebra';
import { ARITHMETIC_MESSAGES, ARITHMETIC_RULES } from './arithmetic';
import { DERIVATIVE_MESSAGES, DERIVATIVE_RULES } from './derivative';
import { DISCRETE_MESSAGES, DISCRETE_RULES } from './discrete';
import { GENERAL_MESSAGES, GENERAL_RULES } from './general';
import { INTEGRAL_MESSAGES, INTEGRAL_RULES } from './integral';
import { LIMIT_MESSAGES, LIMIT_RULES } from './limit';
import { MATRIX_MESSAGES, MATRIX_RULES } from './matrix';
import { SERIES_MESSAGES, SERIES_RULES } from './series';
import { SOLVE_MESSAGES, SOLVE_RULES } from './solve';

export const RULES = {
  ...ALGEBRA_RULES,
  ...ARITHMETIC_RULES,
  ...DERIVATIVE_RULES,
  ...DISCRETE_RULES,
  ...GENERAL_RULES,
  ...INTEGRAL_RULES,
  ...LIMIT_RULES,
  ...MATRIX_RULES,
  ...SERIES_RULES,
  ...SOLVE_RULES,
};

export const MESSAGES = {
  ...ALGEBRA_MESSAGES,
  ...ARITHMETIC_MESSAGES,
  ...DERIVATIVE_MESSAGES,
  ...DISCRETE_MESSAGES,
  ...GENERAL_MESSAGES,
  ...INTEGRAL_MESSAGES,
  ...LIMIT_MESSAGES,
  ...MATRIX_MESSAGES,
  ...SERIES_MESSAGES,
  ...SOLVE_MESSAGES,
};

export type RuleId = keyof typeof RULES;
export type MessageCode = keyof typeof MESSAGES;
