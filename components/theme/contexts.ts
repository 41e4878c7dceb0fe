import { createContext } from 'react';

import type { AccentName, ColorScheme } from '@/constants/theme';

export const DEFAULT_ACCENT: AccentName = 'blue';

export const ColorSchemeContext = createContext<ColorScheme>('light');
export const AccentContext = createContext<AccentName>(DEFAULT_ACCENT);
