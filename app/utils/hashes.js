import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export const sha256Of = async (text) => sha256(utf8ToBytes(text));

/** 32 bytes by PBKDF2-HMAC-SHA-256. It lets the screen draw every `asyncTick` ms, and each pause costs a frame. */
export const pbkdf2Of = (secret, salt, rounds) =>
  pbkdf2Async(sha256, secret, salt, { c: rounds, dkLen: 32, asyncTick: 25 });
