import type { BrowserContext } from '@playwright/test';

/**
 * Makes `history.go` synchronous for a negative `delta`, as a phone's stack is. A browser completes
 * it later, so a reload or a tap could overtake it. After 100 ms expo-router also takes its
 * `popstate` event for the user's, and resets the navigation state.
 */
export async function installSynchronousHistory(context: BrowserContext) {
  await context.addInitScript(() => {
    const previousEntries: { state: unknown; url: string }[] = [];
    history.pushState = (...parameters) => {
      previousEntries.push({ state: history.state, url: location.href });
      history.replaceState(...parameters);
    };
    history.go = (delta = 0) => {
      const entry = previousEntries[previousEntries.length + delta];
      if (!entry) throw new RangeError(`history.go has no entry at delta ${delta}`);
      previousEntries.length += delta;
      history.replaceState(entry.state, '', entry.url);
      dispatchEvent(new PopStateEvent('popstate', { state: entry.state }));
    };
  });
}
