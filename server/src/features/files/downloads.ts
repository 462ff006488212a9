import { basename, dirname } from 'node:path';
import { send } from '@fastify/send';
import { MINUTE, toInstant } from '@groupware/core/time';
import contentDisposition from 'content-disposition';
import { ApiError, notFound } from '../../platform/errors';
import type { RouteInput } from '../../platform/http/route';
import { hashToken } from '../../platform/ids';
import type { Acting, Scope } from '../../platform/work';
import { findReadyFile } from './access';
import { contentPath } from './storage';

const TICKET_MS = 5 * MINUTE;

type Exchange = Pick<RouteInput, 'request' | 'reply'>;

/** Streams a file from disk, with ranges. A browser saves it, and never runs it as a page. */
export async function sendFile(
  { request, reply }: Exchange,
  { path, name, mime }: { path: string; name: string; mime: string },
) {
  const { statusCode, headers, stream } = await send(request.raw, basename(path), {
    root: dirname(path),
    cacheControl: false,
    contentType: false,
  });
  if (statusCode === 404) throw notFound('file');
  if (statusCode >= 500) throw new Error('A stored file cannot be read');
  if (statusCode >= 400) {
    if (statusCode === 416) void reply.header('content-range', headers['Content-Range']);
    throw new ApiError(statusCode, 'bad_request', 'The file has no such range or version.');
  }
  return reply
    .code(statusCode)
    .headers({
      ...headers,
      'content-type': mime,
      'content-disposition': contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') }),
      'content-security-policy': "sandbox; default-src 'none'",
    })
    .send(stream);
}

export async function sendContent(scope: Acting<Scope>, id: string, exchange: Exchange) {
  const { name, mime } = await findReadyFile(scope, id);
  return sendFile(exchange, { path: contentPath(scope.platform, id), name, mime });
}

const ticketFor = ({ platform }: Scope, fileId: string, sessionId: string, expiry: string) =>
  [sessionId, expiry, platform.secrets.sign('download', fileId, sessionId, expiry)].join('.');

/** An address that a browser can follow with no header: for one file, one session and a while. */
export async function issueAddress(scope: Acting<Scope>, id: string) {
  await findReadyFile(scope, id);
  const expiresAt = scope.now + TICKET_MS;
  const ticket = ticketFor(scope, id, scope.actor.sessionId, String(expiresAt));
  return { url: `/files/${id}/download?ticket=${ticket}`, expiresAt: toInstant(expiresAt) };
}

/** The user for whom a ticket was issued, while it and their session last. */
export async function redeemTicket(scope: Scope, fileId: string, ticket: string) {
  const [sessionId = '', expiry = ''] = ticket.split('.');
  // Hashes are compared, so that timing tells nothing of the signature.
  const genuine = hashToken(ticket) === hashToken(ticketFor(scope, fileId, sessionId, expiry));
  const isLive = genuine && scope.now < Number(expiry);
  const actor = isLive && (await scope.platform.authenticator.bySession(scope, sessionId));
  if (!actor) throw new ApiError(403, 'link_expired', 'This address has expired. Download again.');
  return { ...scope, actor };
}
