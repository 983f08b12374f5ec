import { installationOf } from '../db/dataKey.js';
import { batchesOf, copyTables, tablesOf } from './copyTables.js';

const CARRIED_WHOLE = ['sessions', 'grant_counts'];

export const endAllSessions = (db) => db.deleteFrom('sessions').execute();

/**
 * Whether `present` has lived through all that `backup` holds. A fresh database, or one that was loaded from
 * an older backup, lacks accounts that no one deleted.
 */
async function grewFrom(present, backup) {
  if ((await installationOf(present)) !== (await installationOf(backup))) return false;
  const countsOf = (db) => db.selectFrom('grantCounts').selectAll().execute();
  const reached = new Map((await countsOf(present)).map(({ series, issued }) => [series, issued]));
  return (await countsOf(backup)).every(({ series, issued }) => reached.get(series) >= issued);
}

async function removeDeleted(present, target) {
  const idsOf = async (db) => (await db.selectFrom('users').select('id').execute()).map(({ id }) => id);
  const living = new Set(await idsOf(present));
  const deleted = (await idsOf(target)).filter((id) => !living.has(id));
  for (const id of deleted) await target.deleteFrom('users').where('id', '=', id).execute();
  return deleted.length;
}

async function copyUsers(present, target) {
  for await (const users of batchesOf(present.withoutPlugins(), { name: 'users', key: ['id'] })) {
    // The count of changes belongs with the records, which are the backup's.
    for (const { last_sequence, ...user } of users) {
      await target
        .insertInto('users')
        .values(user)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(user))
        .execute();
    }
  }
}

/**
 * Gives a working copy of a backup the accounts, passwords, recovery codes and sessions of the database that
 * it will replace. Returns `{deletedCount}`, or null, with nothing changed, if that database cannot tell.
 */
export async function carryAccounts(present, backup) {
  if (!(await grewFrom(present, backup))) return null;
  const tables = (await tablesOf(backup)).filter(({ name }) => CARRIED_WHOLE.includes(name));
  return backup
    .withoutPlugins()
    .transaction()
    .execute(async (target) => {
      const deletedCount = await removeDeleted(present, target);
      await copyUsers(present, target);
      for (const { name } of tables) await target.deleteFrom(name).execute();
      await copyTables({ source: present, target, tables });
      return { deletedCount };
    });
}
