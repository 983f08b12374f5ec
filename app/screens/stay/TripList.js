import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, PillButton, Row, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { LeavingDialog } from './LeavingDialog';

export function TripList({ facts: { profile, trips } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const [attempt] = useAttempt();
  const [isLeaving, setLeaving] = useState(false);
  const datesOf = ({ entryDate, exitDate }) => `${format.day(entryDate)} – ${format.day(exitDate)}`;
  const remove = async (trip) => {
    const question = { title: t('stay.deleteTrip'), message: datesOf(trip), danger: true };
    if (await confirm({ ...question, confirmLabel: t('common.delete') }))
      await attempt(() => writer.remove('trip', trip.id));
  };
  const latestFirst = [...trips].sort((a, b) => b.entryDate.localeCompare(a.entryDate));
  return (
    <Card>
      <ListRow
        testID="trip-current"
        title={profile.entryDate ? format.day(profile.entryDate) : t('path.noEntryDate.action')}
        subtitle={t('stay.currentEntry')}
        onPress={() => go('Settings', { section: 'profile' })}
      />
      {profile.entryDate ? (
        <PillButton
          testID="trip-leave"
          variant="outline"
          label={t('stay.leaving.open')}
          onPress={() => setLeaving(true)}
        />
      ) : null}
      {isLeaving ? <LeavingDialog onClose={() => setLeaving(false)} /> : null}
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
