import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, SearchSelect, TextField } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { KEYBOARDS } from '../../templates/SheetField';

/** The input for a row. Half a value is always wrong, so its faults wait until the field is left. */
export function RowInput({ row: { name, field, error, warning }, label, value, autoFocus, onChange }) {
  const { t } = useTranslation();
  const { countryOptions } = useFormat();
  const [isTyping, setTyping] = useState(false);
  const shared = {
    testID: `scan-input-${name}`,
    label,
    value,
    error: error && !isTyping && t(`documents.errors.${error}`),
    warning: warning && !isTyping && t(`documents.warnings.${warning}`),
  };

  if (field.input === 'country')
    return <SearchSelect {...shared} options={countryOptions} onChange={onChange} />;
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
      autoFocus={autoFocus}
      onChange={type}
      onBlur={() => setTyping(false)}
    />
  );
}
