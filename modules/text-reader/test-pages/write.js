import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { FIRST_SEEDS, generateNonPassport, generatePage } from './index.js';
import { generatePaper } from './papers/index.js';

const USAGE = `Usage: npm run test-pages -- FOLDER [--seed N] [--count N] [--no-zone] [--papers] [--layout NAME]
  [--country UZB|TJK|KGZ|IND] [--kind passport|idCard] [--quality flat|fair|poor]
  [--flaw blurred|dark|glare|cutOff] [--blur SIGMA] [--rotation DEGREES] [--width PIXELS]`;
const NUMBERS = ['seed', 'count', 'blur', 'rotation', 'width'];
const WORDS = ['country', 'kind', 'quality', 'flaw', 'layout'];

function readArguments() {
  const valued = Object.fromEntries([...NUMBERS, ...WORDS].map((name) => [name, { type: 'string' }]));
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...valued, 'no-zone': { type: 'boolean' }, papers: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error('Name one folder to write to');
  for (const name of NUMBERS.filter((option) => option in values)) {
    values[name] = Number(values[name]);
    if (!Number.isFinite(values[name])) throw new Error(`${name} must be a number`);
  }
  return { folder: positionals[0], ...values };
}

async function generate({ papers, 'no-zone': noZone, ...options }) {
  if (papers || options.layout) return generatePaper(options);
  const { jpeg, truth } = await (noZone ? generateNonPassport : generatePage)(options);
  return { name: `page-${options.seed}.jpg`, buffer: jpeg, truth };
}

async function writePages({ folder, seed: first = FIRST_SEEDS.reporting, count = 1, ...options }) {
  await mkdir(folder, { recursive: true });
  for (let seed = first; seed < first + count; seed += 1) {
    const { name, buffer, truth } = await generate({ ...options, seed });
    const file = join(folder, name);
    await writeFile(file, buffer);
    await writeFile(file.replace(/\w+$/, 'json'), `${JSON.stringify(truth, null, 2)}\n`);
    console.log(file);
  }
}

try {
  await writePages(readArguments());
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
