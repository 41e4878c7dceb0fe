import type { MessageTable, RuleTable } from './types';

export const LIMIT_RULES = {} satisfies RuleTable;

export const LIMIT_MESSAGES = {} satisfies MessageTable;
