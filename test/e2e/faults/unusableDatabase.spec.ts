import { accessDatabaseFile } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';

const USER_VERSION_OFFSET = 60;

const CASES = [
  {
    name: 'a corrupt database',
    patch: { offset: 0, bytes: Array(100).fill(0xff) },
    expectedText: /Nothing was changed or deleted/,
  },
  {
    name: 'a newer database',
    patch: { offset: USER_VERSION_OFFSET, bytes: [0, 0, 1, 0] },
    expectedText: /saved by a newer version/,
  },
  // At version 0 the first migration runs again and finds that its tables exist.
  {
    name: 'a failed migration',
    patch: { offset: USER_VERSION_OFFSET, bytes: [0, 0, 0, 0] },
    expectedText: /could not be prepared for this version/,
  },
];

for (const { name, patch, expectedText } of CASES) {
  test(`${name} gives an error screen and leaves the file untouched`, async ({ app, page }) => {
    await app.openSampleSite();
    const expectedDigest = await accessDatabaseFile(page, patch);
    await page.goto('/');
    await expect(app.getText(expectedText)).toBeVisible();
    await app.tapButton('Try again');
    await expect(app.getText(expectedText)).toBeVisible();
    expect(await accessDatabaseFile(page)).toEqual(expectedDigest);
  });
}
