import { type Href, router } from 'expo-router';

/** Opens `href` above the current screen. Unlike `router.push`, a double tap opens it once. */
export function openScreen(href: Href): void {
  router.navigate(href);
}

/** Returns to the previous screen, or to `parentHref` when a deep link left no history. */
export function navigateBack(parentHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
