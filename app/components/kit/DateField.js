import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDay, readText } from '../../../domain/typing.js';
import { DayPicker } from './DayPicker';
import { masked } from './masks';
import { TextField } from './TextField';

const dayOrText = (text) => readDay(text) ?? text;
const dayFirst = (value) => value.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');

// Digits run together, day and month first. A date typed with separators of its own is left alone.
const NEEDS_DOTS = /^[0-3]\d\.?(0\d?|1[0-2]?|(0\d|1[0-2])\d{1,4})$/;
const withDots = (text) => (NEEDS_DOTS.test(readText(text)) ? masked(text, ['##.##.####']) : text);

/** Gives YYYY-MM-DD once the text reads as a day, and the raw text until then. */
export function DateField({ value, onChange, onBlur, hint, ...field }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const current = value ?? '';
  const shown = typed !== null && dayOrText(typed) === current ? typed : dayFirst(current);
  // Two digits leave the century to the app, so its reading is shown before anything can be saved.
  const day = readDay(current);
  const hasShortYear = day && !readText(shown).includes(day.slice(0, 4));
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
      hint={hasShortYear ? dayFirst(day) : hint}
      value={shown}
      onChange={type}
      onBlur={leave}
      accessory={<DayPicker label={t('common.pickDate')} day={day} onPick={onChange} />}
      {...field}
    />
  );
}
