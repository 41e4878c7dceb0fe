import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/AppProviders';
import type { Engine } from '@/lib/engine/types';
import { createFakeClipboard } from '@/test/fakes/clipboard';
import { createFakeHaptics } from '@/test/fakes/haptics';
import { createFakeStorage, type FakeStorage } from '@/test/fakes/storage';

import { createInProcessEngine } from './in-process-engine';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const realEngine = createInProcessEngine();

interface RenderAppOptions {
  route?: string;
  engine?: Engine;
  storage?: FakeStorage;
  window?: Partial<typeof PHONE_WINDOW>;
}

/** Renders the whole app at `route`, on the real engine unless given another. Turns on Jest's fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { route = '/', engine = realEngine, storage = createFakeStorage() } = options;
  const fakes = { storage, haptics: createFakeHaptics(), clipboard: createFakeClipboard() };
  const services = { ...fakes, engine, EngineHost: () => null };
  Dimensions.set({ window: { ...PHONE_WINDOW, ...options.window } });

  function Wrapper({ children }: PropsWithChildren) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  const { getPathname, unmount } = renderRouter('./app', { initialUrl: route, wrapper: Wrapper });
  await advanceTime(0);
  return { ...fakes, getPathname, unmount };
}

/** Runs the timers that are due within `durationMs`, and the promises that they settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
