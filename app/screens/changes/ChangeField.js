import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requiredTypes } from '../../../domain/documents/index.js';
import { LOSABLE_TYPES } from '../../../domain/path/kinds.js';
import { CheckRow, ChoiceField, DateField, SearchSelect } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';

export function ChangeField({ change, name, control, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const input = {
    testID: `change-${name}`,
    label: t(name === 'day' ? `changes.days.${change}` : `changes.fields.${name}`),
    value: field.value,
    onChange: field.onChange,
  };
  if (name === 'toHotel' || name === 'isHeld') return <CheckRow {...input} />;

  const error = fieldState.error && t(`stay.errors.${fieldState.error.message}`);
  if (name === 'region') return <SearchSelect {...input} error={error} options={format.regionOptions} />;
  if (name !== 'subject') return <DateField {...input} error={error} />;
  const options = requiredTypes(situation.profile)
    .filter((type) => LOSABLE_TYPES.includes(type))
    .map((type) => ({ value: type, label: t(`documents.types.${type}`) }));
  return <ChoiceField {...input} error={error} options={options} />;
}
