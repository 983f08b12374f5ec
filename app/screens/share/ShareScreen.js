import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SHARE_DAYS } from '../../../domain/shares/index.js';
import { Card, ChoiceField, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useShares } from '../../hooks/useShares';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { DocumentChecklist } from '../documents/DocumentChecklist';
import { Section } from '../path/Section';
import { ActiveShare } from './ActiveShare';
import { LinkDialog } from './LinkDialog';

export function ShareScreen() {
  const { t } = useTranslation();
  const shares = useShares();
  const [attempt, busy] = useAttempt();
  const [documentIds, setDocumentIds] = useState([]);
  const [days, setDays] = useState(SHARE_DAYS[0]);
  const [shown, show] = useState(null);

  const create = () =>
    attempt(async () => {
      show(await shares.create({ documentIds, days }));
      setDocumentIds([]);
    });

  const footer = (
    <PillButton
      testID="share-create"
      icon="qrCode"
      label={t(documentIds.length > 0 ? 'share.create' : 'share.chooseFirst')}
      disabled={documentIds.length === 0}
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
                share={share}
                onShow={() => show(share)}
                onRevoke={() => shares.revoke(share.id)}
              />
            ))}
          </Deferred>
        </Section>
      ) : null}
      <Section title={t('share.new')}>
        <Text tone="muted">{t('share.intro')}</Text>
        <DocumentChecklist testID="share" value={documentIds} onChange={setDocumentIds} />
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
