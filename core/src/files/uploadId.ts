import { v5 } from 'uuid';

/**
 * The id of the file that a user's upload with this `Idempotency-Key` makes. So a repeat finds the
 * same file, and a device knows the id before the server has answered.
 */
export const uploadId = (userId: string, idempotencyKey: string) =>
  v5(`${userId}/${idempotencyKey}`, v5.URL);
