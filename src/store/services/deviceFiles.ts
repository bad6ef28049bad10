import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { forEachInBatches, runTaskInSlices } from '../model/task';
import type { CsvFile, PdfDocument, PickedFile } from './Services';

/** Returns a cache path for `name`, after deleting the files that were shared earlier. */
function prepareSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  // Android providers list CSV files under many MIME types, so a filter would hide some.
  const { assets } = await getDocumentAsync({ type: '*/*' });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
}

export async function shareFile({ name, chunks }: CsvFile): Promise<void> {
  const file = prepareSharedFile(name);
  file.create();
  await runTaskInSlices(forEachInBatches(chunks, (text) => file.write(text, { append: true }), 1));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePdf({ name, html, width, height }: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync({ html, width, height });
  const file = prepareSharedFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
