import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { TextPreview } from '@groupware/core/files';
import { decode } from '../../platform/imports/decode';

const SHOWN_BYTES = 32 * 1024;

export async function readTextStart(path: string): Promise<TextPreview> {
  const bytes = await buffer(createReadStream(path, { end: SHOWN_BYTES }));
  const isCut = bytes.length > SHOWN_BYTES;
  const { text } = decode(bytes);
  // The cut may go through a character.
  return { text: (isCut ? text.replace(/\ufffd+$/, '') : text).replace(/\r\n?/g, '\n'), isCut };
}
