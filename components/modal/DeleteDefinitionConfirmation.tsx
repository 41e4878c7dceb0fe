import { Badge } from '@/components/primitives/Badge';
import { describeDependants, formatSignature } from '@/lib/definitions/display';
import { analyzeNameRemoval } from '@/lib/definitions/removal';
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
  const { dependants, leavesUndefinedName } = analyzeNameRemoval(definition, definitions);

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
