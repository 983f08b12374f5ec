import { createRandom } from '../test-pages/random.js';

/** The seeded source, with `bell`: a bell-shaped spread around zero that stays within three deviations. */
export function createTrainingRandom(seed) {
  const random = createRandom(seed);
  return {
    ...random,
    bell: (deviation) => random.around(deviation) + random.around(deviation) + random.around(deviation),
  };
}
