import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice, PillButton, Row, Stack, Text } from '../../../components/kit';
import { usePlayback } from '../../../hooks/exam/usePlayback';

const SLOW_RATE = 0.75;

/** `examRules` is `{isHeard, onHeard}`: one play at one speed, which counts once it is heard to its end. */
export function ClipPlayer({ sound, startsAtOnce, examRules, onSlowed }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const { isPlaying, play, stop, player } = usePlayback(sound, {
    startsAtOnce,
    onStop(how) {
      setOutcome(how);
      if (how === 'ended') examRules?.onHeard();
    },
  });
  function start(rate) {
    setOutcome(null);
    if (rate === SLOW_RATE) onSlowed?.();
    play(rate);
  }
  return (
    <Stack gap="$xs">
      <Row columnGap="$sm" flexWrap="wrap">
        {isPlaying ? (
          <PillButton
            testID="clip-playing"
            variant="outline"
            icon={examRules ? 'sound' : 'close'}
            label={t(examRules ? 'exam.playing' : 'exam.stop')}
            disabled={Boolean(examRules)}
            onPress={stop}
          />
        ) : (
          <PillButton
            testID="clip-play"
            variant="outline"
            icon="sound"
            label={t('exam.play')}
            disabled={examRules?.isHeard}
            onPress={() => start(1)}
          />
        )}
        {isPlaying || examRules ? null : (
          <PillButton
            testID="clip-slow"
            variant="ghost"
            label={t('exam.slower')}
            onPress={() => start(SLOW_RATE)}
          />
        )}
        {examRules ? (
          <Text testID="clip-rule" variant="caption" tone="muted">
            {t(examRules.isHeard ? 'exam.alreadyHeard' : 'exam.playsOnce')}
          </Text>
        ) : null}
      </Row>
      {Platform.OS === 'ios' ? (
        <Text variant="caption" tone="muted">
          {t('exam.silentSwitch')}
        </Text>
      ) : null}
      {outcome === 'failed' ? <Notice tone="danger" text={t('exam.soundFailed')} /> : null}
      {outcome === 'interrupted' ? (
        <Notice testID="clip-interrupted" tone="warning" isAlert text={t('exam.interrupted')} />
      ) : null}
      {player}
    </Stack>
  );
}
