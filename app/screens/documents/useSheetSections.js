import { useTranslation } from 'react-i18next';
import { DOCUMENT_SPECS } from '../../../domain/documents/index.js';
import { useFormat } from '../../hooks/useFormat';
import { fieldLabel, textKeyOf } from '../../components/papers/wording';

const LISTS = { country: 'countryOptions', region: 'regionOptions' };

/** A document's specs in the worker's language, as FieldSheet takes them. */
export function useSheetSections(type) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  // Every paper but the passport is printed in Russian, so its caption shows where to look.
  const showsCaptions = type !== 'passport' && i18n.language !== 'ru';

  function describe(field) {
    const label = fieldLabel(t, field);
    const hintKey = `documents.hints.${textKeyOf(field)}`;
    const hasCaption = showsCaptions && !field.isNotPrinted && field.labelRu !== label;
    const hints = [hasCaption && `«${field.labelRu}»`, i18n.exists(hintKey) && t(hintKey)];
    return {
      name: field.name,
      input: field.input,
      masks: field.masks,
      label,
      hint: hints.filter(Boolean).join('\n'),
      options:
        format[LISTS[field.input]] ??
        field.options?.map((value) => ({ value, label: t(`documents.options.${value}`) })),
    };
  }

  return DOCUMENT_SPECS[type].sections.map(({ name, fields }) => ({
    name,
    title: t(`documents.sections.${name}`),
    startOpen: name === 'details' || name === 'dates',
    fields: fields.map(describe),
  }));
}
