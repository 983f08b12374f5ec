import { blobReading } from './blobReading.js';
import { withoutBlanking } from './freeSpace.js';
import { createImageRepository, readImageIndex } from './imageRepository.js';
import { OWNED_TABLES } from './migrations.js';
import { NO_CIPHER } from './noCipher.js';

// Each statement takes three trips to SQLite's thread.
const ROWS_A_STATEMENT = 50;

const rowFromColumns = ({ kind, id, stamp, base_stamp: baseStamp, lineage, state }, body) => ({
  kind,
  id,
  body,
  stamp,
  baseStamp,
  lineage: JSON.parse(lineage),
  state,
});

/**
 * All that one account keeps on this phone. A row is `{kind, id, body, stamp, baseStamp, lineage, state}`,
 * with a null body once deleted.
 */
export function createAccountRepository(database, owner, { blobs = blobReading, cipher = NO_CIPHER } = {}) {
  // The one place where the owner is enforced: it is bound as the first parameter of every statement.
  const asOwner = (work) =>
    database.transaction((sql) =>
      work({
        all: (statement, ...values) => sql.getAllAsync(statement, [owner, ...values]),
        run: (statement, ...values) => sql.runAsync(statement, [owner, ...values]),
        withoutBlanking: (deletion) => withoutBlanking(sql, deletion),
      }),
    );

  const images = createImageRepository({ asOwner, shrink: database.shrink, cipher, blobs });
  const encrypt = (value) => cipher.encryptText(JSON.stringify(value));
  const columnsOf = async ({ kind, id, body, stamp, baseStamp, lineage, state }) => [
    kind,
    id,
    body && (await encrypt(body)),
    stamp,
    baseStamp,
    lineage ? JSON.stringify(lineage) : null,
    state,
  ];
  const decryptColumn = async (rows, column) =>
    (await cipher.decryptTexts(rows.map((row) => row[column]))).map((text) => JSON.parse(text));

  return {
    images,

    load: () =>
      asOwner(async ({ all }) => {
        const [rows, values, [progress], imageIndex] = await Promise.all([
          all('SELECT * FROM records WHERE owner = ?'),
          all('SELECT key, value FROM local_values WHERE owner = ?'),
          all('SELECT value FROM sync_progress WHERE owner = ?'),
          readImageIndex({ all }),
        ]);
        const bodies = await decryptColumn(rows, 'body');
        const contents = await decryptColumn(values, 'value');
        return {
          rows: rows.map((row, index) => rowFromColumns(row, bodies[index])),
          localValues: Object.fromEntries(values.map(({ key }, index) => [key, contents[index]])),
          progress: progress ? JSON.parse(progress.value) : null,
          imageIndex,
        };
      }),

    /** Rows and the pull cursor move together, so a crash can't skip a page. */
    saveRows: (rows, progress) =>
      asOwner(async ({ run }) => {
        for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
          const batch = await Promise.all(rows.slice(start, start + ROWS_A_STATEMENT).map(columnsOf));
          await run(
            `INSERT OR REPLACE INTO records (owner, kind, id, body, stamp, base_stamp, lineage, state)
             SELECT ?, * FROM (VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?)').join()})`,
            ...batch.flat(),
          );
        }
        if (progress) {
          await run(
            'INSERT OR REPLACE INTO sync_progress (owner, value) VALUES (?, ?)',
            JSON.stringify(progress),
          );
        }
      }),

    saveLocalValue: (key, value) =>
      asOwner(async ({ run }) =>
        value === undefined
          ? run('DELETE FROM local_values WHERE owner = ? AND key = ?', key)
          : run(
              'INSERT OR REPLACE INTO local_values (owner, key, value) VALUES (?, ?, ?)',
              key,
              await encrypt(value),
            ),
      ),

    /** The images go first, which on a full phone makes room for the rest. */
    async wipe() {
      await images.removeAll((await images.loadIndex()).keys());
      await asOwner(async ({ run }) => {
        for (const table of OWNED_TABLES) await run(`DELETE FROM ${table} WHERE owner = ?`);
      });
      await database.shrink();
    },
  };
}
