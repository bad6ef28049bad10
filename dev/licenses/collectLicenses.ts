import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseCatalog } from '../../src/components/settings/licenseCatalog';
import { compareCodeUnits } from '../../src/store/model/names';

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|notice)/i;

/** For packages that are published without a license file. expo-router includes React Navigation. */
const EXTERNAL_LICENSE_FILES = [
  { namePattern: /^(@react-native\/.*|metro-runtime)$/, file: 'node_modules/react-native/LICENSE' },
  { namePattern: /^(expo-router|@expo\/ui)$/, file: 'node_modules/expo/LICENSE' },
  { namePattern: /^(expo-router|standard-navigation)$/, file: 'dev/licenses/react-navigation.txt' },
];

interface PackageLicense {
  readonly name: string;
  readonly license: string;
  readonly paragraphs: readonly string[];
}

/** Removes hard line wraps, so that the text fits any screen. */
function readParagraphs(file: string): string[] {
  return readFileSync(file, 'utf8')
    .split(/\n\s*\n|\n(?= *(?:Copyright (?:\(c\)|©|\d)|\* ))|^-{3,}\s*$/m)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readPackageLicense(directory: string): PackageLicense {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as PackageLicense;
  const files = [
    ...readdirSync(directory)
      .filter((file) => LICENSE_FILE_NAME.test(file))
      .sort()
      .map((file) => path.join(directory, file)),
    ...EXTERNAL_LICENSE_FILES.filter(({ namePattern }) => namePattern.test(name)).map(
      ({ file }) => file,
    ),
  ];
  if (files.length === 0) {
    throw new Error(
      `directory ${directory} has no license file and no EXTERNAL_LICENSE_FILES entry`,
    );
  }
  return { name, license, paragraphs: files.flatMap(readParagraphs) };
}

/** Reads the license of each package that has a file in `sources`. */
export function collectLicenses(sources: readonly string[]): LicenseCatalog {
  const directories = new Set(
    sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []),
  );
  // Two versions of a package are listed once, unless their licenses differ.
  const licensesByJson = new Map(
    [...directories]
      .sort()
      .map(readPackageLicense)
      .map((entry) => [JSON.stringify(entry), entry]),
  );
  const licenses = [...licensesByJson.values()].sort((left, right) =>
    compareCodeUnits(left.name, right.name),
  );
  const allParagraphs = [...new Set(licenses.flatMap(({ paragraphs }) => paragraphs))];
  return {
    paragraphs: allParagraphs,
    packages: licenses.map(({ name, license, paragraphs }) => ({
      name,
      license,
      paragraphIndexes: paragraphs.map((paragraph) => allParagraphs.indexOf(paragraph)),
    })),
  };
}
