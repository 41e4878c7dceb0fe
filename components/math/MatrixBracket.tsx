import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/theme/use-theme';
import type { ColorName } from '@/constants/theme';

const BRACKET_WIDTH = 10;

interface MatrixBracketProps {
  side: 'left' | 'right';
  color: ColorName;
}

/** A square bracket that is as tall as its parent row. */
export function MatrixBracket({ side, color }: MatrixBracketProps) {
  const theme = useTheme();
  return <View style={[styles.bracket, styles[side], { borderColor: theme.color[color] }]} />;
}

const styles = StyleSheet.create({
  bracket: { width: BRACKET_WIDTH, borderWidth: 2 },
  left: { borderRightWidth: 0, borderTopLeftRadius: 7, borderBottomLeftRadius: 7 },
  right: { borderLeftWidth: 0, borderTopRightRadius: 7, borderBottomRightRadius: 7 },
});
