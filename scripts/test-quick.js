// For daily work: lint and format of what is not committed, the rules' tests, and the stored data's.
import { execFileSync } from 'node:child_process';
import { filesUnder, installDependencies } from './lib/prepare.js';
import { ROOT, run } from './lib/run.js';

const QUICK_FOLDERS = ['domain', 'tests/backup', 'tests/stored-data'];

const listedBy = (...args) =>
  execFileSync('git', [...args, '-z'], { cwd: ROOT, encoding: 'utf8' })
    .split('\0')
    .filter(Boolean);

installDependencies();
const changed = [
  ...listedBy('diff', '--name-only', '--diff-filter=d', 'HEAD'),
  ...listedBy('ls-files', '--others', '--exclude-standard'),
];
if (changed.length > 0) {
  run('eslint', ['--max-warnings', '0', '--no-warn-ignored', ...changed]);
  run('prettier', ['--check', '--ignore-unknown', ...changed]);
}
const tests = QUICK_FOLDERS.flatMap(filesUnder).filter((file) => file.endsWith('.test.js'));
run('node', ['--test', '--test-reporter=spec', ...tests]);
