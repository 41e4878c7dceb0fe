/** Wording tables hold the text that users see. `{name}` in a title or message is replaced by that parameter. */
export interface RuleWording {
  title: string;
  /** The general formula, in LaTeX. */
  formula?: string;
}

export type RuleTable = Record<string, RuleWording>;
export type MessageTable = Record<string, string>;
