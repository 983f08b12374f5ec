import { Hono } from 'hono';
import { shareRequestSchema } from '../../../domain/shares/index.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { signedIn } from '../middleware/signedIn.js';
import { publicOrigin } from '../middleware/publicOrigin.js';

export function shareRoutes({ sessions, shares }, config) {
  return new Hono()
    .post('/', signedIn(sessions), jsonBody(shareRequestSchema), publicOrigin(config), async (c) => {
      const linkTo = (token) => `${c.var.publicOrigin}/s/${token}`;
      return c.json(await shares.create(c.var.user.id, c.var.body, linkTo));
    })
    .post('/:id/revoke', signedIn(sessions), async (c) =>
      c.json(await shares.revoke(c.var.user.id, c.req.param('id'))),
    );
}
