// Runs the backend's tests, or the files named, on a PostgreSQL of their own.
import { findPostgres, startPostgres } from './lib/postgres.js';
import { filesUnder } from './lib/prepare.js';
import { run } from './lib/run.js';

const named = process.argv.slice(2);
const files = named.length > 0 ? named : filesUnder('backend').filter((file) => file.endsWith('.test.js'));
const bin = findPostgres();

if (bin) {
  console.log('The backend’s tests on PostgreSQL:');
  run('node', ['--test', '--test-reporter=spec', ...files], { TEST_DATABASE_URL: await startPostgres(bin) });
} else {
  console.log('Skipped the tests on PostgreSQL: Debian’s postgresql package is not installed.');
}
