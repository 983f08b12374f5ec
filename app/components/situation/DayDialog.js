import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isDay } from '../../../domain/calendar/index.js';
import { isLongAgo } from '../../../domain/stay/entries.js';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { useToday } from '../../hooks/situation/useToday';
import { DateField, Dialog, PillButton } from '../kit';

// On iOS the date wheels are a dialog too, and the lock could not close two at once.
export const IN_A_DIALOG = Platform.OS === 'ios' ? { accessory: null } : {};

/** Asks for a day that has come, and saves `editsFor(day)`. */
export function DayDialog({ title, initialDay, editsFor, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [saveEdits, busy] = useSaveEdits();
  const [day, setDay] = useState(initialDay ?? '');
  const [hasTried, setTried] = useState(false);
  const problem = isDay(day) ? day > today && 'inFuture' : 'invalidDate';

  async function save() {
    setTried(true);
    if (!problem && (await saveEdits(editsFor(day)))) onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <DateField
        testID="day-input"
        label={t('changes.day')}
        value={day}
        onChange={setDay}
        error={hasTried && problem ? t(`stay.errors.${problem}`) : null}
        warning={isLongAgo(day, today) ? t('changes.longAgo.text') : null}
        {...IN_A_DIALOG}
      />
      <PillButton testID="day-save" label={t('common.save')} busy={busy} onPress={save} />
    </Dialog>
  );
}
