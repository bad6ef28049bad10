import type { Page } from '@playwright/test';

/** Makes every plural throw from the next tap until the returned function is called. */
export async function failRenderingAfterTap(page: Page) {
  const restorePlurals = await page.evaluateHandle(() => {
    const { select } = Intl.PluralRules.prototype;
    const injectFailure = () => {
      Intl.PluralRules.prototype.select = () => {
        throw new Error('Injected failure of select');
      };
    };
    addEventListener('click', injectFailure, { capture: true, once: true });
    return () => void (Intl.PluralRules.prototype.select = select);
  });
  return () => restorePlurals.evaluate((restore) => restore());
}
