import { Hono } from 'hono';
import { etag } from 'hono/etag';

export const referenceRoutes = ({ reference }) =>
  new Hono().get('/', etag(), async (c) =>
    c.json(await reference.tables(), 200, { 'Cache-Control': 'no-cache' }),
  );
