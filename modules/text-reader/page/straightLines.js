// A line is `{angle, offset}`: the direction of its normal, and its distance from the picture's middle.

const ANGLES = 180;
// An edge pixel votes for lines this many degrees to each side of its own direction.
const SPREAD = 5;
const [FAINTEST_VOTE, LEAST_VOTES] = [0.2, 15];

const [COSINES, SINES] = [Math.cos, Math.sin].map((part) =>
  Float64Array.from({ length: ANGLES }, (_, step) => part((step * Math.PI) / ANGLES)),
);

/** The place of the greatest of `count` values. */
function peakIn(values, first, count) {
  let best = first;
  for (let at = first + 1; at < first + count; at += 1) if (values[at] > values[best]) best = at;
  return best;
}

/** Adds `weight` to the lines through (x, y) whose angles are near `own`. */
function castVotes(votes, reach, x, y, own, weight) {
  for (let turn = 0, step = (own - SPREAD) % ANGLES; turn <= 2 * SPREAD; turn += 1) {
    const cell = step * 2 * reach + ((x * COSINES[step] + y * SINES[step] + reach) | 0);
    votes[cell] += weight;
    votes[cell + 1] += weight;
    step = step + 1 < ANGLES ? step + 1 : 0;
  }
}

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
    castVotes(votes, reach, x, y, own | 0, weight);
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
  // Votes only fall, so an angle's count of its best cell needs redoing only when that angle leads.
  const leads = new Float32Array(ANGLES).map((_, step) => votes[peakIn(votes, step * span, span)]);
  const lines = [];
  while (lines.length < count) {
    const step = peakIn(leads, 0, ANGLES);
    if (!(leads[step] >= LEAST_VOTES)) break;
    const best = peakIn(votes, step * span, span);
    if (votes[best] < leads[step]) {
      leads[step] = votes[best];
      continue;
    }
    const offset = (best % span) - reach;
    lines.push({ angle: (step * Math.PI) / ANGLES, offset });
    withdraw(step, offset);
    votes[best] = 0;
  }
  return lines;
}
