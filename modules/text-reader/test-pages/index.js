import { FLAW_CHOICES, QUALITIES, chooseConditions } from './conditions.js';
import { COUNTRY_CHOICES, chooseDesign } from './designs.js';
import { drawDocument } from './drawDocument.js';
import { OTHER_PAPERS, drawOtherPaper } from './drawOtherPaper.js';
import { inventHolder } from './holders.js';
import { photograph } from './photograph.js';
import { createRandom } from './random.js';
import { zoneLines } from './zoneLines.js';

/** Where each use of the generator starts, so that nothing is measured on pages it was fitted to. */
export const FIRST_SEEDS = { training: 0, tuning: 10_000, reporting: 20_000 };

const CHOICES = {
  country: COUNTRY_CHOICES,
  kind: ['passport', 'idCard'],
  quality: QUALITIES,
  flaw: FLAW_CHOICES,
};

function checkOptions(options) {
  if (!Number.isInteger(options.seed)) throw new RangeError('seed must be a whole number');
  for (const [name, choices] of Object.entries(CHOICES)) {
    if (options[name] && !choices.includes(options[name])) {
      throw new RangeError(`${name} must be one of ${choices.join(', ')}`);
    }
  }
}

function inventDocument(random, options) {
  const drawnCountry = random.pick(COUNTRY_CHOICES);
  const country = options.country ?? (options.kind === 'idCard' ? 'KGZ' : drawnCountry);
  const isCard = random.chance(0.4) && country === 'KGZ';
  const kind = options.kind ?? (isCard ? 'idCard' : 'passport');
  return {
    holder: { ...inventHolder(random.fork(), country, kind), ...options.holder },
    design: chooseDesign(random.fork(), country, kind),
    isOpenBook: random.chance(0.5) && kind === 'passport' && options.quality !== 'flat',
  };
}

async function takePhoto(random, sheet, { quality = 'fair', width = 1600, ...options }) {
  const conditions = chooseConditions(random.fork(), { ...options, quality, width });
  return { jpeg: await photograph(random, sheet, conditions), conditions };
}

/** Only what the photographed side shows: a card's back has no patronymic or Cyrillic name. */
function visibleFields(holder, kind) {
  const isOnFront = (name) => kind === 'idCard' && /^patronymic|Cyrillic$/.test(name);
  return Object.fromEntries(
    Object.entries(holder).filter(([name, value]) => value !== undefined && !isOnFront(name)),
  );
}

/**
 * A photo of an invented person's passport or ID card: `{jpeg, truth: {mrz, fields, kind, conditions}}`.
 * What an option leaves open, the seed decides.
 *
 * `country`: UZB, TJK, KGZ or IND. `kind`: passport or idCard. `quality`: flat, fair or poor.
 * `flaw`: blurred, dark, glare, cutOff or null. `blur`: Gaussian sigma in pixels. `rotation`: degrees clockwise.
 * `width`: the photo's long side. `holder` replaces fields everywhere, `misprint` only outside the zone.
 */
export async function generatePage(options) {
  checkOptions(options);
  const random = createRandom(options.seed);
  const { holder, design, isOpenBook } = inventDocument(random.fork(), options);
  const lines = zoneLines(holder, design);
  const sheet = drawDocument(random.fork(), {
    holder: { ...holder, ...options.misprint },
    design,
    lines,
    isOpenBook,
  });
  const { jpeg, conditions } = await takePhoto(random, sheet, options);
  return {
    jpeg,
    truth: { mrz: lines, fields: visibleFields(holder, design.kind), kind: design.kind, conditions },
  };
}

/** A photo with no machine-readable zone: a document's other side, a letter, a receipt, rows of codes or a blank. */
export async function generateNonPassport(options) {
  checkOptions(options);
  const random = createRandom(options.seed);
  const kind = random.pick(['otherSide', ...OTHER_PAPERS]);
  const sheet =
    kind === 'otherSide'
      ? drawDocument(random.fork(), inventDocument(random.fork(), options))
      : drawOtherPaper(random.fork(), kind);
  const { jpeg, conditions } = await takePhoto(random, sheet, options);
  return { jpeg, truth: { mrz: null, fields: {}, kind, conditions } };
}
