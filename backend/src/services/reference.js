import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { ValidationError } from 'yup';
import { withLaterAdditions } from '../../../domain/reference/editions.js';
import { defaultReference } from '../../../domain/reference/index.js';
import { referenceSchema } from '../../../domain/reference/schema.js';
import { OperatorError } from '../errors.js';

// Devices tell tables apart by version alone, so the operator's must never meet a release's number.
const FIRST_OPERATOR_VERSION = 1001;

function assertValid(tables) {
  try {
    referenceSchema.validateSync(tables, { strict: true, abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new OperatorError(['Nothing was changed:', ...error.errors].join('\n  '));
  }
}

/** The rule tables in force: the operator's latest edition, or else the bundled ones. */
export function createReference({ db, now, bundled = defaultReference }) {
  // Read on every use, since the operator's command runs in another process.
  const latest = () => db.selectFrom('referenceEditions').orderBy('version', 'desc').limit(1);

  /** An SQL expression, so that another query can carry it. */
  const versionInForce = sql`coalesce(${latest().select(sql`case when tables is not null then version end`.as('edited'))}, ${sql.lit(bundled.version)})`;

  async function edition() {
    const row = await latest()
      .select((query) => ['bundledVersion', query('tables', 'is not', null).as('isEdited')])
      .executeTakeFirst();
    return row?.isEdited ? row : null;
  }

  async function tables() {
    const row = await latest().selectAll().executeTakeFirst();
    return row?.tables ? { version: row.version, ...withLaterAdditions(JSON.parse(row.tables)) } : bundled;
  }

  async function addEdition(json) {
    const last = await latest().select('version').executeTakeFirst();
    const version = last ? last.version + 1 : FIRST_OPERATOR_VERSION;
    await db
      .insertInto('referenceEditions')
      .values({
        version,
        tables: json,
        bundledVersion: bundled.version,
        createdAt: new Date(now()).toISOString(),
      })
      .execute();
  }

  /** Puts the operator's tables in force under a new version. False when they are in force already. */
  async function publish(given) {
    const edited = withLaterAdditions(given);
    assertValid(edited);
    const current = await tables();
    if (isDeepStrictEqual({ ...edited, version: current.version }, current)) return false;
    await addEdition(JSON.stringify({ ...edited, version: undefined }));
    return true;
  }

  return {
    tables,
    publish,
    reset: () => addEdition(null),
    versionInForce,
    version: async () => (await db.selectNoFrom(versionInForce.as('version')).executeTakeFirst()).version,
    hidesNewerBundle: async () => (await edition())?.bundledVersion < bundled.version,
  };
}
