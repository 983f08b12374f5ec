import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const SETTINGS = ['listen_addresses=', 'fsync=off', 'max_connections=300'];

/** The folder of Debian's newest PostgreSQL server, if one is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
  return versions
    .map((version) => join(DEBIAN_FOLDER, version, 'bin'))
    .find((bin) => existsSync(join(bin, 'initdb')));
}

// PostgreSQL refuses to run as root.
export function serverUser() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

/** A throwaway server on a private socket, which ends with this process. Returns its address. */
export async function startPostgres(bin) {
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const [data, user] = [join(folder, 'data'), serverUser()];
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, stdio: 'ignore' };
  process
    .on('SIGINT', () => process.exit(130))
    .on('exit', () => {
      spawnSync(join(bin, 'pg_ctl'), ['stop', '-D', data, '-m', 'immediate'], options);
      rmSync(folder, { recursive: true, force: true });
    });

  const setUp = ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(bin, 'initdb'), setUp, { ...options, stdio: 'pipe' });
  const settings = SETTINGS.flatMap((setting) => ['-c', setting]);
  const server = spawn(join(bin, 'postgres'), ['-D', data, '-k', folder, '-p', '5432', ...settings], options);
  server.unref();
  while (spawnSync(join(bin, 'pg_isready'), ['-h', folder, '-p', '5432']).status !== 0) {
    if (server.exitCode !== null) throw new Error('PostgreSQL did not start.');
    await setTimeout(100);
  }
  return `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`;
}
