import { Badge } from '@/components/primitives/Badge';
import { collectDependants, mapUndefinedNames } from '@/lib/definitions/dependencies';
import { describeDependants, formatSignature } from '@/lib/definitions/display';
import type { Definition } from '@/lib/storage/definitions-format';
import { useDefinitionsStore } from '@/stores/hooks';

import { Confirmation } from './Confirmation';

interface DeleteDefinitionConfirmationProps {
  definition: Definition;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Deletes `definition` once confirmed, and names the definitions that use it. */
export function DeleteDefinitionConfirmation({ definition, onDeleted, onCancel }: DeleteDefinitionConfirmationProps) {
  const { definitions, deleteDefinition } = useDefinitionsStore((state) => state);
  const dependants = collectDependants(definition, definitions);
  const undefinedNames = mapUndefinedNames(definitions.filter(({ id }) => id !== definition.id));
  // A deleted x, y, z or t becomes an unknown again, so its dependants change without becoming undefined.
  const leavesUndefinedName = dependants.some((dependant) => undefinedNames.has(dependant));

  function confirmDeletion() {
    deleteDefinition(definition.id);
    onDeleted();
  }

  return (
    <Confirmation
      title={`Delete ${formatSignature(definition)}?`}
      message={
        dependants.length === 0
          ? `This ${definition.type} and its keypad chip will be removed.`
          : `${describeDependants(dependants)} this ${definition.type} and will ${leavesUndefinedName ? 'show:' : 'change.'}`
      }
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    >
      {leavesUndefinedName && <Badge tone="warning" label={`Undefined: ${definition.name}`} />}
    </Confirmation>
  );
}
