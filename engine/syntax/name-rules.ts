import { findBuiltinName, KEYWORDS, LETTER_PATTERN, MAX_NAME_LENGTH } from './vocabulary';

export const DEFINITION_NAME_PATTERN = new RegExp(`^[A-Za-z]\\w{0,${MAX_NAME_LENGTH - 1}}$`);
const SINGLE_LETTER = new RegExp(`^${LETTER_PATTERN}$`);

/** Returns why `name` cannot name a definition, in the user's words, or null when it can. */
export function validateDefinitionName(name: string): string | null {
  if (name === '') return 'Enter a name';
  if (name === 'i') return "i is the imaginary unit, a built-in name, and can't be redefined";
  const content = findBuiltinName(name);
  const isGreekLetter = content?.type === 'name' && content.reference.role === 'unknown';
  if ((content !== undefined && !isGreekLetter) || KEYWORDS.has(name.toLowerCase()))
    return `${name} is a built-in name. Choose another.`;
  if (name.length > MAX_NAME_LENGTH) return `A name has at most ${MAX_NAME_LENGTH} characters`;
  return DEFINITION_NAME_PATTERN.test(name)
    ? null
    : 'A name starts with a letter from A to Z, followed by letters, digits or _';
}

/** Like `validateDefinitionName`, except that any single letter is allowed: a parameter hides `c`, `e`, `g` or `i`. */
export function validateParameterNames(params: readonly string[]): string | null {
  if (params.length === 0 || params.includes('')) return 'Enter a name for each parameter, such as x';
  const repeatedName = params.find((name, index) => params.indexOf(name) !== index);
  if (repeatedName !== undefined) return `The parameter ${repeatedName} is listed twice`;
  const messages = params.filter((name) => !SINGLE_LETTER.test(name)).map(validateDefinitionName);
  return messages.find((message) => message !== null) ?? null;
}
