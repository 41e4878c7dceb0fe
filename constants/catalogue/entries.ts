import { BUILTIN_FUNCTIONS, type BuiltinName } from '@/engine/builtins/functions';

import { createBuiltinTemplate } from '../templates';

export interface CatalogueEntry {
  /** How the entry is typed, such as `root(x, n)`. */
  signature: string;
  description: string;
  /** Each `▢` is drawn as a filled square. */
  latex: string;
  /** The editor template that a tap inserts. */
  template: string;
  /** Further words that search matches. */
  keywords?: readonly string[];
}

export interface CatalogueSection {
  title: string;
  entries: readonly CatalogueEntry[];
}

export function createEntry(signature: string, description: string, latex: string, template: string): CatalogueEntry {
  return { signature, description, latex, template };
}

export function createFunctionEntry(
  name: BuiltinName,
  latex = `\\mathrm{${name}}`,
  template = createBuiltinTemplate(name),
): CatalogueEntry {
  const { parameterNames, description, aliases } = BUILTIN_FUNCTIONS[name];
  return { signature: `${name}(${parameterNames.join(', ')})`, description, latex, template, keywords: aliases };
}

/** Returns entries whose glyph is the function's name. */
export function createFunctionEntries(...names: BuiltinName[]): CatalogueEntry[] {
  return names.map((name) => createFunctionEntry(name));
}
