import { router } from 'expo-router';

/** After a deep link the stack has no previous route, so this navigates to the Calculator. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
