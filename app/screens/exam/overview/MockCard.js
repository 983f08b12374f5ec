import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { startMock } from '../../../../domain/exam/mock.js';
import { Card, PillButton, Row, Text } from '../../../components/kit';
import { useGo } from '../../../hooks/useGo';
import { Countdown } from '../mock/Countdown';
import { useRunningMock } from '../mock/useRunningMock';

export function MockCard({ study }) {
  const { t } = useTranslation();
  const go = useGo();
  const { mock, store } = useRunningMock();
  // Under the mock itself, a second countdown would be drawn every second for no one.
  const isInSight = useIsFocused();

  function open() {
    const id = mock?.id ?? uuid();
    if (!mock) store(startMock({ ...study, id, now: Date.now() }));
    go('ExamMock', { id });
  }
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
