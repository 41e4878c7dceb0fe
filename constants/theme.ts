import type { TextStyle } from 'react-native';

import { type AccentName, buildColors, type ColorScheme } from './colors';

export { applyOpacity } from './colors';
export type { AccentName, ColorName, ColorScheme } from './colors';

const FONT_FAMILY = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semiBold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
};

const TYPE_SCALE = {
  resultVerbal: { fontSize: 28, fontFamily: FONT_FAMILY.bold },
  keyOperator: { fontSize: 33, lineHeight: 38, fontFamily: FONT_FAMILY.regular },
  keyCommit: { fontSize: 38, lineHeight: 40, fontFamily: FONT_FAMILY.bold },
  keyNumeral: { fontSize: 23, fontFamily: FONT_FAMILY.bold },
  inputText: { fontSize: 22, fontFamily: FONT_FAMILY.regular },
  brand: { fontSize: 21, fontFamily: FONT_FAMILY.bold },
  titleLarge: { fontSize: 18, fontFamily: FONT_FAMILY.bold },
  resultDecimal: { fontSize: 18, fontFamily: FONT_FAMILY.medium },
  titleMedium: { fontSize: 16, fontFamily: FONT_FAMILY.semiBold },
  bodyLarge: { fontSize: 16, fontFamily: FONT_FAMILY.regular },
  titleSmall: { fontSize: 15, fontFamily: FONT_FAMILY.semiBold },
  bodyMedium: { fontSize: 14, fontFamily: FONT_FAMILY.regular },
  labelLarge: { fontSize: 14, fontFamily: FONT_FAMILY.semiBold },
  bodySmall: { fontSize: 13, fontFamily: FONT_FAMILY.regular },
  labelMedium: { fontSize: 12.5, fontFamily: FONT_FAMILY.semiBold },
  labelSmall: { fontSize: 12, fontFamily: FONT_FAMILY.regular },
  overline: { fontSize: 11, fontFamily: FONT_FAMILY.bold, letterSpacing: 1.2, textTransform: 'uppercase' },
  keyCaption: { fontSize: 10.5, fontFamily: FONT_FAMILY.semiBold, letterSpacing: -0.25 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE_SCALE;

const SPACING_SCALE = { tiny: 4, extraSmall: 6, small: 8, medium: 12, large: 16, extraLarge: 24 };

const CORNER_RADIUS = { tile: 12, field: 14, panel: 16, modal: 24, round: 999 };

const SIZE = { touchTarget: 44, control: 48, listRow: 57, iconTile: 36, maxContentWidth: 860, maxModalWidth: 560 };

const MOTION = {
  pressInMs: 60,
  pressOutMs: 120,
  fadeMs: 120,
  selectionMs: 160,
  expandMs: 200,
  shakeMs: 200,
  sheetMs: 280,
  caretBlinkMs: 530,
};

/** The largest text scale inside a control whose size is fixed, such as a key or the app bar. */
export const MAX_CONTROL_FONT_SCALE = 1.25;
/** The largest text scale inside a control that can grow in width only, such as a chip or a stepper. */
export const MAX_FLEXIBLE_CONTROL_FONT_SCALE = 1.7;

export function buildTheme(scheme: ColorScheme, accentName: AccentName) {
  return {
    scheme,
    color: buildColors(scheme, accentName),
    typography: TYPE_SCALE,
    spacing: SPACING_SCALE,
    radius: CORNER_RADIUS,
    size: SIZE,
    motion: MOTION,
  };
}

export type Theme = ReturnType<typeof buildTheme>;
