import { Hono } from 'hono';
import { MAX_SYNC_BYTES } from '../../../domain/sync/limits.js';
import { syncRequestSchema } from '../../../domain/sync/records.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { signedIn } from '../middleware/signedIn.js';

const MAX_IDLE_BYTES = 256;
const IDLE_HEADERS = {
  'Content-Type': 'application/json',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

/** Answers a device that has nothing to send and has seen everything. Any other request is passed on. */
export const answerIdleSync = (idleSync) => async (c, next) => {
  const claims = c.get('claims');
  const isSmall = Number(c.req.header('Content-Length')) <= MAX_IDLE_BYTES;
  const reply = claims && isSmall && (await idleSync(claims, await c.req.json().catch(() => null)));
  return reply ? new Response(JSON.stringify(reply), { headers: IDLE_HEADERS }) : next();
};

export function syncRoutes({ sessions, sync, reference, now }) {
  // Nesting is limited for each record, so that one too deep holds no other back.
  const syncBody = jsonBody(syncRequestSchema, { maxBytes: MAX_SYNC_BYTES, maxDepth: null });

  return new Hono().post('/', signedIn(sessions), syncBody, async (c) => {
    const page = await sync.exchange(c.var.user.id, c.var.body);
    return c.json({ ...page, referenceVersion: await reference.version(), serverTime: now() });
  });
}
