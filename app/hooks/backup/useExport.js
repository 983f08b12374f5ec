import { useState } from 'react';
import { saveZip } from '../../services/backup/exportFiles';
import { exportVault } from '../../services/backup/exportVault';
import { useFileDestination } from '../files/useFileDestination';
import { useAccount } from '../useAccount';
import { useSituation } from '../situation/useSituation';
import { useSession } from '../account/useSession';
import { useReminderSettings } from '../reminders/useReminderSettings';

/** `start()` makes the ZIP and hands it over. `outcome` is then `{name, isSaved, missing}`. */
export function useExport() {
  const account = useAccount();
  const situation = useSituation();
  const { user } = useSession();
  const [{ reminderDays }] = useReminderSettings();
  const chooseDestination = useFileDestination({ isPrintable: false });
  const [progress, onProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);

  async function start() {
    const destination = await chooseDestination();
    if (!destination) return;
    const name = `work-permit-${situation.today}.zip`;
    const about = { user: { id: user.id, login: user.login }, situation, reminderDays };
    let missing;
    setOutcome(null);
    const fill = async (write) => {
      missing = await exportVault({ ...about, account, write, onProgress });
    };
    const sentAs = await saveZip(name, fill, destination).finally(() => onProgress(null));
    if (sentAs) setOutcome({ name: sentAs, isSaved: destination === 'folder', missing });
  }

  return { start, progress, outcome };
}
