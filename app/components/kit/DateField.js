import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asciiDigits, readDay } from '../../../domain/typing.js';
import { DayPicker } from './DayPicker';
import { masked } from './masks';
import { TextField } from './TextField';

const dayOrText = (text) => readDay(text) ?? text;
const dayFirst = (value) => value.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');

// Digits run together, day and month first. A date typed with separators of its own is left alone.
const NEEDS_DOTS = /^[0-3]\d\.?(0\d?|1[0-2]?|(0\d|1[0-2])\d{1,4})$/;
const withDots = (text) => (NEEDS_DOTS.test(asciiDigits(text)) ? masked(text, ['##.##.####']) : text);

/** Gives YYYY-MM-DD once the text reads as a day, and the raw text until then. */
export function DateField({ value, onChange, onBlur, ...field }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const current = value ?? '';
  const shown = typed !== null && dayOrText(typed) === current ? typed : dayFirst(current);
  const type = (entered) => {
    const text = entered.startsWith(shown) ? withDots(entered) : entered;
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
      value={shown}
      onChange={type}
      onBlur={leave}
      accessory={<DayPicker label={t('common.pickDate')} day={readDay(current)} onPick={onChange} />}
      {...field}
    />
  );
}
