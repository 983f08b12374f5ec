import { DAY_MS, daysToExam } from './study.js';

/** A mock may take 80 minutes, but someone who is ready needs about this long. */
const MINUTES = { alphabet: 8, placement: 6, tasks: 10, mock: 15, drills: 2, words: 3 };
const ALPHABET_LESSONS_A_DAY = 2;
const NEEDS_DRILLS_BELOW = 0.8;
const MOCK = { worthSittingFrom: 0.8, everyDays: 7, lastDays: 3 };

const stepOf = ({ mode, topic }) => (mode === 'mock' ? 'mock' : topic);
const finishedSince = ({ attempts }, time) =>
  attempts.filter(({ finishedAt }) => Date.parse(finishedAt) >= time).map(stepOf);

/** Those who studied before there was a placement round need none. */
const isPlaced = (study, forecast) =>
  forecast.chance !== null || study.attempts.some(({ topic }) => topic === 'placement');

function isMockDay(study, { chance }) {
  const hasSatIn = (days) => finishedSince(study, study.dayStart - (days - 1) * DAY_MS).includes('mock');
  if (daysToExam(study) <= MOCK.lastDays) return !hasSatIn(MOCK.lastDays + 1);
  return chance >= MOCK.worthSittingFrom && !hasSatIn(MOCK.everyDays);
}

function stepNames(study, forecast, { done, knowsAlphabet }) {
  if (
    study.readsCyrillic === false &&
    (!knowsAlphabet || (done.includes('alphabet') && !isPlaced(study, forecast)))
  )
    return ['alphabet', 'drills', 'words'];
  // Once the day's main round is done, what it did to the forecast must not add to the day.
  const finished = ['placement', 'tasks', 'mock'].filter((name) => done.includes(name));
  const isMainDone = finished.some((name) => name !== 'placement');
  if (!isPlaced(study, forecast) && !isMainDone) return ['placement', 'tasks'];
  if (finished.includes('placement')) return isMainDone ? finished : ['placement', 'tasks'];
  if (!isMainDone && isMockDay(study, forecast)) return ['mock'];
  if (finished.includes('mock')) return finished;
  const hearsBadly = forecast.parts.find(({ name }) => name === 'listening').chance < NEEDS_DRILLS_BELOW;
  const hasDrills = done.includes('drills') || (hearsBadly && !isMainDone);
  return [...(hasDrills ? ['drills'] : []), 'tasks', 'words'];
}

/** About 15 minutes of study, as `[{name, minutes, isDone}]`. */
export function todaysSteps(study, forecast, knowsAlphabet) {
  const done = finishedSince(study, study.dayStart);
  const isDone = (name) =>
    name === 'alphabet'
      ? knowsAlphabet || done.filter((step) => step === name).length >= ALPHABET_LESSONS_A_DAY
      : done.includes(name);
  return stepNames(study, forecast, { done, knowsAlphabet }).map((name) => ({
    name,
    minutes: MINUTES[name],
    isDone: isDone(name),
  }));
}

/** Days in a row with a finished round. Today does not break the streak until it is over. */
export function streakOf({ attempts, dayStart }) {
  const daysAgo = new Set(
    attempts.map(({ finishedAt }) => -Math.floor((Date.parse(finishedAt) - dayStart) / DAY_MS)),
  );
  let earlierDays = 0;
  while (daysAgo.has(earlierDays + 1)) earlierDays += 1;
  return earlierDays + Number(daysAgo.has(0));
}
