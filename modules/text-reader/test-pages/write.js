import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { FIRST_SEEDS, generateNonPassport, generatePage } from './index.js';

const USAGE = `Usage: npm run test-pages -- FOLDER [--seed N] [--count N] [--no-zone]
  [--country UZB|TJK|KGZ|IND] [--kind passport|idCard] [--quality flat|fair|poor]
  [--flaw blurred|dark|glare|cutOff] [--blur SIGMA] [--rotation DEGREES] [--width PIXELS]`;
const NUMBERS = ['seed', 'count', 'blur', 'rotation', 'width'];
const WORDS = ['country', 'kind', 'quality', 'flaw'];

function readArguments() {
  const valued = Object.fromEntries([...NUMBERS, ...WORDS].map((name) => [name, { type: 'string' }]));
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...valued, 'no-zone': { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error('Name one folder to write to');
  for (const name of NUMBERS.filter((option) => option in values)) {
    values[name] = Number(values[name]);
    if (!Number.isFinite(values[name])) throw new Error(`${name} must be a number`);
  }
  return { folder: positionals[0], ...values };
}

async function writePages({
  folder,
  seed: first = FIRST_SEEDS.reporting,
  count = 1,
  'no-zone': noZone,
  ...options
}) {
  await mkdir(folder, { recursive: true });
  for (let seed = first; seed < first + count; seed += 1) {
    const { jpeg, truth } = await (noZone ? generateNonPassport : generatePage)({ ...options, seed });
    const base = join(folder, `page-${seed}`);
    await writeFile(`${base}.jpg`, jpeg);
    await writeFile(`${base}.json`, `${JSON.stringify(truth, null, 2)}\n`);
    console.log(`${base}.jpg`);
  }
}

try {
  await writePages(readArguments());
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
