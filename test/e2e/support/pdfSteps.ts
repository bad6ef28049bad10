import type { Page } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';
import type { AppDriver } from './AppDriver';
import { readSharedFile } from './csvSteps';

const MM_PER_POINT = 25.4 / 72;

interface PdfPage {
  readonly widthMm: number;
  readonly heightMm: number;
  /** Runs of text in drawing order. */
  readonly runs: { readonly text: string; readonly centreMm: number; readonly rightMm: number }[];
  /** All text without white space, so that line breaks do not matter. */
  readonly text: string;
}

export function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

/** Prints `html` with Chromium at the document's own page size, and reads the PDF. */
export async function printToPdf(page: Page, html: string): Promise<PdfPage[]> {
  await page.setContent(html);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const pdfPage = await pdf.getPage(pageNumber);
    const { width, height } = pdfPage.getViewport({ scale: MM_PER_POINT });
    const runs = (await pdfPage.getTextContent()).items
      .filter((item) => 'str' in item)
      .map((item) => ({
        text: removeWhitespace(item.str),
        centreMm: (item.transform[4] + item.width / 2) * MM_PER_POINT,
        rightMm: (item.transform[4] + item.width) * MM_PER_POINT,
      }))
      .filter(({ text }) => text);
    pages.push({
      widthMm: width,
      heightMm: height,
      runs,
      text: runs.map(({ text }) => text).join(''),
    });
  }
  return pages;
}

/** Taps "Share PDF", and prints the HTML that the browser's stand-in for the share sheet saves. */
export async function sharePdf(app: AppDriver) {
  const { name, text: html } = await readSharedFile(app, 'Share PDF');
  const printPage = await app.page.context().newPage();
  const pages = await printToPdf(printPage, html);
  await printPage.close();
  return { fileName: name, pages };
}

/** Returns the horizontal distance between the centres of the first runs with these texts. */
export function measureDistance({ runs }: PdfPage, leftText: string, rightText: string) {
  const getCentre = (expected: string) => runs.find(({ text }) => text === expected)!.centreMm;
  return getCentre(rightText) - getCentre(leftText);
}
