import type { TextRules } from '../text-rules';

export const PUNCTUATION_RULES: TextRules = {
  currencySign: [/[$€£¥₹]/g, ''],
  enclosingQuotes: [/^["“`](.*)["”`]$/, '$1'],
  formulaStartOrSentenceEnd: [/^=|(?:= *)?\?$|\.(?<=[a-z)}²³]\.)$/g, ''],
  // `1_000`, `1'000`
  integerDigitSeparator: [/[_'’](?<=(?<![\w.])[\d_'’]*\d.)(?=\d{3}(?!\d))/g, ''],
  // `3.141 592 65`
  fractionDigitSeparator: [/\s(?<=\.\d{3}(?:\s\d{3})*\s)(?=\d{1,3}(?![\d./]))/g, ''],
  // `SUM(1;2)`
  semicolonBetweenArguments: [/;(?<=^[^,]*\([^,[]*;)(?=[^,]*\)[^,]*$)/g, ','],
};

export const SYMBOL_RULES: TextRules = {
  pythonModulePrefix: [/\b(?:math|np|numpy|sympy|sp)\.(?:linalg\.)?/gi, ''],
  spreadsheetPi: [/\bPI\(\)/g, 'π'],
  bracedSubscript: [/_(?<![∫ΣΠ∑∏]\s*_)\{(\w+)\}/g, '_$1 '],
  spaceBeforeSubscript: [/\s+_/g, '_'],
  bracedExponent: [/\^\{(\d+)\}(?![\d.e])/g, '^$1'],
  floorStart: [/⌊/g, ' floor('],
  ceilingStart: [/⌈/g, ' ceil('],
  floorOrCeilingEnd: [/[⌋⌉]/g, ')'],
  degreesMinutesSeconds: [/([\d.]+)°\s*(\d+)['’′]\s*([\d.]+)(?:["”″]|'')/g, '($1+$2/60+$3/3600)°'],
  degreesMinutes: [/([\d.]+)°\s*([\d.]+)['’′](?!['’′\d])/g, '($1+$2/60)°'],
};

export const WORD_RULES: TextRules = {
  questionPrefix: [/^(?:what is|calculate|compute|evaluate|find):? (?:the )?/i, ''],
  colonAfterCommand: [/^(simplify|expand|factor|factori[sz]e|solve):/i, '$1 '],
  spacedArcPrefix: [/\barc (?=sin|cos|tan|sec|csc|cot)/g, 'arc'],
  plus: [/ plus /g, '+'],
  minus: [/ minus /g, '-'],
  times: [/ times /g, '*'],
  dividedBy: [/ divided by /g, '/'],
  squared: [/ squared\b/g, '²'],
  cubed: [/ cubed\b/g, '³'],
  choose: [/ choose /g, ' nCr '],
  inSet: [/ in (?=\{)/g, '∈'],
  squareRootOf: [/\b(?:square root|sqrt) of /gi, '√'],
  solveForPrefix: [/^solve for (\w+)[:,] (.+)/i, 'solve($2,$1)'],
  solveForSuffix: [/^(?:solve )?(.+=.+) for (\w+)$/i, 'solve($1,$2)'],
  derivativeOf: [/^(?:derivative of|differentiate) (.+)/i, 'diff($1)'],
  integralOf: [/^integral of /i, 'integrate '],
  integralWithDifferentialAndBounds: [/^(?:∫|integrate )(.+?) ?d(\w) from (\S+) to (\S+)$/i, '∫($1,$2,$3,$4)'],
  integralWithBounds: [/^(?:∫|integrate )(.*x(?!p).*) from (\S+) to (\S+)$/i, '∫($1,x,$2,$3)'],
};

export const CALCULUS_RULES: TextRules = {
  arrow: [/->| approaches /g, '→'],
  bracketedLimitSide: [/\^[{(]([+-])[})]/g, '^$1'],
  // `limit 1/x as x→0`
  limitWithTrailingPoint: [/^lim(?:it)? (?:of )?(.+) as (\S+?) ?→ ?(\S+)$/i, 'lim($1,$2,$3)'],
  // `lim_{x→0} 1/x`
  limitWithBracketedPoint: [/^lim(?:it)? ?_?[{(] ?([^,\s]+?) ?→([^(){}]+)[})](.+)/i, 'lim($3,$1,$2)'],
  // `lim x→0 1/x`
  limitWithLeadingPoint: [/^lim(?:it)? (\S+?) ?→ ?(\S+) (.+)/i, 'lim($3,$1,$2)'],
  // `(d)/(dx) x^2`
  bracketedDerivativeOperator: [/\((d(?:\^\d)?)\)\/\((d[a-z](?:\^\d)?)\)(?= ?[\w(])/g, '$1/$2 '],
  abbreviatedIntegral: [/\bint(?=\(.*,)/g, '∫'],
  // `integrate(x, (x, 0, 1))`
  rangeTuple: [/, ?[({]([a-z],[^(){}]+)[)}]\)/gi, ',$1)'],
  // `sum(k,k=1..10)`, `lim(1/x,x→0)`
  variableAssignment: [/,(?<=(?:lim|limit|sum|product|integrate|subs|[∫ΣΠ∑∏])\([^=]*,) ?([a-z]) ?[=→]/gi, ',$1,'],
  rangeDots: [/\.\.(?<=,[a-z],[^,]+\.\.)(?!\.)/gi, ','],
};
