import { questionLabel } from './questionLabel';
import { fieldLabel } from '../papers/wording';

export const rowLabel = (t, { paper, field }) => (paper ? fieldLabel : questionLabel)(t, field);
export const problemText = (t, code) => t([`forms.problems.${code}`, `documents.errors.${code}`]);
export const sectionTitle = (t, { name, paper }) =>
  name ? t([`forms.sections.${name}`, `documents.sections.${name}`]) : t(`documents.types.${paper}`);

/** The translation to put under a form's Russian words, unless the worker reads Russian anyway. */
export const translationBeside = (i18n, text) => (i18n.language === 'ru' ? null : text);
