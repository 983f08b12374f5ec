import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton, Text } from '../kit';

/** The way on from a draft. It saves once more first, so the next screen never prints an older answer. */
export function DraftFooter({ keep, hasFailed, onDone, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function goOn() {
    const isKept = await keep();
    if (isKept && navigation.isFocused()) onDone();
  }

  return (
    <>
      {hasFailed ? (
        <Text testID="draft-failed" role="alert" variant="caption" tone="danger">
          {t('forms.notKept')}
        </Text>
      ) : null}
      <PillButton {...button} onPress={goOn} />
    </>
  );
}
