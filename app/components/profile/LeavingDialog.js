import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { closeTrip, correctEntry, leavingSchema } from '../../../domain/stay/entries.js';
import { Dialog, PillButton, Scroller, Stack, Text } from '../kit';
import { IN_A_DIALOG } from '../situation/DayDialog';
import { useFormat } from '../../hooks/useFormat';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { useSituation } from '../../hooks/situation/useSituation';
import { DayFields } from './DayFields';

/** Asks whether the later entry in `editedProfile` follows an exit, or corrects a slip. */
export function LeavingDialog({ editedProfile, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const situation = useSituation();
  const { profile, today } = situation;
  const [saveEdits, busy] = useSaveEdits();
  const { entryDate } = profile;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(leavingSchema({ entryDate, today })),
    defaultValues: { exitDate: '', nextEntryDate: editedProfile.entryDate },
  });

  async function save(edits) {
    if (await saveEdits(edits, t('settings.profile.saved'))) onClose();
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
            onPress={handleSubmit((days) => save(closeTrip(entryDate, days, editedProfile)))}
          />
          <PillButton
            testID="leaving-mistake"
            variant="outline"
            label={t('stay.leaving.mistake')}
            disabled={busy}
            onPress={() => save(correctEntry(editedProfile, entryDate, situation))}
          />
        </Stack>
      </Scroller>
    </Dialog>
  );
}
