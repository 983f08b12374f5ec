// In pixels: a ruled line is clear of print this far to one side of it.
const CLEARANCE = 4;
// Of the page's shorter side. No letter has a stroke as long and as thin.
const LEAST_LENGTH = 0.04;
// A hairline is this dark, and this much darker than the paper just above and below it.
const [FAINTEST_RULE, LEAST_RIDGE] = [18, 10];

/** The level runs, at least `least` long, of pixels over `faintest`. */
function findRuns({ width, height, data }, faintest, least) {
  const runs = [];
  for (let y = CLEARANCE; y < height - CLEARANCE; y += 1) {
    const start = y * width;
    for (let x = least; x < width; x += least) {
      if (data[start + x] <= faintest) continue;
      let left = x;
      while (left > 0 && data[start + left - 1] > faintest) left -= 1;
      while (x < width && data[start + x] > faintest) x += 1;
      if (x - left >= least) runs.push({ left, right: x, y });
    }
  }
  return runs;
}

/** Erases a table's level lines and underlines from the strokes and their ink map. Gives each `{left, right, y}`. */
export function takeRules(strokes, ink) {
  const { width, height, data } = ink;
  const least = Math.max(24, Math.round(LEAST_LENGTH * Math.min(width, height)));
  function shareOf({ left, right, y }, holds) {
    let count = 0;
    for (let at = y * width + left; at < y * width + right; at += 1) if (holds(at)) count += 1;
    return count / (right - left);
  }
  function isThin(run) {
    const sides = [-CLEARANCE, CLEARANCE].map((rows) =>
      shareOf(run, (at) => strokes.data[at + rows * width] > 0),
    );
    return Math.min(...sides) < 0.2 && Math.max(...sides) < 0.5;
  }
  const isEven = (at) => Math.abs(data[at + 3] - data[at]) < data[at] / 5 + LEAST_RIDGE;
  const isRidge = (at) => data[at] - Math.max(data[at - 3 * width], data[at + 3 * width]) > LEAST_RIDGE;

  const rules = [
    ...findRuns(strokes, 0, least).filter(isThin),
    ...findRuns(ink, FAINTEST_RULE, least).filter((run) => shareOf(run, isRidge) > 0.65),
  ].filter((run) => shareOf(run, isEven) > 0.8);
  for (const { left, right, y } of rules) {
    for (let at = y * width + left; at < y * width + right; at += 1) {
      // The feet of letters stand in the row above.
      if (strokes.data[at - 3 * width] === 0) data[at - width] = 0;
      data[at] = data[at + width] = 0;
      strokes.data[at - width] = strokes.data[at] = strokes.data[at + width] = 0;
    }
  }
  return rules;
}

/** Whether a rule runs under a word, and not far beyond it as a table's does. */
export function isUnderlined({ x, y, width, height }, rules) {
  const under = rules.filter((rule) => rule.y > y + height * 0.9 && rule.y < y + height * 1.5);
  const reaches = (place) => under.some(({ left, right }) => left < place && right > place);
  return (
    reaches(x + width * 0.2) &&
    reaches(x + width * 0.4) &&
    !reaches(x - 2 * height) &&
    !reaches(x + width + 8 * height)
  );
}
