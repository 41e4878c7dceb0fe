import { StyleSheet, View } from 'react-native';

import { TemplateGlyph } from '@/components/math/TemplateGlyph';
import { ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { KeyFace, KeyVariant } from '@/constants/keypad/keys';
import type { ColorName, TextVariant, Theme } from '@/constants/theme';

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

const MAX_SHORT_TEXT_LENGTH = 4;

export function KeyGlyph({ variant, icon, latex, character, text, caption }: KeyFace) {
  const styles = useThemedStyles(buildStyles);
  const color = FOREGROUND_COLORS[variant];
  const hasCaption = caption !== undefined;
  return (
    <>
      <View style={[styles.row, hasCaption && styles.captionedRow]}>
        {icon && <Icon name={icon} size={hasCaption ? 14 : 20} color={color} />}
        {latex !== undefined && (
          <TemplateGlyph
            latex={latex}
            size={latex.includes('▢') ? 21 : 24}
            maxWidth={38}
            maxHeight={hasCaption ? 15 : 27}
            color={color}
            boxColor={variant === 'symbol' ? color : undefined}
          />
        )}
        {character !== undefined && (
          <ControlText
            allowFontScaling={false}
            variant={getCharacterVariant(character, variant)}
            color={color}
            style={'()'.includes(character) && styles.bracket}
          >
            {character}
          </ControlText>
        )}
        {text !== undefined && (
          <ControlText
            adjustsFontSizeToFit
            variant={text.length > MAX_SHORT_TEXT_LENGTH ? 'labelLarge' : 'titleSmall'}
            color={color}
          >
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

function getCharacterVariant(character: string, variant: KeyVariant): TextVariant {
  if (variant === 'commit') return 'keyCommit';
  return '+−×÷='.includes(character) ? 'keyOperator' : 'keyNumeral';
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.extraSmall },
    // The font's brackets descend below the digits.
    bracket: { top: -2 },
    captionedRow: { height: 16 },
  });
}
