import { fieldSpec, officialName, specOf } from '../../../domain/documents/index.js';
import { masked } from '../kit/masks';

const STATUS_TONES = {
  missing: 'muted',
  partial: 'warning',
  complete: 'brand',
  expired: 'danger',
  replaced: 'muted',
  upcoming: 'muted',
  spare: 'muted',
};

/** What is said of an edition that is not in use. */
export function unusedStatus({ phase, document }) {
  if (phase === 'upcoming') return phase;
  return phase === 'valid' && specOf(document).canOverlap ? 'spare' : 'replaced';
}

export const textKeyOf = (field) => field.textKey ?? field.name;
export const fieldLabel = (t, field) => t(`documents.fields.${textKeyOf(field)}`);
export const fieldList = (t, fields) => fields.map((field) => fieldLabel(t, field)).join(', ');
export const statusBadge = (t, status) => ({
  label: t(`documents.statuses.${status}`),
  tone: STATUS_TONES[status],
});

/** What the worker calls a paper (`{type, fields?}`): its own title, its kind or its type. */
export const paperTitle = (t, paper) =>
  paper.fields?.title || t(specOf(paper).titleKey ?? `documents.types.${paper.type}`);

/** The same for a paper that may be yet to add, which for an EAEU worker can be an ID card. */
export function placeTitle(t, { type, document }, profile) {
  const takesIdCard = !document && type === 'passport' && profile.status === 'eaeu';
  return takesIdCard ? t('documents.list.passportOrId') : paperTitle(t, document ?? { type });
}

/** The name that an official will use, unless the worker already reads that very word. */
export function russianName(t, paper) {
  const nameRu = officialName(paper);
  return paper.type === 'other' || paperTitle(t, paper).includes(nameRu) ? null : nameRu;
}

/** What tells a document from another of its kind. */
export function paperDetail({ type, fields }) {
  const { series, number } = fields;
  const { masks } = fieldSpec(type, 'number') ?? {};
  return (
    [series, number && masked(number, masks)].filter(Boolean).join(' ') || fields[specOf({ type }).toldBy]
  );
}

export const pageCount = (t, { length }) => length > 0 && t('documents.list.pages', { number: length });
