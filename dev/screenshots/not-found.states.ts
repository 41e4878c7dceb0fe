import type { ScreenshotState } from './types';

export const STATES: ScreenshotState[] = [{ name: 'unknown-route', route: '/graphs' }];
