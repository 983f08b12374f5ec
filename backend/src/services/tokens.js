import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto';
import { SignJWT } from 'jose';
import { seal, unseal } from '../db/sealing.js';
import { readSecret, settleSecret } from '../db/secrets.js';

const SEALED_NAME = 'sealedTokens';
const PLAIN_NAME = 'tokens';

/** Sealed, so that a copy of the database can't be used to sign in. A secret stored plain is taken over. */
async function storedSecret(db, key) {
  const secret = (await readSecret(db, PLAIN_NAME)) ?? randomBytes(32).toString('base64url');
  const candidate = seal(key, Buffer.from(secret), SEALED_NAME).toString('base64');
  const sealed = await settleSecret(db, SEALED_NAME, candidate);
  await db.deleteFrom('secrets').where('name', '=', PLAIN_NAME).execute();
  return unseal(key, Buffer.from(sealed, 'base64'), SEALED_NAME);
}

/** Signed tokens. `use` (access or refresh) keeps one sort from passing as the other. */
export async function createTokens({ db, key, secret, now }) {
  const signingKey = createSecretKey(secret ? Buffer.from(secret) : await storedSecret(db, key));

  const sign = (use, { userId, sessionId, generation, serial }, lifetimeMs) =>
    new SignJWT({ sid: sessionId, gen: generation, serial })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setAudience(use)
      .setExpirationTime(new Date(now() + lifetimeMs))
      .sign(signingKey);

  /**
   * The claims of a token that we signed, expired or not, or else null. jose verifies on the thread pool,
   * which takes longer than a whole idle sync and queues behind password hashes.
   */
  function read(use, token) {
    const cut = token.lastIndexOf('.');
    const signed = token.slice(0, cut);
    const expected = Buffer.from(createHmac('sha256', signingKey).update(signed).digest('base64url'));
    const given = Buffer.from(token.slice(cut + 1));
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;

    const { aud, exp, sub, sid, gen, serial } = JSON.parse(Buffer.from(signed.split('.')[1], 'base64url'));
    if (aud !== use) return null;
    return { userId: sub, sessionId: sid, generation: gen, serial, hasExpired: exp * 1000 <= now() };
  }

  return { sign, read };
}
