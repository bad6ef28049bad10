import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Each test has its own browser profile, and so its own database. An uncaught error fails it. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
