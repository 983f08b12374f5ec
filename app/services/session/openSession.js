import pLimit from 'p-limit';
import { codedError } from '../../utils/codedError';
import { createObservable } from '../../utils/observable';
import { createAccountClient } from '../api/accountClient';

const KEY = 'session';
const SIGNED_OUT = {
  user: null,
  account: null,
  tokenRefused: false,
  passwordChanged: false,
  deletedElsewhere: false,
  lastLogin: null,
  isLoginHidden: false,
};

const tokensOf = ({ accessToken, refreshToken }) => ({ accessToken, refreshToken });

/** For a new installation. iOS keeps the keychain of a deleted app, but not the store that holds its PIN. */
export const forgetSession = (secrets) => secrets.remove(KEY);

/** Which account is open: opens and closes it, and keeps its tokens and key for the next launch. */
export function createOpenSession({ backend, secrets, copies, openAccount, onErased }) {
  const { get, set, subscribe } = createObservable(SIGNED_OUT);
  // Opening, closing and storing tokens take turns, so none of them lands on the wrong account.
  const enqueue = pLimit(1);
  const whileOpen = (client, task) => enqueue(() => get().account?.client === client && task());

  /** Takes a grant for an account that was opened earlier. */
  async function takeGrant({ client, unlocked }, grant, { isDeferred } = {}) {
    await copies.rememberGrant(unlocked, grant);
    client.setTokens(tokensOf(grant));
    await whileOpen(client, async () => {
      await get().account.recoveryCode.keep(grant.recoveryCode, { isDeferred });
      if (get().user.isLocal) set({ ...get(), user: grant.user, lastLogin: grant.user.login });
      await secrets.write(KEY, { user: grant.user, unlocked, tokens: tokensOf(grant) });
    });
  }

  function createClient({ unlocked, tokens, requestGrant }) {
    async function request({ refreshToken }) {
      if (refreshToken) return backend.post('/auth/refresh', { refreshToken });
      if (requestGrant) return requestGrant();
      if (copies.get(unlocked.owner)?.user.isLocal) throw codedError('noAccount');
      // Opened offline and then restarted: the password is asked for again only once it can get tokens.
      await backend.get('/config');
      throw codedError('unauthorized');
    }
    const client = createAccountClient({
      backend,
      tokens,
      async renew(expired) {
        const grant = await request(expired);
        await takeGrant({ client, unlocked }, grant, { isDeferred: true });
        return tokensOf(grant);
      },
      onRefused: ({ accountDeleted }) =>
        accountDeleted
          ? erase(unlocked.owner, { deletedElsewhere: true })
          : whileOpen(client, () => close({ tokenRefused: true, lastLogin: get().user.login })),
    });
    return client;
  }

  async function open({ recoveryCode, isNew, isRestored, ...entry }) {
    if (get().account) await close({});
    const { unlocked } = entry;
    const { user, deviceId } = copies.get(unlocked.owner);
    const client = createClient(entry);
    const account = await openAccount({ user, unlocked, deviceId, client, isRestored, isNew });
    await account.recoveryCode.keep(recoveryCode);
    set({ ...SIGNED_OUT, user, account, lastLogin: user.login });
    account.sync.start();
    account.images.start();
    account.recoveryCode.sendConfirmation();
  }

  async function remember(signedOut) {
    set({ ...SIGNED_OUT, ...signedOut });
    // Removed first, since a full phone may refuse the write, and the tokens and key must go.
    await secrets.remove(KEY);
    await secrets.write(KEY, signedOut);
  }

  async function close(signedOut) {
    await get().account.close();
    await remember(signedOut);
  }

  const wasLastOpen = ({ user }) => !get().account && get().lastLogin === user.login;

  /** Erases an account's copy, open or not. `told` is for the sign-in screen, if that is its owner's. */
  const erase = (owner, told) =>
    enqueue(async () => {
      const copy = copies.get(owner);
      if (!copy) return;
      const isOpen = get().account?.owner === owner;
      if (isOpen) await get().account.close();
      await copies.erase(owner);
      if (isOpen || wasLastOpen(copy)) {
        set({ ...SIGNED_OUT, ...told });
        await secrets.remove(KEY);
      }
      onErased(copy.user);
    });

  return {
    get,
    subscribe,
    takeGrant,
    erase,
    close: (account, signedOut) => whileOpen(account.client, () => close(signedOut)),
    notePasswordChanged: (copy) =>
      enqueue(() => wasLastOpen(copy) && remember({ ...get(), passwordChanged: true })),

    /** Opens an unlocked copy. One with no `grant` gets it from `requestGrant()` when the signal returns. */
    enter: ({ unlocked, grant = {}, requestGrant, isNew }) =>
      enqueue(async () => {
        const tokens = tokensOf(grant);
        await open({ unlocked, tokens, requestGrant, isNew, recoveryCode: grant.recoveryCode });
        await secrets.write(KEY, { user: get().user, unlocked, tokens });
      }),

    /** Reads the phone only, never the network. `addCopy(user)` serves a session whose copy is not listed. */
    async restore(addCopy) {
      const { user, tokens: kept, unlocked: stored, ...signedOut } = (await secrets.read(KEY)) ?? {};
      if (!user) return set({ ...SIGNED_OUT, ...signedOut });
      const isListed = Boolean(copies.get(stored?.owner ?? user.id));
      const unlocked = isListed ? stored : await addCopy(user);
      // The app was killed between listing the copy and storing its key, which the password still unwraps.
      if (!unlocked) return remember({ tokenRefused: true, lastLogin: user.login });
      // Without its access token the session is refreshed at once, and that grant tells how to reopen the copy.
      const tokens = isListed ? kept : { refreshToken: kept.refreshToken };
      if (!isListed) await secrets.write(KEY, { user, unlocked, tokens });
      return open({ unlocked, tokens, isRestored: true, isNew: !isListed && user.isLocal });
    },
  };
}
