import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pickFile, shareFile } from '../../../src/store/services/deviceFiles';
import { File, Paths } from '../../support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../support/fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Shares a file `minuteCount` minutes into the test, and returns the path that was shared. */
async function shareFileAt(minuteCount, name, chunks = [name]) {
  jest.spyOn(Date, 'now').mockReturnValue(minuteCount * 60_000);
  await shareFile({ name, chunks });
  return shareAsync.mock.lastCall[0];
}

beforeEach(() => {
  Paths.cache = fs.mkdtempSync(path.join(os.tmpdir(), 'patchline-'));
});

afterEach(() => {
  jest.clearAllMocks().restoreAllMocks();
  fs.rmSync(Paths.cache, { recursive: true });
});

test('shares the chunks as one UTF-8 file with its BOM', async () => {
  const chunks = ['\uFEFFrecord\r\n', 'Büro 機房 🔌\r\n'];
  const filePath = await shareFileAt(0, 'export.csv', chunks);
  expect(fs.readFileSync(filePath, 'utf8')).toBe(chunks.join(''));
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

test('keeps a shared file for an hour, even when its name is shared again', async () => {
  const firstPath = await shareFileAt(0, 'export.csv', ['first']);
  const secondPath = await shareFileAt(59, 'export.csv', ['second']);
  expect(fs.readFileSync(firstPath, 'utf8')).toBe('first');
  await shareFileAt(61, 'other.csv');
  expect(fs.existsSync(firstPath)).toBe(false);
  expect(fs.readFileSync(secondPath, 'utf8')).toBe('second');
});

test('replaces the characters that a file name cannot hold', async () => {
  const filePath = await shareFileAt(0, 'Süd/Ost [A|B] 50%?.csv');
  expect(path.basename(filePath)).toBe('Süd_Ost _A_B_ 50%_.csv');
});

test('shortens a name past 255 bytes and keeps both its ends', async () => {
  const filePath = await shareFileAt(0, `patchline-${'𠮷'.repeat(60)}-2027-01-07-part-2.csv`);
  expect(path.basename(filePath)).toMatch(/^patchline-𠮷+-2027-01-07-part-2\.csv$/u);
});

test('shares nothing when a write fails', async () => {
  jest.spyOn(fs, 'writeSync').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(shareFileAt(0, 'export.csv')).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([6, 0])('reads a picked file with a reported size of %d in place', async (size) => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(size);
  const uri = path.join(Paths.cache, 'document');
  fs.writeFileSync(uri, 'record');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'site.csv' }] });
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'site.csv', size: 6 });
  expect(await file.readBytes()).toEqual(fs.readFileSync(uri));
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('resolves with undefined when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeUndefined();
});
