import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { chmodSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { serverUser } from '../../../scripts/lib/postgres.js';
import { temporaryFolder } from './storage.js';

const PGBOUNCER = '/usr/sbin/pgbouncer';

export const hasPgBouncer = existsSync(PGBOUNCER);

/** On a private socket, with its defaults but for the pool's mode. Returns the database's address through it. */
export async function startPgBouncer(t, databaseUrl, mode) {
  const [folder, url] = [temporaryFolder(t), new URL(databaseUrl)];
  chmodSync(folder, 0o777);
  writeFileSync(join(folder, 'users.txt'), '"postgres" ""\n');
  const settings = [
    '[databases]',
    `* = host=${url.searchParams.get('host')}`,
    '[pgbouncer]',
    `unix_socket_dir = ${folder}`,
    'auth_type = trust',
    'auth_file = users.txt',
    `pool_mode = ${mode}`,
  ];
  writeFileSync(join(folder, 'pgbouncer.ini'), settings.join('\n'));
  const child = spawn(PGBOUNCER, ['pgbouncer.ini'], { ...serverUser(), cwd: folder });
  t.after(() => child.kill());
  let output = '';
  child.stderr.on('data', (text) => (output += text));
  while (!output.includes('process up')) {
    assert.equal(child.exitCode, null, output);
    await setTimeout(20);
  }
  url.searchParams.set('host', folder);
  return Object.assign(url, { port: 6432 }).href;
}
