import { useState } from 'react';
import { saveZip } from '../services/backup/exportFiles';
import { exportVault } from '../services/backup/exportVault';
import { useAccount } from './useAccount';
import { useFacts } from './useFacts';
import { useSession } from './useSession';
import { useReminderSettings } from './reminders/useReminderSettings';

/** `start()` makes the ZIP and hands it over. `outcome` is then `{name, missing}`. */
export function useExport() {
  const account = useAccount();
  const facts = useFacts();
  const { user } = useSession();
  const [{ reminderDays }] = useReminderSettings();
  const [progress, onProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);

  async function start() {
    const name = `work-permit-${facts.today}.zip`;
    const about = { user: { id: user.id, login: user.login }, facts, reminderDays };
    let missing;
    setOutcome(null);
    await saveZip(name, async (write) => {
      missing = await exportVault({ ...about, account, write, onProgress });
    }).finally(() => onProgress(null));
    setOutcome({ name, missing });
  }

  return { start, progress, outcome };
}
