import type { MessageTable, RuleTable } from './types';

export const INTEGRAL_RULES = {} satisfies RuleTable;

export const INTEGRAL_MESSAGES = {} satisfies MessageTable;
