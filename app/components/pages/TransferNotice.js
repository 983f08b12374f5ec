import { useTranslation } from 'react-i18next';
import { Notice } from '../kit';
import { ProgressBar } from '../ProgressBar';
import { useImageTransfers } from '../../hooks/pages/useImageTransfers';

export function TransferNotice() {
  const { t } = useTranslation();
  const { total, missing, notOnServer, unsent, isOutOfSpace, isOverQuota } = useImageTransfers();
  const progress = { done: total - missing, total };
  const progressText = t(isOutOfSpace ? 'pages.noRoom' : 'pages.restoring', progress);
  return (
    <>
      {missing > notOnServer ? (
        <Notice testID="pages-restoring" tone={isOutOfSpace ? 'warning' : 'muted'} text={progressText}>
          <ProgressBar {...progress} label={progressText} />
        </Notice>
      ) : null}
      {notOnServer > 0 ? (
        <Notice
          testID="pages-notOnServer"
          tone="warning"
          text={t('pages.notOnServer', { number: notOnServer })}
        />
      ) : null}
      {unsent > 0 ? <Notice testID="pages-unsent" text={t('pages.unsent', { number: unsent })} /> : null}
      {isOverQuota ? <Notice testID="pages-quota" tone="warning" text={t('pages.overQuota')} /> : null}
    </>
  );
}
