import { EXAM_BLUEPRINT } from '../exam/blueprint.js';
import { MAX_PATENT_MONTHS, PAY_EARLY_DAYS } from '../patent/index.js';
import { defaultReference } from '../reference/index.js';
import { russianDay } from '../russian/index.js';

export const filled = (text, values) => text.replace(/\{([\w-]+)\}/g, (_, name) => values[name]);

const roubles = (kopecks) => String(kopecks / 100).replace(/\B(?=(\d{3})+$)/g, '\u00a0');

function figuresIn({ rules, stayLimits, fees, fines }, { undated }) {
  const dated = (sum, { sourceDate }) => `${sum}\u00a0₽ (${sourceDate ? russianDay(sourceDate) : undated})`;
  return Object.fromEntries([
    ...rules.filter(({ term }) => term).map(({ id, term }) => [id, term.count]),
    ...stayLimits.map(({ kind, days }) => [kind, days]),
    ...stayLimits.filter(({ window }) => window).map(({ window }) => ['window', window]),
    ...fees.map((fee) => [`fee-${fee.id}`, dated(roubles(fee.amountKopecks), fee)]),
    ...fines.map((fine) => [
      `fine-${fine.id}`,
      dated(`${roubles(fine.leastKopecks)}–${roubles(fine.mostKopecks)}`, fine),
    ]),
  ]);
}

/** An article's `{title, text}`. Its terms and sums come from the tables, so that they follow the operator's edits. */
export function articleOn(id, { articles, sentences }, reference) {
  const figures = {
    ...figuresIn(defaultReference, sentences),
    ...figuresIn(reference, sentences),
    maxPatentMonths: MAX_PATENT_MONTHS,
    payEarlyDays: PAY_EARLY_DAYS,
    examTasks: EXAM_BLUEPRINT.tasks,
    examMinutes: EXAM_BLUEPRINT.minutes,
  };
  return { title: articles[id].title, text: filled(articles[id].text, figures) };
}
