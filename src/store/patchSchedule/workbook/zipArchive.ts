import { Unzip, UnzipInflate, unzipSync, Zip, ZipPassThrough } from 'fflate';
import type { Task } from '../../model/task';

const CHUNK_SIZE = 8 * 1024;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_SIZE = 46;
const CHECKSUM_OFFSET = 16;

/** The content of each entry as consecutive chunks, by path. */
type ArchiveEntries = Map<string, Uint8Array[]>;

export function concatChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the unpacked size of each entry whose path matches `pathPattern`, from the directory. */
export function readEntrySizes(archive: Uint8Array, pathPattern: RegExp): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      if (pathPattern.test(name)) sizesByPath.set(name, originalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** fflate computes a CRC-32 when it packs, but neither reports nor verifies one when it unpacks. */
function hasChecksum(archive: Uint8Array, checksum: number): boolean {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  for (let offset = archive.length - DIRECTORY_HEADER_SIZE; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE) continue;
    if (view.getInt32(offset + CHECKSUM_OFFSET, true) === (checksum | 0)) return true;
  }
  return false;
}

/** Unpacks the entries of `sizesByPath`. Throws if one is missing, damaged or past its size. */
export function* unpackEntries(
  archive: Uint8Array,
  sizesByPath: ReadonlyMap<string, number>,
): Task<ArchiveEntries> {
  const entries: ArchiveEntries = new Map();
  const pendingPaths = new Set(sizesByPath.keys());
  const unzip = new Unzip((file) => {
    if (!pendingPaths.delete(file.name)) return;
    const chunks: Uint8Array[] = [];
    const digest = new ZipPassThrough(file.name);
    digest.ondata = (_error, chunk) => chunks.push(chunk);
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      digest.push(chunk, isFinal);
      if (digest.size > (sizesByPath.get(file.name) ?? 0)) {
        throw new RangeError(`entry ${file.name} exceeds its stated size at ${digest.size} bytes`);
      }
      if (isFinal && hasChecksum(archive, digest.crc)) entries.set(file.name, chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_SIZE) {
    const endOffset = offset + CHUNK_SIZE;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    yield offset / archive.length;
  }
  if (entries.size < sizesByPath.size) {
    throw new Error(`only ${entries.size} of ${sizesByPath.size} archive entries are intact`);
  }
  return entries;
}

/** Returns an archive of `entries` without compression. */
export function* packEntries(entries: ArchiveEntries): Task<Uint8Array> {
  const archiveChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    archiveChunks.push(chunk);
  });
  for (const [path, chunks] of entries) {
    const file = new ZipPassThrough(path);
    zip.add(file);
    for (const chunk of chunks) {
      file.push(chunk);
      yield;
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  return concatChunks(archiveChunks);
}
