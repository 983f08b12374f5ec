import { unauthorized } from '../errors.js';

/** Lets a request through only with a live session, and sets `c.var.user` and `c.var.sessionId`. */
export const signedIn = (sessions) => async (c, next) => {
  const { claims } = c.var;
  if (!claims) throw unauthorized();
  c.set('user', await sessions.authenticate(claims));
  c.set('sessionId', claims.sessionId);
  await next();
};
