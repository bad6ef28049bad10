import { expect, test } from './support/fixtures';
import { searchFor } from './support/searchSteps';

test.beforeEach(({ app }) => app.openSampleSite());

test('a port result shows what matched, its location and both ends', async ({ app, page }) => {
  await searchFor(app, '');
  await page.keyboard.type('2.14-b closet');
  await expect(app.getField('Search')).toHaveValue('2.14-b closet');
  await expect(app.getHeading('1 result')).toBeVisible();
  await expect(app.getRow('PP-A-4')).toHaveText(
    'PP-A-4 Head Office › Closet 2F › R1 Device 2.14-B SW-2F-1 Gi1/0/4 → 2.14-B',
    { useInnerText: true },
  );
  await page.keyboard.type(' nowhere');
  await expect(app.getHeading('Nothing found')).toBeVisible();
  await app.tapButton('Clear search');
  await expect(app.getField('Search')).toBeEmpty();
  await expect(app.getField('Search')).toBeFocused();
});

test('each kind of result opens its screen, whose header searches again', async ({ app }) => {
  for (const [queryText, rowTitle, expectedHeading] of [
    ['labor', 'Laboratory', 'Laboratory'],
    ['dock', 'Dock', 'Dock'],
    ['mdf r2', 'R2', 'R2'],
    ['odf-b', 'ODF-B', 'ODF-B'],
    ['warehouse pp-a-3', 'PP-A-3', 'PP-A · Port 3'],
  ] as const) {
    await searchFor(app, queryText);
    await app.tapRows(rowTitle);
    await expect(app.getHeading(expectedHeading)).toBeVisible();
  }
});

test('results follow an edit and its undo', async ({ app }) => {
  await searchFor(app, '2.14-B');
  await app.tapRows('PP-A-4');
  await app.tapButton('Edit destination termination');
  await app.saveForm({ Device: 'Printer' });
  await app.tapButton('Back');
  await expect(app.getHeading('Nothing found')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getRow('PP-A-4')).toBeVisible();
});

test('a panel can be deleted while a covered Search screen lists its ports', async ({ app }) => {
  await searchFor(app, 'warehouse pp-a c-');
  await app.tapRows('PP-A-1');
  await searchFor(app, 'warehouse pp-a');
  await app.tapRows('PP-A');
  await app.selectMenuItem('PP-A', 'Delete panel');
  await app.tapDialogButton('Delete');
  await expect(app.getText('Deleted PP-A')).toBeVisible();
  await expect(app.getHeading('Nothing found')).toBeVisible();
});

test('a broad query can show more results', async ({ app, page }) => {
  await searchFor(app, 'c');
  await app.getHeading('Top 50 results').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getButton('Show more results')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await app.tapButton('Show more results');
  await expect(app.getHeading('Top 100 results')).toBeAttached();
});
