import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { closeTrip, correctEntry, leavingSchema } from '../../../domain/stay/entries.js';
import { Dialog, PillButton, Scroller, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFacts } from '../../hooks/useFacts';
import { useFormat } from '../../hooks/useFormat';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { DayFields } from './DayFields';

// On iOS the date wheels are a dialog too, and the lock could not close two at once.
const IN_A_DIALOG = Platform.OS === 'ios' ? { accessory: null } : {};

/** Closes the open trip. Given an `editedProfile` with a later entry, it also allows for a mere correction. */
export function LeavingDialog({ editedProfile, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile, steps, today } = useFacts();
  const { saveAll } = useRecordWriter();
  const [attempt, busy] = useAttempt();
  const { entryDate } = profile;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(leavingSchema({ entryDate, today })),
    defaultValues: { exitDate: '', nextEntryDate: editedProfile?.entryDate ?? '' },
  });

  async function save(edits) {
    if (await attempt(() => saveAll(edits), t('settings.profile.saved'))) onClose();
  }

  return (
    <Dialog title={t('stay.leaving.title')} onClose={onClose}>
      <Scroller>
        <Stack gap={12}>
          {entryDate ? <Text>{t('stay.leaving.text', { day: format.day(entryDate) })}</Text> : null}
          <DayFields
            testID="leaving"
            control={control}
            names={['exitDate', 'nextEntryDate']}
            {...IN_A_DIALOG}
          />
          <PillButton
            testID="leaving-save"
            label={t('common.save')}
            busy={busy}
            onPress={handleSubmit((days) => save(closeTrip(editedProfile ?? profile, entryDate, days)))}
          />
          {editedProfile ? (
            <PillButton
              testID="leaving-mistake"
              variant="outline"
              label={t('stay.leaving.mistake')}
              disabled={busy}
              onPress={() => save(correctEntry(editedProfile, entryDate, steps))}
            />
          ) : null}
        </Stack>
      </Scroller>
    </Dialog>
  );
}
