import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentReceipts } from '../../../domain/payments/receipts.js';
import { SHARE_DAYS } from '../../../domain/shares/index.js';
import { Card, CheckRow, ChoiceField, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecords } from '../../hooks/records/useRecords';
import { useShares } from '../../hooks/share/useShares';
import { useSituation } from '../../hooks/situation/useSituation';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { DocumentChecklist } from '../../components/papers/DocumentChecklist';
import { Section } from '../../components/Section';
import { ActiveShare } from './ActiveShare';
import { LinkDialog } from './LinkDialog';

export function ShareScreen() {
  const { t } = useTranslation();
  const shares = useShares();
  const [attempt, busy] = useAttempt();
  const [documentIds, setDocumentIds] = useState([]);
  const [withReceipts, setWithReceipts] = useState(false);
  const [days, setDays] = useState(SHARE_DAYS[0]);
  const [shown, show] = useState(null);
  const vault = { ...useSituation(), pages: useRecords('page') };
  const receipts = currentReceipts(vault).flatMap(({ payment }) => payment ?? []);
  const paymentIds = withReceipts ? receipts.map(({ id }) => id) : [];
  const hasChoice = documentIds.length + paymentIds.length > 0;

  const create = () =>
    attempt(async () => {
      show(await shares.create({ documentIds, paymentIds, days }));
      setDocumentIds([]);
      setWithReceipts(false);
    });

  const footer = (
    <PillButton
      testID="share-create"
      icon="qrCode"
      label={t(hasChoice ? 'share.create' : 'share.chooseFirst')}
      disabled={!hasChoice}
      busy={busy}
      onPress={create}
    />
  );
  return (
    <Page testID="share-screen" footer={footer}>
      {shares.active.length > 0 ? (
        <Section title={t('share.active')}>
          <Deferred after={3}>
            {shares.active.map((share) => (
              <ActiveShare
                key={share.id}
                {...{ share, vault }}
                onShow={() => show(share)}
                onRevoke={() => shares.revoke(share.id)}
              />
            ))}
          </Deferred>
        </Section>
      ) : null}
      <Section title={t('share.new')}>
        <Text tone="muted">{t('share.intro')}</Text>
        <DocumentChecklist testID="share" pages={vault.pages} value={documentIds} onChange={setDocumentIds} />
        {receipts.length > 0 ? (
          <Card>
            <CheckRow
              testID="share-receipts"
              label={t('share.receipts', { number: receipts.length })}
              value={withReceipts}
              onChange={setWithReceipts}
            />
          </Card>
        ) : null}
        <Card>
          <ChoiceField
            testID="share-days"
            label={t('share.lasts')}
            options={SHARE_DAYS.map((count) => ({ value: count, label: t('share.days', { count }) }))}
            value={days}
            onChange={setDays}
          />
        </Card>
      </Section>
      {shown ? <LinkDialog share={shown} onClose={() => show(null)} /> : null}
    </Page>
  );
}
