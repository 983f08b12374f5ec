import { useTranslation } from 'react-i18next';
import { PillButton, Text } from '../../components/kit';

/** The way on from a draft. It saves once more first, so the next screen never prints an older answer. */
export function DraftFooter({ keep, hasFailed, onDone, ...button }) {
  const { t } = useTranslation();
  return (
    <>
      {hasFailed ? (
        <Text testID="draft-failed" role="alert" variant="caption" tone="danger">
          {t('forms.notKept')}
        </Text>
      ) : null}
      <PillButton {...button} onPress={async () => (await keep()) && onDone()} />
    </>
  );
}
