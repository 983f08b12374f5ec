import { randomUUID } from 'node:crypto';
import { unauthorized } from '../errors.js';

export const ACCESS_LIFETIME_MS = 15 * 60_000;
// Seasonal workers go home for the winter.
export const REFRESH_LIFETIME_MS = 180 * 86_400_000;

/**
 * A session is one sign-in on one device. Each refresh issues the next generation of its tokens. The
 * previous refresh token stays good until the new generation is first used, since on a weak signal the
 * reply that carries it may never arrive.
 */
export function createSessions({ db, tokens, now }) {
  const instant = (offsetMs = 0) => new Date(now() + offsetMs).toISOString();
  const update = (sessionId) => db.updateTable('sessions').where('id', '=', sessionId);
  const end = (sessionId) => db.deleteFrom('sessions').where('id', '=', sessionId).execute();

  async function grant({ id, login }, sessionId, generation) {
    const claims = { userId: id, sessionId, generation };
    return {
      accessToken: await tokens.sign('access', claims, ACCESS_LIFETIME_MS),
      refreshToken: await tokens.sign('refresh', claims, REFRESH_LIFETIME_MS),
      user: { id, login },
    };
  }

  // Read on every request, so that sign-out and deletion don't wait for a token to expire.
  async function find(sessionId) {
    const { usedGeneration, ...user } = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'login', 'createdAt', 'usedGeneration'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirstOrThrow(unauthorized);
    return { user, usedGeneration };
  }

  const markUsed = (sessionId, generation) =>
    update(sessionId).set({ usedGeneration: generation }).where('usedGeneration', '<', generation).execute();

  /** Pass the transaction that checked the user, so that the session and the check stand or fall together. */
  async function start(user, transaction = db) {
    const id = randomUUID();
    await transaction
      .insertInto('sessions')
      .values({ id, userId: user.id, usedGeneration: 0, expiresAt: instant(REFRESH_LIFETIME_MS) })
      .execute();
    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('expiresAt', '<', instant())
      .execute();
    return grant(user, id, 0);
  }

  async function authenticate(accessToken) {
    const { sessionId, generation } = await tokens.read('access', accessToken);
    const { user, usedGeneration } = await find(sessionId);
    if (generation > usedGeneration) await markUsed(sessionId, generation);
    return { user, sessionId };
  }

  async function refresh(refreshToken) {
    const { sessionId, generation } = await tokens.read('refresh', refreshToken);
    const { user, usedGeneration } = await find(sessionId);
    // One generation behind can be a request that arrived late. Further behind, someone has a copy.
    if (generation < usedGeneration - 1) await end(sessionId);
    if (generation < usedGeneration) throw unauthorized();
    await markUsed(sessionId, generation);
    await update(sessionId)
      .set({ expiresAt: instant(REFRESH_LIFETIME_MS) })
      .execute();
    return grant(user, sessionId, generation + 1);
  }

  const endAll = (userId, transaction) =>
    transaction.deleteFrom('sessions').where('userId', '=', userId).execute();

  return { start, authenticate, refresh, end, endAll };
}
