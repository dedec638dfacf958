import { router } from 'expo-router';

/** Goes back, or to News when a link opened this screen with nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
