// Small samples of what scripts/simulate-readiness.js reports.
import assert from 'node:assert/strict';
import test from 'node:test';
import { sum } from '../../domain/exam/numbers.js';
import { measureCalibration, measureEffort, seedsFrom } from '../../scripts/lib/examSimulation.js';

test("the forecast is on average within 10 points of simulated learners' pass rate", () => {
  const bands = measureCalibration(seedsFrom(1, 60)).filter(({ learners }) => learners > 0);
  const gap = sum(bands.map(({ learners, forecast, passed }) => learners * Math.abs(forecast - passed))) / 60;
  assert.ok(gap <= 10, `${gap} points`);
});

test('simulated learners need under two thirds as many answers with the plan as at random', () => {
  const { plan, random } = measureEffort(seedsFrom(5, 5));
  assert.ok(plan.meanAnswers < (2 / 3) * random.meanAnswers, `${plan.meanAnswers} and ${random.meanAnswers}`);
});
