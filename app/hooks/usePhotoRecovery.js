import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { addPage, PICKING_FOR } from '../services/images/addPage';
import { photosLeftWaiting } from '../services/images/pickPhotos';
import { useAccount } from './useAccount';
import { useAttempt } from './useAttempt';

/** Android may kill the app while its camera is open. The photo is filed at the next launch. */
export function usePhotoRecovery() {
  const { t } = useTranslation();
  const account = useAccount();
  const [attempt] = useAttempt();

  useEffect(() => {
    async function recover(paper) {
      const photos = await photosLeftWaiting();
      for (const photo of photos) {
        await attempt(() => addPage(account, paper, photo), t('pages.recovered'));
      }
    }

    const paper = account?.localValues.get(PICKING_FOR);
    if (!paper) return;
    account.localValues.set(PICKING_FOR, null).catch(() => {});
    attempt(() => recover(paper));
  }, [account, attempt, t]);
}
