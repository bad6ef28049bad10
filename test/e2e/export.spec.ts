import { createCsv, createPanelRow, CsvSite } from '../support/CsvSite';
import type { AppDriver } from './support/AppDriver';
import { exportCsv, importFile, readSharedFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';
import { importSite } from './support/topologySteps';

/** Imports HQ and Lab, which one patch cable joins, and opens the Export screen. */
async function openExportScreen(app: AppDriver) {
  const site = new CsvSite();
  site.addPanel('Far', { building: 'Lab' });
  await importSite(app, site.addPatchCable('A-1', 'Far-1'));
  await app.tapButton('Export CSV');
  return site;
}

/** An export writes both paths of each cable in full, so it is far larger than the database. */
function createLongPathCsv(cableCount: number) {
  const name = '𠮷'.repeat(58);
  const rows = Array.from({ length: cableCount }, (_, index) => {
    const panelIndex = Math.floor(index / 144);
    const path = { building: name, room: name, rack: `${name}${panelIndex}`, panel: name };
    const number = (index % 72) + 1;
    const status = index % 144 < 72 ? 'installed' : 'planned';
    const patchRow = {
      record: 'patch',
      ...path,
      port: String(number),
      toPanel: name,
      toPort: String(number + 72),
      status,
    };
    const parentRows = [
      { record: 'rack', ...path, panel: '' },
      createPanelRow(name, 1, { ...path, portCount: '144' }),
    ];
    return index % 144 === 0 ? [...parentRows, patchRow] : [patchRow];
  });
  return createCsv(
    { record: 'building', building: name },
    { record: 'room', building: name, room: name },
    ...rows.flat(),
  );
}

test('exports everything once for a double tap, and resets the count of changes', async ({
  app,
}) => {
  const site = await openExportScreen(app);
  await expect(app.getRadio(/^Everything/)).toBeChecked();
  const fileNames: string[] = [];
  app.page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await app.getButton('Export').dblclick();
  await expect(app.getText('Exported 9 rows')).toBeVisible();
  await expect(app.page.getByText('0 changes since the last export')).toBeAttached();

  await app.page.goto('/');
  expect(fileNames).toEqual([expect.stringMatching(/^patchline-all-\d{4}-\d\d-\d\d\.csv$/)]);
  expect(await exportCsv(app)).toBe(site.exportText());
});

test('an export of one building counts omitted cables and is not a full export', async ({
  app,
}) => {
  await openExportScreen(app);
  await app.tapRadio('Lab');
  const { name, text } = await readSharedFile(app, 'Export');
  expect(name).toMatch(/^patchline-Lab-/);
  expect(text).not.toContain('HQ');
  await expect(app.getText('1 patch cable to another building was left out')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getText('1 change and no export yet')).toBeVisible();
});

test('a failed share is reported and does not count as an export', async ({ app }) => {
  await openExportScreen(app);
  await app.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Injected share failure');
    };
  });
  await app.tapButton('Export');
  await expect(app.getText('Could not share')).toBeVisible();
  await expect(app.getButton('Export')).toBeEnabled();
  await app.tapButton('Back');
  await expect(app.getText('1 change and no export yet')).toBeVisible();
});

test('Export is disabled without a building', async ({ app }) => {
  await app.page.goto('/export');
  await expect(app.getButton('Export')).toBeDisabled();
});

test('leads with numbered parts past 20 MB, and counts the export once all are shared', async ({
  app,
}) => {
  test.slow();
  app.page.setDefaultTimeout(0);
  await app.openEmptyApp();
  await importFile(app, createLongPathCsv(11_000));
  await app.selectMenuItem('Sites', 'Export CSV');
  await app.tapButton('Export');
  const firstPart = await readSharedFile(app, /part-1-of-2\.csv$/);
  await expect(app.getButton(/^Share patchline-all-[\d-]+\.csv$/)).toBeEnabled();
  await expect(app.page.getByText('1 change and no export yet')).toBeAttached();
  const secondPart = await readSharedFile(app, /part-2-of-2\.csv$/);
  expect((firstPart.text + secondPart.text).match(/^patch,/gm)).toHaveLength(11_000);
  await app.tapButton('Done');
  await expect(app.page.getByText('0 changes since the last export')).toBeAttached();
});
