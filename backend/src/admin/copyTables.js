import { sql } from 'kysely';
import { isSqlite } from '../db/database.js';

// Counters and due times are made anew wherever the data goes.
const LEFT_BEHIND = /^(sqlite_|kysely_|attempts$|jobs$)/;
const rowsAtOnce = (table) => (table === 'images' ? 8 : 200);

/** Every table with its primary key, read from an SQLite database in the order that puts owners first. */
export async function tablesOf(sqlite) {
  const { rows } = await sql`select name from sqlite_schema where type = 'table' order by rowid`.execute(
    sqlite,
  );
  const tables = [];
  for (const { name } of rows.filter((row) => !LEFT_BEHIND.test(row.name))) {
    const key = await sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`.execute(
      sqlite,
    );
    tables.push({ name, key: key.rows.map((column) => column.name) });
  }
  return tables;
}

export async function* batchesOf(db, { name, key }) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = db.selectFrom(name).selectAll().orderBy(columns).limit(rowsAtOnce(name));
  for (let rows = await first.execute(); rows.length > 0;) {
    yield rows;
    const last = sql.join(key.map((column) => rows.at(-1)[column]));
    rows = await first.where(sql`(${columns}) > (${last})`).execute();
  }
}

/**
 * Copies `tables` as they stand at one moment into the transaction `target`, whose columns keep their SQL
 * names. `convert(table, rows)` gives the rows to write.
 */
export function copyTables({ source, target, tables, convert = (_, rows) => rows }) {
  const reading = source.withoutPlugins().transaction().setAccessMode('read only');
  const snapshot = isSqlite(source) ? reading : reading.setIsolationLevel('repeatable read');
  return snapshot.execute(async (transaction) => {
    for (const table of tables) {
      for await (const batch of batchesOf(transaction, table)) {
        const rows = await convert(table.name, batch);
        if (rows.length > 0) await target.insertInto(table.name).values(rows).execute();
      }
    }
  });
}
