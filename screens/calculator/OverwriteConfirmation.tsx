import { ReplaceDefinitionConfirmation } from '@/components/modal/ReplaceDefinitionConfirmation';
import { useCalculatorStore } from '@/stores/hooks';

/** Requests confirmation before a `:=` input overwrites a definition. */
export function OverwriteConfirmation({ onConfirm }: { onConfirm: () => void }) {
  const definition = useCalculatorStore((state) => state.conflictingDefinition);
  const cancelOverwrite = useCalculatorStore((state) => state.cancelOverwrite);
  if (definition === null) return null;
  return <ReplaceDefinitionConfirmation definition={definition} onConfirm={onConfirm} onCancel={cancelOverwrite} />;
}
