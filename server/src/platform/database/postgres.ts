import { PostgresDialect } from 'kysely';
import pg from 'pg';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const postgresOptions = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  types,
});

export function postgresDialect(url: string) {
  const pool = new pg.Pool(postgresOptions(url));
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
