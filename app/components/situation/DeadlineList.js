import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text, Touchable } from '../kit';
import { useDeadlineLink } from '../../hooks/situation/useDeadlineLink';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { PayByLine } from './PayByLine';
import { urgencyTone } from './urgency';

export function DeadlineList({ deadlines }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { titleOf, routeOf } = useDeadlineLink();
  return (
    <Card gap={0} paddingVertical="$xs">
      {deadlines.map((deadline, index) => (
        <Touchable
          key={deadline.id}
          testID={`deadline-${deadline.source}-${deadline.subject}`}
          onPress={() => go(...routeOf(deadline))}
        >
          <Row gap="$sm" paddingVertical={12} borderTopWidth={index ? 1 : 0} borderColor="$line">
            <Stack flex={1} gap="$xs">
              <Text variant="label">{titleOf(deadline)}</Text>
              <Row flexWrap="wrap" columnGap="$sm" rowGap="$xs">
                <Text variant="caption" tone="muted">
                  {format.day(deadline.dueDate)}
                </Text>
                <Badge label={format.daysLeft(deadline.daysLeft)} tone={urgencyTone(deadline.daysLeft)} />
              </Row>
              {deadline.payBy && deadline.daysLeft >= 0 ? (
                <PayByLine day={deadline.payBy} variant="caption" />
              ) : null}
              {deadline.isEstimate ? (
                <Text variant="caption" tone="muted">
                  {t('home.deadlines.estimate')}
                </Text>
              ) : null}
            </Stack>
            <Icon name="chevronRight" tone="muted" size={20} />
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}
