import { useTranslation } from 'react-i18next';
import { Dialog, PillButton, Scroller, Stack, Text } from '../../../components/kit';

const SAMPLE = 'работа, паспорт, выход';

/** The start of placement: someone who can't read Cyrillic begins with the letters. */
export function ReadingQuestion({ onAnswer, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('exam.placement.canRead')} onClose={onClose}>
      <Scroller>
        <Stack gap={12}>
          <Text
            variant="large"
            lang="ru"
            textAlign="center"
            backgroundColor="$page"
            borderRadius="$input"
            padding="$md"
          >
            {SAMPLE}
          </Text>
          <Text variant="caption" tone="muted">
            {t('exam.placement.about')}
          </Text>
          <PillButton testID="reads-yes" label={t('exam.placement.yes')} onPress={() => onAnswer(true)} />
          <PillButton
            testID="reads-no"
            variant="outline"
            label={t('exam.placement.no')}
            onPress={() => onAnswer(false)}
          />
        </Stack>
      </Scroller>
    </Dialog>
  );
}
