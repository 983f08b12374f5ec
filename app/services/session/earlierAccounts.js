import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { loginKeys } from '../../../domain/accounts/index.js';

const PREFIX = 'passwordCheck.';

/**
 * Up to 0.2.0 the keychain held a hash of each password. The hash now wraps the account's key and is then
 * forgotten, so a browser encrypts the accounts that are signed out too, and only their passwords open them.
 */
export function createEarlierAccounts({ secrets, copies }) {
  async function takeOver(name) {
    const stored = await secrets.read(name);
    if (!stored) return null;
    const { user, failures, waitMs, ...check } = stored;
    const unlocked = copies.get(user.id)
      ? null
      : await copies.add({ user, check, guesses: { failures, waitMs } });
    await secrets.remove(name);
    return unlocked;
  }

  const takeOverAll = async (names) => (await Promise.all(names.map(takeOver))).filter(Boolean);

  return {
    takeOver: (login) => takeOverAll(loginKeys(login).map((key) => PREFIX + bytesToHex(sha256(key)))),
    takeOverListed: () => takeOverAll(secrets.listNames().filter((name) => name.startsWith(PREFIX))),
  };
}
