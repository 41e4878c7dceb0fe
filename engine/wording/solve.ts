import type { MessageTable, RuleTable } from './types';

export const SOLVE_RULES = {} satisfies RuleTable;

export const SOLVE_MESSAGES = {} satisfies MessageTable;
