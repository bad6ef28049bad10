import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import type { SqlDriver } from '../src/store/database/SqlDriver';
import { openSqliteDatabase } from '../src/store/services/openSqliteDatabase';
import type { PickedFile, Services } from '../src/store/services/Services';
import { acquireTabLock } from './acquireTabLock';
import { loadSampleSite } from './sample/loadSampleSite';

function downloadFile(name: string, parts: readonly string[], type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([...parts], { type }));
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
  shareFile: async ({ name, chunks }) => downloadFile(name, chunks, 'text/csv'),
  // A page cannot create a PDF file; printing the downloaded HTML gives the same pages.
  sharePdf: async ({ name, html }) => downloadFile(`${name}.html`, [html], 'text/html'),
  shareText: async (text) => downloadFile('patchline.txt', [text], 'text/plain'),
  triggerHaptic: () => void navigator.vibrate?.(10),
  restartApp: async () => location.assign('/'),
  generateId: randomUUID,
  getCurrentTime: Date.now,
};
