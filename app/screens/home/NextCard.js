import { useTranslation } from 'react-i18next';
import { stepOf } from '../../../domain/path/index.js';
import { Badge, Card, ListRow, PillButton, Row, Text } from '../../components/kit';
import { PayByLine } from '../../components/situation/PayByLine';
import { StepDates } from '../../components/situation/StepDates';
import { StepName } from '../../components/situation/StepName';
import { urgencyTone } from '../../components/situation/urgency';
import { useDeadlineLink } from '../../hooks/situation/useDeadlineLink';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';

const ACTION_OF_ROUTE = { Payment: 'home.actions.pay', DocumentEdit: 'path.actions.addNew' };

function Particulars({ next, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf } = useDeadlineLink();
  const { source, subject, dueDate, daysLeft, payBy } = next;
  if (source === 'step') {
    return (
      <>
        <StepName kind={subject} variant="subheading" />
        <StepDates step={stepOf(situation, subject)} variant="label" />
      </>
    );
  }
  // The day itself stands just above, as the end of the stay.
  if (source === 'stay') {
    const { application } = stepOf(situation, 'patent') ?? {};
    const topic = daysLeft < 0 ? 'over' : (application?.state ?? 'ending');
    return (
      <>
        <Text variant="subheading">{t(`home.stay.${topic}.title`)}</Text>
        <Text>{t(`home.stay.${topic}.text`)}</Text>
      </>
    );
  }
  return (
    <>
      <Text variant="subheading">{titleOf(next)}</Text>
      {payBy && daysLeft >= 0 ? (
        <PayByLine day={payBy} />
      ) : (
        <Text variant="label">{format.day(dueDate)}</Text>
      )}
    </>
  );
}

/** What to do next and by when, with the one button that does it. */
export function NextCard({ situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { routeOf } = useDeadlineLink();
  const { next } = situation;
  if (!next) {
    return (
      <Card testID="all-done">
        <ListRow icon="check" title={t('home.allDone.title')} subtitle={t('home.allDone.text')} />
      </Card>
    );
  }
  const awaitsPatent = next.source === 'stay' && stepOf(situation, 'patent')?.application;
  const [route, params] = awaitsPatent ? ['PathStep', { kind: 'patent' }] : routeOf(next);
  const isOverdue = next.daysLeft < 0;
  return (
    <Card testID="next-step" borderWidth={2} borderColor={isOverdue ? '$danger' : '$accent'}>
      <Row flexWrap="wrap" justifyContent="space-between" gap="$xs">
        <Text variant="label" tone={isOverdue ? 'danger' : 'brand'}>
          {t('home.nextStep')}
        </Text>
        {next.dueDate ? (
          <Badge label={format.daysLeft(next.daysLeft)} tone={urgencyTone(next.daysLeft)} />
        ) : null}
      </Row>
      <Particulars {...{ next, situation }} />
      <PillButton
        testID="next-step-open"
        label={t(ACTION_OF_ROUTE[route] ?? 'home.openStep')}
        onPress={() => go(route, route === 'DocumentEdit' ? { ...params, renew: true } : params)}
      />
    </Card>
  );
}
