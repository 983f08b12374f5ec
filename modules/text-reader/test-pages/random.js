/** A seeded source of numbers: one seed always gives one sequence, and neighbouring seeds are unrelated. */
export function createRandom(seed) {
  let state = seed >>> 0;
  function next() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }
  const between = (low, high) => low + next() * (high - low);
  const integer = (low, high) => Math.floor(between(low, high + 1));
  return {
    next,
    between,
    integer,
    around: (reach) => between(-reach, reach),
    chance: (share) => next() < share,
    pick: (choices) => choices[integer(0, choices.length - 1)],
    digits: (count) => Array.from({ length: count }, () => integer(0, 9)).join(''),
    /** A source of its own for one step, so that an option of that step leaves the others as they were. */
    fork: () => createRandom(next() * 2 ** 32),
  };
}
