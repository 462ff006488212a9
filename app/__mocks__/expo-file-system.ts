import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The phone's disk: bytes by address. */
export const disk = new Map();

export const Paths = { cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r' };

export class Directory {
  exists = false;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  create() {}
}

export class File extends Directory {
  static async downloadFileAsync(url, file) {
    file.write(await buffer(await new Promise((resolve) => get(url, resolve))));
    return file;
  }

  get size() {
    return disk.get(this.uri).length;
  }

  write(content) {
    disk.set(this.uri, Buffer.from(content));
  }

  open() {
    const bytes = disk.get(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(bytes.subarray(this.offset, this.offset + length));
      },
      close() {},
    };
  }
}
