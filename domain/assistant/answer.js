import { stepOf } from '../path/index.js';
import { knownRate } from '../payments/offer.js';
import { russianDay } from '../russian/index.js';
import { articleOn, filled } from './article.js';
import { findTopics } from './findTopics.js';
import { GUIDE } from './guides.js';
import { openingOn } from './openings.js';
import { suggestedTopics } from './suggestions.js';
import { topicOf, topicOfDeadline } from './topics.js';

const OFFERED_COUNT = 3;
const NEAREST_COUNT = 3;
const PATENT_TERM = ['patent', 'patentPayment', 'patentLapse', 'patentReissue'];
const ABOUT_PATENT = [...PATENT_TERM, 'patentRegion', 'bankDetails'];

/** The topic that answers this worker, who asked about `id`. */
function topicForWorker(id, situation) {
  const { profile, patent } = situation;
  if (profile.status === 'eaeu')
    return [...ABOUT_PATENT, 'workPermit', 'employmentNotice'].includes(id) ? 'eaeu' : id;
  if (profile.status === 'visa') return ABOUT_PATENT.includes(id) ? 'workPermit' : id;
  const step = stepOf(situation, 'patent');
  if (!step || ![...PATENT_TERM, 'workPermit'].includes(id)) return id;
  if (step.lapsedOn) return 'patentLapse';
  if (!step.proof) return id === 'workPermit' ? 'patent' : id;
  if (id === 'patentLapse' || id === 'patentReissue') return id;
  return patent.monthsLeft > 0 ? 'patentPayment' : 'patentReissue';
}

const dateOf = ({ source, subject, dueDate }) => ({ source, subject, dueDate });

export const allDates = ({ deadlines }) => deadlines.map(dateOf);

function datesOn({ id, dates }, situation) {
  const { standing, lastPermittedDay } = situation.stay;
  if (id === 'nextStep') return allDates(situation).slice(0, NEAREST_COUNT);
  if (id !== 'stay') return allDates(situation).filter(({ subject }) => dates?.includes(subject));
  return standing && lastPermittedDay
    ? [{ source: 'stay', subject: 'lastPermittedDay', dueDate: lastPermittedDay }]
    : [];
}

/** The monthly advance in the region of the worker's patent, or else in their own. */
function rateOn(topic, { inUse, profile, reference, today }) {
  const region = inUse.patent?.document.fields.region ?? profile.region;
  const paysNone = ['visa', 'eaeu'].includes(profile.status);
  const rate = topic.showsRate && !paysNone && knownRate(reference, region, today);
  return rate ? { region, ...rate } : null;
}

function answerOn(askedId, language, situation) {
  const { next, reference, stay } = situation;
  const aboutNext = askedId === 'nextStep' && next && topicOfDeadline(next);
  const topic = topicOf(topicForWorker(aboutNext ? aboutNext.id : askedId, situation));
  const article = articleOn(topic.id, GUIDE[language], reference);
  const sentences = [
    aboutNext && ['next'],
    situation.profile.status === 'visa' && ABOUT_PATENT.includes(askedId) && ['onPermit'],
    ...openingOn(topic.id, situation),
  ].filter(Boolean);
  const worded = ([key, day]) =>
    filled(GUIDE[language].sentences[key], { day: day && russianDay(day), title: article.title });
  return {
    topic: topic.id,
    opening: sentences.map(worded).join(' '),
    ...article,
    dates: datesOn(topicOf(aboutNext ? askedId : topic.id), situation),
    rate: rateOn(topic, situation),
    chips: topic.chips,
    step:
      topic.chips[0] === 'path'
        ? (topic.dates?.find((kind) => stepOf(situation, kind)?.isOpen) ?? null)
        : null,
    trouble: topic.trouble ?? (stay.standing === 'over' ? 'stay' : null),
  };
}

/**
 * The guide's answer to a `question`: `{text, language}`, and a `topic` if the worker picked one. It has an
 * `opening` about this worker, an article's `title` and `text`, and `offered` topics for a misread question.
 */
export function answerQuestion({ text, language, topic }, situation) {
  const { ids, isSure, isGreeting } = topic ? { ids: [topic], isSure: true } : findTopics(text, language);
  const own = [...new Set(ids.map((id) => topicForWorker(id, situation)))];
  const offer = (list) => list.map((id) => ({ topic: id, title: GUIDE[language].articles[id].title }));
  if (isSure)
    return { ...answerOn(ids[0], language, situation), offered: offer(own.slice(1, OFFERED_COUNT)) };

  const doubt = ids.length > 0 ? 'unsure' : 'unknown';
  const id = isGreeting ? 'greeting' : doubt;
  return {
    topic: id,
    opening: '',
    ...articleOn(id, GUIDE[language], situation.reference),
    dates: [],
    rate: null,
    chips: ['help'],
    offered: offer([...new Set([...own, ...suggestedTopics(situation)])].slice(0, OFFERED_COUNT)),
  };
}
