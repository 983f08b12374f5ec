import { useTranslation } from 'react-i18next';
import { PillButton, Row, Stack, Text, Touchable } from '../../../components/kit';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { Verdict } from '../task/Feedback';

/** One line high, so that the question stays in view on a small phone. `onWhy` leads to the explanation. */
export function MarkedFooter({ given, right, onWhy, onNext }) {
  const { t } = useTranslation();
  const verdict = <Verdict {...{ given, right }} />;
  return (
    <Row flexWrap="wrap" columnGap="$md" rowGap="$sm">
      {onWhy ? (
        <Touchable testID="practice-why" onPress={onWhy}>
          <Stack minHeight={CONTROL_HEIGHT} justifyContent="center">
            {verdict}
            <Text variant="caption" tone="link" textDecorationLine="underline" paddingLeft={28}>
              {t('exam.why')}
            </Text>
          </Stack>
        </Touchable>
      ) : (
        verdict
      )}
      <Stack flexGrow={1}>
        <PillButton testID="practice-next" label={t('common.next')} onPress={onNext} />
      </Stack>
    </Row>
  );
}
