import { useContext } from 'react';

import { type AccentName, buildTheme, type ColorScheme, type Theme } from '@/constants/theme';

import { AccentContext, ColorSchemeContext } from './contexts';

interface StyleFactory<Styles> {
  (theme: Theme): Styles;
  /** Kept on the factory, where it has the factory's own return type. */
  cache?: Map<Theme, Styles>;
}

const themeCache = new Map<string, Theme>();

function getTheme(scheme: ColorScheme, accentName: AccentName): Theme {
  const key = `${scheme} ${accentName}`;
  const theme = themeCache.get(key) ?? buildTheme(scheme, accentName);
  themeCache.set(key, theme);
  return theme;
}

function getStyles<Styles>(buildStyles: StyleFactory<Styles>, theme: Theme): Styles {
  buildStyles.cache ??= new Map();
  const styles = buildStyles.cache.get(theme) ?? buildStyles(theme);
  buildStyles.cache.set(theme, styles);
  return styles;
}

/** Returns the tokens for the current color scheme and the current screen's accent. */
export function useTheme(): Theme {
  return getTheme(useContext(ColorSchemeContext), useContext(AccentContext));
}

/** Runs `buildStyles` once per theme, for all instances of a component. It must be a module-level function. */
export function useThemedStyles<Styles>(buildStyles: StyleFactory<Styles>): Styles {
  return getStyles(buildStyles, useTheme());
}
