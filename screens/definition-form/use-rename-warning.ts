import { useMemo } from 'react';

import { collectDependants } from '@/lib/definitions/dependencies';
import { describeDependants } from '@/lib/definitions/display';
import { useDefinitionsStore } from '@/stores/hooks';

/** Returns the warning that names the dependants of the definition `id`, or undefined when it has none. */
export function useRenameWarning(id: string | undefined): string | undefined {
  const definitions = useDefinitionsStore((state) => state.definitions);
  return useMemo(() => {
    const target = definitions.find((definition) => definition.id === id);
    if (target === undefined) return undefined;
    const dependants = collectDependants(target, definitions);
    if (dependants.length === 0) return undefined;
    return `${describeDependants(dependants)} the old name and will show “Undefined: ${target.name}”.`;
  }, [id, definitions]);
}
