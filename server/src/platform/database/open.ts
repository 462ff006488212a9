import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db } from '.';

/** A `patient` one sets no time limits, for work such as a migration that may take minutes. */
export const openDatabase = ({ databaseUrl, dataDir }: Settings, { patient = false } = {}): Db =>
  new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl, patient) : sqliteDialect(dataDir),
  });
