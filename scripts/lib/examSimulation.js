// Simulated learners study with the app's own rules and bank, and then sit exams of unseen tasks.
import { addDays } from '../../domain/calendar/index.js';
import { EXAM_LEVEL, SLOTS } from '../../domain/exam/blueprint.js';
import { factSharesIn } from '../../domain/exam/facts.js';
import { forecastExam } from '../../domain/exam/forecast.js';
import { markExam } from '../../domain/exam/marking.js';
import { finishedRecords, placementRound, startMock } from '../../domain/exam/mock.js';
import { mean, sum } from '../../domain/exam/numbers.js';
import { passChances } from '../../domain/exam/passRule.js';
import { progressAfter } from '../../domain/exam/progress.js';
import { DAY_MS } from '../../domain/exam/study.js';
import { todaysSteps } from '../../domain/exam/today.js';
import { TASKS_A_DAY, todaysTasks } from '../../domain/exam/todaysTasks.js';
import { createRandom } from '../../modules/text-reader/test-pages/random.js';
import { items, readExamData } from './examBank.js';
import { createLearner } from './simulatedLearner.js';

const FIRST_DAY = '2027-01-01';
const ANSWER_MS = 30_000;
const READY = 0.9;
const MOST_DAYS = 150;
const SITTINGS = 10;
const BANDS = 5;

const facts = readExamData('facts.json');
/** The kinds of task that the real exam may set in each slot. */
const UNSEEN = SLOTS.map((slot) =>
  factSharesIn(slot, facts).map((subject) => ({ ...subject, level: EXAM_LEVEL })),
);

function givenFor(item, right) {
  if (right === null) return undefined;
  return right ? (item.answer ?? item.accepted[0]) : 'wrong';
}

function enrol(seed) {
  const random = createRandom(seed);
  const learner = createLearner(facts, random.fork());
  const study = { items, facts, progress: new Map(), attempts: [] };
  const day = () => (study.now - Date.parse(FIRST_DAY)) / DAY_MS;
  let answers = 0;

  function answer(item, maySkip) {
    answers += 1;
    study.now += ANSWER_MS;
    const right = learner.answer(item, day(), maySkip);
    learner.learn(item, day());
    return right;
  }
  function practise(topic, round) {
    for (const item of round) {
      const right = answer(item, false);
      study.progress.set(item.id, progressAfter(study.progress.get(item.id), { right }, study.now));
    }
    study.attempts.unshift({ mode: 'practice', topic, finishedAt: new Date(study.now).toISOString() });
  }
  function sitMock() {
    const mock = startMock({ ...study, random: random.next });
    const tasks = mock.tasks.map(({ item }) => ({ item, given: givenFor(item, answer(item, true)) }));
    const [attempt, ...records] = finishedRecords({ ...mock, tasks }, study.progress, study.now);
    study.attempts.unshift(attempt.body);
    for (const { id, body } of records) study.progress.set(id, body);
  }
  // Words and drills are not simulated: they neither teach nor count.
  const steps = {
    placement: () => practise('placement', placementRound(study, random.next)),
    tasks: () => practise('tasks', todaysTasks(study, forecastExam(study), random.next)),
    mock: sitMock,
  };

  function unseenTask(kinds) {
    let left = random.next();
    const kind = kinds.find(({ share }) => (left -= share) < 0) ?? kinds[0];
    const item = { ...kind, id: Symbol(), answer: 'right' };
    return { item, given: givenFor(item, learner.answer(item, day(), true)) };
  }

  return {
    random,
    sitMock,
    answers: () => answers,
    forecast: () => forecastExam(study).chance,
    startDay(number) {
      const today = addDays(FIRST_DAY, number);
      Object.assign(study, { today, dayStart: Date.parse(today), now: Date.parse(today) + 0.8 * DAY_MS });
    },
    followPlan: () => todaysSteps(study, forecastExam(study)).forEach(({ name }) => steps[name]?.()),
    practiseAtRandom: () =>
      practise(
        null,
        Array.from({ length: TASKS_A_DAY }, () => random.pick(items)),
      ),
    passRate: () =>
      mean(Array.from({ length: SITTINGS }, () => Number(markExam(UNSEEN.map(unseenTask)).passed))),
    trueChance: () =>
      passChances((slot) =>
        sum(UNSEEN[slot - 1].map((kind) => kind.share * learner.rightChance(kind, day()))),
      ).chance,
  };
}

/** Up to 20 days, by the plan or at random with a mock now and then. Some days are missed, and some end in a break. */
function forecastAndSit(seed) {
  const pupil = enrol(seed);
  const { chance, integer, next } = pupil.random;
  const followsPlan = chance(0.5);
  const days = 1 + Math.floor(20 * next() ** 2);
  let day = 0;
  for (; day < days || pupil.forecast() === null; day += 1) {
    pupil.startDay(day);
    if (chance(0.2)) continue;
    if (followsPlan) pupil.followPlan();
    else if (chance(0.25)) pupil.sitMock();
    else pupil.practiseAtRandom();
  }
  pupil.startDay(day + (chance(0.25) ? integer(3, 30) : 0));
  return { forecast: pupil.forecast(), passed: pupil.passRate() };
}

/** For each fifth of the scale: how many learners had their forecast there, its mean and their pass rate, in percent. */
export function measureCalibration(seeds) {
  const results = seeds.map(forecastAndSit);
  return Array.from({ length: BANDS }, (_, band) => {
    const group = results.filter(
      ({ forecast }) => Math.min(BANDS - 1, Math.floor(forecast * BANDS)) === band,
    );
    const percent = (key) => Math.round(100 * mean(group.map((result) => result[key])));
    return { learners: group.length, forecast: percent('forecast'), passed: percent('passed') };
  });
}

/** Answers until the true chance of passing, on the day after, is 90%. */
function answersUntilReady(seed, habit) {
  const pupil = enrol(seed);
  for (let day = 0; day < MOST_DAYS; day += 1) {
    pupil.startDay(day);
    if (pupil.trueChance() >= READY) return { answers: pupil.answers(), isReady: true };
    pupil[habit]();
  }
  return { answers: pupil.answers(), isReady: false };
}

/** The same learners study each way. Those who are ready from the start are left out. */
export function measureEffort(seeds) {
  function effortOf(habit) {
    const results = seeds.map((seed) => answersUntilReady(seed, habit)).filter(({ answers }) => answers > 0);
    const counts = results.map(({ answers }) => answers).sort((a, b) => a - b);
    return {
      learners: results.length,
      neverReady: results.filter(({ isReady }) => !isReady).length,
      medianAnswers: counts[Math.floor(counts.length / 2)],
      meanAnswers: Math.round(mean(counts)),
    };
  }
  return { plan: effortOf('followPlan'), random: effortOf('practiseAtRandom') };
}

export const seedsFrom = (first, count) => Array.from({ length: count }, (_, index) => first + index);
