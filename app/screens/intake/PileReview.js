import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TYPED_QUESTION } from '../../../domain/intake/review.js';
import { Card, PillButton, Text } from '../../components/kit';
import { IntakeProgress } from '../../components/pages/IntakeProgress';
import { PageSources } from '../../components/pages/PageSources';
import { Refusals } from '../../components/pages/Refusals';
import { useReview } from '../../hooks/intake/useReview';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { ScrolledTo } from '../../templates/ScrolledTo';
import { CoverSummary } from './CoverSummary';
import { ItemCard } from './ItemCard';

const CARDS_IN_SIGHT = 3;

/** Every paper that the sheets make, for the worker to correct and confirm. Until then the vault is untouched. */
export function PileReview({ sheets, storing, refusals, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useConfirm();
  const [attempt, busy] = useAttempt();
  const { review, confirm, ...actions } = useReview(sheets);
  const { items, waiting, passports, cover, obstacleId } = review;
  // What stood in the way when the worker last tried to confirm.
  const [obstacle, setObstacle] = useState(null);
  const readyCount = items.length - waiting.length - passports.length;

  async function save() {
    if (obstacleId) return setObstacle({ name: obstacleId });
    const saved = cover
      ? t('intake.savedThrough', { day: format.day(cover.paidThrough) })
      : t('intake.saved');
    const isAll = readyCount === items.length && !storing;
    if ((await attempt(confirm, saved)) && isAll && navigation.isFocused()) navigation.goBack();
  }

  async function discardAll() {
    const question = { title: t('intake.discardTitle'), message: t('intake.discardText') };
    if (await ask({ ...question, confirmLabel: t('intake.discard'), danger: true }))
      attempt(() => actions.discard(items));
  }

  const footer = (
    <>
      <IntakeProgress {...{ sheets, storing }} />
      {obstacle && obstacleId ? (
        <Text testID="intake-refusal" role="alert" variant="caption" tone="danger">
          {t('intake.blocked')}
        </Text>
      ) : null}
      <PillButton
        testID="intake-confirm"
        icon="check"
        label={t(waiting.length > 0 || storing ? 'intake.confirmReady' : 'scan.review.confirm')}
        disabled={readyCount === 0}
        busy={busy}
        onPress={save}
      />
    </>
  );
  return (
    <Page testID="intake-review" footer={footer}>
      <Refusals refusals={refusals} />
      <Text tone="muted">{t('intake.compare')}</Text>
      <Deferred after={CARDS_IN_SIGHT}>
        {items.map((item) => (
          <ScrolledTo key={item.id} name={item.id} request={obstacle}>
            <ItemCard {...{ item, review, actions }} />
          </ScrolledTo>
        ))}
      </Deferred>
      {cover ? (
        <ScrolledTo name={TYPED_QUESTION} request={obstacle}>
          <CoverSummary {...{ review, actions }} />
        </ScrolledTo>
      ) : null}
      <Card>
        <Text variant="label">{t('intake.more')}</Text>
        <PageSources testID="intake" />
      </Card>
      <PillButton
        testID="intake-discard"
        variant="ghost"
        icon="trash"
        label={t('intake.discard')}
        disabled={busy || Boolean(storing)}
        onPress={discardAll}
      />
    </Page>
  );
}
