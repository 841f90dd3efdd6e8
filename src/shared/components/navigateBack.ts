import { router, type Href } from 'expo-router';

/** Goes back, or to `parentHref` when a deep link opened the screen with nothing under it. */
export function navigateBack(parentHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
