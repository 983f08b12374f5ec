import { useTranslation } from 'react-i18next';
import { latestReceipts } from '../../../domain/payments/index.js';
import { papersToShare } from '../../../domain/shares/index.js';
import { Card, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { paperTitle } from '../../components/papers/wording';

export function ActiveShare({ share, vault, onShow, onRevoke }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();
  const papers = papersToShare(vault);
  const titles = share.documentIds.filter((id) => papers.has(id)).map((id) => paperTitle(t, papers.get(id)));
  const receipts = latestReceipts(vault).filter(({ id }) => share.paymentIds?.includes(id));
  if (receipts.length > 0) titles.push(t('share.receipts', { number: receipts.length }));

  async function revoke() {
    const question = { title: t('share.revokeTitle'), message: t('share.revokeText'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('share.revoke') }))
      await attempt(onRevoke, t('share.revoked'));
  }

  return (
    <Card testID="share-active">
      <Text variant="label">{titles.join(', ') || t('share.allDeleted')}</Text>
      <Text tone="muted">{t('share.until', { time: format.minute(share.expiresAt) })}</Text>
      <Text testID="share-views" tone="muted">
        {t('share.views', { views: share.viewCount })}
      </Text>
      <PillButton
        testID="share-show"
        variant="outline"
        icon="qrCode"
        label={t('share.show')}
        onPress={onShow}
      />
      <PillButton
        testID="share-revoke"
        variant="danger"
        label={t('share.revoke')}
        busy={busy}
        onPress={revoke}
      />
    </Card>
  );
}
