import { useObserved } from './useObserved';
import { useServices } from './useServices';

/** The open account's services, or null. For other hooks; screens use those. */
export function useAccount() {
  const { session } = useServices();
  return useObserved(session, () => session.get().account);
}
