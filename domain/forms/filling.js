import { DOCUMENT_SPECS, paperInUse, fieldSpec, isAbsent } from '../documents/index.js';
import { russianValue } from '../russian/index.js';
import { answerProblem, isOutdated } from './answers.js';
import { letterBlank } from './blanks/lettering.js';
import { valuesOf } from './papers.js';
import { answerOf, QUESTIONS } from './questions.js';
import { FORMS } from './templates.js';

/**
 * @typedef {object} Row A row of a form, filled for one worker.
 * @property {string} id
 * @property {string} [paper] The type of the document that holds it. A question has none.
 * @property {object} field Its spec.
 * @property {string} value As it is stored, where `text` is as it is printed.
 * @property {?string} gap `missing`, or a code for what is wrong with the value.
 * @property {?{onPapers: string}} [outdated] The answer is in doubt (answers.js). The papers may offer another.
 */

const textOf = (field, value, { reference }) => (value ? russianValue(field, value, reference) : '');

/** @returns {Row} */
export function questionRow(name, situation) {
  const field = QUESTIONS[name];
  const value = answerOf(name, situation);
  return {
    id: name,
    field,
    value,
    labelRu: field.labelRu,
    text: textOf(field, value, situation),
    gap: field.required && !value ? 'missing' : answerProblem(field, value, situation),
    outdated: isOutdated(field, situation)
      ? { onPapers: textOf(field, field.onPapers?.(situation), situation) }
      : null,
  };
}

function paperRow({ paper, name, needs, known, sinceEntry, labelRu }, situation) {
  const values = valuesOf(paper, situation);
  // A paper with no expiry says so in that field's place.
  const field = fieldSpec(paper, isAbsent(fieldSpec(paper, name), values) ? 'term' : name);
  const value = values[field.name] ?? known?.(situation);
  const staleness = sinceEntry && value < situation.entryDate ? 'earlierStay' : null;
  return {
    id: `${paper}.${name}`,
    paper,
    field,
    value,
    labelRu: labelRu ?? field.labelRu,
    text: textOf(field, value, situation),
    gap: !value && needs(values) ? 'missing' : staleness,
  };
}

const placeInEditor = ({ paper, field }) => DOCUMENT_SPECS[paper].fields.indexOf(field);

/** Rows grouped by where they are filled: `{paper, rows}`. Questions come last, since papers answer some. */
function byPlace(rows) {
  const papers = [...new Set(rows.map(({ paper }) => paper))].filter(Boolean);
  const rowsOf = (paper) => rows.filter((row) => row.paper === paper);
  return [
    ...papers.map((paper) => ({
      paper,
      rows: rowsOf(paper).sort((a, b) => placeInEditor(a) - placeInEditor(b)),
    })),
    { rows: rowsOf(undefined) },
  ].filter((place) => place.rows.length > 0);
}

// A Russian firm's name or address may hold a Latin word, but no Devanagari.
const isNotRussian = ({ field, text }) =>
  ['text', 'cyrillicName'].includes(field.input) &&
  (/[\u0900-\u097F]/.test(text) || (/[a-z]/i.test(text) && !/[Ѐ-ӿ]/.test(text)));

function fillRow(spec, situation) {
  const { printsAs, byHand, problem } = spec;
  const row = spec.paper ? paperRow(spec, situation) : questionRow(spec.name, situation);
  return { ...row, printsAs, byHand, gap: row.gap || (row.text && problem?.(row.text, situation)) || null };
}

/**
 * A template with this worker's values. It may be printed once `gaps` and `outdated` are empty. The boxes of the
 * rows in `tooLong` and `byHand` then stay empty. `situation` come `withAnswers`.
 */
export function fillForm(template, situation) {
  const form = FORMS[template];
  const applies = ({ when }) => when?.(situation) ?? true;
  const sections = form.sections.filter(applies).map((section) => ({
    ...section,
    rows: section.rows.filter(applies).map((row) => fillRow(row, situation)),
  }));
  const rows = sections.flatMap((section) => section.rows);
  const { letters, overflows = {} } = form.blank ? letterBlank(form.blank, rows) : {};
  // An earlier patent is named precisely because it has ended.
  const papers = new Set(rows.map(({ paper }) => paper).filter((paper) => paper && paper !== 'patent'));
  return {
    ...form,
    sections,
    letters,
    gaps: byPlace(rows.filter(({ gap }) => gap)),
    outdated: rows.filter(({ outdated }) => outdated),
    tooLong: rows
      .filter(({ id, gap }) => overflows[id] && !gap)
      .map((row) => ({ ...row, overflow: overflows[row.id] })),
    byHand: rows.filter(({ byHand, text }) => byHand && !text),
    notRussian: byPlace(rows.filter(isNotRussian)),
    questions: rows.filter(({ paper }) => !paper).map(({ field }) => field),
    expiredPapers: [...papers].filter((paper) => paperInUse(paper, situation).status === 'expired'),
  };
}
