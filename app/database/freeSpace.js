const INCREMENTAL = 2;
// Rebuilding happens in memory.
const MAX_REBUILT_BYTES = 64 * 1024 * 1024;
const FIRST_STEP_PAGES = 4;
const LONGEST_STEP_PAGES = 1024;
// Moving a page journals it, the page that it replaces, and some pointers.
const JOURNAL_PAGES_EACH = 3;

async function pragma(connection, name) {
  const [row] = await connection.getAllAsync(`PRAGMA ${name}`, []);
  return Number(Object.values(row)[0]);
}

export const canShrink = async (connection) => (await pragma(connection, 'auto_vacuum')) === INCREMENTAL;

/** Lets the file shrink. One made by 0.2.0 must be rebuilt for that, which waits for a launch with enough room. */
export async function allowShrinking(connection) {
  await connection.execAsync('PRAGMA auto_vacuum = INCREMENTAL');
  const usedPages = (await pragma(connection, 'page_count')) - (await pragma(connection, 'freelist_count'));
  if (usedPages * (await pragma(connection, 'page_size')) <= MAX_REBUILT_BYTES)
    await connection.execAsync('VACUUM').catch(() => {});
}

/** Blanking a deleted image first copies all of it to the journal. `shrink` erases it too, and needs no room. */
export async function withoutBlanking(connection, work) {
  if (await canShrink(connection)) await connection.execAsync('PRAGMA secure_delete = FAST');
  return work().finally(() => connection.execAsync('PRAGMA secure_delete = ON'));
}

/** Gives the free pages back to the phone, in steps that each need no more room than the ones before have freed. */
export async function shrink(connection) {
  if (!(await canShrink(connection))) return;
  const freePages = await pragma(connection, 'freelist_count');
  for (let freed = 0; freed < freePages;) {
    const step = Math.min(FIRST_STEP_PAGES + Math.floor(freed / JOURNAL_PAGES_EACH), LONGEST_STEP_PAGES);
    await connection.execAsync(`PRAGMA incremental_vacuum(${step})`);
    freed += step;
  }
}
