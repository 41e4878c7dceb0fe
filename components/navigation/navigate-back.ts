import { router } from 'expo-router';

/** A screen that was opened by a link has no screen under it, so Back leads to the Calculator. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
