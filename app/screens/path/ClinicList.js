import { useTranslation } from 'react-i18next';
import { clinicsFor } from '../../../domain/path/index.js';
import { Card, EmptyState, ListRow, Notice, PillButton, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { Section } from './Section';

function Clinic({ clinic: { name, city, addressText, sourceDate } }) {
  const { t } = useTranslation();
  return (
    <ListRow icon="mapPin" title={name}>
      <Text lang="ru" userSelect="text">
        {[city, addressText].filter(Boolean).join(', ')}
      </Text>
      {addressText ? null : (
        <Text variant="caption" tone="muted">
          {t('path.clinics.noAddress')}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {sourceDate ? t('path.clinics.source', { date: sourceDate }) : t('path.clinics.undated')}
      </Text>
    </ListRow>
  );
}

export function ClinicList({ reference, region }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const clinics = clinicsFor(reference, region);
  return (
    <Section testID="clinics" title={t('path.clinics.title')}>
      <Card>
        {region ? <Text tone="muted">{format.region(region)}</Text> : null}
        {clinics.map((clinic) => (
          <Clinic key={`${clinic.name} ${clinic.addressText}`} clinic={clinic} />
        ))}
        {clinics.length > 0 ? (
          <Notice tone="warning" text={t('path.clinics.checkFirst')} />
        ) : (
          <EmptyState icon="mapPin" text={t(region ? 'path.clinics.empty' : 'path.clinics.noRegion')}>
            {region ? null : (
              <PillButton
                testID="choose-region"
                variant="outline"
                label={t('path.clinics.chooseRegion')}
                onPress={() => go('Settings', { section: 'profile' })}
              />
            )}
          </EmptyState>
        )}
      </Card>
    </Section>
  );
}
