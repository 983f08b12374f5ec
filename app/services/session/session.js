import { codedError } from '../../utils/codedError';
import { unlessStorageFull } from '../../utils/unlessStorageFull';
import { isUnreachable } from '../api/backendClient';
import { createEarlierAccounts } from './earlierAccounts';
import { createOpenSession } from './openSession';
import { createSigningIn } from './signingIn';

const LAST_SYNC_WAIT_MS = 2000;

function waitAtMost(promise, milliseconds) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, milliseconds);
    promise.finally(() => resolve(clearTimeout(timer)));
  });
}

/** Who is signed in, and all that they can do with their account. */
export async function createSession({ onCopyLost, ...parts }) {
  const { backend, secrets, copies } = parts;
  const session = createOpenSession(parts);
  const earlierAccounts = createEarlierAccounts({ secrets, copies });
  const { requestSignIn, ...waysIn } = createSigningIn({
    backend,
    session,
    copies,
    earlierAccounts,
    onCopyLost,
  });
  let isChangeUnanswered = false;

  /** The account's data stays on the phone, with whatever has not been sent, for its owner's return. */
  async function signOut() {
    const { account, user } = session.get();
    if (!account) return;
    if (account.sync.get().pendingCount > 0) await waitAtMost(account.sync.syncNow(), LAST_SYNC_WAIT_MS);
    // Whoever signs out at the lock has not shown that the login is theirs to see.
    await session.close(account, { lastLogin: user.login, isLoginHidden: account.lock.get().isLocked });
    // The tokens are gone from this phone either way, so a missing signal must not hold sign-out up.
    if (!user.isLocal) account.client.post('/auth/sign-out', {}).catch(() => {});
  }

  /** Throws unless this is the open account's password. It needs no signal once that has been typed here. */
  async function provePassword({ password }) {
    const { account, user } = session.get();
    async function askBackend() {
      const grant = await requestSignIn({ login: user.login, password });
      if (grant.user.id !== user.id) throw codedError('wrongCredentials');
      await copies.rememberPassword(account.unlocked, password, grant.standingToken);
      await account.recoveryCode.keep(grant.recoveryCode, { isDeferred: true });
    }
    const copy = copies.get(account.owner);
    if (!copy.byPassword) return askBackend();
    try {
      await copies.unlock(copy, password);
    } catch (error) {
      if (error.code !== 'tooManyAttempts' || user.isLocal) throw error;
      // Someone else's guesses on this phone need not hold up an owner who has a signal.
      await askBackend().catch((refusal) => Promise.reject(isUnreachable(refusal) ? error : refusal));
    }
  }

  async function changePassword({ password, newPassword }) {
    const { account } = session.get();
    const changeFrom = (current) => account.client.post('/auth/password', { password: current, newPassword });
    const { standingToken } = await changeFrom(password).catch((error) => {
      // If only the reply to the last try was lost, the new password is already the current one.
      if (error.code === 'wrongCredentials' && isChangeUnanswered) return changeFrom(newPassword);
      isChangeUnanswered ||= isUnreachable(error);
      throw error;
    });
    isChangeUnanswered = false;
    await copies.rememberPassword(account.unlocked, newPassword, standingToken);
  }

  async function deleteAccount({ password }) {
    const { account, user } = session.get();
    await (user.isLocal
      ? provePassword({ password })
      : account.client.post('/auth/delete-account', { password }));
    await session.erase(account.owner);
  }

  async function checkStandingOf({ owner, standingToken }) {
    const { standing } = await backend.post('/auth/standing', { standingToken });
    const copy = copies.get(owner);
    // The worker may have signed in with the new password while the answer was on its way.
    if (copy?.standingToken !== standingToken) return;
    if (standing === 'deleted') await session.erase(owner, { deletedElsewhere: true });
    if (standing === 'passwordChanged' && copy.byPassword) {
      await copies.forgetPassword(owner);
      await session.notePasswordChanged(copy);
    }
  }

  /** Asks what has become of every account on this phone. With no signal nothing changes. */
  async function checkStanding() {
    await Promise.allSettled(
      copies
        .list()
        .filter(({ standingToken }) => standingToken)
        .map(checkStandingOf),
    );
  }

  await session.restore(async (user) => {
    const takenOver = await earlierAccounts.takeOver(user.login);
    return takenOver.find(({ owner }) => owner === user.id) ?? copies.begin(user);
  });
  // After the open account, whose session must get its key. A full browser tries again at the next launch.
  await earlierAccounts.takeOverListed().catch(unlessStorageFull);
  session.subscribe(
    ({ tokenRefused, passwordChanged }) => tokenRefused && !passwordChanged && checkStanding(),
  );

  return {
    ...waysIn,
    get: session.get,
    subscribe: session.subscribe,
    signIn: (credentials) =>
      waysIn.signIn(credentials).catch(async (error) => {
        if (error.status === 401) await checkStanding();
        throw error;
      }),
    signOut,
    provePassword,
    changePassword,
    deleteAccount,
    checkStanding,
    signOutOthers: ({ password }) => session.get().account.client.post('/auth/sign-out-others', { password }),
  };
}
