const TOKEN_PATTERN = /\\(?:begin|end)\{\w+\}|\\\\(?:\[\w+\])?|\\[a-zA-Z]+|\\?./gs;
const GROUP_START_PATTERN = /^(\{|\\left|\\begin.*)$/;
const GROUP_END_PATTERN = /^(\}|\\right|\\end.*)$/;

/** Splits `latex` into commands and characters. `depth` is the number of groups that are open after `token`. */
export function tokenizeLatex(latex: string): { token: string; depth: number }[] {
  let depth = 0;
  return Array.from(latex.matchAll(TOKEN_PATTERN), ([token]) => {
    if (GROUP_START_PATTERN.test(token)) depth += 1;
    else if (GROUP_END_PATTERN.test(token)) depth -= 1;
    return { token, depth };
  });
}
