import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DOCUMENT_SPECS,
  fieldWarning,
  isAbsent,
  isNeeded,
  readValue,
} from '../../../domain/documents/index.js';
import { useFormat } from '../../hooks/useFormat';
import { monthsHint } from './patentMonths';
import { ON_BACK_OF_ID_CARD } from './places';

/** FieldSheet's `statesOf` for a document: what the typed values mean for each field. */
export function useFieldStates(type, { profile, payments }, document) {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    function hintOf({ name, input }, values) {
      if (input === 'months') return monthsHint({ t, format }, document, values, payments);
      return values.kind === 'idCard' && ON_BACK_OF_ID_CARD.includes(name) && t('documents.places.back');
    }
    function stateOf(field, values) {
      const warning = fieldWarning(field, values, { profile });
      return {
        needed: isNeeded(field, values),
        absent: isAbsent(field, values),
        tidied: String(values[field.name]),
        hint: hintOf(field, values),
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
