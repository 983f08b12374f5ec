import { createHmac, randomUUID } from 'node:crypto';
import { ApiError, unauthorized } from '../errors.js';
import { createGrantCount } from './grantCount.js';

export const ACCESS_LIFETIME_MS = 15 * 60_000;
// Seasonal workers go home for the winter.
export const REFRESH_LIFETIME_MS = 180 * 86_400_000;

/**
 * A session is one sign-in on one device. Each refresh issues the next generation of its tokens. The
 * previous refresh token stays good until the new generation is first used, since on a weak signal the
 * reply that carries it may never arrive.
 */
export function createSessions({ db, key, tokens, now }) {
  const grantCount = createGrantCount(db);
  const instant = (offsetMs = 0) => new Date(now() + offsetMs).toISOString();
  const update = (sessionId) => db.updateTable('sessions').where('id', '=', sessionId);
  const end = (sessionId) => db.deleteFrom('sessions').where('id', '=', sessionId).execute();

  const keyedHash = (text) => createHmac('sha256', key).update(text).digest('hex');
  const passwordDigestOf = ({ passwordHash }) => keyedHash(`standing ${passwordHash}`).slice(0, 32);

  const signStanding = (user, sessionId, serial) =>
    tokens.sign('standing', { userId: user.id, sessionId, serial, passwordDigest: passwordDigestOf(user) });

  const newStandingToken = async (user, sessionId) => signStanding(user, sessionId, await grantCount.next());

  async function grant(user, sessionId, generation) {
    const { id, login } = user;
    const claims = { userId: id, sessionId, generation };
    const serial = await grantCount.next();
    return {
      accessToken: await tokens.sign('access', claims, ACCESS_LIFETIME_MS),
      refreshToken: await tokens.sign('refresh', { ...claims, serial }, REFRESH_LIFETIME_MS),
      standingToken: await signStanding(user, sessionId, serial),
      storeSecret: keyedHash(`device store ${id}`),
      user: { id, login },
    };
  }

  // Read on every request, so that sign-out and deletion don't wait for a token to expire.
  async function find(sessionId) {
    const { usedGeneration, passwordHash, ...user } = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'login', 'createdAt', 'usedGeneration', 'passwordHash'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirstOrThrow(unauthorized);
    return { user, usedGeneration, passwordHash };
  }

  const markUsed = (sessionId, generation) =>
    update(sessionId).set({ usedGeneration: generation }).where('usedGeneration', '<', generation).execute();

  /** `check(transaction)` runs in the session's own transaction, so that the two stand or fall together. */
  async function start(user, check) {
    const id = randomUUID();
    await db.transaction().execute(async (transaction) => {
      await check?.(transaction);
      await transaction
        .insertInto('sessions')
        .values({ id, userId: user.id, usedGeneration: 0, expiresAt: instant(REFRESH_LIFETIME_MS) })
        .execute();
    });
    return grant(user, id, 0);
  }

  async function authenticate({ sessionId, generation }) {
    const { user, usedGeneration } = await find(sessionId);
    if (generation > usedGeneration) await markUsed(sessionId, generation);
    return user;
  }

  /** An account that is missing although this database issued its token was deleted, not lost in a restore. */
  async function wasDeleted({ userId, serial }) {
    const isPresent = await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
    return !isPresent && grantCount.hasIssued(serial);
  }

  async function refresh(refreshToken) {
    const claims = await tokens.read('refresh', refreshToken);
    if (!claims) throw unauthorized();
    if (await wasDeleted(claims)) throw new ApiError(401, 'unauthorized', { accountDeleted: true });
    if (tokens.hasExpired(claims)) throw unauthorized();
    const { sessionId, generation } = claims;
    const { user, usedGeneration, passwordHash } = await find(sessionId);
    // One generation behind can be a request that arrived late. Further behind, someone has a copy.
    if (generation < usedGeneration - 1) await end(sessionId);
    if (generation < usedGeneration) throw unauthorized();
    await markUsed(sessionId, generation);
    await update(sessionId)
      .set({ expiresAt: instant(REFRESH_LIFETIME_MS) })
      .execute();
    return grant({ ...user, passwordHash }, sessionId, generation + 1);
  }

  /** Tells a phone, signed in or not, what has become of an account since its last grant. */
  async function standing(standingToken) {
    const claims = await tokens.read('standing', standingToken);
    if (!claims) return { standing: 'unknown' };
    const user = await db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', claims.userId)
      .executeTakeFirst();
    if (!user) return { standing: (await wasDeleted(claims)) ? 'deleted' : 'unknown' };
    return { standing: passwordDigestOf(user) === claims.passwordDigest ? 'current' : 'passwordChanged' };
  }

  const endAll = (userId, transaction) =>
    transaction.deleteFrom('sessions').where('userId', '=', userId).execute();

  const endOthers = (userId, sessionId, transaction = db) =>
    transaction.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', sessionId).execute();

  const sweep = () => db.deleteFrom('sessions').where('expiresAt', '<', instant()).execute();

  return { start, authenticate, refresh, standing, newStandingToken, end, endAll, endOthers, sweep };
}
