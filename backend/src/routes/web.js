import { extname } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { etag } from 'hono/etag';

// The bundler puts a digest of the content in the name, so such a file never changes.
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const BUILD_FOLDERS = /^\/(_expo|assets)\//;

// A missing script must be a 404: answered with the page, it would be cached as that script.
const isScreenAddress = ({ req }) =>
  !BUILD_FOLDERS.test(req.path) && (extname(req.path) === '' || req.header('Accept')?.includes('text/html'));

/** The built web app. Any address that names a screen gets its one page. */
export function webRoutes(root) {
  const page = serveStatic({ root, path: 'index.html' });
  const revalidate = etag();

  async function cacheHeaders(c, next) {
    const isImmutable = BUILD_FOLDERS.test(c.req.path) && FINGERPRINTED.test(c.req.path);
    await (isImmutable ? next() : revalidate(c, next));
    c.header('Cache-Control', isImmutable && c.res.ok ? 'public, max-age=31536000, immutable' : 'no-cache');
  }

  return new Hono().get('*', cacheHeaders, serveStatic({ root, precompressed: true }), (c, next) =>
    isScreenAddress(c) ? page(c, next) : next(),
  );
}
