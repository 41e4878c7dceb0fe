import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

/** One application of a rule. `expression` is raw, as a teacher would write it before working it out. */
export interface Rewrite {
  readonly ruleId: RuleId;
  readonly expression: Expression;
  readonly parameters: Readonly<Record<string, Expression>>;
}

export function createRewrite(ruleId: RuleId, expression: Expression, parameters: Rewrite['parameters'] = {}): Rewrite {
  return { ruleId, expression, parameters };
}
