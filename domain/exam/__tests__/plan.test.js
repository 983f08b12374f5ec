import assert from 'node:assert/strict';
import test from 'node:test';
import { topicOf } from '../blueprint.js';
import { forecastExam } from '../forecast.js';
import { suitedLevel } from '../levels.js';
import { placementRound } from '../mock.js';
import { sum } from '../numbers.js';
import { examDateDoubt } from '../study.js';
import { studyReminderDays } from '../studyReminders.js';
import { streakOf, todaysSteps } from '../today.js';
import { todaysTasks } from '../todaysTasks.js';
import { firstOfEachSlot, newStudy } from './learner.js';

const tasksOf = (study) => todaysTasks(study, forecastExam(study));
const learner = (isRight) => newStudy().answer(firstOfEachSlot(4), isRight).onDay(1);

function stepsOf(study, knowsAlphabet) {
  const steps = todaysSteps(study, forecastExam(study), knowsAlphabet);
  assert.ok(Math.abs(sum(steps.map(({ minutes }) => minutes)) - 15) <= 2, 'about 15 minutes');
  return steps.map(({ name, isDone }) => (isDone ? `${name} done` : name));
}

test('placement and the first tasks give a forecast on the first day', () => {
  const study = newStudy();
  assert.deepEqual(stepsOf(study), ['placement', 'tasks']);
  study.answer(placementRound(study), () => false).finish('placement');
  assert.deepEqual(stepsOf(study), ['placement done', 'tasks']);
  study.answer(tasksOf(study), () => false).finish('tasks');
  assert.deepEqual(stepsOf(study), ['placement done', 'tasks done']);
  assert.equal(forecastExam(study).answersNeeded, 0);
  assert.deepEqual(stepsOf(study.onDay(1)), ['drills', 'tasks', 'words']);
});

test("someone who can't read Cyrillic has two lessons of letters a day, and placement after the last", () => {
  const study = newStudy({ readsCyrillic: false });
  assert.deepEqual(stepsOf(study.finish('alphabet')), ['alphabet', 'drills', 'words']);
  assert.equal(stepsOf(study.finish('alphabet'))[0], 'alphabet done');
  assert.deepEqual(stepsOf(study.onDay(3), true), ['placement', 'tasks']);
});

test('the weakest pass mark comes first, and in it the most-asked facts, in new words', () => {
  const study = learner(({ slot }) => topicOf(slot) !== 'law');
  const tasks = tasksOf(study);
  assert.deepEqual(
    tasks
      .slice(0, 6)
      .map(({ fact }) => fact)
      .sort(),
    [17, 18, 19, 20, 21, 22].map((slot) => `fact-${slot}-0`),
  );
  assert.equal(new Set(tasks.map(({ id, fact }) => fact ?? id)).size, 20);
  assert.ok(tasks.every(({ id }) => !study.progress.has(id)));
});

test('a learner who is lost gets the first level, until the exam is a week away', () => {
  const levelOf = (study) => suitedLevel(study, forecastExam(study), 'language');
  assert.equal(levelOf(learner(() => false)), 1);
  assert.equal(levelOf({ ...learner(() => false), examDate: '2027-01-14' }), 2);
  assert.equal(levelOf(learner(() => true)), 2);
});

test('a mock is planned weekly for someone who is nearly ready, and for everyone in the last days', () => {
  const ready = learner(() => true);
  assert.deepEqual(stepsOf(ready), ['mock']);
  assert.deepEqual(stepsOf(ready.sitMock(() => 'b')), ['mock done']);
  assert.deepEqual(stepsOf(ready.onDay(7)), ['tasks', 'words']);
  assert.deepEqual(stepsOf(ready.onDay(8)), ['mock']);
  assert.deepEqual(stepsOf({ ...learner(() => false), examDate: '2027-01-10' }), ['mock']);
});

test('a streak lasts through today, and ends with a missed day', () => {
  const study = newStudy().finish('words').onDay(1).finish('tasks').finish('words');
  assert.deepEqual(
    [1, 2, 3].map((day) => streakOf(study.onDay(day))),
    [2, 2, 0],
  );
});

test('study reminders end with the exam, and take only the places that are left', () => {
  const days = (changes) =>
    studyReminderDays({ today: '2027-01-06', isTodaySpent: false, room: 64, ...changes });
  assert.equal(days().length, 7);
  assert.deepEqual(days({ isTodaySpent: true, examDate: '2027-01-09' }), ['2027-01-07', '2027-01-08']);
  assert.deepEqual(days({ room: 1 }), ['2027-01-06']);
  assert.deepEqual(days({ room: 0 }), []);
});

test('an exam date in the past, or over a year away, is doubted', () => {
  assert.deepEqual(
    ['2020-03-01', '2027-01-06', '2028-02-01'].map((day) => examDateDoubt(day, '2027-01-06')),
    ['past', null, 'far'],
  );
});
