import { useTranslation } from 'react-i18next';
import { Icon, Stack, Touchable } from '../../../components/kit';
import { showFailure } from '../../../components/kit/Flash';
import { usePlayback } from '../../../hooks/exam/usePlayback';

/** Plays a word or a letter. */
export function ListenButton({ sound, text, testID }) {
  const { t } = useTranslation();
  const { isPlaying, play, player } = usePlayback(sound, {
    onStop: (outcome) => outcome === 'failed' && showFailure(t('exam.soundFailed')),
  });
  return (
    <Touchable testID={testID} aria-label={`${t('exam.play')}: ${text}`} onPress={() => play(1)}>
      <Stack padding={12} borderRadius="$pill" backgroundColor={isPlaying ? '$brand' : '$brandTint'}>
        <Icon name="sound" tone={isPlaying ? 'onBrand' : 'brand'} />
        {player}
      </Stack>
    </Touchable>
  );
}
