// Prints what the app concludes from an export, for support and bug reports.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { dayAt, isDay } from '../domain/calendar/index.js';
import { installDependencies } from './lib/prepare.js';

const USAGE = 'Usage: npm run --silent situation -- [--today YYYY-MM-DD] FILE';

function readArguments() {
  try {
    const { values, positionals } = parseArgs({
      options: { today: { type: 'string' } },
      allowPositionals: true,
    });
    const { today = dayAt(Date.now(), -new Date().getTimezoneOffset()) } = values;
    if (positionals.length !== 1) throw new Error("Name one file: an export's ZIP or its data.json.");
    if (!isDay(today)) throw new Error(`--today must be a real day, as YYYY-MM-DD, not "${today}".`);
    return { file: positionals[0], today };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
}

const { file, today } = readArguments();
installDependencies();
const { situationOfExport } = await import('./lib/situationOfExport.js');
try {
  // npm runs this in the project's root, wherever the command was typed.
  console.log(
    JSON.stringify(await situationOfExport(resolve(process.env.INIT_CWD ?? '.', file), today), null, 2),
  );
} catch (error) {
  console.error(`${file}: ${error.message}`);
  process.exitCode = 1;
}
