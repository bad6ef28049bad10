import { expect, test } from './support/fixtures';
import { createEmptyRoom } from './support/siteSteps';

test('an empty history says what will be listed', async ({ app }) => {
  await app.openEmptyApp();
  await app.selectMenuItem('Sites', 'Recent changes');
  await expect(app.getHeading('No changes yet')).toBeVisible();
  await expect(app.getButton('Undo')).toBeHidden();
});

test('after a restart, a double tap undoes one change, and Redo survives another', async ({
  app,
  page,
}) => {
  await createEmptyRoom(app);
  await page.goto('/changes');
  await expect(app.getText(/^Added/)).toHaveText(['Added room Closet', 'Added building HQ']);
  await expect(app.getText('HQ')).toBeVisible();
  await app.getButton('Undo').dblclick({ delay: 30 });
  await expect(app.getButton('Redo')).toBeEnabled();
  await page.reload();
  await expect(app.getText('Undone')).toHaveCount(1);

  await app.tapButton('Redo');
  await expect(app.getText('Redone: Added room Closet')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getRow('HQ')).toContainText('1 room');
});

test('every change can be undone, and the next edit ends Redo', async ({ app, page }) => {
  await createEmptyRoom(app);
  await page.goto('/changes');
  await app.tapButton('Undo');
  await app.tapButton('Undo');
  await expect(app.getText('Undone')).toHaveCount(2);
  await app.tapButton('Back');
  await app.tapButton('Add building');
  await app.saveForm({ Name: 'Depot' });
  await app.selectMenuItem('Sites', 'Recent changes');
  await expect(app.getText('Next to undo')).toBeVisible();
  await expect(app.getText('Added building HQ')).toBeHidden();
  await expect(app.getButton('Redo')).toBeDisabled();
});

for (const [locale, expectedDate] of [
  ['en-GB', /^\d+ \w+ \d{4}, \d+:\d\d$/],
  ['en-US', /^\w+ \d+, \d{4}, \d+:\d\d\s[AP]M$/],
  ['zh-Hans-CN', /^\d{4}年\d+月\d+日/],
] as const) {
  test.describe(`with the system locale ${locale}`, () => {
    test.use({ locale });

    test('dates have the format of the region', async ({ app, page }) => {
      await app.openSampleSite();
      await page.goto('/changes');
      await expect(app.getText(expectedDate)).toBeVisible();
      await expect(
        app.getHeading(locale.startsWith('en') ? 'Recent changes' : '最近的更改'),
      ).toBeVisible();
    });
  });
}
