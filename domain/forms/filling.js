import { DOCUMENT_SPECS, documentSummary, isAbsent } from '../documents/index.js';
import { russianValue } from '../russian/index.js';
import { answerOf, answerProblem } from './answers.js';
import { fieldOf, QUESTIONS, valuesOf } from './questions.js';
import { FORMS } from './templates.js';

const textOf = (field, value, { reference }) => (value ? russianValue(field, value, reference) : '');

/** A question as a filled row. Its `gap` is `missing`, a code for what is wrong with the answer, or null. */
export function questionRow(name, facts) {
  const field = QUESTIONS[name];
  const value = answerOf(name, facts);
  const gap = field.required && !value ? 'missing' : answerProblem(field, value, facts);
  return { id: name, field, labelRu: field.labelRu, text: textOf(field, value, facts), gap };
}

function paperRow({ paper, name, needs, known, sinceEntry, labelRu }, facts) {
  const values = valuesOf(paper, facts);
  // A paper with no expiry says so in that field's place.
  const field = fieldOf(paper, isAbsent(fieldOf(paper, name), values) ? 'term' : name);
  const value = values[field.name] ?? known?.(facts);
  const staleness = sinceEntry && value < facts.profile.entryDate ? 'earlierStay' : null;
  return {
    id: `${paper}.${name}`,
    paper,
    field,
    labelRu: labelRu ?? field.labelRu,
    text: textOf(field, value, facts),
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

/** A template with this worker's values. It may be printed once `gaps` is empty. `facts` come `withAnswers`. */
export function fillForm(template, facts) {
  const applies = ({ when }) => when?.(facts) ?? true;
  const fill = (row) => (row.paper ? paperRow(row, facts) : questionRow(row.name, facts));
  const sections = FORMS[template].sections
    .filter(applies)
    .map((section) => ({ ...section, rows: section.rows.filter(applies).map(fill) }));
  const rows = sections.flatMap((section) => section.rows);
  // An earlier patent is named precisely because it has ended.
  const papers = new Set(rows.map(({ paper }) => paper).filter((paper) => paper && paper !== 'patent'));
  return {
    ...FORMS[template],
    sections,
    gaps: byPlace(rows.filter(({ gap }) => gap)),
    notRussian: byPlace(rows.filter(isNotRussian)),
    questions: rows.filter(({ paper }) => !paper).map(({ field }) => field),
    expiredPapers: [...papers].filter((paper) => documentSummary(paper, facts).status === 'expired'),
  };
}
