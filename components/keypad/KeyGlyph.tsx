import { StyleSheet, View } from 'react-native';

import type { KeyFace, KeyVariant } from '@/constants/keypad/keys';
import type { ColorName } from '@/constants/theme';

import { ControlText } from '../AppText';
import { Icon } from '../Icon';
import { TemplateGlyph } from './TemplateGlyph';

const FOREGROUND_COLORS: Record<KeyVariant, ColorName> = {
  numeric: 'foregroundPrimary',
  arithmetic: 'tintForeground',
  symbol: 'symbolForeground',
  template: 'foregroundPrimary',
  editing: 'foregroundSecondary',
  link: 'tintForeground',
  commit: 'onSolid',
  empty: 'foregroundTertiary',
};

export function KeyGlyph({ variant, icon, latex, character, text, caption }: KeyFace) {
  const color = FOREGROUND_COLORS[variant];
  const hasCaption = caption !== undefined;
  return (
    <>
      <View style={[styles.row, hasCaption && styles.captionedRow]}>
        {icon && <Icon name={icon} size={hasCaption ? 14 : 20} color={color} />}
        {latex !== undefined && (
          <TemplateGlyph
            latex={latex}
            size={21}
            maxWidth={38}
            maxHeight={hasCaption ? 15 : 27}
            color={color}
            boxColor={variant === 'symbol' ? color : undefined}
          />
        )}
        {character !== undefined && (
          <ControlText variant={variant === 'commit' ? 'resultVerbal' : 'keyNumeral'} color={color}>
            {character}
          </ControlText>
        )}
        {text !== undefined && (
          <ControlText adjustsFontSizeToFit variant="titleSmall" color={color}>
            {text}
          </ControlText>
        )}
      </View>
      {hasCaption && (
        <ControlText adjustsFontSizeToFit variant="keyCaption" color={color}>
          {caption}
        </ControlText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionedRow: { height: 16 },
});
