import { useObserved } from '../useObserved';
import { useServices } from '../useServices';

/** Who is signed in or why nobody is, and the session's actions. `owner` stays when a local start gets its account. */
export function useSession() {
  const { get, subscribe, ...actions } = useServices().session;
  const { account, ...state } = useObserved({ get, subscribe });
  return { ...state, owner: account?.owner, ...actions };
}
