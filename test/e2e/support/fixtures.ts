import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { installSynchronousHistory } from './synchronousHistory';

export { expect };

/** Each test has its own browser profile, and so its own database. An uncaught error fails it. */
export const test = baseTest.extend<{ app: AppDriver }>({
  context: async ({ context }, runTest) => {
    await installSynchronousHistory(context);
    await runTest(context);
  },
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
