import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Sound } from '../../../components/audio/Sound';
import { Notice, PillButton, Row, Stack, Text } from '../../../components/kit';
import { CLIP_FILES } from '../../../data/exam';

const SLOW_RATE = 0.75;

/** With `playsLeft` it keeps exam rules: one speed, no stopping, and `onPlay` counts each play. A retry after a failure is free. */
export function ClipPlayer({ clip, playsLeft, onPlay }) {
  const { t } = useTranslation();
  const [{ rate, failed }, setPlayback] = useState({});
  const fail = useCallback(() => setPlayback({ failed: true }), []);
  const stop = () => setPlayback({});
  const isLimited = playsLeft !== undefined;
  function play(speed) {
    onPlay?.();
    setPlayback({ rate: speed });
  }
  return (
    <Stack gap="$xs">
      <Row gap="$sm" flexWrap="wrap">
        {rate ? (
          <PillButton
            testID="clip-playing"
            variant="outline"
            icon={isLimited ? 'sound' : 'close'}
            label={t(isLimited ? 'exam.playing' : 'exam.stop')}
            disabled={isLimited}
            onPress={stop}
          />
        ) : (
          <PillButton
            testID="clip-play"
            variant="outline"
            icon="sound"
            label={t('exam.play')}
            disabled={playsLeft === 0 && !failed}
            onPress={() => (failed ? setPlayback({ rate: 1 }) : play(1))}
          />
        )}
        {rate || isLimited ? null : (
          <PillButton
            testID="clip-slow"
            variant="ghost"
            label={t('exam.slower')}
            onPress={() => play(SLOW_RATE)}
          />
        )}
        {isLimited ? (
          <Text testID="plays-left" variant="caption" tone="muted">
            {t('exam.playsLeft', { plays: playsLeft })}
          </Text>
        ) : null}
      </Row>
      {Platform.OS === 'ios' ? (
        <Text variant="caption" tone="muted">
          {t('exam.silentSwitch')}
        </Text>
      ) : null}
      {failed ? <Notice tone="danger" text={t('exam.soundFailed')} /> : null}
      {rate ? <Sound file={CLIP_FILES[clip]} rate={rate} onEnd={stop} onError={fail} /> : null}
    </Stack>
  );
}
