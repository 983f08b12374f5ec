import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import { OperatorError } from './errors.js';

// Longer than proxies keep an idle connection, so that none is closed just as they reuse it.
const KEEP_ALIVE_MS = 65_000;
const IDLE_CHECK_MS = 50;

export const originOf = ({ tls, host, port }) =>
  `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;

export async function listen(app, { host, port, tls }) {
  const { createServer } = tls ? https : http;
  const server = createAdaptorServer({ fetch: app.fetch, createServer, serverOptions: { ...tls } });
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(port, host), 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Set PORT to a free one.`);
  });

  const { address, port: boundPort } = server.address();
  return {
    url: originOf({ tls, host: address, port: boundPort }),
    /** Takes no new connections, and resolves when the requests under way are answered. */
    async close() {
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
    },
  };
}
