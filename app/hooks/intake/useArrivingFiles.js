import pLimit from 'p-limit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccess } from '../../components/kit/Flash';
import { photosLeftWaiting, takeSharedFiles } from '../../services/images/pickFiles';
import { PICKING_FOR } from '../../services/intake/storageKeys';
import { onForeground } from '../../services/platform/onForeground';
import { useAccount } from '../useAccount';
import { useAttempt } from '../useAttempt';
import { useGo } from '../useGo';
import { useIntake } from './useIntake';

// Coming to the foreground twice must not take one share twice.
const inTurn = pLimit(1);

/** Takes in what other apps share, and what the gallery returned after Android had killed the app behind it. */
export function useArrivingFiles() {
  const { t } = useTranslation();
  const values = useAccount()?.localValues;
  const intake = useIntake();
  const go = useGo();
  const [attempt] = useAttempt();

  useEffect(() => {
    async function recover(target) {
      const photos = await photosLeftWaiting();
      if (photos.length === 0) return;
      if (!target) go('AddPapers');
      await intake.add(photos, target);
      showSuccess(t('pages.recovered'));
    }

    const noted = values?.get(PICKING_FOR);
    if (!noted) return;
    values.set(PICKING_FOR, null).catch(() => {});
    attempt(() => recover(noted.id ? noted : undefined));
  }, [values, intake, go, attempt, t]);

  useEffect(() => {
    if (!intake) return;
    function review(files) {
      go('AddPapers');
      return intake.add(files);
    }
    const takeShared = () => inTurn(() => attempt(() => takeSharedFiles(review)));
    takeShared();
    return onForeground(takeShared);
  }, [intake, go, attempt]);
}
