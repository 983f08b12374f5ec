// Trains the network that tells which way up a letter stands, and writes its weights. See docs/code/reader.md.
import { writeFileSync } from 'node:fs';
import { decodePhoto } from '../../../scripts/lib/photo.js';
import { toGrey } from '../image/grey.js';
import { packLayers } from '../mrz/packing.js';
import { flatten } from '../page/flatten.js';
import { patchOf, sampleLetters } from '../page/letters.js';
import { FIRST_SEEDS, generatePage } from '../test-pages/index.js';
import { generatePaper } from '../test-pages/papers/index.js';
import { createLearner } from './learning.js';
import { createTrainingRandom } from './random.js';

// The first four outputs are the turns. A layer has eight at the least.
const PLAN = [
  { kernel: 5, stride: 2, depth: 16 },
  { kernel: 3, stride: 2, depth: 24 },
  { depth: 48 },
  { depth: 8 },
];
const [PAPERS, PASSPORTS] = [100, 20];
const [STEPS, BATCH_SIZE, PEAK_RATE] = [5000, 64, 0.004];

async function uprightPage(index) {
  const seed = FIRST_SEEDS.training + index;
  if (index >= PAPERS) return decodePhoto((await generatePage({ seed, quality: 'flat', blur: 1 })).jpeg);
  const { buffer, truth } = await generatePaper({ seed, quality: seed % 7 === 0 ? 'poor' : 'fair' });
  return (
    truth.corners &&
    flatten(
      await decodePhoto(buffer),
      truth.corners.map(([x, y]) => ({ x, y })),
    )
  );
}

const letters = [];
for (let index = 0; index < PAPERS + PASSPORTS; index += 1) {
  const page = await uprightPage(index);
  const grey = page && toGrey(page);
  if (grey) letters.push(...sampleLetters(grey).map((letter) => ({ grey, ...letter })));
}

const random = createTrainingRandom(1);
function takeExample() {
  const [{ grey, mark, size }, turns] = [random.pick(letters), random.integer(0, 3)];
  const patch = patchOf(grey, { mark, size: size * random.between(0.85, 1.15) }, turns);
  return { patch, label: turns, measures: {}, flags: {} };
}

const { layers, learn } = createLearner(random, PLAN);
for (let step = 1; step <= STEPS; step += 1) {
  const loss = learn(
    Array.from({ length: BATCH_SIZE }, takeExample),
    PEAK_RATE * Math.min(step / 100, 1 - step / STEPS),
  );
  if (step % 500 === 0) console.log(`${step * BATCH_SIZE} examples, loss ${loss.toFixed(3)}`);
}
writeFileSync(
  new URL('../page/uprightWeights.js', import.meta.url),
  `// Written by trainer/trainUpright.js.\n// prettier-ignore\nexport default ${JSON.stringify({ plan: PLAN, layers: packLayers(layers) })};\n`,
);
