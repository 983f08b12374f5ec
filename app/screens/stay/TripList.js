import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, PillButton, Row, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';

export function TripList({ situation: { entryDate, trips } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const [attempt] = useAttempt();
  const change = entryDate ? 'leaving' : 'back';
  const datesOf = ({ entryDate, exitDate }) => `${format.day(entryDate)} – ${format.day(exitDate)}`;
  const remove = async (trip) => {
    const question = { title: t('stay.deleteTrip'), message: datesOf(trip), danger: true };
    if (await confirm({ ...question, confirmLabel: t('common.delete') }))
      await attempt(() => writer.remove('trip', trip.id));
  };
  const latestFirst = [...trips].sort((a, b) => b.entryDate.localeCompare(a.entryDate));
  return (
    <Card>
      {entryDate ? (
        <ListRow
          testID="trip-current"
          title={format.day(entryDate)}
          subtitle={t('stay.currentEntry')}
          onPress={() => go('Settings', { section: 'profile' })}
        />
      ) : null}
      <PillButton
        testID={`trip-${change}`}
        variant="outline"
        label={t(`changes.names.${change}`)}
        onPress={() => go('Change', { name: change })}
      />
      {latestFirst.map((trip) => (
        <Row key={trip.id}>
          <Text flex={1}>{datesOf(trip)}</Text>
          <IconButton
            testID={`trip-delete-${trip.entryDate}`}
            icon="trash"
            label={`${t('common.delete')}: ${datesOf(trip)}`}
            onPress={() => remove(trip)}
          />
        </Row>
      ))}
    </Card>
  );
}
