import { Hono } from 'hono';
import { IMAGE_ID as UUID } from '../../../domain/pages/index.js';
import { confirmSchema } from '../../../domain/payments/offer.js';
import { ApiError } from '../errors.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { paced } from '../middleware/paced.js';
import { bodyWithOffset, utcOffsetOf } from '../middleware/phoneClock.js';
import { signedIn } from '../middleware/signedIn.js';

function paymentId(c) {
  const id = c.req.param('id');
  if (!UUID.test(id)) throw new ApiError(404, 'notFound');
  return id;
}

export const paymentRoutes = ({ sessions, payments, pacing }) =>
  new Hono()
    .use(signedIn(sessions))
    .get('/offer', paced(pacing, 'facts'), async (c) =>
      c.json(await payments.offer(c.var.user.id, utcOffsetOf(c))),
    )
    .post('/', jsonBody(confirmSchema), async (c) =>
      c.json(await payments.confirm(c.var.user.id, bodyWithOffset(c))),
    )
    .get('/:id', async (c) => c.json(await payments.status(c.var.user.id, paymentId(c))))
    .post('/:id/cancel', async (c) => c.json(await payments.cancel(c.var.user.id, paymentId(c))));
