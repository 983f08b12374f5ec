import { randomBytes, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { seal, unseal } from '../db/sealing.js';
import { readSecret, settleSecret } from '../db/secrets.js';

const SEALED_NAME = 'sealedTokens';
const PLAIN_NAME = 'tokens';
const ALGORITHM = 'HS256';
// Expiry is judged at each use: an expired refresh token can still learn that its account was deleted.
const VERIFYING = { algorithms: [ALGORITHM], currentDate: new Date(0) };
const MAX_VERIFIED = 20_000;

/** Sealed, so that a copy of the database can't be used to sign in. A secret stored plain is taken over. */
async function storedSecret(db, key) {
  const secret = (await readSecret(db, PLAIN_NAME)) ?? randomBytes(32).toString('base64url');
  const candidate = seal(key, Buffer.from(secret), SEALED_NAME).toString('base64');
  const sealed = await settleSecret(db, SEALED_NAME, candidate);
  await db.deleteFrom('secrets').where('name', '=', PLAIN_NAME).execute();
  return unseal(key, Buffer.from(sealed, 'base64'), SEALED_NAME);
}

function unlessRefused(error) {
  if (!(error instanceof errors.JOSEError)) throw error;
}

/** Signed tokens. `use` (access, refresh or standing) keeps one sort from passing as the other. */
export async function createTokens({ db, key, secret, now }) {
  const bytes = secret ? Buffer.from(secret) : await storedSecret(db, key);
  const signingKey = await subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // A phone sends one token some thirty times, and what a signature proves never changes.
  const verified = new LRUCache({ max: MAX_VERIFIED });

  /** Without `lifetimeMs`, the token never expires. */
  function sign(use, { userId, sessionId, generation, serial, passwordDigest }, lifetimeMs) {
    const token = new SignJWT({ sid: sessionId, gen: generation, serial, passwordDigest })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setAudience(use);
    if (lifetimeMs) token.setExpirationTime(new Date(now() + lifetimeMs));
    return token.sign(signingKey);
  }

  async function verify(token) {
    const {
      aud,
      exp = Infinity,
      sub,
      sid,
      gen,
      ...rest
    } = (await jwtVerify(token, signingKey, VERIFYING)).payload;
    const claims = { ...rest, use: aud, expiresAt: exp * 1000, userId: sub, sessionId: sid, generation: gen };
    verified.set(token, claims);
    return claims;
  }

  /** The claims of a token that we signed for this use, expired or not, or else null. */
  async function read(use, token) {
    const claims = verified.get(token) ?? (await verify(token).catch(unlessRefused));
    return claims?.use === use ? claims : null;
  }

  return { sign, read, hasExpired: ({ expiresAt }) => expiresAt <= now() };
}
