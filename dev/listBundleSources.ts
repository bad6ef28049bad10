import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';

interface ExportMetadata {
  readonly fileMetadata: Record<'ios' | 'android', { readonly bundle: string }>;
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

/**
 * Lists the modules and assets in the bundles of `npm run build:native`, relative to the project
 * root. Metro's virtual modules are left out.
 */
export function listBundleSources(): string[] {
  const { ios, android } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata;
  const sources = [ios, android].flatMap(
    ({ bundle }) => readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
  );
  return [...new Set(sources)]
    .filter((source) => source.startsWith('/'))
    .map((source) => source.slice(1));
}
