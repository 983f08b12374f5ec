import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { pickZip } from '../../services/backup/exportFiles';
import { openExport } from '../../services/backup/importVault';
import { useAccount } from '../useAccount';
import { useSession } from '../account/useSession';

/** `choose()` opens a file as `opened`, and `run(bringBack)` imports it and gives `result`. */
export function useImport() {
  const account = useAccount();
  const { user } = useSession();
  const [state, setState] = useState({});
  const file = useRef(null);
  // An import goes on after its screen has closed, so closing the file waits its turn.
  const [inTurn] = useState(() => pLimit(1));

  function holdFile(next) {
    file.current?.close();
    file.current = next;
  }
  useEffect(() => () => void inTurn(() => holdFile(null)), [inTurn]);

  const step = (task) =>
    inTurn(task).catch((error) => setState(({ opened }) => ({ opened, errorCode: error.code ?? 'unknown' })));

  async function choose() {
    const picked = await pickZip(() => setState({ isBusy: true })).catch(() =>
      setState({ errorCode: 'unknown' }),
    );
    if (!picked) return;
    await step(async () => {
      holdFile(picked);
      setState({ opened: await openExport(picked, { account, userId: user.id }) });
    });
  }

  function run(bringBack) {
    const { opened } = state;
    const onProgress = (progress) => setState({ opened, isBusy: true, progress });
    onProgress(null);
    return step(async () => setState({ result: await opened.run({ bringBack, onProgress }) }));
  }

  return { ...state, choose, run };
}
