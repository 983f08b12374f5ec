import { Hono } from 'hono';
import { checkRequestSchema } from '../../../domain/checks/index.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { signedIn } from '../middleware/signedIn.js';

export const checkRoutes = ({ sessions, checks }) =>
  new Hono().post('/', signedIn(sessions), jsonBody(checkRequestSchema), async (c) =>
    c.json(await checks.run(c.var.user.id, c.var.body)),
  );
