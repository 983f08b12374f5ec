import { useTranslation } from 'react-i18next';
import { Icon, Stack, Touchable } from '../../../components/kit';

export function FlagButton({ flagged = false, onChange }) {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="flag"
      role="checkbox"
      aria-checked={flagged}
      aria-label={t('exam.flag')}
      onPress={() => onChange(!flagged)}
    >
      <Stack padding={12} borderRadius="$pill" backgroundColor={flagged ? '$warning' : 'transparent'}>
        <Icon name="flag" tone={flagged ? 'onBrand' : 'muted'} />
      </Stack>
    </Touchable>
  );
}
