import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import type { SqlDriver } from '../src/store/database/SqlDriver';
import { forEachInBatches, runTaskInSlices } from '../src/store/model/task';
import { openSqliteDatabase } from '../src/store/services/openSqliteDatabase';
import type { PickedFile, Services } from '../src/store/services/Services';
import { acquireTabLock } from './acquireTabLock';
import { loadSampleSite } from './sample/loadSampleSite';

/** Encodes in time slices, as the device's `shareFile` does. */
async function downloadFile(name: string, chunks: readonly string[], type: string): Promise<void> {
  const blobs: Blob[] = [];
  await runTaskInSlices(forEachInBatches(chunks, (text) => blobs.push(new Blob([text])), 1));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(blobs, { type }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function openDatabase(): Promise<SqlDriver> {
  const hasSampleParameter = new URLSearchParams(location.search).has('sample');
  await acquireTabLock();
  const driver = await openSqliteDatabase();
  if (hasSampleParameter) await loadSampleSite(driver, browserServices);
  return driver;
}

async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** The database is real expo-sqlite. A download stands in for the share sheet. */
export const browserServices: Services = {
  openDatabase,
  pickFile,
  shareFile: ({ name, chunks }) => downloadFile(name, chunks, 'text/csv'),
  // A page cannot create a PDF file; printing the downloaded HTML gives the same pages.
  sharePdf: ({ name, html }) => downloadFile(`${name}.html`, [html], 'text/html'),
  shareText: (text) => downloadFile('patchline.txt', [text], 'text/plain'),
  triggerHaptic: () => void navigator.vibrate?.(10),
  restartApp: async () => location.assign('/'),
  generateId: randomUUID,
  getCurrentTime: Date.now,
};
