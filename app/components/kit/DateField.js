import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDay } from '../../../domain/typing.js';
import { DayPicker } from './DayPicker';
import { TextField } from './TextField';

const dayOrText = (text) => readDay(text) ?? text;
const dayFirst = (value) => value.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');

/** Gives YYYY-MM-DD once the text reads as a day, and the raw text until then. */
export function DateField({ value, onChange, onBlur, ...field }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const current = value ?? '';
  const type = (text) => {
    setTyped(text);
    onChange(dayOrText(text));
  };
  const leave = () => {
    setTyped(null);
    onBlur?.();
  };
  return (
    <TextField
      placeholder={t('common.datePlaceholder')}
      inputMode="decimal"
      value={typed !== null && dayOrText(typed) === current ? typed : dayFirst(current)}
      onChange={type}
      onBlur={leave}
      accessory={<DayPicker label={t('common.pickDate')} day={readDay(current)} onPick={onChange} />}
      {...field}
    />
  );
}
