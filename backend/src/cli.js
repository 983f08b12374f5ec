import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { OperatorError, runProgram } from './errors.js';
import { createServices } from './services/index.js';

const USAGE = `Usage: npm run admin -- COMMAND
  reference export FILE   write the reference tables in force to a new file
  reference import FILE   check FILE and put it in force
  reference reset         go back to the tables that came with this release
  mark-restored           after restoring a backup, make every device send its records again
DATA_DIR must be the same as the server's.`;

// npm runs scripts from the project's root, and notes here where the operator was.
const operatorPath = (file) => resolve(process.env.INIT_CWD ?? '.', file);

/** Windows editors save with a byte order mark, and PowerShell redirects as UTF-16. */
async function readJson(file) {
  const bytes = await readFile(file);
  const encoding = bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8';
  try {
    return JSON.parse(new TextDecoder(encoding, { fatal: true }).decode(bytes));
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

  async 'mark-restored'({ sync, shares }) {
    await shares.revokeAll();
    await sync.startNewEpoch();
    return 'Every device will send its records again at its next sync.';
  },
};

await runProgram(async () => {
  const words = process.argv.slice(2);
  if (['help', '--help', '-h'].includes(words[0])) return console.log(USAGE);
  const name = words.map((word, index) => (index === 2 ? 'FILE' : word)).join(' ');
  if (!Object.hasOwn(COMMANDS, name)) throw new OperatorError(USAGE);

  const config = readConfig(process.env);
  // A mistyped DATA_DIR would otherwise take the change into a database that no server reads.
  if (!existsSync(config.databaseFile)) {
    throw new OperatorError(
      `There is no database at ${config.databaseFile}. Start the server once, or set DATA_DIR.`,
    );
  }
  const db = await openDatabase(config.databaseFile);
  try {
    console.log(
      await COMMANDS[name](await createServices({ db, config }), words[2] && operatorPath(words[2])),
    );
  } finally {
    await db.destroy();
  }
});
