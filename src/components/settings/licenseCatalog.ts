interface LicensedPackage {
  readonly name: string;
  /** An SPDX expression. */
  readonly license: string;
  /** The license text, as indexes into `LicenseCatalog.paragraphs`. */
  readonly paragraphIndexes: readonly number[];
}

/** The content of licenses.json, which `npm run licenses` generates. */
export interface LicenseCatalog {
  /** Most licenses differ only in their copyright line, so each paragraph is stored once. */
  readonly paragraphs: readonly string[];
  readonly packages: readonly LicensedPackage[];
}
