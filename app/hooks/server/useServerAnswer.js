import { useCallback, useEffect, useState } from 'react';
import { onForeground } from '../../services/platform/onForeground';
import { onOnline } from '../../services/platform/onOnline';
import { sendEdits } from '../../services/sendEdits';
import { useAccount } from '../useAccount';

/**
 * The server's `answer` at `path` once it has this phone's edits, or the `error`; neither while waiting.
 * It is asked again when `subject` changes, and an answer about an earlier subject is never given.
 */
export function useServerAnswer(path, subject) {
  const account = useAccount();
  const [outcome, setOutcome] = useState(null);
  const [turn, setTurn] = useState(0);

  useEffect(() => {
    if (!account) return;
    let latest = 0;
    function ask() {
      const mine = ++latest;
      const keep = (result) => mine === latest && setOutcome({ ...result, subject, turn });
      sendEdits(account)
        .then(() => account.client.get(path))
        .then(
          (answer) => keep({ answer }),
          (error) => keep({ error }),
        );
    }
    ask();
    const unsubscribers = [onOnline(ask), onForeground(ask)];
    return () => {
      latest = -1;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [account, path, subject, turn]);

  const { answer, error } = outcome?.turn === turn && outcome.subject === subject ? outcome : {};
  return { answer, error, askAgain: useCallback(() => setTurn((last) => last + 1), []) };
}
