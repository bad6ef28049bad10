import {
  createCsv,
  createPanelRow,
  createPatchRow,
  createTerminationRow,
  CsvSite,
  PANEL_ROWS,
  RACK_ROWS,
} from '../support/CsvSite';
import type { AppDriver } from './support/AppDriver';
import { chooseFile, exportCsv, finishImport, importFile, previewFile } from './support/csvSteps';
import {
  failNextCommit,
  holdNextCommit,
  injectScriptFault,
  releaseHeldScript,
} from './support/databaseFaults';
import { expect, test } from './support/fixtures';
import { keepToastsOpen } from './support/toastSteps';

const SITE_TEXT = createCsv(
  ...PANEL_ROWS,
  createPatchRow('A-3', 'B-7', { colour: 'blue' }),
  createPatchRow('A-4', 'B-8'),
  createTerminationRow('B-7', { device: 'Desk 12' }),
);

async function expectCounts(app: AppDriver, ...names: string[]) {
  for (const name of names)
    await expect(app.page.getByRole('group', { name, exact: true })).toBeVisible();
}

test.beforeEach(({ app }) => app.openEmptyApp());

test('previews a file, imports it as one undo step and shows a summary', async ({ app }) => {
  await previewFile(app, SITE_TEXT);
  await expect(app.getRadio('Merge')).toBeChecked();
  await expectCounts(
    app,
    '1 Building',
    '1 Room',
    '1 Rack',
    '2 Panels',
    '48 Ports',
    '2 Patches',
    '1 Termination',
  );
  await app.tapButton('Import');
  await expect(app.getText('Import complete')).toBeVisible();
  await expectCounts(app, '8 Added', '0 Changed');

  await app.tapButton('Undo');
  await expect(app.getText('Import complete')).toBeHidden();
  await expectCounts(app, '8 Added');
  await finishImport(app);
  await app.page.reload();
  await expect(app.getRow('HQ')).toBeVisible();
});

test('lists line errors with the counts, and disables Import', async ({ app }) => {
  await previewFile(
    app,
    createCsv(
      ...RACK_ROWS,
      createTerminationRow('A-30'),
      createPanelRow('A', 1, { colour: 'red' }),
    ),
  );
  await expect(app.getText('Line 5: port 30 exceeds panel port count (24)')).toBeVisible();
  await expect(app.getText('colour in 1 panel row, on line 6')).toBeVisible();
  await expectCounts(app, '1 Panel', '24 Ports');
  await expect(app.getButton('Import')).toBeDisabled();

  await chooseFile(app, SITE_TEXT, 'fixed.csv', 'Change file');
  await expect(app.getButton('Import')).toBeEnabled();
});

test('refuses an empty file, a file that is not UTF-8 and a file over 20 MB', async ({ app }) => {
  await previewFile(app, '');
  await expect(app.getText('No data rows')).toBeVisible();
  await chooseFile(
    app,
    Buffer.from('record,building\nbuilding,Büro', 'latin1'),
    'ansi.csv',
    'Change file',
  );
  await expect(app.getText(/Save it as "CSV UTF-8"/)).toBeVisible();
  await chooseFile(app, Buffer.alloc(20 * 1024 * 1024 + 1), 'large.csv', 'Change file');
  await expect(app.getText(/larger than 20 MB/)).toBeVisible();
  await expect(app.getButton('Import')).toBeDisabled();
});

test('renders only a window of 100,000 errors', async ({ app }) => {
  await previewFile(app, `record,building\n${'shelf,HQ\n'.repeat(100_000)}`);
  await app.getText('100,000 errors. Nothing was imported.').waitFor();
  expect(await app.getText(/^Line \d+/).count()).toBeLessThan(200);
});

test('a cancelled picker keeps the preview', async ({ app }) => {
  await previewFile(app, SITE_TEXT);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton('Change file');
  await (await fileChooser).element().dispatchEvent('cancel');
  await expectCounts(app, '8 Added');
  await chooseFile(app, createCsv(...RACK_ROWS), 'other.csv', 'Change file');
  await expectCounts(app, '3 Added');
});

test('Replace all states what it deletes and asks first', async ({ app }) => {
  await importFile(app, SITE_TEXT);
  await previewFile(app, 'record,building\nbuilding,Lab', { mode: 'Replace all' });
  await app.tapButton('Import');
  await expect(
    app.getText(/^This deletes 56 records: 1 building, .* 2 patch cables\.$/),
  ).toBeVisible();
  await app.tapDialogButton('Cancel');
  await finishImport(app);
  await expect(app.getRow('Lab')).toBeVisible();
  await expect(app.getRow('HQ')).toBeHidden();
});

test('Merge waits for a choice about newer records, and offers to remove missing cables', async ({
  app,
}) => {
  await importFile(app, SITE_TEXT);
  const oldCable = createPatchRow('A-3', 'B-7', { colour: 'red', updatedAt: '2020-01-01' });
  await previewFile(app, new CsvSite().importRows(...PANEL_ROWS, oldCable).exportText());
  await expectCounts(app, '0 Added', '1 Changed', '5 Unchanged');
  await expect(app.getText('Colour: Blue → Red')).toBeVisible();
  await expect(app.getButton('Import')).toBeDisabled();

  await app.tapRadio('Not in the file');
  await expect(app.getText('Far end: B-8')).toBeVisible();
  await app.tapRadio('Keep newer changes');
  await app.tapElement(app.page.getByRole('checkbox', { name: 'Remove 1 patch cable' }));
  await finishImport(app);
  expect((await exportCsv(app)).match(/^patch.*/gm)).toEqual([expect.stringContaining('blue')]);
});

test('plans a stale preview again instead of committing it', async ({ app }) => {
  await keepToastsOpen(app.page);
  await app.openEmptyApp();
  await importFile(app, createCsv(...RACK_ROWS));
  await previewFile(app, SITE_TEXT);
  await expectCounts(app, '5 Added', '3 Unchanged');
  await holdNextCommit(app.page);
  await app.tapButton('Undo');
  await app.tapButton('Import');
  await releaseHeldScript(app.page);
  await expect(app.getText(/^Your records changed/)).toBeVisible();
  await expectCounts(app, '8 Added', '0 Unchanged');
  await finishImport(app);
});

test('a failed write keeps the preview and changes nothing', async ({ app }) => {
  await previewFile(app, SITE_TEXT);
  await failNextCommit(app.page);
  await app.tapButton('Import');
  await expect(app.getText('Could not save')).toBeVisible();
  await expect(app.getButton('Import')).toBeEnabled();
  await app.openEmptyApp();
  await expect(app.getText('No buildings yet')).toBeVisible();
});

test('Cancel during the write changes nothing', async ({ app }) => {
  await previewFile(app, SITE_TEXT);
  await injectScriptFault(app.page, { script: 'BEGIN IMMEDIATE', isHeld: true });
  await app.tapButton('Import');
  await expect(app.page.getByRole('progressbar', { name: 'Importing…' })).toBeVisible();
  await app.tapButton('Cancel');
  await releaseHeldScript(app.page);
  await expect(app.getButton('Import')).toBeEnabled();
  await expect(app.getText('Could not save')).toBeHidden();
  await app.tapButton('Back');
  await expect(app.getText('No buildings yet')).toBeVisible();
});

test('a toast stays above the progress row', async ({ app, page }) => {
  await previewFile(app, SITE_TEXT);
  await failNextCommit(page);
  await app.tapButton('Import');
  await expect(app.getText('Could not save')).toBeVisible();
  await holdNextCommit(page);
  await app.tapButton('Import');
  const cancelBox = (await app.getButton('Cancel').boundingBox())!;
  await expect
    .poll(() =>
      app.getText('Could not save').evaluate((element) => element.getBoundingClientRect().bottom),
    )
    .toBeLessThanOrEqual(cancelBox.y);
});

test('a double tap imports once, and leaving during the write completes it', async ({ app }) => {
  await previewFile(app, SITE_TEXT, { mode: 'Replace all' });
  await holdNextCommit(app.page);
  await app.getButton('Import').dblclick();
  await app.tapButton('Back');
  await releaseHeldScript(app.page);
  await expect(app.getText('Replaced everything with site.csv')).toBeVisible();
  await expect(app.getText('1 change and no export yet')).toBeVisible();
});
