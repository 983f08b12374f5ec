import { Migrator } from 'kysely';
import { OperatorError } from '../errors.js';
import * as accountsAndRecords from './migrations/001-accounts-and-records.js';
import * as images from './migrations/002-images.js';
import * as shares from './migrations/003-shares.js';
import * as severalServers from './migrations/004-several-servers.js';
import * as paymentWatches from './migrations/005-payment-watches.js';
import * as unconfirmedRecoveryCodes from './migrations/006-unconfirmed-recovery-codes.js';

export const MIGRATIONS = {
  '001-accounts-and-records': accountsAndRecords,
  '002-images': images,
  '003-shares': shares,
  '004-several-servers': severalServers,
  '005-payment-watches': paymentWatches,
  '006-unconfirmed-recovery-codes': unconfirmedRecoveryCodes,
};

/** Applies all pending migrations or none. A database from a newer release is refused. */
export async function migrate(db, migrations = MIGRATIONS) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration/.test(error?.message)) {
    throw new OperatorError(`The database was written by a newer release (${error.message}).`);
  }
  if (error) throw error;
}
