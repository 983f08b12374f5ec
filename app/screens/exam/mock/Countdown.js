import { useTranslation } from 'react-i18next';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { MOCK_SECONDS } from '../../../../domain/exam/mockClock.js';
import { Stack, Text } from '../../../components/kit';
import { useSecondsLeft } from '../../../hooks/exam/useRunningMock';
import { useColors } from '../../../theme/useColors';
import { minutesAndSeconds } from '../../../utils/minutesAndSeconds';

const HURRY_MINUTES = 5;

/** Only a display: the circle never runs its own timer, and is redrawn each minute. */
export function Countdown({ mock }) {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = useSecondsLeft(mock);
  const minutes = Math.floor(seconds / 60);
  const time = minutesAndSeconds(seconds);
  return (
    <Stack accessible role="timer" aria-label={t('exam.timeLeft', { time })}>
      <CountdownCircleTimer
        key={minutes}
        duration={MOCK_SECONDS}
        initialRemainingTime={seconds}
        size={56}
        strokeWidth={4}
        colors={minutes < HURRY_MINUTES ? colors.danger : colors.accent}
        trailColor={colors.line}
      >
        {() => (
          <Text testID="time-left" variant="figure">
            {time}
          </Text>
        )}
      </CountdownCircleTimer>
    </Stack>
  );
}
