import { mkdir } from 'node:fs/promises';
import { pino } from 'pino';
import type { DestinationStream } from 'pino';
import { localBus } from './bus';
import { postgresBus } from './bus/postgresBus';
import type { Clock } from './clock';
import { systemClock } from './clock';
import { openDatabase } from './database/open';
import { migrate } from './database/migrations';
import type { Migrations } from './database/migrations';
import { isDiskFull } from './disk';
import { blameSetting, StartupError } from './errors';
import type { Feature } from './feature';
import { RateLimiter } from './http/rateLimiter';
import { loadSecrets } from './secrets';
import { openSenders } from './senders';
import type { Settings } from './settings';
import { SocketHub } from './sockets/hub';
import { platformMigrations } from './tables';
import type { Authenticator, Platform } from './work';

export interface PlatformOptions {
  settings: Settings;
  features: Feature[];
  authenticator: Authenticator;
  clock?: Clock;
  logTo?: DestinationStream;
}

export const migrationsOf = (features: Feature[]) =>
  features.reduce<Migrations>(
    (all, { migrations }) => ({ ...all, ...migrations }),
    platformMigrations,
  );

async function upgrade(settings: Settings, features: Feature[]) {
  const db = openDatabase(settings, { patient: true });
  await migrate(db, migrationsOf(features)).finally(() => db.destroy());
}

const blameDatabase =
  ({ databaseUrl, dataDir }: Settings) =>
  async (cause: unknown) => {
    // SQLite reports a full disk as any of several I/O errors.
    if (!databaseUrl && (await isDiskFull(dataDir)))
      throw new StartupError(`The disk that holds ${dataDir} is full.`);
    blameSetting(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR')(cause);
  };

/** Opens the data folder and the database, and brings the schema up to date. */
export async function openPlatform(options: PlatformOptions): Promise<Platform> {
  const { settings, features, authenticator, clock = systemClock, logTo } = options;
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch(blameSetting('DATA_DIR'));
  await upgrade(settings, features).catch(blameDatabase(settings));
  const db = openDatabase(settings);
  try {
    const stored = await Promise.all(features.map(async (feature) => feature.storedSecret?.(db)));
    return {
      settings,
      publicUrl: settings.publicUrl ?? listeningUrl(settings.host, settings.port),
      db,
      clock,
      // A database error's detail can quote a row, so only these parts of an error are logged.
      log: pino({ level: settings.logLevel, serializers: { err: (e: Error) => e.stack } }, logTo),
      secrets: loadSecrets(settings.dataDir, stored.find(Boolean)),
      senders: openSenders(settings),
      bus: settings.databaseUrl ? postgresBus(settings.databaseUrl) : localBus(),
      sockets: new SocketHub(),
      rateLimiter: new RateLimiter(settings.rateLimit),
      authenticator,
      listeners: features.flatMap((feature) => feature.listeners ?? []),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closePlatform({ bus, db }: Platform) {
  await bus.close();
  await db.destroy();
}

export const listeningUrl = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
