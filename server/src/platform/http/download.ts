import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Answers with text that the server has made, as a file to save. The name must be our own. */
export function asDownload(
  reply: FastifyReply,
  name: string,
  type: string,
  text: string | AsyncIterable<string>,
) {
  void reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`);
  return Readable.from(text, { objectMode: false });
}
