import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

// Set by scripts/test-postgres.js, which runs every backend test a second time.
const SERVER_URL = process.env.TEST_DATABASE_URL;

export const ON_POSTGRES = { skip: !SERVER_URL && 'runs on PostgreSQL' };

export function temporaryFolder(test) {
  const folder = mkdtempSync(join(tmpdir(), 'backend-'));
  test.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function onServer(statement) {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of an empty PostgreSQL database in the PostgreSQL run, and otherwise null. */
export async function temporaryDatabase(test) {
  if (!SERVER_URL) return null;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  test.after(() => onServer(`drop database ${name} with (force)`));
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

/** Settings for empty storage that several servers and commands can share, on this run's database. */
export async function temporaryStorage(test) {
  const [DATA_DIR, DATABASE_URL] = [temporaryFolder(test), await temporaryDatabase(test)];
  return DATABASE_URL ? { DATA_DIR, DATABASE_URL, DATA_KEY: randomBytes(32).toString('hex') } : { DATA_DIR };
}
