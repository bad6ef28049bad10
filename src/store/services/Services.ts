import type { StoreDependencies } from '../state/InventoryStore';

export interface PickedFile {
  readonly name: string;
  /** In bytes; known before the file is read. */
  readonly size: number;
  readonly readBytes: () => Promise<Uint8Array>;
}

export interface CsvFile {
  readonly name: string;
  /** The file's text in consecutive pieces, so that no single write blocks the screen. */
  readonly chunks: readonly string[];
}

export interface PdfDocument {
  readonly name: string;
  readonly html: string;
  /** The page size and the margin of each edge, in whole points of 1/72 inch. */
  readonly width: number;
  readonly height: number;
  readonly margin: number;
}

/** All platform access. The entry point hands an implementation to `AppRoot`. */
export interface Services extends StoreDependencies {
  /** Resolves with undefined if the user cancels. */
  readonly pickFile: () => Promise<PickedFile | undefined>;
  /** The share functions also resolve if the user cancels; the platforms do not report it. */
  readonly shareFile: (file: CsvFile) => Promise<void>;
  readonly sharePdf: (document: PdfDocument) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
  readonly triggerHaptic: () => void;
  /** Discards all state in memory and starts the app again. */
  readonly restartApp: () => Promise<void>;
}
