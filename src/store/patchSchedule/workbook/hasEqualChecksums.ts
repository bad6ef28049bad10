const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_SIZE = 46;
const CHECKSUM_OFFSET = 16;

/** Yields the CRC-32 of each entry in the directory at the end of a ZIP archive, last first. */
function* listChecksums(archive: Uint8Array): Generator<number> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  for (let offset = archive.length - DIRECTORY_HEADER_SIZE; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE) {
      yield view.getUint32(offset + CHECKSUM_OFFSET, true);
    }
  }
}

/**
 * Whether `original` states the checksum of each of the `entryCount` entries of `repacked`.
 * fflate computes checksums when it packs, but does not verify them when it unpacks.
 */
export function hasEqualChecksums(
  original: Uint8Array,
  repacked: Uint8Array,
  entryCount: number,
): boolean {
  const repackedChecksums = listChecksums(repacked);
  const unmatchedChecksums = new Set(
    Array.from({ length: entryCount }, () => repackedChecksums.next().value),
  );
  for (const checksum of listChecksums(original)) {
    unmatchedChecksums.delete(checksum);
    if (unmatchedChecksums.size === 0) return true;
  }
  return false;
}
