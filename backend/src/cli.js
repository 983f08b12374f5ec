import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { backUp, copyEmbedded, markRestored, restore } from './admin/backup.js';
import { endAllSessions } from './admin/carryAccounts.js';
import { readConfig } from './config.js';
import { databaseExists, isPostgresUrl, withDatabase } from './db/database.js';
import { OperatorError, runProgram } from './errors.js';
import { createServices } from './services/index.js';

const USAGE = `Usage: work-permit-assistant admin COMMAND (in a checkout: npm run admin -- COMMAND)
  reference export FILE   write the reference tables in force to a new file
  reference import FILE   check FILE and put it in force
  reference reset         go back to the tables that came with this release
  backup FILE             write all data to a new file, while the server runs; the key is not in it
  restore FILE            load a backup, with the server stopped; --replace overwrites present data
  copy-embedded           copy the SQLite store in DATA_DIR to DATABASE_URL, with the server stopped
  mark-restored           after restoring by other means, end all sessions and links, and have devices resend
The settings must be the same as the server's.`;

const SESSIONS_ENDED =
  'Every worker must sign in again. Passwords, recovery codes and deleted accounts are back as in the backup: see docs/server/operating.md.';
const LATER_PAYMENTS =
  'Payments made after the backup come back only from a phone that saw them paid. Compare with your payment gateway: see docs/server/operating.md.';

// npm runs scripts from the project's root, and notes here where the operator was.
const operatorPath = (file) => resolve(process.env.INIT_CWD ?? '.', file);

async function readJson(file) {
  const bytes = await readFile(file);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new OperatorError(`Nothing was changed: ${file} is not JSON in UTF-8. ${error.message}`);
  }
}

const COMMANDS = {
  async 'reference export FILE'({ reference }, file) {
    if (existsSync(file))
      throw new OperatorError(`${file} exists. Name a new file, so that no edit is lost.`);
    const tables = await reference.tables();
    await writeFile(file, `${JSON.stringify(tables, null, 2)}\n`);
    return `Wrote version ${tables.version} to ${file}.`;
  },

  async 'reference import FILE'({ reference }, file) {
    const isNew = await reference.publish(await readJson(file));
    const version = await reference.version();
    return isNew
      ? `Version ${version} is in force. Devices fetch it at their next sync.`
      : `The file is the same as version ${version}, which stays in force.`;
  },

  async 'reference reset'({ reference }) {
    await reference.reset();
    return `The bundled tables, version ${await reference.version()}, are in force.`;
  },

  async 'backup FILE'(services, file) {
    return `Wrote ${file}. ${await backUp(services, file)}
It cannot be restored without the key, DATA_KEY or DATA_DIR/data.key. Keep a copy of that somewhere else.`;
  },

  async 'mark-restored'(services) {
    await endAllSessions(services.db);
    await markRestored(services);
    return `Every device will send its records again at its next sync.\n${SESSIONS_ENDED}\n${LATER_PAYMENTS}`;
  },
};

// These may find no database yet, or one under another key.
const LOADING_COMMANDS = {
  async 'restore FILE'(config, file, { replace }) {
    const { contents, carried, damagedFile } = await restore(config, file, { mayReplace: replace });
    const lines = [
      `Restored. ${contents} Devices will send their later edits again.`,
      carried
        ? `Accounts, passwords, recovery codes and sessions stay as they were. Left out as deleted since the backup: ${carried.deletedCount}.`
        : SESSIONS_ENDED,
      damagedFile && `The damaged database is now ${damagedFile}. Delete it once all is well.`,
      LATER_PAYMENTS,
    ];
    return lines.filter(Boolean).join('\n');
  },

  async 'copy-embedded'(config) {
    return `Copied. ${await copyEmbedded(config)} Start the servers with these settings, then delete ${config.databaseFile}.`;
  },
};

async function withServices(config, work) {
  // A mistyped setting would otherwise back up, or change, a database that no server reads.
  if (!(await databaseExists(config.database))) {
    throw new OperatorError(
      isPostgresUrl(config.database)
        ? 'No server has used the database in DATABASE_URL. Start the server once, or correct the setting.'
        : `There is no database at ${config.database}. Start the server once, or set DATA_DIR.`,
    );
  }
  return withDatabase(config.database, async (db) => work({ db, ...(await createServices({ db, config })) }));
}

await runProgram(async () => {
  const options = { help: { type: 'boolean', short: 'h' }, replace: { type: 'boolean' } };
  const { values, positionals: words } = parseArgs({ options, allowPositionals: true });
  if (values.help || words[0] === 'help') return console.log(USAGE);
  const name = [words.join(' '), [...words.slice(0, -1), 'FILE'].join(' ')].find((candidate) =>
    Object.hasOwn({ ...COMMANDS, ...LOADING_COMMANDS }, candidate),
  );
  if (!name) throw new OperatorError(USAGE);

  const [config, file] = [readConfig(process.env), operatorPath(words.at(-1))];
  console.log(
    name in LOADING_COMMANDS
      ? await LOADING_COMMANDS[name](config, file, values)
      : await withServices(config, (services) => COMMANDS[name](services, file)),
  );
});
