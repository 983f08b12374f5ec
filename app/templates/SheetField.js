import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CheckRow, ChoiceField, DateField, SearchSelect, TextField } from '../components/kit';
import { masked } from '../components/kit/masks';
import { SpotOnPaper } from '../components/papers/SpotOnPaper';
import { Revealed } from './Revealed';
import { useLiveValues } from './useLiveValues';

const CAPITALS = { autoCapitalize: 'characters' };
export const KEYBOARDS = {
  digits: { inputMode: 'numeric' },
  months: { inputMode: 'numeric' },
  money: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  latinCode: CAPITALS,
  cyrillicCode: CAPITALS,
  freeCode: CAPITALS,
  latinName: CAPITALS,
  cyrillicName: CAPITALS,
  fullName: CAPITALS,
};

function PickedInput({ field: { input, options }, ...shared }) {
  if (input === 'choice' && options.length === 1) {
    const { testID, label, value, onChange } = shared;
    const [only] = options;
    const toggle = (isOn) => onChange(isOn ? only.value : '');
    return <CheckRow {...{ testID, label }} value={value === only.value} onChange={toggle} />;
  }
  const Picker = input === 'choice' ? ChoiceField : SearchSelect;
  return <Picker {...shared} options={options} />;
}

function TypedInput({ field, tidied, value, warning, onChange, onTyped, onBlur, ...shared }) {
  // `adding` at the end of the text, `correcting` anywhere else, or null once the field is left.
  const [typing, setTyping] = useState(null);
  // Regrouping under a correction would throw the caret to the end.
  const shown = typing === 'correcting' || !field.masks ? value : masked(value, field.masks);
  function type(text) {
    setTyping(text.startsWith(shown) ? 'adding' : 'correcting');
    onChange(text);
  }
  function leave() {
    // Show the value as it will be stored.
    if (typing && !onTyped?.(field.name) && tidied !== value) onChange(tidied);
    setTyping(null);
    onBlur();
  }
  const Input = field.input === 'date' ? DateField : TextField;
  return (
    <Input
      {...shared}
      {...KEYBOARDS[field.input]}
      value={shown}
      // Half a number always looks unusual, so a warning waits until the field is left.
      warning={typing ? null : warning}
      onChange={type}
      onBlur={leave}
    />
  );
}

/** One field of a FieldSheet. It follows the form by itself, so typing in it renders no other field. */
export function SheetField({ form, field, isFocused, stateOf, describeError, onEdit, onTyped }) {
  const { field: bound, fieldState } = useController({ control: form.control, name: field.name });
  const { needed, absent, tidied, hint, spot, warning } = useLiveValues(form, (typed) =>
    stateOf(field, typed),
  );
  if (absent) return null;

  function change(value) {
    bound.onChange(value);
    if (fieldState.error) form.trigger(field.name);
    onEdit?.();
  }
  // One field can cure another's fault, as an issue date does an expiry's.
  function recheckOthers() {
    const faulty = Object.keys(form.getValues()).filter((name) => form.getFieldState(name).error);
    if (faulty.length > 0) form.trigger(faulty);
  }
  const shared = {
    field,
    warning,
    testID: `field-${field.name}`,
    label: needed ? `${field.label}\u00a0*` : field.label,
    hint: hint || field.hint,
    picture: spot && <SpotOnPaper testID={`spot-${field.name}`} {...spot} />,
    error: fieldState.error && describeError(fieldState.error.message),
    value: bound.value,
  };
  const pick = (value) => {
    change(value);
    recheckOthers();
  };
  const leave = () => {
    bound.onBlur();
    recheckOthers();
  };
  const input = field.options ? (
    <PickedInput {...shared} onChange={pick} />
  ) : (
    <TypedInput
      {...shared}
      ref={bound.ref}
      tidied={tidied}
      autoFocus={isFocused}
      onChange={change}
      onTyped={onTyped}
      onBlur={leave}
    />
  );
  return isFocused ? <Revealed>{input}</Revealed> : input;
}
