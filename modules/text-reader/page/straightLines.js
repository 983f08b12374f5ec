// A line is `{angle, offset}`: the direction of its normal, and its distance from the picture's middle.

const ANGLES = 180;
// An edge pixel votes for lines this many degrees to each side of its own direction.
const SPREAD = 5;
const [FAINTEST_VOTE, LEAST_VOTES] = [0.2, 15];

const [COSINES, SINES] = [Math.cos, Math.sin].map((part) =>
  Float64Array.from({ length: ANGLES }, (_, step) => part((step * Math.PI) / ANGLES)),
);

/** Hough's transform, in which a line takes the votes of its pixels away from every weaker line. */
export function findStraightLines({ width, height }, { strength, across, down }, count) {
  const reach = Math.ceil(Math.hypot(width, height) / 2) + 2;
  const span = 2 * reach;
  const votes = new Float32Array(ANGLES * span);
  const unused = strength.slice();
  for (let at = 0; at < unused.length; at += 1) if (unused[at] < FAINTEST_VOTE) unused[at] = 0;

  function vote(at, weight) {
    const x = (at % width) + 0.5 - width / 2;
    const y = ((at / width) | 0) + 0.5 - height / 2;
    const own = Math.round((Math.atan2(down[at], across[at]) * ANGLES) / Math.PI) + 2 * ANGLES;
    for (let turn = own - SPREAD; turn <= own + SPREAD; turn += 1) {
      const step = turn % ANGLES;
      const cell = step * span + ((x * COSINES[step] + y * SINES[step] + reach) | 0);
      votes[cell] += weight;
      votes[cell + 1] += weight;
    }
  }

  function withdraw(step, offset) {
    const [cos, sin] = [COSINES[step], SINES[step]];
    for (let aside = offset - 1.5; aside <= offset + 1.5; aside += 0.75) {
      for (let along = -reach; along < reach; along += 1) {
        const x = width / 2 + aside * cos - along * sin;
        const y = height / 2 + aside * sin + along * cos;
        if (x < 0 || y < 0 || x >= width || y >= height) continue;
        const at = (y | 0) * width + (x | 0);
        if (unused[at] === 0 || Math.abs(across[at] * cos + down[at] * sin) < 0.9) continue;
        vote(at, -unused[at]);
        unused[at] = 0;
      }
    }
  }

  for (let at = 0; at < strength.length; at += 1) if (unused[at] > 0) vote(at, unused[at]);
  const likely = [];
  for (let cell = 0; cell < votes.length; cell += 1) if (votes[cell] >= LEAST_VOTES) likely.push(cell);
  const lines = [];
  while (lines.length < count) {
    let [best, kept] = [0, 0];
    for (let at = 0; at < likely.length; at += 1) {
      const cell = likely[at];
      if (votes[cell] > votes[best]) best = cell;
      likely[kept] = cell;
      kept += +(votes[cell] >= LEAST_VOTES);
    }
    likely.length = kept;
    if (!(votes[best] >= LEAST_VOTES)) break;
    const [step, offset] = [(best / span) | 0, (best % span) - reach];
    lines.push({ angle: (step * Math.PI) / ANGLES, offset });
    withdraw(step, offset);
    votes[best] = 0;
  }
  return lines;
}
