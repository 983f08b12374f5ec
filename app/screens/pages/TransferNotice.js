import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/kit';
import { useImageTransfers } from '../../hooks/useImageTransfers';

export function TransferNotice() {
  const { t } = useTranslation();
  const { total, missing, unsent, isOverQuota } = useImageTransfers();
  return (
    <>
      {missing > 0 ? (
        <Notice testID="pages-restoring" text={t('pages.restoring', { done: total - missing, total })} />
      ) : null}
      {unsent > 0 ? <Notice testID="pages-unsent" text={t('pages.unsent', { number: unsent })} /> : null}
      {isOverQuota ? <Notice testID="pages-quota" tone="warning" text={t('pages.overQuota')} /> : null}
    </>
  );
}
