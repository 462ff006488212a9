import { SECOND } from '@groupware/core/time';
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

/** Without these, one paused process that has a row locked ties up every other's connections. */
const TIME_LIMITS = {
  lock_timeout: 5 * SECOND,
  idle_in_transaction_session_timeout: 15 * SECOND,
  statement_timeout: 60 * SECOND,
};

export function postgresDialect(url: string, patient: boolean) {
  const pool = new pg.Pool({ ...postgresOptions(url), ...(!patient && TIME_LIMITS) });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
