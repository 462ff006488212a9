/** What a picker gives: an address on a phone, and a `file` on the web. */
export interface PickedAsset {
  uri: string;
  file?: Blob;
  /** Android's document picker leaves it out where the provider does not tell. */
  size?: number;
}

export interface FileBytes {
  size: number;
  /** Only this part is brought into memory. */
  read: (start: number, end: number) => Promise<Blob | Uint8Array<ArrayBuffer>>;
}
