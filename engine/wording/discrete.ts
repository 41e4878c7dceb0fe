import type { MessageTable, RuleTable } from './types';

export const DISCRETE_RULES = {} satisfies RuleTable;

export const DISCRETE_MESSAGES = {} satisfies MessageTable;
