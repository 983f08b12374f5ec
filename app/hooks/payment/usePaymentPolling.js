import { useEffect } from 'react';
import { onForeground } from '../../services/platform/onForeground';
import { useAccount } from '../useAccount';
import { useRecords } from '../records/useRecords';

const SHORTEST_PAUSE_MS = 1500;
const LONGEST_PAUSE_MS = 60_000;

/** Asks about a pending payment, ever less often, until the server settles it or ends it after 24 hours. */
export function usePaymentPolling() {
  const account = useAccount();
  const id = useRecords('patentPayment').find(({ state }) => state === 'pending')?.id;

  useEffect(() => {
    if (!id) return;
    let since, timer;
    let isStopped = false;

    async function poll() {
      // With no answer it stays pending, and is asked about again.
      const payment = await account.client.get(`/payments/${id}`).catch(() => null);
      if (payment && payment.state !== 'pending') await account.sync.syncNow();
      const pause = Math.min(SHORTEST_PAUSE_MS + (Date.now() - since) / 30, LONGEST_PAUSE_MS);
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(poll, pause);
    }

    function startOver() {
      since = Date.now();
      poll();
    }

    startOver();
    const unsubscribe = onForeground(startOver);
    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [account, id]);
}
