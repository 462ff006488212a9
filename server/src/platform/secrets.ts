import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from './errors';

export const KEY_FILE = 'secret.key';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts and signs under a key that is kept outside the database. */
export class Secrets {
  private readonly sealingKey: Buffer;
  private readonly signingKey: Buffer;

  constructor(key: Buffer) {
    const derive = (purpose: string) =>
      Buffer.from(hkdfSync('sha256', key, '', purpose, KEY_BYTES));
    this.sealingKey = derive('seal');
    this.signingKey = derive('sign');
  }

  seal(plain: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealingKey, nonce);
    const encrypted = Buffer.concat([cipher.update(plain), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64url');
  }

  open(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const cipher = createDecipheriv('aes-256-gcm', this.sealingKey, bytes.subarray(0, NONCE_BYTES));
    cipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    const encrypted = bytes.subarray(NONCE_BYTES + TAG_BYTES);
    return Buffer.concat([cipher.update(encrypted), cipher.final()]).toString();
  }

  /** A keyed hash. The first part names the purpose, so that one kind never passes for another. */
  sign(...parts: string[]): string {
    return createHmac('sha256', this.signingKey).update(JSON.stringify(parts)).digest('base64url');
  }
}

/** Loads the key, or makes one while nothing in the database depends on an earlier key. */
export function loadSecrets(dataDir: string, storedSecret: string | undefined): Secrets {
  const path = join(dataDir, KEY_FILE);
  if (storedSecret === undefined && !existsSync(path)) createKey(path);
  try {
    const key = Buffer.from(readFileSync(path, 'utf8'), 'hex');
    if (key.length !== KEY_BYTES) throw new RangeError('The key has the wrong length');
    const secrets = new Secrets(key);
    if (storedSecret !== undefined) secrets.open(storedSecret);
    return secrets;
  } catch {
    throw new StartupError(
      `${path} is missing, or is not the key that this database's secrets were stored under. ` +
        'Restore it from a backup of DATA_DIR.',
    );
  }
}

function createKey(path: string) {
  const draft = `${path}.${randomBytes(6).toString('hex')}`;
  writeFileSync(draft, randomBytes(KEY_BYTES).toString('hex'), { mode: 0o600, flush: true });
  try {
    // A link is atomic and never overwrites, so processes that start together agree on one key.
    linkSync(draft, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draft);
  }
}
