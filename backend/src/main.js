import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { assertNoneLeftBehind } from './admin/backup.js';
import { createApp } from './app.js';
import { assertSafeToListen, assertWebAppIsThere, knowsOwnAddress, readConfig } from './config.js';
import { isPostgresUrl, withDatabase } from './db/database.js';
import { runProgram } from './errors.js';
import { createScheduler } from './jobs/scheduler.js';
import { listen } from './listen.js';
import { createLog } from './log.js';
import { createServices } from './services/index.js';

const SHUTDOWN_GRACE_MS = 8000;

// The listeners stay: under npm, Ctrl+C arrives twice, and the second must not cut the shutdown short.
const stopSignal = () => new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

function describeStorage({ demo, database, bucket }) {
  if (demo) return 'Demo: nothing is saved.';
  return `Data: ${isPostgresUrl(database) ? 'PostgreSQL' : database}${bucket ? `, images in ${bucket.url}` : ''}`;
}

async function serve(db, config) {
  const log = createLog();
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'The server crashed');
    process.exit(1);
  });

  await assertNoneLeftBehind(db, config);
  const services = await createServices({ db, config, log });
  await services.imageStore.assertUsable();
  if (!knowsOwnAddress(config)) log.warn('Workers cannot make share links until PUBLIC_URL is set.');
  if (await services.reference.hidesNewerBundle()) {
    log.warn('This release has newer reference tables than the imported ones. See docs/server/operating.md.');
  }

  const server = await listen(createApp({ services, config, log }), config);
  const scheduler = createScheduler({ db, services, log });
  const stopped = stopSignal();
  scheduler.start();
  console.log(`Work Permit Assistant is at ${server.url}\n${describeStorage(config)}`);

  await stopped;
  await Promise.race([Promise.all([server.close(), scheduler.stop()]), setTimeout(SHUTDOWN_GRACE_MS)]);
}

await runProgram(async () => {
  const { values } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const config = readConfig(process.env, values);
  assertSafeToListen(config);
  assertWebAppIsThere(config);
  await withDatabase(config.database, (db) => serve(db, config));
  // What outlasted the grace was never acknowledged, and devices will send it again.
  process.exit(0);
});
