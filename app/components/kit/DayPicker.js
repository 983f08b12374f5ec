import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PrivacyContext } from './Concealed';
import { Dialog } from './Dialog';
import { IconButton } from './FieldFrame';
import { PillButton } from './PillButton';

/** A dialog of the system's own. A new handler would open it again, and undo what the worker has chosen. */
function AndroidCalendar({ start, ...actions }) {
  const latest = useRef(actions);
  latest.current = actions;
  const [handlers] = useState({
    onValueChange: (_, date) => latest.current.onPick(date),
    onDismiss: () => latest.current.onClose(),
  });
  const { isLocked } = useContext(PrivacyContext);
  return isLocked ? null : <DateTimePicker value={start} mode="date" {...handlers} />;
}

function IosWheels({ start, label, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(start);
  return (
    <Dialog title={label} onClose={onClose}>
      <DateTimePicker
        value={shown}
        mode="date"
        display="spinner"
        locale={i18n.language}
        onValueChange={(_, date) => setShown(date)}
      />
      <PillButton label={t('common.done')} onPress={() => onPick(shown)} />
    </Dialog>
  );
}

const Picker = Platform.OS === 'android' ? AndroidCalendar : IosWheels;

export function DayPicker({ label, day, onPick }) {
  const [start, setStart] = useState(null);
  const close = () => setStart(null);
  const pick = (date) => {
    close();
    onPick(moment(date).locale('en').format('YYYY-MM-DD'));
  };
  return (
    <>
      <IconButton
        icon="calendar"
        label={label}
        onPress={() => setStart(day ? moment(day).hour(12).toDate() : new Date())}
      />
      {start ? <Picker start={start} label={label} onPick={pick} onClose={close} /> : null}
    </>
  );
}
