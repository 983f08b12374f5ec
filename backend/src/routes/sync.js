import { Hono } from 'hono';
import { MAX_SYNC_BYTES } from '../../../domain/sync/limits.js';
import { syncRequestSchema } from '../../../domain/sync/records.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { signedIn } from '../middleware/signedIn.js';

export function syncRoutes({ sessions, sync, reference, now }) {
  const syncBody = jsonBody(syncRequestSchema, { maxBytes: MAX_SYNC_BYTES });

  return new Hono().post('/', signedIn(sessions), syncBody, async (c) => {
    const page = await sync.exchange(c.var.user.id, c.var.body);
    return c.json({ ...page, referenceVersion: await reference.version(), serverTime: now() });
  });
}
