import type { MessageTable, RuleTable } from './types';

export const SERIES_RULES = {} satisfies RuleTable;

export const SERIES_MESSAGES = {} satisfies MessageTable;
