import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { parseArgs } from 'node:util';
import { createAdaptorServer } from '@hono/node-server';
import pino from 'pino';
import { createApp } from './app.js';
import { readConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { OperatorError, runProgram } from './errors.js';
import { createScheduler } from './jobs/scheduler.js';
import { createServices } from './services/index.js';

const SHUTDOWN_GRACE_MS = 5000;

async function listen(app, { host, port }) {
  const server = createAdaptorServer({ fetch: app.fetch }).listen(port, host);
  await once(server, 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Set PORT to a free one.`);
  });
  return server;
}

function stopOnSignal(server, scheduler, db) {
  function stop() {
    server.close(() => scheduler.stop().then(() => db.destroy()));
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  }
  process.once('SIGINT', stop).once('SIGTERM', stop);
}

await runProgram(async () => {
  const { values } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const config = readConfig(process.env, values);
  const log = pino(pino.destination(process.stderr.fd));
  const db = await openDatabase(config.databaseFile);
  const services = await createServices({ db, config });
  if (await services.reference.hidesNewerBundle()) {
    log.warn('This release has newer reference tables than the imported ones. See docs/operating.md.');
  }

  const server = await listen(createApp({ services, config, log }), config);
  const scheduler = createScheduler({ db, services, log });
  scheduler.start();
  stopOnSignal(server, scheduler, db);

  const { address, port } = server.address();
  const storage = config.demo ? 'Demo: nothing is saved.' : `Data: ${config.databaseFile}`;
  console.log(
    `Work Permit Assistant is at http://${isIPv6(address) ? `[${address}]` : address}:${port}\n${storage}`,
  );
});
