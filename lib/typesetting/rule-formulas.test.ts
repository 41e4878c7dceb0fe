import { RULES } from '@/engine/wording';
import { convertLatexToSvg } from '@/generated/mathjax';

it("typesets every rule's formula", () => {
  for (const [ruleId, { formula = '' }] of Object.entries(RULES))
    expect.soft(() => convertLatexToSvg(formula), ruleId).not.toThrow();
});
