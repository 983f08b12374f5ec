import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT } from '../../../scripts/lib/run.js';

// A developer's own settings must not lead a test to their data.
const NO_SETTINGS = Object.fromEntries(
  Object.keys(process.env)
    .filter((name) => /^(DATABASE_URL|DATA_KEY|S3_|TLS_|HOST$)/.test(name))
    .map((name) => [name, '']),
);

/** The real server, as its own process. */
export async function startServer({
  dataDir,
  demo,
  port = 0,
  env,
  program = join(ROOT, 'backend/src/main.js'),
}) {
  const child = spawn(process.execPath, [program, ...(demo ? ['--demo'] : [])], {
    env: {
      WEB_DIR: join(ROOT, 'dist'),
      ...process.env,
      ...NO_SETTINGS,
      ...env,
      PORT: port,
      DATA_DIR: dataDir,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const [address] = String(text).match(/https?:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server ended before it listened.')));
  });
  function signal(name) {
    child.kill(name);
    return exited;
  }
  return { url, pid: child.pid, signal, stop: () => signal('SIGKILL') };
}
