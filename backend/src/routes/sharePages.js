import { readFile } from 'node:fs/promises';
import { Hono } from 'hono';
import { sharePage, unavailablePage } from '../pages/sharePage.js';
import { sendImage } from './sendImage.js';

const PREVIEW_IMAGE = new URL('../../../assets/icon.png', import.meta.url);

async function keepPrivate(c, next) {
  await next();
  c.header('Cache-Control', 'no-store');
  c.header('X-Robots-Tag', 'noindex, nofollow, noarchive, noimageindex');
}

const unavailable = (c) => c.html(unavailablePage(), 404);

/** What the recipient of a link sees. Every refusal is the same page, so it tells nothing about the link. */
export function sharePageRoutes({ shares }, { publicUrl }) {
  return new Hono()
    .use(keepPrivate)
    .get('/preview.png', async (c) =>
      c.body(await readFile(PREVIEW_IMAGE), 200, { 'Content-Type': 'image/png' }),
    )
    .get('/:token', async (c) => {
      const share = await shares.view(c.req.param('token'), { isCounted: c.req.method === 'GET' });
      return share ? c.html(sharePage(share, publicUrl ?? '')) : unavailable(c);
    })
    .get('/:token/:imageId', async (c) => {
      const image = await shares.image(c.req.param('token'), c.req.param('imageId'));
      return image ? sendImage(c, image) : unavailable(c);
    })
    .all('*', unavailable);
}
