import type { Definition } from '@/lib/storage/definitions-format';

import { collectDependants, mapUndefinedNames } from './dependencies';

/** Returns the effect on `definitions` of deleting or renaming `target`. */
export function analyzeNameRemoval(target: Definition, definitions: readonly Definition[]) {
  const dependants = collectDependants(target, definitions);
  const undefinedNames = mapUndefinedNames(definitions.filter(({ id }) => id !== target.id));
  // A removed x, y, z or t becomes an unknown again, so its dependants change without becoming undefined.
  return { dependants, leavesUndefinedName: dependants.some((dependant) => undefinedNames.has(dependant)) };
}
