import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { situationAfter } from '../../../domain/situation/index.js';
import { filingEdits, reviewScan, worstFirst } from '../../../domain/scan/index.js';
import { Card, Notice, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useScanSaving } from '../../hooks/scan/useScanSaving';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { useLeaving } from '../../hooks/useLeaving';
import { useValueText } from '../../hooks/documents/useValueText';
import { fieldList } from '../../components/papers/wording';
import { Cautions } from './Cautions';
import { FilingQuestion } from './FilingQuestion';
import { PagePicture } from './PhotoStrip';
import { ReviewRow } from './ReviewRow';
import { ScrolledTo } from '../../templates/ScrolledTo';

const ROWS_IN_SIGHT = 4;

function savedMessage(t, review, vault) {
  if (review.filing.as === 'notMine') return t('documents.edit.saved');
  const { percent } = situationAfter(vault, filingEdits(review, vault)).readiness;
  return t('scan.review.saved', { percent });
}

function AttachedPage({ page }) {
  const { t } = useTranslation();
  if (page === null) return <Notice testID="scan-no-page" tone="warning" text={t('scan.review.noPage')} />;
  return page ? (
    <Card testID="scan-page">
      <Text variant="label">{t('scan.review.page')}</Text>
      <PagePicture
        page={page}
        label={t('documents.types.passport')}
        style={{ aspectRatio: page.width / page.height }}
      />
    </Card>
  ) : null;
}

/** Shows what a scan read, for the worker to correct and confirm. Until then nothing is stored. */
export function Confirmation({ scan, onRetake, onSaved }) {
  const { t } = useTranslation();
  const valueText = useValueText();
  const { vault, drafts, save } = useScanSaving();
  const [attempt, busy] = useAttempt();
  const [typed, setTyped] = useState({});
  const [accepted, setAccepted] = useState({});
  const [answer, setAnswer] = useState(null);
  // What stood in the way when the worker last tried to confirm.
  const [obstacle, setObstacle] = useState(null);
  const review = reviewScan(scan.parsed, { typed, accepted, answer, drafts }, vault);
  const { printed, filing, missing } = review;
  // Problems go on top, and each row then keeps its place whatever the print adds.
  const [firstRead] = useState(scan.parsed);
  const zone = worstFirst(review.zone, firstRead);
  const rows = [...zone, ...printed];

  const { afterAsking, close } = useLeaving({ isDirty: rows.some(({ state }) => state === 'typed') });
  const retake = () => afterAsking(onRetake);

  const blocking = rows.filter(({ blocks }) => blocks);
  const blockingFields = fieldList(
    t,
    blocking.map(({ field }) => field),
  );
  const refusal = review.needsAnswer
    ? t('scan.rescan.unanswered')
    : blocking.length > 0 && t('scan.review.blocked', { fields: blockingFields });

  async function confirm() {
    if (refusal) return setObstacle({ name: review.needsAnswer ? 'question' : blocking[0].name });
    const saved = savedMessage(t, review, vault);
    if (await attempt(async () => save(review, await scan.straightening), saved)) {
      onSaved();
      close();
    }
  }

  const rowOf = (row) => (
    <ScrolledTo key={row.name} name={row.name} request={obstacle}>
      <ReviewRow
        row={row}
        page={scan.page}
        valueText={valueText}
        isWaiting={scan.print === 'reading' && printed.includes(row)}
        typed={typed[row.name]}
        onType={(text) => setTyped((before) => ({ ...before, [row.name]: text }))}
        onAccept={(isAccepted) => setAccepted({ ...accepted, [row.name]: isAccepted })}
      />
    </ScrolledTo>
  );

  const toCompare = rows.filter(({ state }) => state === 'compare' || state === 'repaired').length;
  const footer = (
    <>
      {obstacle && refusal ? (
        <Text testID="scan-refusal" role="alert" variant="caption" tone="danger">
          {refusal}
        </Text>
      ) : (
        toCompare > 0 && (
          <Text testID="scan-to-compare" role="status" variant="caption" tone="warning">
            {t('scan.review.toCompare', { number: toCompare })}
          </Text>
        )
      )}
      <PillButton
        testID="scan-confirm"
        icon="check"
        label={t('scan.review.confirm')}
        busy={busy}
        onPress={confirm}
      />
    </>
  );

  return (
    <Page testID="scan-review" footer={footer}>
      <Cautions scan={scan} review={review} profile={vault.profile} onRetake={retake} />
      <ScrolledTo name="question" request={obstacle}>
        <FilingQuestion filing={filing} answer={answer} onAnswer={setAnswer} />
      </ScrolledTo>
      <Deferred after={ROWS_IN_SIGHT}>
        {zone.map(rowOf)}
        <Text variant="subheading">{t('scan.printed.title')}</Text>
        <Text testID={`scan-print-${scan.print}`} role="status" tone="muted">
          {t(`scan.printed.${scan.print}`)}
        </Text>
        {printed.map(rowOf)}
        <AttachedPage page={scan.page} />
        {missing.length > 0 ? (
          <Notice
            testID="scan-missing"
            tone="warning"
            text={t('documents.list.toFill', { fields: fieldList(t, missing) })}
          />
        ) : null}
        <PillButton
          testID="scan-retake"
          variant="outline"
          icon="camera"
          label={t('scan.review.retake')}
          disabled={busy}
          onPress={retake}
        />
      </Deferred>
    </Page>
  );
}
