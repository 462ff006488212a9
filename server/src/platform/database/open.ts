import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db } from '.';

export const openDatabase = ({ databaseUrl, dataDir }: Settings): Db =>
  new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir) });
