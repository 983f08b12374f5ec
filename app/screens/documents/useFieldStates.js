import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DOCUMENT_SPECS,
  fieldWarning,
  isAbsent,
  isNeeded,
  readValues,
} from '../../../domain/documents/index.js';
import { useFormat } from '../../hooks/useFormat';
import { recordedMonthsText } from './recordedMonths';

/** FieldSheet's `statesOf` for a document: what the typed values mean for each field. */
export function useFieldStates(type, { profile, payments, today }, document) {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    function stateOf(field, values) {
      const warning = fieldWarning(field, values, { profile, today });
      return {
        needed: isNeeded(field, values),
        absent: isAbsent(field, values),
        tidied: String(values[field.name]),
        hint: field.input === 'months' && recordedMonthsText({ t, format }, document, values, payments),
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
  }, [type, profile, payments, today, document, t, format]);
}
