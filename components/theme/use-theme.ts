import { useContext, useMemo } from 'react';

import { buildTheme, type Theme } from '@/constants/theme';

import { AccentContext, ColorSchemeContext } from './contexts';

/** Returns the tokens for the current color scheme and the current screen's accent. */
export function useTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);
  const accentName = useContext(AccentContext);
  return useMemo(() => buildTheme(scheme, accentName), [scheme, accentName]);
}

/** Runs `buildStyles` again only when the theme changes, so `buildStyles` must be a module-level function. */
export function useThemedStyles<Styles>(buildStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
