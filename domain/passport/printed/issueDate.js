import { addDays, addMonths, daysBetween, yearOf } from '../../calendar/index.js';
import { dateDigitsIn, datesIn } from './dates.js';
import { bestOf, confidenceOf, editsBetween, readingsOf, textOf } from './text.js';

const USUAL_TERMS = [10, 5];
const LONGEST_TERM = 15;
const LEAST_SCORE = 0.55;

/** Issue days that make the term whole years. Some states end it on the anniversary, some the day before. */
function daysForTerms(expiryDate, terms) {
  if (!expiryDate) return [];
  return terms.flatMap((years) => [1, 0].map((days) => addMonths(addDays(expiryDate, days), -12 * years)));
}

function spellingsOf(day) {
  const [year, month, date] = day.split('-');
  return [date + month + year, date + month + year.slice(2)];
}

/** A garbled line counts for the one known or usual day that is a single digit away from it. */
function nearestDay(words, days) {
  const digits = dateDigitsIn(textOf(words));
  const editsTo = (day) => editsBetween(digits, spellingsOf(day)[digits.length > 6 ? 0 : 1]);
  // Six digits say too little to be mended, unless a month's name shows that they are a date.
  const allowedEdits = digits.length > 6 || /[A-Z]{3}/.test(textOf(words)) ? 1 : 0;
  const fewest = Math.min(...days.map(editsTo));
  const nearest = days.filter((day) => editsTo(day) === fewest);
  return fewest <= allowedEdits && nearest.length === 1 ? nearest : [];
}

/**
 * The printed date that best fits an issue date, as `{value, box}`, or null. No layout is assumed: a date
 * gains by how well it was read, by its caption and by making the document's term a whole number of years.
 * Nothing is worked out from the expiry alone.
 */
export function findIssueDate(lines, { birthDate, expiryDate, today }) {
  const known = [birthDate, expiryDate].filter(Boolean);
  const usualDays = daysForTerms(expiryDate, USUAL_TERMS);
  const wholeTermDays = daysForTerms(
    expiryDate,
    Array.from({ length: LONGEST_TERM }, (_, index) => index + 1),
  );
  const isPossible = (day) =>
    day <= today &&
    (!birthDate || day > birthDate) &&
    (!expiryDate || (day < expiryDate && daysBetween(day, expiryDate) < LONGEST_TERM * 366));

  function candidatesOn(line) {
    const readings = [...readingsOf(line), line.cyrillicWords].map((words) => ({
      confidence: confidenceOf(words.filter(({ text }) => /\d/.test(text))),
      days: datesIn(textOf(words), yearOf(today) + LONGEST_TERM),
      nearest: nearestDay(words, [...known, ...usualDays]),
    }));
    const support = (day) =>
      readings.reduce((sum, { confidence, days, nearest }) => {
        if (days.includes(day)) return sum + 0.2 + 0.6 * confidence ** 2;
        return nearest.includes(day) ? sum + 0.1 : sum;
      }, 0);
    const termBonus = (day) => (usualDays.includes(day) ? 0.9 : wholeTermDays.includes(day) ? 0.15 : 0);
    const captionBonus = { issueDate: 0.5, birthDate: -1, expiryDate: -1.5 }[line.field] ?? 0;
    // One misread digit turns the expiry date into a perfect issue date.
    const isKnownDate = readings.some(({ days }) => days.length === 1 && known.includes(days[0]));

    return readings
      .flatMap(({ days, nearest }) => [...days, ...nearest])
      .filter(isPossible)
      .map((day) => ({
        value: day,
        box: line.box,
        score: support(day) + termBonus(day) + captionBonus - (isKnownDate ? 1.5 : 0),
      }));
  }

  const best = bestOf(lines.flatMap(candidatesOn), ({ score }) => score);
  return best?.score >= LEAST_SCORE ? { value: best.value, box: best.box } : null;
}
