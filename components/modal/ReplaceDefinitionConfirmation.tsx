import { RowMath } from '@/components/math/RowMath';
import { collectDependants } from '@/lib/definitions/dependencies';
import { describeDependants, formatDefinitionLatex, formatSignature } from '@/lib/definitions/display';
import type { Definition } from '@/lib/storage/definitions-format';
import { useDefinitionsStore } from '@/stores/hooks';

import { Confirmation } from './Confirmation';

interface ReplaceDefinitionConfirmationProps {
  /** The saved definition that would be overwritten. */
  definition: Definition;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplaceDefinitionConfirmation({ definition, ...handlers }: ReplaceDefinitionConfirmationProps) {
  const definitions = useDefinitionsStore((state) => state.definitions);
  const dependants = collectDependants(definition, definitions);
  const dependantsWarning = dependants.length === 0 ? '' : `${describeDependants(dependants)} it and will change.\n`;
  return (
    <Confirmation
      {...handlers}
      icon="swap-horizontal"
      title={`Replace ${formatSignature(definition)}?`}
      message={`${dependantsWarning}This ${definition.type} will be lost:`}
      confirmLabel="Replace"
    >
      <RowMath latex={formatDefinitionLatex(definition, definitions)} size={19} />
    </Confirmation>
  );
}
