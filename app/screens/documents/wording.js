import { DOCUMENT_SPECS } from '../../../domain/documents/index.js';

const STATUS_TONES = { missing: 'muted', partial: 'warning', complete: 'brand', expired: 'danger' };

export const textKeyOf = (field) => field.textKey ?? field.name;
export const fieldLabel = (t, field) => t(`documents.fields.${textKeyOf(field)}`);
export const fieldList = (t, fields) => fields.map((field) => fieldLabel(t, field)).join(', ');
export const statusBadge = (t, status) => ({
  label: t(`documents.statuses.${status}`),
  tone: STATUS_TONES[status],
});

const isIdCard = ({ fields }) => fields?.kind === 'idCard';

/** What the worker calls a paper (`{type, fields?}`): its own title, "ID card", or its type. */
export const paperTitle = (t, paper) =>
  paper.fields?.title || t(isIdCard(paper) ? 'documents.options.idCard' : `documents.types.${paper.type}`);

/** The name that an official will use, unless the worker already reads that very word. */
export function russianName(t, type) {
  const { nameRu } = DOCUMENT_SPECS[type];
  return nameRu === t(`documents.types.${type}`) ? null : nameRu;
}
