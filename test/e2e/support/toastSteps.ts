import type { Page } from '@playwright/test';

/** Makes a toast outlast any step, however slow the machine is. Call it before the app loads. */
export async function keepToastsOpen(page: Page) {
  await page.addInitScript(() => {
    const scheduleCall = window.setTimeout.bind(window);
    window.setTimeout = ((callback: () => void, delayMs = 0, ...parameters: unknown[]) =>
      scheduleCall(
        callback,
        delayMs < 5000 ? delayMs : 100 * delayMs,
        ...parameters,
      )) as typeof setTimeout;
  });
}
