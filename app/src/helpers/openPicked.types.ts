/** What a picker gives: a path on a phone, and a `file` on the web. */
export interface PickedAsset {
  uri: string;
  file?: Blob;
}

export interface FileBytes {
  size: number;
  /** Only this part is brought into memory. */
  read: (start: number, end: number) => Blob | Uint8Array<ArrayBuffer>;
}
