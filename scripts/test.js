import { filesUnder, installDependencies } from './lib/prepare.js';
import { run } from './lib/run.js';

installDependencies();
run('eslint', ['.', '--max-warnings', '0']);
run('prettier', ['--check', '.']);
const nodeTests = ['domain', 'backend', 'modules', 'tests']
  .flatMap(filesUnder)
  .filter((file) => file.endsWith('.test.js') && !file.startsWith('tests/browser/'));
run('node', ['--test', '--test-reporter=spec', ...nodeTests]);
run('node', ['scripts/test-postgres.js']);
run('jest', []);
