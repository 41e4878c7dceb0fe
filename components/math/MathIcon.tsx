import { useTheme } from '@/components/theme/use-theme';

import { MathView } from './MathView';

interface MathIconProps {
  latex: string;
  size?: number;
}

/** A math symbol in the screen's accent, for use where an icon goes. */
export function MathIcon({ latex, size = 18 }: MathIconProps) {
  return <MathView latex={latex} size={size} minSize={size} color={useTheme().color.tintForeground} />;
}
