import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';

/** Whether the server has turned a record away for lack of room, and a way to offer it again. */
export function useAccountFull() {
  const records = useAccount()?.records;
  const isFull = useObserved(records, () => records?.hasRefusal('accountFull') ?? false);
  return { isFull, resend: records?.resendRefused };
}
