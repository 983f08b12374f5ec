import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_EVERY_MS, nextCheckTime, prepareCheck, resultsOf } from '../../../domain/checks/index.js';
import { Card, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecords } from '../../hooks/records/useRecords';
import { useServerAction } from '../../hooks/server/useServerAction';
import { useServerTime } from '../../hooks/server/useServerTime';
import { CheckResults } from './CheckResults';
import { OfficialPage } from './OfficialPage';

const MINUTE_MS = 60_000;

export function CheckCard({ kind, situation, hasGateway, onAsked }) {
  const { t } = useTranslation();
  const post = useServerAction('checkResult');
  const [attempt, busy] = useAttempt();
  const time = useServerTime();
  const stored = resultsOf(useRecords('checkResult'), kind);
  const [answered, setAnswered] = useState(null);
  const [isPageShown, showPage] = useState(false);

  const { query, missing } = prepareCheck(kind, situation);
  const results = resultsOf(
    [...stored.filter(({ id }) => id !== answered?.id), ...(answered ? [answered] : [])],
    kind,
  );
  const waitMs = Math.min(nextCheckTime(results[0]) - time, CHECK_EVERY_MS);
  const mustWait = waitMs > 0 && !busy;
  // Only an answer that this screen has just been given is current. Anything stored is history.
  const current = waitMs > 0 && results[0] === answered ? answered : null;

  async function run() {
    await attempt(async () => setAnswered(await post('/checks', { kind, query })));
    onAsked();
  }

  return (
    <Card testID={`check-${kind}`}>
      <Text variant="subheading">{t(`checks.kinds.${kind}`)}</Text>
      <Text tone="muted">{t(`checks.about.${kind}`)}</Text>
      {busy ? null : <CheckResults {...{ results, current, query }} />}
      {hasGateway && missing.length > 0 ? <Text variant="caption">{t('checks.needsDetails')}</Text> : null}
      {hasGateway && mustWait ? (
        <Text variant="label">{t('checks.wait', { minutes: Math.ceil(waitMs / MINUTE_MS) })}</Text>
      ) : null}
      {hasGateway && !mustWait && missing.length === 0 ? (
        <PillButton testID={`check-run-${kind}`} label={t('checks.run')} busy={busy} onPress={run} />
      ) : null}
      <PillButton
        testID={`check-official-${kind}`}
        variant={hasGateway ? 'ghost' : 'outline'}
        label={t('checks.official')}
        onPress={() => showPage(true)}
      />
      {isPageShown ? <OfficialPage {...{ kind, query, missing }} onClose={() => showPage(false)} /> : null}
    </Card>
  );
}
