import { useTranslation } from 'react-i18next';
import { isDay } from '../../../domain/calendar/index.js';
import { fieldSpec, DOCUMENT_TYPES } from '../../../domain/documents/index.js';
import { lookUp } from '../../../domain/lookUp.js';
import { isBlank } from '../../../domain/sync/fields.js';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/records/useRecords';
import { useValueText } from '../../hooks/documents/useValueText';
import { fieldLabel, paperDetail, paperTitle } from '../../components/papers/wording';

/**
 * For each kind of record: its `name`, the `labelKeys` under which a field's label may stand, and `texts` for
 * values that are codes. A kind with no row is still shown, in general words.
 */
const wordingOf = (t, format, { recordId }, paper, describePaper) => ({
  document: { name: paper },
  page: { name: t('documents.trash.pageOf', { paper }) },
  user: {
    name: t('settings.profile.title'),
    labelKeys: ['onboarding.profile'],
    texts: {
      status: (status) => t(`common.statuses.${status}`),
      citizenship: format.country,
      region: format.region,
    },
  },
  step: {
    name: t([`path.subjects.step.${recordId}`, 'path.stepTitle']),
    texts: {
      state: ({ state, doneOn }) =>
        [t(`path.states.${state ?? 'todo'}`), doneOn && format.day(doneOn)].filter(Boolean).join(', '),
    },
  },
  event: {
    name: t('changes.title'),
    labelKeys: ['conflicts.fields'],
    texts: { paper: ({ documentId }) => describePaper(documentId) },
  },
  trip: { name: t('stay.earlierTrip'), labelKeys: ['stay'] },
  manualPayment: {
    name: t('payment.details.title'),
    labelKeys: ['payment.elsewhere', 'payment', 'conflicts.fields'],
  },
  slipDetails: {
    name: t('payment.slip.title'),
    labelKeys: ['documents.fields'],
    texts: {
      ownRate: ({ year, monthlyKopecks }) =>
        t('payment.ownRate', { year, amount: format.money(monthlyKopecks) }),
    },
  },
  formDraft: { name: t('forms.answers'), labelKeys: ['forms.questions', 'documents.fields'] },
  cv: { name: t('cv.title'), labelKeys: ['cv.headings', 'forms.questions'] },
  photo: { name: t('photo.title') },
  examPlan: { name: t('common.tabs.Exam'), labelKeys: ['conflicts.fields'] },
});

/** A Conflict in the worker's words: its record's `name`, and `rows` of `{field, label, kept, lost}`. */
export function useConflictWording(conflict) {
  const { t } = useTranslation();
  const format = useFormat();
  const valueText = useValueText();
  const { recordKind, body, differences } = conflict;
  const documents = useRecords('document');
  const paperWith = (id) => documents.find((each) => each.id === id);
  const owner = paperWith(body.documentId);
  const describePaper = (id) =>
    paperWith(id)
      ? [paperTitle(t, paperWith(id)), paperDetail(paperWith(id))].filter(Boolean).join(' ')
      : '—';
  const document = recordKind === 'document' && DOCUMENT_TYPES.includes(body.type) ? body : null;
  const paper = (document ?? owner) ? paperTitle(t, document ?? owner) : t('documents.edit.title');
  const {
    name,
    labelKeys = [],
    texts,
  } = lookUp(wordingOf(t, format, conflict, paper, describePaper), recordKind) ?? {};

  function plainText(value) {
    if (typeof value === 'boolean') return t(value ? 'conflicts.yes' : 'conflicts.no');
    if (typeof value !== 'object') return isDay(value) ? format.day(value) : String(value);
    const parts = Object.values(value).filter((part) => !isBlank(part));
    return parts.map(plainText).join(Array.isArray(value) ? '\n' : ', ');
  }

  function rowOf({ field, kept, lost }) {
    const key = field.slice(field.indexOf('.') + 1);
    const spec = document && fieldSpec(document.type, key);
    const textOf = spec ? (value) => valueText(spec, value) : (lookUp(texts, key) ?? plainText);
    const shown = (value) =>
      isBlank(value)
        ? { text: '—' }
        : { text: textOf(value), imageId: value.imageId ?? value.receiptImageId };
    const label = spec
      ? fieldLabel(t, spec)
      : labelKeys.map((prefix) => t(`${prefix}.${key}`, { defaultValue: '' })).find(Boolean);
    return { field, label, kept: shown(kept), lost: shown(lost) };
  }

  return { name: name ?? t('conflicts.otherRecord'), rows: differences.map(rowOf) };
}
