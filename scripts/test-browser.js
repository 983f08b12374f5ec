import { basename } from 'node:path';
import { buildWeb, filesUnder, installDependencies } from './lib/prepare.js';
import { run } from './lib/run.js';

const [name = ''] = process.argv.slice(2);
// The spec's checks stand in their features' suites, in top-level tests whose names start with "acceptance".
const [prefix, filter] = name === 'acceptance' ? ['', ['--test-name-pattern=^acceptance']] : [name, []];
const suites = filesUnder('tests/browser').filter(
  (file) => file.endsWith('.test.js') && basename(file).startsWith(prefix),
);
if (suites.length === 0) {
  console.error(`No suite in tests/browser starts with "${name}".`);
  process.exit(1);
}

installDependencies();
run('node', ['--test', '--test-reporter=spec', '--test-concurrency=2', ...filter, ...suites], {
  WEB_DIR: buildWeb(),
});
