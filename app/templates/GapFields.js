import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../components/kit';
import { KEYBOARDS } from './SheetField';

/** Inputs for what the vault lacks. `gaps` is from useGaps, and its faults show once the form `isChecked`. */
export function GapFields({ gaps: { readings, typed, onType }, wordingOf, isChecked }) {
  const { t } = useTranslation();
  return readings.map((gap) => {
    const { key, spec, problem, warning } = gap;
    const Input = spec.input === 'date' ? DateField : TextField;
    // Half a number always looks unusual.
    const isWarned = warning && (isChecked || warning !== 'unusualFormat');
    return (
      <Input
        key={key}
        testID={`gap-${key}`}
        {...KEYBOARDS[spec.input]}
        {...wordingOf(gap)}
        value={typed[key] ?? ''}
        error={isChecked && problem && t([`documents.errors.${problem}`, `onboarding.errors.${problem}`])}
        warning={isWarned && t(`documents.warnings.${warning}`)}
        onChange={(text) => onType(key, text)}
      />
    );
  });
}
