import pLimit from 'p-limit';
import { codedError } from '../utils/codedError.js';
import { allowShrinking, canShrink, shrink } from './freeSpace.js';
import { MIGRATIONS } from './migrations.js';

// expo-sqlite passes on only SQLite's words. A browser over its quota gives the second.
const DISK_FULL = /disk is full|disk I\/O error/;

/**
 * Migrates an expo-sqlite connection and puts it behind one queue, because two overlapping
 * transactions on a connection both reject and can still commit a row.
 */
export async function createDatabase(connection, migrations = MIGRATIONS) {
  const enqueue = pLimit(1);

  const transaction = (work) =>
    enqueue(async () => {
      await connection.execAsync('BEGIN');
      try {
        const result = await work(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // After some failures (a full disk) SQLite has rolled back already; the first error is the news.
        await connection.execAsync('ROLLBACK').catch(() => {});
        throw DISK_FULL.test(error.message) ? codedError('storageFull', { cause: error }) : error;
      }
    });

  // Asked together, since in a browser each step of each statement is a trip to the store's worker.
  const [[{ user_version: applied }], isShrinkable] = await Promise.all([
    connection.getAllAsync('PRAGMA user_version', []),
    canShrink(connection),
    // Without this, a wiped passport number would stay readable in the file's free pages.
    connection.execAsync('PRAGMA secure_delete = ON'),
  ]);
  if (applied > migrations.length) throw codedError('storeTooNew');
  if (!isShrinkable) await allowShrinking(connection);
  for (let number = applied + 1; number <= migrations.length; number += 1) {
    await transaction(async (sql) => {
      await sql.execAsync(migrations[number - 1]);
      await sql.execAsync(`PRAGMA user_version = ${number}`);
    });
  }

  // What was deleted stays deleted if this fails, and the next call frees its pages too.
  return { transaction, shrink: () => enqueue(() => shrink(connection)).catch(() => {}) };
}
