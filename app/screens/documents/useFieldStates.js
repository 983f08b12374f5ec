import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DOCUMENT_SPECS,
  fieldWarning,
  isAbsent,
  isNeeded,
  placeOfField,
  readValue,
  specOf,
} from '../../../domain/documents/index.js';
import { useFormat } from '../../hooks/useFormat';
import { monthsHint } from './patentMonths';

/** FieldSheet's `statesOf` for a document: what the typed values mean for each field. */
export function useFieldStates(type, { profile, payments }, document) {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    function spotOf({ name }, fields) {
      const place = placeOfField({ type, fields }, name);
      return place && { place, look: specOf({ type, fields }).look };
    }
    function stateOf(field, values) {
      const warning = fieldWarning(field, values, { profile });
      return {
        needed: isNeeded(field, values),
        absent: isAbsent(field, values),
        tidied: String(values[field.name]),
        hint: field.input === 'months' && monthsHint({ t, format }, document, values, payments),
        spot: spotOf(field, values),
        warning: warning && t(`documents.warnings.${warning}`),
      };
    }
    // Every field asks after each keystroke. They share one answer, for which only changed text is read.
    const { fields } = DOCUMENT_SPECS[type];
    const byName = (valueOf) => Object.fromEntries(fields.map((field) => [field.name, valueOf(field)]));
    let last = null;
    return (typed) => {
      const isChanged = ({ name }) => !last || typed[name] !== last.typed[name];
      if (fields.some(isChanged)) {
        const values = byName((field) =>
          isChanged(field) ? readValue(field, typed[field.name]) : last.values[field.name],
        );
        last = { typed: { ...typed }, values, states: byName((field) => stateOf(field, values)) };
      }
      return last.states;
    };
  }, [type, profile, payments, document, t, format]);
}
