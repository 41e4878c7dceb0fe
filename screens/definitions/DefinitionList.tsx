import { useMemo, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { SectionLabel } from '@/components/list/SectionLabel';
import { MathIcon } from '@/components/math/MathIcon';
import { openDefinitionForm } from '@/components/navigation/definition-form-route';
import { mapUndefinedNames } from '@/lib/definitions/dependencies';
import type { Definition, DefinitionType } from '@/lib/storage/definitions-format';
import { useDefinitionsStore } from '@/stores/hooks';

import { DefinitionMenu } from './DefinitionMenu';
import { DefinitionRow } from './DefinitionRow';

const EMPTY_MESSAGE = 'Define your own constants and functions.';

/** The user's definitions of one type. */
export function DefinitionList({ type }: { type: DefinitionType }) {
  const definitions = useDefinitionsStore((state) => state.definitions);
  const undefinedNames = useMemo(() => mapUndefinedNames(definitions), [definitions]);
  const [menuDefinition, setMenuDefinition] = useState<Definition | null>(null);
  const listedDefinitions = definitions.filter((definition) => definition.type === type);
  const isEmpty = listedDefinitions.length === 0;

  function addDefinition() {
    openDefinitionForm({ type });
  }

  // The Constants tab shows a single row instead, so that the built-in constants stay in view.
  if (isEmpty && type !== 'constant') {
    return (
      <EmptyView
        icon={<MathIcon latex="f(x)" size={23} />}
        title={EMPTY_MESSAGE}
        hint="Each one becomes a chip on the keypad, one tap away."
        action={<Button isRound icon="add" label={`Add ${type}`} onPress={addDefinition} />}
      />
    );
  }
  return (
    <>
      <SectionLabel label="Yours" />
      <ListGroup hasInsetDividers={false}>
        {isEmpty && <ListRow icon="add" title={`Add ${type}`} caption={EMPTY_MESSAGE} onPress={addDefinition} />}
        {listedDefinitions.map((definition) => (
          <DefinitionRow
            key={definition.id}
            definition={definition}
            undefinedName={undefinedNames.get(definition)}
            onOpenMenu={setMenuDefinition}
          />
        ))}
      </ListGroup>
      {menuDefinition && <DefinitionMenu definition={menuDefinition} onClose={() => setMenuDefinition(null)} />}
    </>
  );
}
