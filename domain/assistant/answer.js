import { MAX_PATENT_MONTHS, PAY_EARLY_DAYS } from '../patent/index.js';
import { knownRate } from '../payments/offer.js';
import { defaultReference } from '../reference/index.js';
import { GUIDE } from './guide/index.js';

const NEAREST = 3;

const figuresIn = ({ rules, stayLimits }) =>
  Object.fromEntries([
    ...rules.filter(({ term }) => term).map(({ id, term }) => [id, term.count]),
    ...stayLimits.map(({ kind, days }) => [kind, days]),
    ...stayLimits.filter(({ window }) => window).map(({ window }) => ['window', window]),
  ]);

/** An article's `{title, text}`. Its terms come from the rule table, so that they follow the operator's edits. */
export function articleOn(topic, language, reference) {
  const figures = {
    ...figuresIn(defaultReference),
    ...figuresIn(reference),
    maxPatentMonths: MAX_PATENT_MONTHS,
    payEarlyDays: PAY_EARLY_DAYS,
  };
  const { title, text } = GUIDE[language].articles[topic.id];
  return { title, text: text.replace(/\{([\w-]+)\}/g, (_, name) => figures[name]) };
}

const dateOf = ({ source, subject, dueDate }) => ({ source, subject, dueDate });

export const allDates = ({ deadlines }) => deadlines.map(dateOf);

function stayDates({ stay: { lastPermittedDay, isOnPaper }, entryDate }) {
  // With no entry date, the calculator's day is for an entry today, and not this worker's own.
  const isOwn = lastPermittedDay && (isOnPaper || entryDate);
  return isOwn ? [{ source: 'stay', subject: 'lastPermittedDay', dueDate: lastPermittedDay }] : [];
}

/** The worker's own deadlines that bear on a topic. */
export function datesOn(topic, facts) {
  if (!facts.profile.status) return [];
  if (topic.showsStay) return stayDates(facts);
  const dates = allDates(facts);
  return topic.showsNearest
    ? dates.slice(0, NEAREST)
    : dates.filter(({ subject }) => topic.dates?.includes(subject));
}

/** The monthly advance in the region of the worker's patent, or else in their own. */
export function rateOn(topic, { inUse, profile, reference, today }) {
  const region = inUse.patent?.document.fields.region ?? profile.region;
  const rate = topic.showsRate && knownRate(reference, region, today);
  return rate ? { region, ...rate } : null;
}
