import { randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { unauthorized } from '../errors.js';

const ALGORITHM = 'HS256';

async function storedSecret(db) {
  const name = 'tokens';
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return row.value;
}

/** Signed tokens. `use` (access or refresh) keeps one sort from passing as the other. */
export async function createTokens({ db, secret, now }) {
  const key = new TextEncoder().encode(secret ?? (await storedSecret(db)));

  const sign = (use, { userId, sessionId, generation }, lifetimeMs) =>
    new SignJWT({ sid: sessionId, gen: generation })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setAudience(use)
      .setExpirationTime(new Date(now() + lifetimeMs))
      .sign(key);

  async function read(use, token) {
    try {
      const options = { algorithms: [ALGORITHM], audience: use, currentDate: new Date(now()) };
      const { payload } = await jwtVerify(token, key, options);
      return { userId: payload.sub, sessionId: payload.sid, generation: payload.gen };
    } catch (error) {
      throw error instanceof errors.JOSEError ? unauthorized() : error;
    }
  }

  return { sign, read };
}
