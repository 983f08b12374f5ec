import { useTranslation } from 'react-i18next';
import { dayAt, daysBetween } from '../../../domain/calendar/index.js';
import { Badge, Card, PillButton, Row, Stack, Text } from '../../components/kit';
import { useDeadlineLink } from '../../hooks/useDeadlineLink';
import { useFacts } from '../../hooks/useFacts';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';

const CHIPS = {
  path: { route: 'Path', textKey: 'common.tabs.Path' },
  documents: { route: 'Documents', textKey: 'common.tabs.Documents' },
  exam: { route: 'Exam', textKey: 'common.tabs.Exam' },
  show: { route: 'ShowDocuments', textKey: 'documents.show.open' },
  stay: { route: 'Stay', textKey: 'stay.title' },
  share: { route: 'Share', textKey: 'share.title' },
  forms: { route: 'Forms', textKey: 'forms.title' },
  payment: { route: 'Payment', textKey: 'payment.title' },
  checks: { route: 'Checks', textKey: 'checks.title' },
};

const RESTING_ON_PATENT = ['patent', 'patentPayment', 'patentReissue', 'lastPermittedDay'];

/** An old answer is read as of its own day, since the worker may have acted on it. */
function OwnDate({ date, createdAt }) {
  const format = useFormat();
  const { titleOf } = useDeadlineLink();
  const daysLeft = daysBetween(dayAt(createdAt, -new Date(createdAt).getTimezoneOffset()), date.dueDate);
  return (
    <>
      <Text variant="label">{`${titleOf(date)}: ${format.day(date.dueDate)}`}</Text>
      {daysLeft < 0 ? <Badge tone="danger" label={format.daysLeft(daysLeft)} /> : null}
    </>
  );
}

function OwnFigures({ dates, rate, createdAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (dates.length === 0 && !rate) return null;
  return (
    <Stack testID="answer-figures" backgroundColor="$mutedTint" borderRadius="$true" padding={12} gap="$xs">
      <Text variant="caption" tone="muted">
        {t('assistant.asOf', { time: format.minute(createdAt) })}
      </Text>
      {dates.map((date, index) => (
        <OwnDate key={index} {...{ date, createdAt }} />
      ))}
      {rate ? (
        <Text>
          {t(rate.isCurrent ? 'assistant.rate' : 'assistant.oldRate', {
            region: format.region(rate.region),
            year: rate.year,
            amount: format.money(rate.monthlyKopecks),
          })}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Answer({ message, isNew }) {
  const { t } = useTranslation();
  const go = useGo();
  const facts = useFacts();
  const restsOnPatent = message.dates.some(({ subject }) => RESTING_ON_PATENT.includes(subject));
  // A newer server may know chips that this app has no screen for.
  const chips = message.chips.filter((chip) => chip in CHIPS);
  return (
    <Card testID="answer">
      {message.title ? <Text variant="label">{message.title}</Text> : null}
      {restsOnPatent ? <LatePaymentNotice facts={facts} /> : null}
      <OwnFigures {...message} />
      <Text role={isNew ? 'alert' : undefined} userSelect="text">
        {message.text}
      </Text>
      <Row flexWrap="wrap" gap="$sm">
        {chips.map((chip) => (
          <PillButton
            key={chip}
            testID={`chip-${chip}`}
            variant="outline"
            label={t(CHIPS[chip].textKey)}
            onPress={() => go(CHIPS[chip].route)}
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {t('assistant.informationOnly')}
      </Text>
    </Card>
  );
}
