import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import type { Size } from '@/components/hooks/use-layout-size';
import { describeValue, ValueView } from '@/components/math/ValueView';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useDefinitionsStore } from '@/stores/hooks';

import { type CellPosition, formatCellName } from '../matrix-draft';
import { CELL_GAP } from './grid-metrics';

interface CellProps extends CellPosition, Size {
  text: string;
  isActive: boolean;
  isInvalid: boolean;
  onActivate: (position: CellPosition) => void;
}

export const Cell = memo(function Cell({
  text,
  width,
  height,
  isActive,
  isInvalid,
  onActivate,
  ...position
}: CellProps) {
  const styles = useThemedStyles(buildStyles);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const { fontScale } = useWindowDimensions();
  const isEmpty = text.trim() === '';
  const shownText = isEmpty ? '0' : text;
  return (
    <Touchable
      accessibilityLabel={formatCellName(position)}
      aria-valuetext={describeValue(shownText, definitions)}
      aria-selected={isActive}
      onPress={() => onActivate(position)}
      style={{ width, height }}
    >
      <View style={[styles.surface, isEmpty && styles.empty, isInvalid && styles.invalid, isActive && styles.active]}>
        <ValueView
          text={shownText}
          definitions={definitions}
          size={20}
          maxWidth={width - 2 * CELL_GAP}
          maxHeight={Math.min(34 * fontScale, height - 2 * CELL_GAP)}
          color={shownText === '0' ? 'foregroundTertiary' : 'foregroundPrimary'}
        />
      </View>
    </Touchable>
  );
});

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    surface: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      margin: CELL_GAP / 2,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: color.outlineEmphasis,
      backgroundColor: color.backgroundField,
    },
    empty: { borderStyle: 'dashed', borderColor: color.outlineInput },
    invalid: { borderWidth: 2, borderColor: color.statusDanger, backgroundColor: color.statusDangerContainer },
    active: {
      borderStyle: 'solid',
      borderWidth: 2,
      borderColor: color.tintForeground,
      backgroundColor: color.tintContainer,
    },
  });
}
