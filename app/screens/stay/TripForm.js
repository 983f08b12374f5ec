import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { newTripSchema } from '../../../domain/stay/records.js';
import { Card, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { DayFields } from '../../components/profile/DayFields';

const EMPTY = { entryDate: '', exitDate: '' };

export function TripForm({ situation }) {
  const { t } = useTranslation();
  const writer = useRecordWriter();
  const [attempt, busy] = useAttempt();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(newTripSchema(situation)),
    defaultValues: EMPTY,
  });
  const add = handleSubmit(async (trip) => {
    if (await attempt(() => writer.save('trip', uuid(), trip), t('stay.added'))) reset(EMPTY);
  });
  return (
    <Card>
      <Text tone="muted">{t('stay.addHint')}</Text>
      <DayFields testID="trip" control={control} names={Object.keys(EMPTY)} />
      <PillButton testID="trip-add" icon="plus" label={t('stay.add')} busy={busy} onPress={add} />
    </Card>
  );
}
