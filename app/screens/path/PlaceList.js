import { useTranslation } from 'react-i18next';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { placesFor } from '../../../domain/path/places.js';
import { Card, ListRow, PillButton, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { Section } from '../../components/Section';

const WITH_NO_LIST = { clinic: 'noClinics', migration: 'noOffices', testCentre: 'noOffices' };

function Place({ place: { name, city, addressText, sourceDate } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const source = sourceDate
    ? t('path.places.source', { date: format.sourceDate(sourceDate) })
    : t('path.places.undated');
  return (
    <ListRow icon="mapPin" title={name}>
      <Text lang="ru" userSelect="text">
        {[city, addressText].filter(Boolean).join(', ')}
      </Text>
      <Text variant="caption" tone="muted">
        {addressText ? source : `${t('path.places.noAddress')}\n${source}`}
      </Text>
    </ListRow>
  );
}

export function PlaceList({ kind, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { region } = situation.profile;
  const emptyKey = WITH_NO_LIST[STEP_KINDS[kind].office];
  if (!emptyKey) return null;
  const places = placesFor(kind, situation);
  return (
    <Section testID="places" title={t('path.places.title')}>
      <Card>
        {region ? (
          <>
            <Text tone="muted">{format.region(region)}</Text>
            {places.map((place) => (
              <Place key={place.id} place={place} />
            ))}
            <Text>{t(`path.places.${places.length > 0 ? 'checkFirst' : emptyKey}`)}</Text>
          </>
        ) : (
          <PillButton
            testID="choose-region"
            variant="outline"
            label={t('path.places.chooseRegion')}
            onPress={() => go('Settings', { section: 'profile' })}
          />
        )}
      </Card>
    </Section>
  );
}
