import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { forEachInBatches, runTaskInSlices } from '../model/task';
import { prepareSharedFile } from './prepareSharedFile';
import type { CsvFile, PdfDocument, PickedFile } from './Services';

export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({
    // Android providers list CSV files under many MIME types, so a filter would hide some.
    type: '*/*',
    // Both platforms would copy on the UI thread, before the size can be checked, and keep the copy.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  // This is the user's own document on Android, and the system's temporary copy on iOS.
  const file = new File(asset.uri);
  // An Android provider that streams the document reports no size.
  const size = file.size || (await file.bytes()).length;
  return { name: asset.name, size, readBytes: () => file.bytes() };
}

export async function shareFile({ name, chunks }: CsvFile): Promise<void> {
  const file = prepareSharedFile(name);
  file.create();
  // A handle reports a full disk as an error. On iOS, `File.write` with `append` raises an
  // Objective-C exception instead.
  const handle = file.open();
  try {
    const encoder = new TextEncoder();
    await runTaskInSlices(
      forEachInBatches(chunks, (text) => handle.writeBytes(encoder.encode(text)), 1),
    );
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePdf({ name, html, width, height, margin }: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS takes its margins from here, and Android from the document's `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Without a value, Android's WebView scales text by the system font size.
    textZoom: 100,
  });
  const file = prepareSharedFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
