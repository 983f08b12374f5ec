import { useTranslation } from 'react-i18next';
import { isLongAgo } from '../../../domain/stay/entries.js';
import { useConfirm } from '../useConfirm';
import { useFormat } from '../useFormat';
import { useToday } from './useToday';

/** Resolves to whether the days may be saved: one that lies years back is asked about first. */
export function useLikelyDay() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();
  const today = useToday();
  return async (...days) => {
    const day = days.find((each) => isLongAgo(each, today));
    if (!day) return true;
    const title = t('changes.longAgo.title', { day: format.day(day) });
    return confirm({ title, message: t('changes.longAgo.text'), confirmLabel: t('changes.longAgo.confirm') });
  };
}
