import fs from 'node:fs';
import path from 'node:path';

/*
 * The part of expo-file-system that the device services use, on Node's file system. A `uri` is a
 * plain path. It follows the package's Kotlin and Swift source, and is no proof of a device run.
 */

/** A test sets `cache` to a temporary directory. */
export const Paths = { cache: '' };

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = path.join(
      ...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)),
    );
    if (/[[\]|^]/.test(this.name)) throw new Error(`java.net.URI rejects name ${this.name}`);
  }

  get name() {
    return path.basename(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  create() {
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  bytes() {
    return fs.promises.readFile(this.uri);
  }

  open() {
    const descriptor = fs.openSync(this.uri, 'r+');
    return {
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}
