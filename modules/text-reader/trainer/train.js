// Trains the reader's networks, one a thread, and writes their weights. See docs/code/reader.md.
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { Worker, isMainThread, parentPort, workerData } from 'node:worker_threads';
import { packLayers } from '../mrz/packing.js';
import { createExamples } from './examples.js';
import { createLearner } from './learning.js';
import { createTrainingRandom } from './random.js';

const SEEDS = [1, 2];
const DEFAULT_EXAMPLES = 5_000_000;
const BATCH_SIZE = 128;
const PEAK_RATE = 0.003;
const WARM_UP_STEPS = 200;
const REPORTS = 20;

async function trainNetwork({ seed, exampleCount }) {
  const random = createTrainingRandom(seed);
  const takeExamples = createExamples(random);
  const { layers, learn } = createLearner(random);
  const steps = Math.ceil(exampleCount / BATCH_SIZE);
  const stepsPerReport = Math.ceil(steps / REPORTS);
  let loss = 0;
  for (let step = 1; step <= steps; step += 1) {
    const rate = PEAK_RATE * Math.min(step / WARM_UP_STEPS, 1 - (step - 1) / steps);
    loss += learn(await takeExamples(BATCH_SIZE), rate) / stepsPerReport;
    if (step % stepsPerReport > 0) continue;
    console.log(
      `Network ${seed}: ${step * BATCH_SIZE} examples, loss ${loss.toFixed(3)}, ${Math.round(process.uptime())} s`,
    );
    loss = 0;
  }
  return packLayers(layers);
}

async function trainAll() {
  const { values } = parseArgs({ options: { examples: { type: 'string' }, out: { type: 'string' } } });
  const exampleCount = Number(values.examples ?? DEFAULT_EXAMPLES);
  if (!(exampleCount > 0)) throw new Error('--examples must be a positive number');
  const networks = await Promise.all(
    SEEDS.map(async (seed) => {
      const worker = new Worker(new URL(import.meta.url), { workerData: { seed, exampleCount } });
      const [packed] = await once(worker, 'message');
      return packed;
    }),
  );
  writeFileSync(
    values.out ?? new URL('../mrz/weights.js', import.meta.url),
    `// Written by \`npm run train:reader\`, from ${exampleCount} examples a network.\n` +
      `// prettier-ignore\nexport default ${JSON.stringify(networks)};\n`,
  );
}

if (isMainThread) await trainAll();
else parentPort.postMessage(await trainNetwork(workerData));
