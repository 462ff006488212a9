import type { Client } from './Client';

type Metadata = Record<string, string>;

export const TUS = { 'tus-resumable': '1.0.0' };

export const CHUNK_HEADERS = { ...TUS, 'content-type': 'application/offset+octet-stream' };

export const uploadHeaders = (size: number, metadata: Metadata) => ({
  ...TUS,
  'upload-length': size,
  'upload-metadata': Object.entries(metadata)
    .map(([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`)
    .join(','),
});

/** The whole response to the tus request that starts an upload. */
export const requestUpload = (member: Client, size: number, metadata: Metadata) =>
  member.send('POST', '/files', undefined, uploadHeaders(size, metadata));

/** An upload with no bytes yet. `send` gives the whole response to a chunk. */
export async function startUpload(
  member: Client,
  filename: string,
  size: number,
  metadata: Metadata = {},
) {
  const { status, headers, body } = await requestUpload(member, size, { filename, ...metadata });
  const path = headers.location;
  if (!path) throw new Error(`POST /files gave ${status}: ${JSON.stringify(body)}`);
  return {
    path,
    id: path.slice(path.lastIndexOf('/') + 1),
    send: (offset: number, bytes: Buffer, client = member) =>
      client.send('PATCH', path, bytes, { ...CHUNK_HEADERS, 'upload-offset': offset }),
    offset: async (client = member) =>
      Number((await client.send('HEAD', path, undefined, TUS)).headers['upload-offset']),
  };
}

/** Uploads bytes or text by tus, and gives the file's id. */
export async function upload(
  member: Client,
  name = 'notes.txt',
  content: string | Buffer = 'Some notes',
  metadata: Metadata = {},
) {
  const bytes = Buffer.from(content);
  const { id, send } = await startUpload(member, name, bytes.length, metadata);
  const { status, body } = await send(0, bytes);
  if (status !== 204) throw new Error(`A chunk gave ${status}: ${JSON.stringify(body)}`);
  return id;
}
