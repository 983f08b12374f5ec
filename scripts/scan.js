// Reads passport photos with the app's own engine and parser, and prints one JSON line for each.
// Usage: npm run --silent scan -- [--mrz-only] IMAGE...
import { parseArgs } from 'node:util';
import { scanPhoto } from './lib/scanPhoto.js';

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
for (const file of files) {
  try {
    const { mrz, mrzMs, fields, problem } = await scanPhoto(file, { mrzOnly });
    const verdicts = Object.entries(fields).map(([name, { value, state }]) => [name, { value, state }]);
    console.log(JSON.stringify({ file, mrz, mrzMs, fields: Object.fromEntries(verdicts), problem }));
  } catch (error) {
    console.log(JSON.stringify({ file, mrz: null, fields: {}, error: error.message }));
  }
}
