import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog } from './Dialog';
import { IconButton } from './FieldFrame';
import { PillButton } from './PillButton';

export function DayPicker({ label, day, onPick }) {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);
  const pick = (date) => {
    close();
    onPick(moment(date).locale('en').format('YYYY-MM-DD'));
  };
  // Android's picker is a dialog of its own; the iOS one is a view that needs ours.
  const picker = () =>
    Platform.OS === 'android' ? (
      <DateTimePicker value={shown} mode="date" onValueChange={(_, date) => pick(date)} onDismiss={close} />
    ) : (
      <Dialog title={label} onClose={close}>
        <DateTimePicker
          value={shown}
          mode="date"
          display="spinner"
          locale={i18n.language}
          onValueChange={(_, date) => setShown(date)}
        />
        <PillButton label={t('common.done')} onPress={() => pick(shown)} />
      </Dialog>
    );
  return (
    <>
      <IconButton
        icon="calendar"
        label={label}
        onPress={() => setShown(day ? moment(day).hour(12).toDate() : new Date())}
      />
      {shown ? picker() : null}
    </>
  );
}
