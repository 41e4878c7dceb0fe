import { COMMON_UNKNOWN_NAMES } from '@/engine/builtins/unknowns';

import type { Scope } from './types';

/** Makes `name` the unknown `symbolName`, which hides a constant or a definition of the same name. */
export function bindName(scope: Scope, name: string, symbolName = scope.boundNames.get(name) ?? name): Scope {
  const isHiddenInDefinitions = scope.definitionStack.length === 0 && COMMON_UNKNOWN_NAMES.includes(name);
  const hiddenNames = isHiddenInDefinitions ? [...scope.hiddenNames, name] : scope.hiddenNames;
  return { ...scope, boundNames: new Map([...scope.boundNames, [name, symbolName]]), hiddenNames };
}
