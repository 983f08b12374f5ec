// Reads passports or other papers with the app's own engine and parser, and prints one JSON line for each.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { installDependencies } from './lib/prepare.js';

const USAGE = `Usage: npm run --silent scan -- [--mrz-only] IMAGE...
       npm run --silent scan -- --paper FILE...`;

function readArguments() {
  try {
    const { values, positionals } = parseArgs({
      options: { 'mrz-only': { type: 'boolean' }, paper: { type: 'boolean' } },
      allowPositionals: true,
    });
    if (positionals.length === 0) throw new Error('Name at least one image.');
    if (values.paper && values['mrz-only']) throw new Error('Choose --paper or --mrz-only.');
    return { files: positionals, mrzOnly: values['mrz-only'], isPaper: values.paper };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
}

const { files, mrzOnly, isPaper } = readArguments();
installDependencies();
const scan = isPaper
  ? (await import('./lib/scanPaper.js')).scanPaper
  : (await import('./lib/scanPhoto.js')).scanPhoto;
const nothing = isPaper ? { type: null, corners: null, fields: {} } : { mrz: null, fields: {} };
// npm runs this in the project's root, wherever the command was typed.
const typedIn = process.env.INIT_CWD ?? '.';
for (const file of files) {
  try {
    const result = await scan(resolve(typedIn, file), { mrzOnly });
    const verdicts = Object.entries(result.fields).map(([name, { value, state }]) => [
      name,
      { value, state },
    ]);
    console.log(JSON.stringify({ file, ...result, fields: Object.fromEntries(verdicts) }));
  } catch (error) {
    console.log(JSON.stringify({ file, ...nothing, error: error.message }));
  }
}
