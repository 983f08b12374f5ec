// Lengths in pixels are for a photo 1,600 wide, and are scaled to the one asked for.
const REFERENCE_WIDTH = 1600;

/** The worst of each effect that a quality allows. */
const LIMITS = {
  flat: { tilt: 0, lean: 0, curl: 0, shadow: 0, glare: 0, blur: 0, noise: 1, fill: 0.97, light: 1, jpeg: 90 },
  fair: {
    tilt: 9,
    lean: 0.1,
    curl: 0.012,
    shadow: 0.4,
    glare: 0.3,
    blur: 1.3,
    noise: 6,
    fill: 0.72,
    light: 0.75,
    jpeg: 65,
  },
  poor: {
    tilt: 25,
    lean: 0.2,
    curl: 0.03,
    shadow: 0.65,
    glare: 0.6,
    blur: 2.4,
    noise: 13,
    fill: 0.5,
    light: 0.5,
    jpeg: 35,
  },
};

/** Each spoils a photo so far that its zone cannot be trusted. Glare is placed in shares of the page. */
const FLAWS = {
  blurred: (random, scale) => ({ blur: random.between(3, 9) * scale }),
  dark: (random) => ({ light: random.between(0.04, 0.12) }),
  glare: (random) => ({ glare: { x: random.between(0.15, 0.6), y: 0.86, radius: 0.14, strength: 3 } }),
  cutOff: (random) => ({ fill: 0.95, shift: random.pick([-1, 1]) * random.between(0.2, 0.35) }),
};

export const QUALITIES = Object.keys(LIMITS);
export const FLAW_CHOICES = Object.keys(FLAWS);

/** How a photo is taken. Half of the poor ones also get a flaw, unless `flaw` (or null) or `blur` is given. */
export function chooseConditions(random, { quality, width, flaw, blur, rotation }) {
  const limits = LIMITS[quality];
  const scale = width / REFERENCE_WIDTH;
  const isHandHeld = quality !== 'flat';
  const quarterTurns = random.chance(0.2) && isHandHeld ? random.integer(1, 3) : 0;
  const usual = {
    width,
    rotation: quarterTurns * 90 + random.around(limits.tilt),
    lean: { x: random.around(limits.lean), y: random.around(limits.lean) },
    curl: random.around(limits.curl),
    fill: random.between(limits.fill, Math.max(limits.fill, 0.94)),
    shift: 0,
    light: random.between(limits.light, 1),
    warmth: isHandHeld ? random.between(-0.04, 0.1) : 0,
    shadow: {
      depth: random.between(0, limits.shadow),
      angle: random.around(Math.PI),
      offset: random.around(0.3),
      softness: random.between(0.03, 0.3),
    },
    glare: {
      x: random.next(),
      y: random.next(),
      radius: random.between(0.1, 0.3),
      strength: random.between(0, limits.glare),
    },
    blur: random.between(limits.blur / 3, limits.blur) * scale,
    noise: random.between(limits.noise / 3, limits.noise),
    jpegQuality: random.integer(limits.jpeg, 92),
  };
  const drawnFlaw =
    random.chance(0.5) && quality === 'poor' && blur === undefined ? random.pick(FLAW_CHOICES) : null;
  const chosenFlaw = flaw === undefined ? drawnFlaw : flaw;
  const conditions = { ...usual, flaw: chosenFlaw, ...FLAWS[chosenFlaw]?.(random, scale) };
  return { ...conditions, blur: blur ?? conditions.blur, rotation: rotation ?? conditions.rotation };
}
