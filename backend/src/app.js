import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { demoRoutes } from './demo/routes.js';
import { storageRefusal } from './errors.js';
import { caller } from './middleware/caller.js';
import { errorReply } from './middleware/errorReply.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { signedIn } from './middleware/signedIn.js';
import { offeredProviders } from './providers/index.js';
import { assistantRoutes } from './routes/assistant.js';
import { authRoutes } from './routes/auth.js';
import { checkRoutes } from './routes/checks.js';
import { imageRoutes } from './routes/images.js';
import { paymentRoutes } from './routes/payments.js';
import { referenceRoutes } from './routes/reference.js';
import { sharePageRoutes } from './routes/sharePages.js';
import { shareRoutes } from './routes/shares.js';
import { answerIdleSync, syncRoutes } from './routes/sync.js';
import { webRoutes } from './routes/web.js';

const notFound = (c) => c.json({ error: { code: 'notFound' } }, 404);

async function uncachedByDefault(c, next) {
  await next();
  if (!c.res.headers.has('Cache-Control')) c.header('Cache-Control', 'no-store');
}

function apiRoutes(services, config) {
  const { demo } = config;
  const api = new Hono()
    .use(uncachedByDefault)
    .get('/health', (c) => c.json({ status: 'ok' }))
    .get('/ready', async (c) => {
      const fault = await services.readiness.currentFault();
      if (fault) throw storageRefusal(fault);
      return c.json({ status: 'ok' });
    })
    .get('/config', (c) => c.json({ demo, providers: offeredProviders(services.providers) }))
    .get('/me', signedIn(services.sessions), (c) => c.json(c.var.user))
    .route('/auth', authRoutes(services))
    .route('/sync', syncRoutes(services))
    .route('/images', imageRoutes(services))
    .route('/assistant', assistantRoutes(services))
    .route('/shares', shareRoutes(services, config))
    .route('/payments', paymentRoutes(services))
    .route('/checks', checkRoutes(services))
    .route('/reference', referenceRoutes(services));
  if (demo) api.route('/demo', demoRoutes(services));
  return api.all('*', notFound);
}

/** The API under /api, share pages under /s and, when `config.webDir` is set, the web app everywhere else. */
export function createApp({ services, config, log }) {
  const app = new Hono()
    .use('/api/*', caller(services, config))
    // Ahead of the page headers and compression, which would cost more than this reply does.
    .post('/api/sync', answerIdleSync(services.idleSync))
    .use(securityHeaders(config), compress())
    .use('/s/*', caller(services, config))
    .route('/api', apiRoutes(services, config));
  app.route('/s', sharePageRoutes(services, config));
  if (config.webDir) app.route('/', webRoutes(config.webDir));
  return app.notFound(notFound).onError(errorReply(services, log));
}
