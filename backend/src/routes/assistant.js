import { Hono } from 'hono';
import { questionSchema } from '../../../domain/assistant/index.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { bodyWithOffset } from '../middleware/phoneClock.js';
import { signedIn } from '../middleware/signedIn.js';

// Room for the longest question with every character escaped.
const MAX_BYTES = 16 * 1024;

export const assistantRoutes = ({ sessions, assistant }) =>
  new Hono().post(
    '/messages',
    signedIn(sessions),
    jsonBody(questionSchema, { maxBytes: MAX_BYTES }),
    async (c) => c.json(await assistant.ask(c.var.user.id, bodyWithOffset(c))),
  );
