import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { mime } from '@fastify/send';
import { uploadMetadataSchema } from '@groupware/core/files';
import { DataStore, Upload } from '@tus/server';
import { conflict } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { validate } from '../../platform/validate';
import { transact } from '../../platform/work';
import type { Acting, Scope } from '../../platform/work';
import { findOwnFile } from './access';
import { removeContentIfOrphaned } from './cleanUp';
import { contentPath, createContent, requireRoom, writeAt } from './storage';
import { beginUpload, recordChunk } from './uploadState';
import type { ChunkProgress } from './uploadState';

const BLOCK_BYTES = 1024 * 1024;
const UNKNOWN_TYPE = 'application/octet-stream';

const takenOver = () => conflict('Another request has taken this upload over.');

/**
 * One user's uploads, for tus. The offset lives in the database and moves only after an fsync.
 * There is no lock to wait for or to outlive a crash: the newest request becomes the upload's
 * `writer`, on whichever process, and an older one stops before its next block.
 */
export class UploadStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload'];

  constructor(private readonly scope: Acting<Scope>) {
    super();
  }

  override async create(upload: Upload) {
    const { platform, actor } = this.scope;
    const { id, size = 0 } = upload;
    const given = Object.entries(upload.metadata ?? {}).filter(
      ([key, value]) => value && Object.hasOwn(uploadMetadataSchema.fields, key),
    );
    const metadata = validate(uploadMetadataSchema, Object.fromEntries(given));
    const file = { id, size, mime: mediaType(metadata.filename, metadata.filetype) };
    await requireRoom(platform, size);
    try {
      await createContent(platform, id);
      await transact(platform, (work) => beginUpload({ ...work, actor }, file, metadata));
    } catch (error) {
      await removeContentIfOrphaned(this.scope, id);
      throw error;
    }
    return upload;
  }

  override async getUpload(id: string) {
    const { size, received, name, mime: filetype } = await findOwnFile(this.scope, id);
    return new Upload({ id, size, offset: received, metadata: { filename: name, filetype } });
  }

  override async write(chunk: Readable, id: string, offset: number) {
    const { db, platform } = this.scope;
    const writer = newId();
    await db
      .updateTable('files')
      .set({ writer })
      .where((file) => file.and({ id, received: offset }))
      .returning('id')
      .executeTakeFirstOrThrow(takenOver);

    const progress: ChunkProgress = { id, writer, received: offset, outcome: 'failed' };
    const content = await open(contentPath(platform, id), 'r+');
    let isRecorded;
    try {
      for await (const block of inBlocks(chunk)) {
        await requireRoom(platform, block.length);
        await this.requireTurn(id, writer);
        await writeAt(content, block, progress.received);
        progress.received += block.length;
      }
      progress.outcome = 'whole';
    } catch (error) {
      if (chunk.errored === error) progress.outcome = 'cut';
      throw error;
    } finally {
      // What came before a break is kept too, so that the next try starts there.
      await content.sync().finally(() => content.close());
      isRecorded = await transact(platform, (work) => recordChunk(work, progress));
    }
    if (!isRecorded) throw takenOver();
    return progress.received;
  }

  private requireTurn(id: string, writer: string) {
    return this.scope.db
      .selectFrom('files')
      .select('id')
      .where((file) => file.and({ id, writer }))
      .executeTakeFirstOrThrow(takenOver);
  }
}

async function* inBlocks(stream: Readable) {
  const pieces: Buffer[] = [];
  let length = 0;
  // Were it destroyed when a write fails, tus would report an abort in place of the cause.
  for await (const piece of stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    pieces.push(piece);
    length += piece.length;
    if (length < BLOCK_BYTES) continue;
    yield Buffer.concat(pieces.splice(0));
    length = 0;
  }
  yield Buffer.concat(pieces);
}

/** The type that the device named, or else the one that goes with the file's name. */
function mediaType(name: string, claimed = '') {
  const type = /^[\w.+-]+\/[\w.+-]+/.exec(claimed)?.[0].toLowerCase();
  return type && type !== UNKNOWN_TYPE ? type : (mime.getType(name) ?? UNKNOWN_TYPE);
}
