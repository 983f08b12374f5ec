import { useRef } from 'react';
import { IconButton } from './FieldFrame';

const UNSEEN = { position: 'absolute', right: 0, bottom: 0, width: 0, height: 0, visibility: 'hidden' };

export function DayPicker({ label, day, onPick }) {
  const input = useRef(null);
  return (
    <>
      <IconButton icon="calendar" label={label} onPress={() => input.current.showPicker()} />
      <input
        ref={input}
        type="date"
        style={UNSEEN}
        value={day ?? ''}
        onChange={(event) => onPick(event.target.value)}
      />
    </>
  );
}
