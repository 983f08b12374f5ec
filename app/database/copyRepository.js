import { createAccountRepository } from './accountRepository.js';
import { NO_CIPHER } from './noCipher.js';

const save = (sql, copy) =>
  sql.runAsync('INSERT OR REPLACE INTO account_copies (owner, value) VALUES (?, ?)', [
    copy.owner,
    JSON.stringify(copy),
  ]);

async function rewrite(from, to) {
  const { rows, localValues } = await from.load();
  await to.saveRows(rows);
  for (const [key, value] of Object.entries(localValues)) await to.saveLocalValue(key, value);
  for (const [id, sentEpoch] of await from.images.loadIndex()) {
    const [thumbnail, bytes] = [await from.images.thumbnail(id), await from.images.bytes(id)];
    await to.images.save({ id, sentEpoch, thumbnail, bytes });
  }
}

/** The list of accounts that have a copy on this phone. */
export function createCopyRepository(database, blobs) {
  return {
    async load() {
      const rows = await database.transaction((sql) =>
        sql.getAllAsync('SELECT value FROM account_copies', []),
      );
      return rows.map(({ value }) => JSON.parse(value));
    },

    save: (copy) => database.transaction((sql) => save(sql, copy)),

    /** Lists a copy and encrypts whatever 0.2.0 stored for its owner, both or neither. */
    async add(copy, cipher) {
      await database.transaction(async (sql) => {
        await save(sql, copy);
        if (cipher === NO_CIPHER) return;
        const under = (its) =>
          createAccountRepository({ transaction: (work) => work(sql) }, copy.owner, { blobs, cipher: its });
        await rewrite(under(NO_CIPHER), under(cipher));
      });
      await database.shrink();
    },

    wipe: (owner) => createAccountRepository(database, owner).wipe(),
  };
}
