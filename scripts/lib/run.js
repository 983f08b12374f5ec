import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program from the project's root, and exits with it if it fails. */
export function run(program, args, env = {}, output = process.stdout) {
  const PATH = join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH;
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: ['inherit', output, 'inherit'],
    shell: process.platform === 'win32',
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
