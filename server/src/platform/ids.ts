import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort in order of creation, so "newest first" needs no second column. */
export const newId = (): string => v7();

/** 256 random bits, for anything that grants access. */
export const newToken = () => randomBytes(32).toString('base64url');

/** How a token is stored: it is too random to guess, so a plain hash is enough. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');

/** When an id from `newId` was made. */
export const momentOfId = (id: string) => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);
