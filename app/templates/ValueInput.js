import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, SearchSelect, TextField } from '../components/kit';
import { useFormat } from '../hooks/useFormat';
import { KEYBOARDS } from './SheetField';

/** The input for a field under review. Half a value is always wrong, so its faults wait until the field is left. */
export function ValueInput({ field, error, warning, label, value, onChange, testID, ...typing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isTyping, setTyping] = useState(false);
  const shared = {
    testID,
    label,
    value,
    error: error && !isTyping && t(`documents.errors.${error}`),
    warning: warning && !isTyping && t(`documents.warnings.${warning}`),
  };

  if (field.input === 'country' || field.input === 'region')
    return <SearchSelect {...shared} options={format[`${field.input}Options`]} onChange={onChange} />;
  if (field.input === 'choice') {
    const options = field.options.map((option) => ({
      value: option,
      label: t(`documents.options.${option}`),
    }));
    return <ChoiceField {...shared} options={options} onChange={onChange} />;
  }
  const type = (text) => {
    setTyping(true);
    onChange(text);
  };
  const Input = field.input === 'date' ? DateField : TextField;
  return (
    <Input
      {...shared}
      {...KEYBOARDS[field.input]}
      {...typing}
      onChange={type}
      onBlur={() => setTyping(false)}
    />
  );
}
