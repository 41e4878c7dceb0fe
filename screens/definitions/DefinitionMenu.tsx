import { router } from 'expo-router';
import { useState } from 'react';

import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { DeleteDefinitionConfirmation } from '@/components/modal/DeleteDefinitionConfirmation';
import { Sheet } from '@/components/modal/Sheet';
import { openDefinitionForm } from '@/components/navigation/definition-form-route';
import { formatSignature } from '@/lib/definitions/display';
import type { Definition } from '@/lib/storage/definitions-format';
import { useCalculatorStore } from '@/stores/hooks';

interface DefinitionMenuProps {
  definition: Definition;
  onClose: () => void;
}

export function DefinitionMenu({ definition, onClose }: DefinitionMenuProps) {
  const insertDefinition = useCalculatorStore((state) => state.insertDefinition);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function insertName() {
    onClose();
    insertDefinition(definition);
    router.dismissTo('/');
  }

  function editDefinition() {
    onClose();
    openDefinitionForm({ id: definition.id });
  }

  if (isConfirmingDelete)
    return <DeleteDefinitionConfirmation definition={definition} onDeleted={onClose} onCancel={onClose} />;
  return (
    <Sheet title={formatSignature(definition)} subtitle={definition.description} onClose={onClose}>
      <ListGroup>
        <ListRow icon="return-down-back-outline" title="Insert" caption="Into the calculator" onPress={insertName} />
        <ListRow icon="create-outline" title="Edit" onPress={editDefinition} />
        <ListRow isDestructive icon="trash-outline" title="Delete" onPress={() => setIsConfirmingDelete(true)} />
      </ListGroup>
    </Sheet>
  );
}
