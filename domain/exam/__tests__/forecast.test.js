import assert from 'node:assert/strict';
import test from 'node:test';
import { topicOf } from '../blueprint.js';
import { forecastExam } from '../forecast.js';
import { passChances } from '../passRule.js';
import { firstOfEachSlot, items, newStudy } from './learner.js';

const knowsAll = () => newStudy().answer(firstOfEachSlot(4), () => true);
const chanceOf = (study) => forecastExam(study).chance;
const skipLaw = (slot) => (slot > 18 ? undefined : 'b');

test('listening counts on its own and towards language', () => {
  assert.equal(passChances((slot) => (slot <= 4 ? 0.5 : 1)).chance, 11 / 16);
});

test('the forecast says how many more answers it needs', () => {
  const study = newStudy();
  const needs = () => [chanceOf(study), forecastExam(study).answersNeeded];
  assert.deepEqual(needs(), [null, 30]);
  study.answer(firstOfEachSlot(1), () => true);
  assert.deepEqual(needs(), [null, 8]);
});

test('a repeat counts only after a gap, and an answer with a translation never', () => {
  const needed = (study) => forecastExam(study).answersNeeded;
  const again = (study) => study.answer(firstOfEachSlot(1), () => true);
  assert.equal(needed(again(again(newStudy()))), 8);
  assert.equal(needed(again(again(newStudy()).onDay(1))), 0);
  assert.equal(needed(newStudy().answer(items, () => true, true)), 30);
});

test('one weak part sinks the chance, and is named', () => {
  assert.ok(chanceOf(knowsAll()) > 0.9);
  const { chance, weakest } = forecastExam(newStudy().answer(firstOfEachSlot(4), ({ slot }) => slot < 17));
  assert.equal(weakest, 'law');
  // Guessing alone passes law 37% of the time.
  assert.ok(chance < 0.5, `${chance}`);
});

test('four mocks failed through blank law tasks give a low chance, with or without their progress records', () => {
  const study = knowsAll();
  const progressBefore = new Map(study.progress);
  for (let count = 0; count < 4; count += 1) study.sitMock(skipLaw);
  for (const progress of [study.progress, progressBefore]) {
    const { chance, weakest } = forecastExam({ ...study, progress });
    assert.ok(chance < 0.25, `${chance}`);
    assert.equal(weakest, 'law');
  }
});

test('after a bad start in history, mastering it and three full marks raise the chance and end the advice', () => {
  const history = items.filter(({ slot }) => topicOf(slot) === 'history');
  const study = newStudy().answer(
    items,
    (item) => !history.includes(item) || history.indexOf(item) % 3 === 0,
  );
  assert.equal(forecastExam(study).weakest, 'history');
  assert.ok(chanceOf(study) < 0.75);
  study.answer(history, () => true);
  for (let count = 0; count < 3; count += 1) study.sitMock(() => 'b');
  assert.ok(chanceOf(study) > 0.9, `${chanceOf(study)}`);
  assert.equal(forecastExam(study).weakest, null);
});

test('recent answers outweigh old ones, and a long break lowers the chance', () => {
  const [early, late] = [
    firstOfEachSlot(4),
    firstOfEachSlot(8).filter((item) => !firstOfEachSlot(4).includes(item)),
  ];
  const after = (first, second) =>
    newStudy()
      .answer(early, () => first)
      .onDay(20)
      .answer(late, () => second);
  assert.ok(chanceOf(after(false, true)) > chanceOf(after(true, false)) + 0.3);
  assert.ok(chanceOf(knowsAll().onDay(180)) < chanceOf(knowsAll()) - 0.1);
});
