import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { Section } from './Section';

export function LegalBasis({ legalBasis, treatyBasis, checkedOn, unconfirmed }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!legalBasis) return null;
  return (
    <Section testID="legal-basis" title={t('path.sections.basis')}>
      <Card>
        <Text lang="ru" userSelect="text">
          {legalBasis}
        </Text>
        {treatyBasis ? (
          <Text lang="ru" userSelect="text">
            {treatyBasis}
          </Text>
        ) : null}
        {unconfirmed ? <Notice tone="warning" text={t('path.basis.unconfirmed')} /> : null}
        <Text variant="caption" tone="muted">
          {t('path.basis.checked', { day: format.day(checkedOn) })}
        </Text>
      </Card>
    </Section>
  );
}
