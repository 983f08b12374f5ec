import { useTranslation } from 'react-i18next';
import { MOCK_SECONDS } from '../../../../domain/exam/mockClock.js';
import { Stack, Text } from '../../../components/kit';
import { useSecondsLeft } from '../../../hooks/exam/useRunningMock';
import { useColors } from '../../../theme/useColors';
import { minutesAndSeconds } from '../../../utils/minutesAndSeconds';
import { later } from '../../later';

const HURRY_MINUTES = 5;
const SIZE = 56;
const CountdownCircleTimer = later('CountdownCircleTimer', null);

/** Only a display: the circle never runs its own timer, and is redrawn each minute. */
export function Countdown({ mock }) {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = useSecondsLeft(mock);
  const minutes = Math.floor(seconds / 60);
  const time = minutesAndSeconds(seconds);
  return (
    <Stack
      accessible
      role="timer"
      aria-label={t('exam.timeLeft', { time })}
      position="relative"
      width={SIZE}
      height={SIZE}
    >
      <CountdownCircleTimer
        key={minutes}
        duration={MOCK_SECONDS}
        initialRemainingTime={seconds}
        size={SIZE}
        strokeWidth={4}
        colors={minutes < HURRY_MINUTES ? colors.danger : colors.accent}
        trailColor={colors.line}
      />
      <Stack position="absolute" inset={0} alignItems="center" justifyContent="center">
        <Text testID="time-left" variant="figure">
          {time}
        </Text>
      </Stack>
    </Stack>
  );
}
