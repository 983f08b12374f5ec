import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { databaseExists, isInUse, isPostgresUrl, withDatabase } from '../db/database.js';
import { loadDataKey } from '../db/dataKey.js';
import { storageFaultOf, unlessStorageFault } from '../db/faults.js';
import { setAsideIfDamaged } from '../db/sqlite.js';
import { OperatorError } from '../errors.js';
import { createGrantCount } from '../services/grantCount.js';
import { createImageStore } from '../services/imageStore.js';
import { createServices } from '../services/index.js';
import { carryAccounts, endAllSessions } from './carryAccounts.js';
import { copyTables, tablesOf } from './copyTables.js';

const LOOSE_OBJECTS = 'loose_objects';

// An installation's loose objects are its own to delete, and no copy's.
const tablesToCopy = async (sqlite) => (await tablesOf(sqlite)).filter(({ name }) => name !== LOOSE_OBJECTS);

async function count(db, table) {
  const { total } = await db.selectFrom(table).select(db.fn.countAll().as('total')).executeTakeFirst();
  return total;
}

const contentsOf = async (db) =>
  `Accounts: ${await count(db, 'users')}, images: ${await count(db, 'images')}.`;

async function withScratchFile(parent, work) {
  const folder = await mkdtemp(join(parent, '.backup-'));
  try {
    return await work(join(folder, 'backup.sqlite'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Writes one SQLite file with everything but the key, the bucket's images included, while servers run. */
export async function backUp({ db, imageStore }, file) {
  if (existsSync(file)) throw new OperatorError(`${file} exists. Name a new file.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  await imageStore.assertUsable();
  // By this mark, a restore tells whether the database that it replaces is later than the backup.
  await createGrantCount(db).next().catch(unlessStorageFault);
  const unread = [];

  async function withItsBytes(row) {
    const sealed = await imageStore.read({ sealed: row.sealed, objectKey: row.object_key });
    if (!sealed) unread.push(row.object_key);
    return sealed ? { ...row, sealed, object_key: null } : [];
  }
  const convert = async (table, rows) =>
    table === 'images' ? (await Promise.all(rows.map(withItsBytes))).flat() : rows;

  const contents = await withScratchFile(dirname(file), async (partial) => {
    const written = await withDatabase(partial, async (backup) => {
      const tables = await tablesToCopy(backup);
      await backup
        .withoutPlugins()
        .transaction()
        .execute((target) => copyTables({ source: db, target, tables, convert }));
      // Without a write-ahead log, the file opens on read-only media too.
      await sql`pragma journal_mode = delete`.execute(backup);
      return contentsOf(backup);
    });
    await rename(partial, file);
    return written;
  });

  // An image may have been deleted since the snapshot. One that is still listed is lost.
  let lost = 0;
  for (const objectKey of unread) {
    if (await db.selectFrom('images').select('id').where('objectKey', '=', objectKey).executeTakeFirst())
      lost += 1;
  }
  if (lost > 0)
    throw new OperatorError(`Wrote ${file}, but without ${lost} images that the bucket lacks. Check S3_URL.`);
  return contents;
}

async function assertStopped(database) {
  if (!(await isInUse(database))) return;
  const name = isPostgresUrl(database) ? 'the database in DATABASE_URL' : database;
  throw new OperatorError(`Nothing was changed: a server is using ${name}. Stop it first.`);
}

/** Replaces the database's content with that of `source`, all or nothing. */
async function replaceContent(db, source, tables) {
  await db
    .withoutPlugins()
    .transaction()
    .execute(async (target) => {
      const inBucket = target.selectFrom('images').select('object_key').where('object_key', 'is not', null);
      await target.insertInto(LOOSE_OBJECTS).columns(['object_key']).expression(inBucket).execute();
      for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute();
      await copyTables({ source, target, tables });
      await target.deleteFrom(LOOSE_OBJECTS).where('object_key', 'in', inBucket).execute();
    });
}

async function assertLoadable(config, source) {
  await assertStopped(config.database);
  await loadDataKey(source, config);
}

function load(config, source, { tables, refusal }) {
  return withDatabase(config.database, async (db) => {
    if (refusal && (await count(db, 'users')) > 0) throw new OperatorError(`Nothing was changed: ${refusal}`);
    await createImageStore({ db, config, now: Date.now }).assertUsable();
    await replaceContent(db, source, await tables(source));
    const services = await createServices({ db, config });
    await services.images.moveToBucket();
    await services.imageStore.sweep();
    return contentsOf(db);
  });
}

/** Makes every device send its data again, and ends the share links, which may have been revoked since. */
export async function markRestored({ sync, shares }) {
  await sync.startNewEpoch();
  await shares.revokeAll();
}

async function copyOfBackup(file, copy) {
  let backup;
  try {
    backup = new Sqlite(file, { readonly: true, fileMustExist: true });
    backup.prepare('select name from kysely_migration').all();
    if (backup.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    await backup.backup(copy);
  } catch (error) {
    throw new OperatorError(`Nothing was changed: ${file} cannot be read as a backup (${error.message}).`);
  } finally {
    backup?.close();
  }
}

async function carryAccountsFrom(database, backup) {
  if (!(await databaseExists(database))) return null;
  try {
    return await withDatabase(database, (present) => carryAccounts(present, backup));
  } catch (error) {
    if (storageFaultOf(error) !== 'storageDamaged') throw error;
    return null;
  }
}

/**
 * Returns `{contents, carried, damagedFile}`: `carried` is null if the replaced database could not tell what
 * has happened to the accounts. The backup is put right in a copy before it is loaded, so a restore that is
 * cut short leaves no ended session or revoked link open.
 */
export function restore(config, file, { mayReplace }) {
  const { database } = config;
  const refusal = !mayReplace && 'the database holds accounts. Add --replace to overwrite them.';
  return withScratchFile(tmpdir(), async (copy) => {
    await copyOfBackup(file, copy);
    return withDatabase(copy, async (source) => {
      await assertLoadable(config, source);
      const carried = await carryAccountsFrom(database, source);
      if (!carried) await endAllSessions(source);
      await markRestored(await createServices({ db: source, config }));
      const damagedFile = mayReplace && !isPostgresUrl(database) ? setAsideIfDamaged(database) : null;
      return {
        contents: await load(config, source, { tables: tablesToCopy, refusal }),
        carried,
        damagedFile,
      };
    });
  });
}

/** Copies the SQLite store in DATA_DIR to PostgreSQL. Sessions and cursors hold, so devices notice nothing. */
export async function copyEmbedded(config) {
  if (!isPostgresUrl(config.database))
    throw new OperatorError('Set DATABASE_URL to the database to copy to.');
  if (!existsSync(config.databaseFile))
    throw new OperatorError(`There is no database at ${config.databaseFile}. Set DATA_DIR.`);
  await assertStopped(config.databaseFile);
  const refusal = 'the database in DATABASE_URL already holds accounts.';
  return withDatabase(config.databaseFile, async (source) => {
    await assertLoadable(config, source);
    return load(config, source, { tables: tablesOf, refusal });
  });
}

/** Serving an empty PostgreSQL would sign every worker out, and the first sign-up would rule the copy out. */
export async function assertNoneLeftBehind(db, { database, databaseFile }) {
  if (!isPostgresUrl(database) || !existsSync(databaseFile) || (await count(db, 'users')) > 0) return;
  if ((await withDatabase(databaseFile, (embedded) => count(embedded, 'users'))) === 0) return;
  throw new OperatorError(
    `${databaseFile} holds accounts, and the database in DATABASE_URL none. Run the admin command copy-embedded, or set another DATA_DIR to start afresh.`,
  );
}
