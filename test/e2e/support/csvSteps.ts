import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

interface ImportFileOptions {
  name?: string;
  mode?: 'Merge' | 'Replace all';
}

/** Taps `buttonName` on the Import screen and picks a file with `contents`. */
export async function chooseFile(
  app: AppDriver,
  contents: string | Uint8Array,
  name = 'site.csv',
  buttonName: string | RegExp = 'Choose file',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

/** From Sites, opens the preview of a file with `contents`. */
export async function previewFile(
  app: AppDriver,
  contents: string | Uint8Array,
  { name, mode }: ImportFileOptions = {},
) {
  await app.selectMenuItem('Sites', 'Import CSV');
  await chooseFile(app, contents, name);
  if (mode) await app.tapRadio(mode);
}

/** From a preview, imports, confirms Replace all if the app asks, and returns to Sites. */
export async function finishImport(app: AppDriver) {
  await app.tapButton('Import');
  const confirmButton = app.getButton('Replace all');
  await confirmButton.or(app.getButton('Done')).waitFor();
  if (await confirmButton.isVisible()) await app.tapElement(confirmButton);
  await app.tapButton('Done');
  await expect(app.getHeading('Sites')).toBeVisible();
}

/** From Sites, imports a file with `contents` and returns to Sites. The default mode is Merge. */
export async function importFile(
  app: AppDriver,
  contents: string | Uint8Array,
  options: ImportFileOptions = {},
) {
  await previewFile(app, contents, options);
  await finishImport(app);
}

/** Taps `buttonName` and returns the file that the app shares. */
export async function readSharedFile(app: AppDriver, buttonName: string | RegExp) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.tapButton(buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** From Sites, exports everything, returns to Sites and returns the text of the file. */
export async function exportCsv(app: AppDriver) {
  await app.selectMenuItem('Sites', 'Export CSV');
  const { text } = await readSharedFile(app, 'Export');
  await app.tapButton('Done');
  await expect(app.getHeading('Sites')).toBeVisible();
  return text;
}
