export type ColorScheme = 'light' | 'dark';

/** Returns the six-digit `hexColor` with an alpha channel. `opacity` ranges from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const NAVY = '#0B1120';

const LIGHT_PALETTE = {
  backgroundScreen: '#F0F4F8',
  backgroundBar: WHITE,
  backgroundSheet: '#F0F4F8',
  backgroundContainer: WHITE,
  backgroundField: '#F8FAFC',
  backgroundControl: '#E2E8F0',
  backgroundNumericKey: WHITE,
  backgroundTemplateKey: '#F8FAFC',
  foregroundPrimary: NAVY,
  foregroundSecondary: '#334155',
  foregroundTertiary: '#526077',
  outlineDefault: applyOpacity(BLACK, 0.1),
  outlineEmphasis: applyOpacity(BLACK, 0.18),
  outlineInput: '#7C8BA1',
  statusDanger: '#B91C1C',
  statusDangerContainer: '#FEF2F2',
  statusWarning: '#92400E',
  statusWarningContainer: '#FEF3C7',
  statusSuccess: '#047857',
  symbolForeground: '#4338CA',
  symbolContainer: '#E6E5FC',
  modalBackdrop: applyOpacity(NAVY, 0.5),
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  backgroundScreen: NAVY,
  backgroundBar: '#131D35',
  backgroundSheet: '#131D35',
  backgroundContainer: '#1A2540',
  backgroundField: '#0F1829',
  backgroundControl: '#131D35',
  backgroundNumericKey: '#222F4F',
  backgroundTemplateKey: '#131D35',
  foregroundPrimary: '#F0F4FF',
  foregroundSecondary: '#CBD5E1',
  foregroundTertiary: '#9AA9BF',
  outlineDefault: applyOpacity(WHITE, 0.1),
  outlineEmphasis: applyOpacity(WHITE, 0.18),
  outlineInput: '#6B7C96',
  statusDanger: '#FCA5A5',
  statusDangerContainer: '#3A1420',
  statusWarning: '#FBBF24',
  statusWarningContainer: '#33260B',
  statusSuccess: '#34D399',
  symbolForeground: '#C7D2FE',
  symbolContainer: '#23244F',
  modalBackdrop: applyOpacity(BLACK, 0.62),
};

/** The colors of solid fills and of the display card, which are the same in both schemes. */
const SHARED_PALETTE = {
  onSolid: WHITE,
  destructiveSolid: '#DC2626',
  shadow: applyOpacity(NAVY, 0.22),
  displayPrimary: WHITE,
  displaySecondary: '#E0F2FE',
  displayCaret: '#7DD3FC',
  displayControl: applyOpacity(NAVY, 0.36),
  displayNotice: applyOpacity(NAVY, 0.74),
  displayBadge: '#15398F',
  displayOutline: applyOpacity(WHITE, 0.22),
  displayWarning: '#FBBF24',
  displayDanger: '#FCA5A5',
  displayDangerContainer: '#FECACA',
  onDisplayDangerContainer: '#7F1D1D',
  onDisplayPrimary: '#1D4ED8',
};

export const DISPLAY_GRADIENT = {
  colors: ['#0F172A', '#1D4ED8', '#1468D4', '#38BDF8'],
  locations: [0, 0.58, 0.82, 1],
} as const;

export const LOGO_GRADIENT = {
  colors: ['#0F172A', '#1D4ED8', '#38BDF8'],
  locations: [0, 0.55, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;

/** `solid` is a fill under white text; `light` and `dark` are the text color in each scheme. */
const ACCENTS = {
  blue: { solid: '#2563EB', light: '#1D4ED8', dark: '#93C5FD' },
  indigo: { solid: '#4F46E5', light: '#4338CA', dark: '#A5B4FC' },
  teal: { solid: '#0D8177', light: '#0C6660', dark: '#5EEAD4' },
  violet: { solid: '#7C3AED', light: '#6D28D9', dark: '#C4B5FD' },
  orange: { solid: '#C2500A', light: '#9A3F0B', dark: '#FDBA74' },
};
export type AccentName = keyof typeof ACCENTS;

export function buildColors(scheme: ColorScheme, accentName: AccentName) {
  const accent = ACCENTS[accentName];
  const isDark = scheme === 'dark';
  return {
    ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
    ...SHARED_PALETTE,
    tintSolid: accent.solid,
    tintForeground: accent[scheme],
    tintContainer: applyOpacity(accent.solid, isDark ? 0.22 : 0.11),
    tintOutline: applyOpacity(accent[scheme], 0.24),
  };
}

export type ColorName = keyof ReturnType<typeof buildColors>;
