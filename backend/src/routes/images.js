import { Hono } from 'hono';
import { IMAGE_ID } from '../../../domain/pages/index.js';
import { ApiError } from '../errors.js';
import { paced } from '../middleware/paced.js';
import { readBody } from '../middleware/readBody.js';
import { signedIn } from '../middleware/signedIn.js';
import { uploadQueue } from '../middleware/uploadQueue.js';
import { MAX_IMAGE_BYTES } from '../services/imageCheck.js';
import { sendImage } from './sendImage.js';

export const imageRoutes = ({ sessions, images, pacing }) =>
  new Hono()
    .put(
      '/:id',
      signedIn(sessions),
      uploadQueue(),
      readBody(MAX_IMAGE_BYTES),
      paced(pacing, 'upload'),
      async (c) => {
        const imageId = c.req.param('id');
        if (!IMAGE_ID.test(imageId)) throw new ApiError(400, 'invalidField', { field: 'id' });
        await images.put(c.var.user.id, imageId, c.var.bytes);
        return c.json({ imageId });
      },
    )
    .get('/:id', signedIn(sessions), paced(pacing, 'download'), async (c) =>
      sendImage(c, await images.get(c.var.user.id, c.req.param('id')), {
        'Content-Disposition': 'attachment',
      }),
    );
