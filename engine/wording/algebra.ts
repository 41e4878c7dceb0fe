import type { MessageTable, RuleTable } from './types';

export const ALGEBRA_RULES = {} satisfies RuleTable;

export const ALGEBRA_MESSAGES = {} satisfies MessageTable;
