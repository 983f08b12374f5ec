import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

const NO_ACCOUNT = { code: null, isDeferred: false, isOwed: false };

/** The open account's recovery code until it is written down. One that `isDue` takes the whole screen. */
export function useRecoveryCode() {
  const service = useAccount()?.recoveryCode;
  const { code, isDeferred, isOwed } = useObserved(service, () => service?.get() ?? NO_ACCOUNT);
  const { show, confirm, replace } = service ?? {};
  return { code, isDue: Boolean(code) && !isDeferred, isOwed, show, confirm, replace };
}
