import type { MessageTable, RuleTable } from './types';

export const GENERAL_RULES = {
  simplify: { title: 'Simplify' },
} satisfies RuleTable;

export const GENERAL_MESSAGES = {
  unsolved: "Surd couldn't work this out.",
  undecidable: "Surd can't tell for certain, because the values are too close together.",
  tooLarge: 'The result is too large to work out.',
} satisfies MessageTable;
