#!/usr/bin/env node
// The installed package's command. Its data stays in the user's home, whatever folder it is started from.
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const dataHome = process.env.XDG_DATA_HOME || join(homedir(), '.local/share');
process.env.DATA_DIR ||= join(dataHome, 'work-permit-assistant');
process.env.WEB_DIR ||= fileURLToPath(new URL('../dist', import.meta.url));

const USAGE = `Usage: work-permit-assistant [--demo]      serve the app and its API
       work-permit-assistant admin --help  backups and reference tables
PORT sets the port (3000), and DATA_DIR the folder for data (${process.env.DATA_DIR}).`;

const [first] = process.argv.slice(2);
if (['help', '--help', '-h'].includes(first)) {
  console.log(USAGE);
} else if (first === 'admin') {
  process.argv.splice(2, 1);
  await import('../backend/src/cli.js');
} else {
  await import('../backend/src/main.js');
}
