import { Hono } from 'hono';
import { MAX_SYNC_BYTES } from '../../../domain/sync/limits.js';
import { syncRequestSchema } from '../../../domain/sync/records.js';
import { parseJson } from '../middleware/jsonBody.js';
import { paced } from '../middleware/paced.js';
import { readBody } from '../middleware/readBody.js';
import { signedIn } from '../middleware/signedIn.js';

// Deeper than a record may be, so that one which is a little too deep is rejected alone.
const MAX_DEPTH = 32;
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

export function syncRoutes({ sessions, sync, pacing, reference, now }) {
  // Parsed in its turn, since a parsed body can take many times the memory.
  const syncBody = [readBody(MAX_SYNC_BYTES), paced(pacing, 'sync'), parseJson(syncRequestSchema, MAX_DEPTH)];

  return new Hono().post('/', signedIn(sessions), ...syncBody, async (c) => {
    const page = await sync.exchange(c.var.user.id, c.var.body);
    return c.json({ ...page, referenceVersion: await reference.version(), serverTime: now() });
  });
}
