import { filesUnder, installDependencies } from './lib/prepare.js';
import { run } from './lib/run.js';

installDependencies();
run('eslint', ['.', '--max-warnings', '0']);
run('prettier', ['--check', '.']);
const nodeTests = ['domain', 'backend', 'tests/exam', 'tests/sync']
  .flatMap(filesUnder)
  .filter((file) => file.endsWith('.test.js'));
run('node', ['--test', '--test-reporter=spec', ...nodeTests]);
run('jest', []);
