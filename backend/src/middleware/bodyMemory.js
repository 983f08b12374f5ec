const MIB = 1024 * 1024;
const MAX_BYTES = 80 * MIB;
// The rest is kept for callers who hold no more than a photo or two.
const MAX_BYTES_FOR_HEAVY_CALLERS = 48 * MIB;
const HEAVY_CALLER_BYTES = 2 * MIB;

/** Every large body that this process is receiving, working on or sending: `{callerId, bytes, breakOff}`. */
const bodies = new Set();
let totalBytes = 0;

function release(body) {
  if (bodies.delete(body)) totalBytes -= body.bytes;
}

/** The oldest unfinished transfer of the caller who holds most, if there is no room for it. */
function findExcess() {
  if (totalBytes <= MAX_BYTES_FOR_HEAVY_CALLERS) return null;
  const held = new Map();
  for (const { callerId, bytes } of bodies) held.set(callerId, (held.get(callerId) ?? 0) + bytes);
  const heldBy = ({ callerId }) => held.get(callerId);
  const [heaviest] = [...bodies].filter(({ breakOff }) => breakOff).sort((a, b) => heldBy(b) - heldBy(a));
  return heaviest && (totalBytes > MAX_BYTES || heldBy(heaviest) > HEAVY_CALLER_BYTES) ? heaviest : null;
}

/**
 * Counts a body against the memory that all bodies share, until `release`. A transfer may be as slow as it
 * likes while there is room. When there is none, it may be ended through `breakOff`, unless it has `arrived`.
 */
export function holdBody(callerId, breakOff) {
  const body = { callerId, bytes: 0, breakOff };
  bodies.add(body);
  return {
    add(bytes) {
      if (!bodies.has(body)) return;
      body.bytes += bytes;
      totalBytes += bytes;
      for (let excess = findExcess(); excess; excess = findExcess()) {
        release(excess);
        excess.breakOff();
      }
    },
    arrived: () => (body.breakOff = null),
    release: () => release(body),
  };
}
