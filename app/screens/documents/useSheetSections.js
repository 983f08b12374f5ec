import { useTranslation } from 'react-i18next';
import { DOCUMENT_SPECS, fieldWarning, isNeeded, readValues } from '../../../domain/documents/index.js';
import { useFormat } from '../../hooks/useFormat';
import { fieldLabel, textKeyOf } from './wording';

/** A document's specs in the worker's language, as FieldSheet takes them. */
export function useSheetSections(type, typed, facts) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const values = readValues(type, typed);
  const lists = { country: format.countryOptions, region: format.regionOptions };
  // Every paper but the passport is printed in Russian, so its caption shows where to look.
  const showsCaptions = type !== 'passport' && i18n.language !== 'ru';

  function describe(field) {
    const label = fieldLabel(t, field);
    const hintKey = `documents.hints.${textKeyOf(field)}`;
    const hints = [
      showsCaptions && field.labelRu !== label && `«${field.labelRu}»`,
      i18n.exists(hintKey) && t(hintKey),
    ];
    const warning = fieldWarning(field, values, facts);
    return {
      name: field.name,
      input: field.input,
      label,
      hint: hints.filter(Boolean).join('\n'),
      options:
        lists[field.input] ??
        field.options?.map((value) => ({ value, label: t(`documents.options.${value}`) })),
      needed: isNeeded(field, values),
      tidied: String(values[field.name]),
      warning: warning && t(`documents.warnings.${warning}`),
    };
  }

  return DOCUMENT_SPECS[type].sections.map(({ name, fields }) => ({
    name,
    title: t(`documents.sections.${name}`),
    fields: fields.map(describe),
  }));
}
