// Reads passport photos with the app's own engine and parser, and prints one JSON line for each.
// Usage: npm run --silent scan -- [--mrz-only] IMAGE...
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { installDependencies } from './lib/prepare.js';

const USAGE = 'Usage: npm run --silent scan -- [--mrz-only] IMAGE...';

function readArguments() {
  try {
    const { values, positionals } = parseArgs({
      options: { 'mrz-only': { type: 'boolean' } },
      allowPositionals: true,
    });
    if (positionals.length === 0) throw new Error('Name at least one image.');
    return { files: positionals, mrzOnly: values['mrz-only'] };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
}

const { files, mrzOnly } = readArguments();
installDependencies();
const { scanPhoto } = await import('./lib/scanPhoto.js');
// npm runs this in the project's root, wherever the command was typed.
const typedIn = process.env.INIT_CWD ?? '.';
for (const file of files) {
  try {
    const { mrz, mrzMs, fields, problem } = await scanPhoto(resolve(typedIn, file), { mrzOnly });
    const verdicts = Object.entries(fields).map(([name, { value, state }]) => [name, { value, state }]);
    console.log(JSON.stringify({ file, mrz, mrzMs, fields: Object.fromEntries(verdicts), problem }));
  } catch (error) {
    console.log(JSON.stringify({ file, mrz: null, fields: {}, error: error.message }));
  }
}
