import { findCyrillicName, findCyrillicPatronymic } from './cyrillic.js';
import { findIssueDate } from './issueDate.js';
import { labelLines } from './labels.js';
import { findDisagreements } from './secondOpinion.js';
import { findPatronymic, findWording } from './wording.js';

const toSuggestion = (found) => ({
  ...found,
  state: 'compare',
  reasons: ['printed'],
  doubtful: [],
  repair: null,
  span: null,
});

function findSuggestions(lines, values, { kind, today }) {
  const issueDate = findIssueDate(lines, { ...values, today });
  // As with its zone, no name is taken from a visa.
  if (kind === 'visa') return { issueDate };
  const patronymic = findPatronymic(lines, `${values.surname ?? ''} ${values.givenNames ?? ''}`);
  return {
    issueDate,
    birthPlace: findWording(lines, 'birthPlace'),
    // An Indian passport names only the city of its office.
    authority: findWording(lines, 'authority') ?? findWording(lines, 'issuePlace'),
    patronymic,
    surnameCyrillic: findCyrillicName(lines, values.surname),
    givenNamesCyrillic: findCyrillicName(lines, values.givenNames),
    patronymicCyrillic: patronymic
      ? findCyrillicName(lines, patronymic.value)
      : findCyrillicPatronymic(lines, values.surname),
  };
}

/**
 * Adds what `readPrinted` saw to what `parseMrz` gave, changing neither: see docs/code/reader.md.
 * A field found only in print comes as `compare`, with its `box` on the page. A field of the zone that the
 * print contradicts keeps its value, stops being `sure` and gains `printed: {value, box}`.
 */
export function withPrintedZone(parsed, printedLines, { today }) {
  const lines = labelLines(printedLines);
  const fields = { ...parsed.fields };
  const values = Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value]));

  for (const [name, found] of Object.entries(findSuggestions(lines, values, { kind: parsed.kind, today }))) {
    if (found) fields[name] = toSuggestion(found);
  }
  // A visa also prints the passport's number and dates.
  const disagreements =
    parsed.kind === 'visa' ? {} : findDisagreements(lines, values, fields.issueDate?.value);
  for (const [name, printed] of Object.entries(disagreements)) {
    const { state, reasons } = fields[name];
    fields[name] = {
      ...fields[name],
      state: state === 'sure' ? 'compare' : state,
      reasons: [...reasons, 'printDiffers'],
      printed,
    };
  }
  return { ...parsed, fields };
}
