import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/**
 * Opens Search from Sites or a browsing header, in one tap, and types `text`. A result is then
 * `app.getRow('PP-A-3')`, and its Trace button is `app.getButton('Trace PP-A-3')`.
 */
export async function searchFor(app: AppDriver, text: string) {
  await app.tapButton('Search');
  await expect(app.getField('Search')).toBeFocused();
  await app.fillFields({ Search: text });
}
