// Phones have no JIT and one thread for scripts, so long work goes in slices, with taps let through between them.

const PAUSE_AFTER_MS = 16;
// A multiple of three, so that the base64 of each slice can be joined.
export const SLICE_LENGTH = 12 * 1024;

/** A timer, since awaiting a settled promise lets no tap through. */
export const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Gives a function to await between steps, which pauses once they have taken a frame's time. */
export function createPause() {
  let workingSince = performance.now();
  return async () => {
    if (performance.now() - workingSince < PAUSE_AFTER_MS) return;
    await nextTask();
    workingSince = performance.now();
  };
}

export async function mapWithPauses(items, work) {
  const pause = createPause();
  const results = [];
  for (const item of items) {
    await pause();
    results.push(work(item));
  }
  return results;
}

/** Maps bytes or a text, slice by slice, through `work(slice, isLast)`. */
export function mapSlices(whole, work, length = SLICE_LENGTH) {
  const count = Math.ceil(whole.length / length) || 1;
  return mapWithPauses(Array(count).keys(), (index) =>
    work(whole.slice(index * length, (index + 1) * length), index === count - 1),
  );
}
