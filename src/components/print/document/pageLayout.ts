import type { PaperSize } from '../../../store/model/printOptions';

export type Orientation = 'portrait' | 'landscape';

export interface PageLayout {
  /** The page size and the margin of each edge, in whole points, as expo-print needs them. */
  readonly width: number;
  readonly height: number;
  readonly margin: number;
  readonly contentWidthMm: number;
  readonly contentHeightMm: number;
}

const MM_PER_POINT = 25.4 / 72;
const MARGIN = 36;
const PAPER_EDGES = { a4: { short: 595, long: 842 }, letter: { short: 612, long: 792 } };

/** The ISO 3166 codes of the regions where Letter is the usual paper. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getDefaultPaperSize(regionCode: string | null | undefined): PaperSize {
  return regionCode && LETTER_REGIONS.has(regionCode) ? 'letter' : 'a4';
}

export function getPageLayout(paperSize: PaperSize, orientation: Orientation): PageLayout {
  const { short, long } = PAPER_EDGES[paperSize];
  const [width, height] = orientation === 'portrait' ? [short, long] : [long, short];
  return {
    width,
    height,
    margin: MARGIN,
    contentWidthMm: (width - 2 * MARGIN) * MM_PER_POINT,
    contentHeightMm: (height - 2 * MARGIN) * MM_PER_POINT,
  };
}
