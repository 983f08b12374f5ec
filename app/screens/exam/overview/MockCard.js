import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, PillButton, Row, Text } from '../../../components/kit';
import { useOpenMock } from '../../../hooks/exam/useOpenMock';
import { useRunningMock } from '../../../hooks/exam/useRunningMock';
import { Countdown } from '../mock/Countdown';

export function MockCard({ study }) {
  const { t } = useTranslation();
  const open = useOpenMock(study);
  const { mock } = useRunningMock();
  // Under the mock itself, a second countdown would be drawn every second for no one.
  const isInSight = useIsFocused();
  return (
    <Card>
      <Row>
        <Text variant="subheading" flex={1}>
          {t('exam.mock')}
        </Text>
        {mock && isInSight ? <Countdown mock={mock} /> : null}
      </Row>
      <Text variant="caption" tone="muted">
        {t('exam.mockRules')}
      </Text>
      <PillButton
        testID={mock ? 'mock-resume' : 'mock-start'}
        variant={mock ? 'primary' : 'outline'}
        icon="clock"
        label={t(mock ? 'exam.resume' : 'exam.start')}
        onPress={open}
      />
    </Card>
  );
}
