import type { Task } from '../model/task';
import type { FileError } from './lineErrors';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

/** On Hermes, TextDecoder is JavaScript, so one call on a whole file would block the screen. */
const DECODE_CHUNK_BYTE_COUNT = 32 * 1024;

/** Call this before reading a file, with the size that the system reports. */
export function validateFileSize(byteCount: number): FileError | undefined {
  return byteCount > MAX_FILE_BYTE_COUNT
    ? { code: 'fileTooLarge', maxMegabytes: MAX_FILE_MEGABYTES }
    : undefined;
}

/** Returns the text of `bytes`, or undefined if they are not valid UTF-8. */
export function* decodeUtf8(bytes: Uint8Array): Task<string | undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTE_COUNT) {
    const end = start + DECODE_CHUNK_BYTE_COUNT;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      return undefined;
    }
    yield start / bytes.length;
  }
  return chunks.join('');
}

/** Returns the text of a file, unless it is too large or not UTF-8. */
export function* decodeFile(bytes: Uint8Array): Task<string | FileError> {
  return validateFileSize(bytes.length) ?? (yield* decodeUtf8(bytes)) ?? { code: 'notUtf8' };
}
