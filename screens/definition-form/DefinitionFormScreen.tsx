import { useState } from 'react';

import { useDefinitionFormParams } from '@/components/navigation/definition-form-route';
import type { DefinitionCandidate } from '@/lib/definitions/validate';
import { useDefinitionsStore } from '@/stores/hooks';

import { DefinitionForm } from './DefinitionForm';

export function DefinitionFormScreen() {
  const { id, ...prefilledFields } = useDefinitionFormParams();
  const definitions = useDefinitionsStore((state) => state.definitions);
  const [original] = useState<DefinitionCandidate>(
    definitions.find((definition) => definition.id === id) ?? {
      type: 'variable',
      name: '',
      params: [],
      body: '',
      ...prefilledFields,
    },
  );
  return <DefinitionForm original={original} />;
}
