import { Chip } from '@/components/controls/Chip';
import { MathView } from '@/components/math/MathView';
import { useTheme } from '@/components/theme/use-theme';
import { formatSignatureLatex } from '@/lib/definitions/display';
import { useServices } from '@/lib/services';

interface NameChipProps {
  name: string;
  params?: readonly string[];
  onPress: () => void;
}

/** A chip that inserts a letter or a definition. */
export function NameChip({ name, params = [], onPress }: NameChipProps) {
  const { color } = useTheme();
  const { haptics } = useServices();
  const latex = formatSignatureLatex({ type: params.length === 0 ? 'variable' : 'function', name, params });

  function handlePress() {
    haptics.playEffect('keyPress');
    onPress();
  }

  return (
    <Chip accessibilityLabel={`Insert ${name}`} onPress={handlePress}>
      <MathView latex={`\\mathstrut ${latex}`} size={16} color={color.foregroundPrimary} />
    </Chip>
  );
}
