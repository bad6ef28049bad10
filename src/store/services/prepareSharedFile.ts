import { Directory, File, Paths } from 'expo-file-system';

/** On Android, the receiving app may still be reading a file after `shareAsync` has resolved. */
const RETENTION_MS = 60 * 60 * 1000;
const MAX_FILE_NAME_BYTES = 255;
/** Reserved in file names, or left unescaped by `Paths.join` and then rejected by java.net.URI. */
const UNSAFE_CHARACTERS = /[\p{Cc}\\/:*?"<>|[\]^]/gu;

/** Shortens in the middle, since the end of `name` has the date, part number and extension. */
function sanitizeFileName(name: string): string {
  const characters = [...name.replace(UNSAFE_CHARACTERS, '_')];
  const encoder = new TextEncoder();
  // iOS decomposes a name before it applies the limit.
  while (encoder.encode(characters.join('').normalize('NFD')).length > MAX_FILE_NAME_BYTES) {
    characters.splice(Math.floor(characters.length / 2), 1);
  }
  return characters.join('');
}

/** Returns a new cache path for `name`, after deleting shared files older than `RETENTION_MS`. */
export function prepareSharedFile(name: string): File {
  const currentTime = Date.now();
  const directory = new Directory(Paths.cache, 'shared', String(currentTime));
  directory.create({ intermediates: true });
  for (const entry of directory.parentDirectory.list()) {
    if (Math.abs(currentTime - Number(entry.name)) > RETENTION_MS) entry.delete();
  }
  return new File(directory, sanitizeFileName(name));
}
