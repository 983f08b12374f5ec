import { useTranslation } from 'react-i18next';
import { dayAt, daysBetween } from '../../../domain/calendar/index.js';
import { Badge, Card, ListRow, Stack, Text } from '../../components/kit';
import { WhomToCall } from '../../components/situation/ContactRow';
import { useDeadlineLink } from '../../hooks/situation/useDeadlineLink';
import { useFormat } from '../../hooks/useFormat';
import { Chips } from './Chips';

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

export function Answer({ message, isNew, onAsk }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, hasOpening, trouble, offered = [], createdAt } = message;
  const paragraphs = message.text.split('\n\n');
  const opening = hasOpening ? paragraphs.shift() : null;
  return (
    <Card testID="answer">
      <Stack role={isNew ? 'alert' : undefined} gap="$sm">
        {opening ? (
          <Stack testID="answer-opening">
            <Text variant="subheading" role={undefined}>
              {opening}
            </Text>
            <Text variant="caption" tone="muted">
              {t('assistant.asOf', { time: format.minute(createdAt) })}
            </Text>
          </Stack>
        ) : null}
        {title ? <Text variant="label">{title}</Text> : null}
        <Text userSelect="text">{paragraphs.join('\n\n')}</Text>
      </Stack>
      <OwnFigures {...message} dates={opening ? [] : message.dates} />
      {trouble ? <WhomToCall trouble={trouble} /> : null}
      <Chips {...message} />
      {offered.map((other) => (
        <ListRow
          key={other.topic}
          testID={`offered-${other.topic}`}
          title={other.title}
          onPress={() => onAsk({ text: other.title, topic: other.topic })}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('assistant.informationOnly')}
      </Text>
    </Card>
  );
}
