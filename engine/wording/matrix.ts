import type { MessageTable, RuleTable } from './types';

export const MATRIX_RULES = {} satisfies RuleTable;

export const MATRIX_MESSAGES = {} satisfies MessageTable;
