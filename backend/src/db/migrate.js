import { Migrator } from 'kysely';
import * as accountsAndRecords from './migrations/001-accounts-and-records.js';

export const MIGRATIONS = {
  '001-accounts-and-records': accountsAndRecords,
};

/** Applies all pending migrations or none. A database from a newer release is refused. */
export async function migrate(db, migrations = MIGRATIONS) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
