import { Hono } from 'hono';
import { shareRequestSchema } from '../../../domain/shares/index.js';
import { knowsOwnAddress } from '../config.js';
import { ApiError } from '../errors.js';
import { originOf } from '../listen.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { paced } from '../middleware/paced.js';
import { bodyWithOffset } from '../middleware/phoneClock.js';
import { signedIn } from '../middleware/signedIn.js';

// Never from a header, which a client can write.
function publicOrigin(c, config) {
  if (!knowsOwnAddress(config)) throw new ApiError(409, 'noPublicUrl');
  return config.publicUrl ?? originOf({ ...config, port: c.env?.incoming?.socket.localPort ?? config.port });
}

export function shareRoutes({ sessions, shares, pacing }, config) {
  return new Hono()
    .post('/', signedIn(sessions), jsonBody(shareRequestSchema), paced(pacing, 'facts'), async (c) => {
      return c.json(await shares.create(c.var.user.id, bodyWithOffset(c), publicOrigin(c, config)));
    })
    .post('/:id/revoke', signedIn(sessions), async (c) =>
      c.json(await shares.revoke(c.var.user.id, c.req.param('id'))),
    );
}
