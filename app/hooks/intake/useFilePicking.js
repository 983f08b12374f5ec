import { useState } from 'react';
import { pickFiles } from '../../services/images/pickFiles';
import { PICKING_FOR } from '../../services/intake/storageKeys';
import { useAccount } from '../useAccount';
import { useIntake } from './useIntake';

/** `pick(source)` adds the chosen files to `target`, and gives how many they are. `deniedSource` did not open. */
export function useFilePicking(target) {
  const account = useAccount();
  const intake = useIntake();
  const [deniedSource, setDeniedSource] = useState(null);

  // Only a safety net, so a full disk is left for the file itself to report.
  const notePicking = (noted) => account.localValues.set(PICKING_FOR, noted).catch(() => {});

  async function pick(source) {
    notePicking(target ?? {});
    const picking = pickFiles(source).catch(() => null);
    // The reader starts while the worker chooses.
    const release = intake.holdReader();
    const files = await picking;
    notePicking(null);
    setDeniedSource(files ? null : source);
    intake.add(files ?? [], target).finally(release);
    return files?.length ?? 0;
  }

  return { pick, deniedSource };
}
