import { CheckRow } from './CheckRow';
import { FieldFrame } from './FieldFrame';
import { Stack } from './layout';

export function ChoiceField({ label, hint, picture, error, warning, options, value, onChange, testID }) {
  return (
    <FieldFrame {...{ label, hint, picture, error, warning }}>
      <Stack testID={testID} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <CheckRow
            key={option.value}
            testID={testID && `${testID}-${option.value}`}
            role="radio"
            label={option.label}
            hint={option.hint}
            value={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
