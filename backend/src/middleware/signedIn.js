import { unauthorized } from '../errors.js';

/** Lets a request through only with a live session, and sets `c.var.user` and `c.var.sessionId`. */
export const signedIn = (sessions) => async (c, next) => {
  const [, token] = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '') ?? [];
  if (!token) throw unauthorized();
  const { user, sessionId } = await sessions.authenticate(token);
  c.set('user', user);
  c.set('sessionId', sessionId);
  await next();
};
