import type { MessageTable, RuleTable } from './types';

export const DERIVATIVE_RULES = {} satisfies RuleTable;

export const DERIVATIVE_MESSAGES = {} satisfies MessageTable;
