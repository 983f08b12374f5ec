import { mixed, object } from 'yup';
import { isDay } from '../calendar/index.js';
import { lookUp } from '../lookUp.js';
import { MAX_PATENT_MONTHS } from '../patent/index.js';
import { innProblem, personalInnProblem, pinflProblem, snilsProblem } from './checksums.js';
import { CYRILLIC_NAME, LATIN_NAME, readValue } from './reading.js';
import { splitSeries } from './series.js';
import { DOCUMENT_SPECS, MAX_TEXT_LENGTH } from './specs.js';
import { needsPassportInstead } from './status.js';
import { isAbsent, isFilled } from './values.js';

const CHECKSUMS = { inn: innProblem, personalInn: personalInnProblem, snils: snilsProblem };
const DATE_SHAPE = /^(\d{1,2}\D+\d{1,2}\D+(\d{4}|(?!19|20)\d\d)|\d{4}\D+\d{1,2}\D+\d{1,2}|\d{8})$/;

function dateProblem(field, values, today) {
  const day = values[field.name];
  if (!isDay(day)) return DATE_SHAPE.test(day) ? 'impossibleDate' : 'unreadableDate';
  if (field.past && day > today) return 'inFuture';
  const later = field.notBefore?.find((name) => isDay(values[name]) && day < values[name]);
  return later ? `before.${later}` : null;
}

/** A code for why a field of the read `values` is malformed, or null. */
export function fieldProblem(field, values, today) {
  const value = values[field.name];
  if (!isFilled(value) || isAbsent(field, values)) return null;
  if (String(value).length > MAX_TEXT_LENGTH) return 'tooLong';
  if (field.input === 'date') return dateProblem(field, values, today);
  if (field.input === 'months') {
    // A patent is only handed over once its first month is paid.
    return Number.isInteger(value) && value >= 1 && value <= MAX_PATENT_MONTHS ? null : 'months';
  }
  if (field.check) return CHECKSUMS[field.check](value);
  if (field.name === 'personalNumber' && values.citizenship === 'UZB') return pinflProblem(value);
  return null;
}

/**
 * Casts what was typed to what is stored, and refuses only malformed values. Each message is a code
 * for the cause. An empty field passes: it makes the document partial.
 */
export function editorSchema(type, today) {
  const schemaOf = (field) =>
    mixed()
      .nullable()
      .transform((typed) => readValue(field, typed))
      .test('wellFormed', (_, { parent, createError }) => {
        const message = fieldProblem(field, parent, today);
        return message ? createError({ message }) : true;
      });
  return object(
    Object.fromEntries(DOCUMENT_SPECS[type].fields.map((field) => [field.name, schemaOf(field)])),
  ).transform((typed) => ({ ...typed, ...splitSeries(type, typed) }));
}

const ALPHABETS = {
  digits: [/^\d+$/, 'notDigits'],
  latinCode: [/^[A-Z\d]+$/, 'notLatin'],
  latinName: [LATIN_NAME, 'notLatin'],
  cyrillicName: [CYRILLIC_NAME, 'notCyrillic'],
};

function usualFormat({ name, usual }, { citizenship, kind }) {
  if (name === 'number' && kind === 'idCard') return citizenship === 'KGZ' ? /^ID\d{7}$/ : null;
  return usual instanceof RegExp ? usual : lookUp(usual, citizenship);
}

/** A code for what is unusual about a field of the read `values`, or null. It never blocks saving. */
export function fieldWarning(field, values, { profile }) {
  const value = values[field.name];
  if (!isFilled(value)) return null;
  if (field.name === 'kind' && needsPassportInstead(values, profile)) return 'needsPassport';
  const [alphabet, wrongAlphabet] = ALPHABETS[field.input] ?? [];
  if (alphabet && !alphabet.test(value)) return wrongAlphabet;
  return usualFormat(field, values)?.test(value) === false ? 'unusualFormat' : null;
}
