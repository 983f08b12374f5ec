import { createObservable } from '../../utils/observable';
import { unlessStorageFull } from '../../utils/unlessStorageFull';
import { isUnreachable } from '../api/backendClient';

const KEY = 'recoveryCode';
const OWED = { code: null };

/**
 * Keeps an account's recovery code, through restarts, until the worker has written it down and the backend has
 * confirmed that it is the live one. Its state is `{code, isDeferred, isOwed}`: the code that is still to be written
 * down, whether it waits for a tap, and whether the worker has no live code at all.
 */
export function createRecoveryCode({ localValues, client }) {
  const stored = () => localValues.get(KEY);
  const describe = (isDeferred = false) => ({
    code: stored()?.isWrittenDown ? null : (stored()?.code ?? null),
    isDeferred,
    isOwed: stored()?.code === null,
  });
  const { get, set, subscribe } = createObservable(describe());
  let sending = null;

  async function store(value, isDeferred) {
    await localValues.set(KEY, value).catch(unlessStorageFull);
    set(describe(isDeferred));
  }

  async function send() {
    const sent = stored();
    if (!sent?.isWrittenDown) return;
    const outcome = await client.post('/auth/confirm-recovery-code', { recoveryCode: sent.code }).then(
      () => null,
      (error) => (error.code === 'recoveryCodeReplaced' ? OWED : sent),
    );
    if (stored() === sent && outcome !== sent) await store(outcome);
  }

  const sendConfirmation = () => (sending ??= send().finally(() => (sending = null)));

  async function replace({ password }) {
    // With no signal at all, the code on paper is known to stand.
    await client.get('/config');
    const before = stored();
    await store(OWED);
    try {
      await store({ code: (await client.post('/auth/recovery-code', { password })).recoveryCode });
    } catch (error) {
      if (!isUnreachable(error)) await store(before, true);
      throw error;
    }
  }

  return {
    get,
    subscribe,
    replace,
    sendConfirmation,
    /** A code that arrives by itself `isDeferred`, so that it interrupts no work. */
    keep: async (code, { isDeferred } = {}) => code && store({ code }, isDeferred),
    show: () => set(describe()),
    async confirm() {
      await store({ ...stored(), isWrittenDown: true });
      sendConfirmation();
    },
  };
}
