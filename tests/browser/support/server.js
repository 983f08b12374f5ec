import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT } from '../../../scripts/lib/run.js';

/** The real server, as its own process. */
export async function startServer({ dataDir, demo, port = 0, env }) {
  const child = spawn(process.execPath, [join(ROOT, 'backend/src/main.js'), ...(demo ? ['--demo'] : [])], {
    env: { WEB_DIR: join(ROOT, 'dist'), ...process.env, ...env, PORT: port, DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const [address] = String(text).match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server ended before it listened.')));
  });
  const stop = () => {
    child.kill('SIGKILL');
    return exited;
  };
  return { url, stop };
}
