import type { Schema } from 'yup';
import type { Role } from '../people';

/** How a route answers. `body` is never set: it only carries the type. */
export interface Reply<Body, Format = 'json' | 'file' | 'tus'> {
  format: Format;
  body?: Body;
}

/** JSON of this type. The build derives the reply's OpenAPI schema from it. */
export const replyOf = <Body>(): Reply<Body, 'json'> => ({ format: 'json' });

/** An empty object. */
export const DONE = replyOf<Record<string, never>>();

export const FILE: Reply<ArrayBuffer, 'file'> = { format: 'file' };

/** The headers of the tus protocol, and no body. */
export const TUS: Reply<never, 'tus'> = { format: 'tus' };

export interface RouteSpec {
  summary: string;
  /** Open to callers who are not signed in. */
  public?: true;
  /** Who may call it; by default anyone who is signed in. */
  roles?: readonly Role[];
  /** Needs a sign-in under ten minutes old. */
  fresh?: true;
  query?: Schema;
  body?: Schema;
  /** Takes up to this many raw bytes in place of JSON. */
  maxBytes?: number;
  /** Answers 201. */
  creates?: true;
  reply: Reply<unknown>;
}

type Method = 'GET' | 'HEAD' | 'OPTIONS' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteSpecs = Record<`${Method} /${string}`, RouteSpec>;
