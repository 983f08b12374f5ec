import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { IMAGE_ID } from '../../../domain/pages/index.js';
import { ApiError } from '../errors.js';
import { fewAtOnce } from '../middleware/fewAtOnce.js';
import { signedIn } from '../middleware/signedIn.js';
import { MAX_IMAGE_BYTES } from '../services/imageCheck.js';

const refuseAsCutShort = () => Promise.reject(new ApiError(400, 'cutShort', { field: 'body' }));

export function imageRoutes({ sessions, images }) {
  const limit = bodyLimit({
    maxSize: MAX_IMAGE_BYTES,
    onError: () => Promise.reject(new ApiError(413, 'tooLarge', { field: 'body' })),
  });

  const uploadTurn = fewAtOnce({ count: 24, patienceMs: 500 });

  return new Hono()
    .put('/:id', signedIn(sessions), uploadTurn, limit, async (c) => {
      const imageId = c.req.param('id');
      if (!IMAGE_ID.test(imageId)) throw new ApiError(400, 'invalidField', { field: 'id' });
      await images.put(
        c.var.user.id,
        imageId,
        Buffer.from(await c.req.arrayBuffer().catch(refuseAsCutShort)),
      );
      return c.json({ imageId });
    })
    .get('/:id', signedIn(sessions), async (c) => {
      const { contentType, bytes } = await images.get(c.var.user.id, c.req.param('id'));
      return c.body(bytes, 200, { 'Content-Type': contentType, 'Content-Disposition': 'attachment' });
    });
}
