import type { MessageTable, RuleTable } from './types';

export const ARITHMETIC_RULES = {} satisfies RuleTable;

export const ARITHMETIC_MESSAGES = {} satisfies MessageTable;
