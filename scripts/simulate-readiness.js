// Checks "Am I ready?" and the daily plan on simulated learners. Both were tuned on seeds below 10,000.
import { measureCalibration, measureEffort, seedsFrom } from './lib/examSimulation.js';

console.log('The forecast against the pass rate on unseen tasks, in percent:');
console.table(measureCalibration(seedsFrom(10_000, 1000)));
console.log('Answers until the true chance of passing is 90%:');
console.table(measureEffort(seedsFrom(10_000, 100)));
