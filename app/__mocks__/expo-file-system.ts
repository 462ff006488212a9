import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Platform } from 'react-native';

const { PathUtilities } = jest.requireActual(
  '../../node_modules/expo-file-system/src/pathUtilities',
);

/** The phone's disk and Android's document providers: bytes by address. */
export const disk = new Map();

export const FileMode = { ReadOnly: 'r' };

/** On Android a `file:` address goes through `URI.create`, which is stricter than a URL. */
function onDisk(uri) {
  if (!uri.startsWith('file:')) return uri;
  if (Platform.OS === 'android' && /[[\]|^{}`<>" ]/.test(uri))
    throw new Error(`Illegal character in path: ${uri}`);
  if (Buffer.byteLength(decodeURIComponent(uri.split('/').at(-1))) > 255)
    throw new Error('File name too long');
  return uri;
}

const within = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(folder.uri));

export class Directory {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts).replace(/\/?$/, '/');
  }
  get exists() {
    return within(this).length > 0;
  }
  create() {}
  list() {
    const children = within(this).map((uri) => /^[^/]+\/?/.exec(uri.slice(this.uri.length))[0]);
    return [...new Set(children)].map(
      (child) => new (child.endsWith('/') ? Directory : File)(this.uri + child),
    );
  }
  delete() {
    if (this.uri.endsWith('/Snapshots/')) throw new Error('No permission');
    for (const uri of within(this)) disk.delete(uri);
  }
}

export class File {
  static async downloadFileAsync(url, file) {
    file.write(await buffer(await new Promise((resolve) => get(url, resolve))));
    return file;
  }

  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
  }

  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri).length;
  }

  write(content) {
    disk.set(onDisk(this.uri), Buffer.from(content));
  }

  async copy(destination) {
    destination.write(disk.get(this.uri));
  }

  delete() {
    disk.delete(this.uri);
  }

  open() {
    // A cloud drive answers through a pipe.
    if (this.uri.startsWith('content://cloud.')) throw new Error('Illegal seek');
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

export const Paths = { cache: new Directory('file:///cache') };
