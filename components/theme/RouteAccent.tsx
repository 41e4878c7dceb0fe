import type { ReactNode } from 'react';

import type { AccentName } from '@/constants/theme';

import { AccentContext, DEFAULT_ACCENT } from './contexts';

const ROUTE_ACCENTS: Partial<Record<string, AccentName>> = {
  matrix: 'indigo',
  settings: 'indigo',
  history: 'teal',
  definitions: 'violet',
  'definition-form': 'violet',
  examples: 'orange',
};

interface RouteAccentProps {
  routeName: string;
  children: ReactNode;
}

/** Gives everything on a screen that screen's accent. */
export function RouteAccent({ routeName, children }: RouteAccentProps) {
  return <AccentContext value={ROUTE_ACCENTS[routeName] ?? DEFAULT_ACCENT}>{children}</AccentContext>;
}
