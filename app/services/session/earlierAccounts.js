import { bytesToHex } from '@noble/hashes/utils.js';
import { loginKeys } from '../../../domain/accounts/index.js';
import { sha256Of } from '../../utils/hashes';

const PREFIX = 'passwordCheck.';

const nameOf = async (loginKey) => PREFIX + bytesToHex(await sha256Of(loginKey));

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
    takeOver: async (login) => takeOverAll(await Promise.all(loginKeys(login).map(nameOf))),
    takeOverListed: () => takeOverAll(secrets.listNames().filter((name) => name.startsWith(PREFIX))),
  };
}
