import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Binds a kit input to a form. Schemas give error codes, which are put into words here. */
export function FormField({ as: Input, control, name, ...inputProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return (
    <Input
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={code && t(`onboarding.errors.${code}`)}
    />
  );
}
