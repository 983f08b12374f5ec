import { readValue } from './reading.js';
import { fieldSpec } from './specs.js';

const CAPTIONS = /серия|номер|seriya(si)?|raqami?|series|number|\b(no|n)\b\.?|[:,/]/gi;
const NAMES = ['series', 'number'];

/**
 * Papers print the two together (`77 № 1234567890`), and people paste both into either field. Gives
 * `{series, number}` when the `typed` text of one field is a usual series and a usual number, or else null.
 */
export function splitSeries(type, typed) {
  const [series, number] = NAMES.map((name) => fieldSpec(type, name));
  if (!series) return null;

  function splitOf(field) {
    const text = String(typed[field.name] ?? '').replace(CAPTIONS, ' № ');
    const whole = readValue(series, text);
    const length = [2, 4].find(
      (at) => series.usual.test(whole.slice(0, at)) && number.usual.test(whole.slice(at)),
    );
    if (!length) return null;
    const split = { series: whole.slice(0, length), number: whole.slice(length) };
    if (text.split('№').some((part) => readValue(series, part) === split.series)) return split;

    // With no mark between them it may be a long number, or one with a slip, which must not cost the series.
    const other = field === series ? number : series;
    const isOtherFree = ['', split[other.name]].includes(readValue(other, typed[other.name]));
    return isOtherFree && !field.usual.test(whole) ? split : null;
  }

  return splitOf(series) ?? splitOf(number);
}
