import { useMemo } from 'react';

import { describeDependants } from '@/lib/definitions/display';
import { analyzeNameRemoval } from '@/lib/definitions/removal';
import { useDefinitionsStore } from '@/stores/hooks';

/** Returns the warning that names the dependants of the definition `id`, or undefined when it has none. */
export function useRenameWarning(id: string | undefined): string | undefined {
  const definitions = useDefinitionsStore((state) => state.definitions);
  return useMemo(() => {
    const target = definitions.find((definition) => definition.id === id);
    if (target === undefined) return undefined;
    const { dependants, leavesUndefinedName } = analyzeNameRemoval(target, definitions);
    if (dependants.length === 0) return undefined;
    const effect = leavesUndefinedName ? `show “Undefined: ${target.name}”` : 'change';
    return `${describeDependants(dependants)} the old name and will ${effect}.`;
  }, [id, definitions]);
}
