import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto';
import { SignJWT } from 'jose';
import { seal, unseal } from '../db/sealing.js';
import { readSecret, settleSecret } from '../db/secrets.js';

const SEALED_NAME = 'sealedTokens';
const PLAIN_NAME = 'tokens';
const MAX_VERIFIED = 20_000;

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
  // A phone sends one token some thirty times, and what a signature proves never changes.
  const verified = new Map();

  const sign = (use, { userId, sessionId, generation, serial }, lifetimeMs) =>
    new SignJWT({ sid: sessionId, gen: generation, serial })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setAudience(use)
      .setExpirationTime(new Date(now() + lifetimeMs))
      .sign(signingKey);

  // jose verifies on the thread pool, which takes longer than a whole idle sync and queues behind passwords.
  function verify(token) {
    const cut = token.lastIndexOf('.');
    const signed = token.slice(0, cut);
    const expected = Buffer.from(createHmac('sha256', signingKey).update(signed).digest('base64url'));
    const given = Buffer.from(token.slice(cut + 1));
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;

    const { aud, exp, sub, sid, gen, serial } = JSON.parse(Buffer.from(signed.split('.')[1], 'base64url'));
    const claims = { use: aud, expiresAt: exp * 1000, userId: sub, sessionId: sid, generation: gen, serial };
    if (verified.size >= MAX_VERIFIED) verified.clear();
    verified.set(token, claims);
    return claims;
  }

  /** The claims of a token that we signed for this use, expired or not, or else null. */
  function read(use, token) {
    const claims = verified.get(token) ?? verify(token);
    return claims?.use === use ? claims : null;
  }

  return { sign, read, hasExpired: ({ expiresAt }) => expiresAt <= now() };
}
