import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../kit';

export function DayFields({ control, names, testID, ...input }) {
  const { t } = useTranslation();
  return names.map((name) => (
    <Controller
      key={name}
      name={name}
      control={control}
      render={({ field, fieldState: { error } }) => (
        <DateField
          testID={`${testID}-${name}`}
          label={t(`stay.${name}`)}
          value={field.value}
          onChange={field.onChange}
          error={error && t(`stay.errors.${error.message}`)}
          {...input}
        />
      )}
    />
  ));
}
