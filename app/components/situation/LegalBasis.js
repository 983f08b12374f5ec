import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { FoldingSection, Notice, Text } from '../kit';

export function LegalBasis({ rule, treatyRule }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!rule) return null;
  return (
    <FoldingSection testID="legal-basis" title={t('path.sections.basis')}>
      <Text testID="legal-basis-text" lang="ru" userSelect="text">
        {[rule.legalBasis, treatyRule?.legalBasis].filter(Boolean).join('\n')}
      </Text>
      {rule.unconfirmed ? <Notice tone="warning" text={t('path.basis.unconfirmed')} /> : null}
      <Text variant="caption" tone="muted">
        {t('path.basis.checked', { day: format.day(rule.checkedOn) })}
      </Text>
    </FoldingSection>
  );
}
