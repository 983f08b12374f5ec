import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DOCUMENT_SPECS,
  fieldWarning,
  isAbsent,
  isNeeded,
  readValues,
} from '../../../domain/documents/index.js';

/** FieldSheet's `statesOf` for a document: what the typed values mean for each field. */
export function useFieldStates(type, { profile, today }) {
  const { t } = useTranslation();
  return useMemo(() => {
    function stateOf(field, values) {
      const warning = fieldWarning(field, values, { profile, today });
      return {
        needed: isNeeded(field, values),
        absent: isAbsent(field, values),
        tidied: String(values[field.name]),
        warning: warning && t(`documents.warnings.${warning}`),
      };
    }
    // Every field asks after each keystroke, and they share one reading.
    let last;
    return (typed) => {
      const key = JSON.stringify(typed);
      if (last?.key !== key) {
        const values = readValues(type, typed);
        const states = DOCUMENT_SPECS[type].fields.map((field) => [field.name, stateOf(field, values)]);
        last = { key, states: Object.fromEntries(states) };
      }
      return last.states;
    };
  }, [type, profile, today, t]);
}
