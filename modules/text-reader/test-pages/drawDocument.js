import { drawPortrait, drawSecurityPaper, drawSheet, drawSignature, drawSpecimenMark } from './artwork.js';
import { write } from './fonts.js';

// ICAO 9303 sets ten characters to the inch. Baselines are measured up from the bottom edge.
const ZONE_PITCH = 2.54;
const ZONE_FONT_SIZE = 3.52;
const ZONE_PLACES = {
  passport: { left: 6.3, baselines: [14.5, 8.15] },
  idCard: { left: 4.8, baselines: [13, 8.77, 4.54] },
};
const FIELD_AREAS = {
  passport: { left: 42, top: 9, right: 122, bottom: 67 },
  idCard: { left: 5, top: 4, right: 66, bottom: 32 },
};
const NOTICE = 'SPECIMEN · INVENTED PERSON · NOT A DOCUMENT';

function printedValue(name, holder, design) {
  if (name === 'type') return design.code.replace('<', '');
  if (name === 'nationality') return design.nationality;
  if (name.endsWith('Date')) return design.spellDay(holder[name]);
  return [holder[`${name}Cyrillic`], holder[name]].filter(Boolean).join(' / ');
}

function drawFields(pen, random, holder, design) {
  const { left, top, right, bottom } = FIELD_AREAS[design.kind];
  const rows = design.rows.filter(([name]) => name !== 'patronymic' || holder.patronymic);
  const labelStyle = {
    font: design.labelFont,
    size: design.labelSize,
    colour: `hsl(${design.hue}, 45%, 28%)`,
  };
  const valueStyle = { font: design.valueFont, size: design.valueSize, colour: design.ink };
  // Values are printed later than the blank's labels, and never quite in register.
  const [driftX, driftY] = [random.between(0, 1), random.between(0.1, 0.5)];

  rows.forEach((row, rowIndex) => {
    const y = top + (rowIndex * (bottom - top)) / rows.length + design.labelSize;
    const width = (right - left) / row.length;
    row.forEach((name, column) => {
      const place = { x: left + column * width, y, maxWidth: width - 3 };
      write(pen, design.labelOf(name), { ...labelStyle, ...place });
      const valuePlace = { ...place, x: place.x + driftX, y: y + design.valueSize + driftY };
      write(pen, printedValue(name, holder, design), { ...valueStyle, ...valuePlace });
    });
  });
}

function drawZone(pen, random, lines, design) {
  const { left, baselines } = ZONE_PLACES[design.kind];
  const { width, height } = design.size;
  pen.fillStyle = `rgba(255, 255, 255, ${random.between(0, 0.8)})`;
  pen.fillRect(0, height - baselines[0] - 5, width, baselines[0] + 5);

  const [startX, bottom] = [left + random.around(0.7), height + random.around(0.7)];
  const style = { font: 'OCR-B', size: ZONE_FONT_SIZE, colour: design.ink, weight: design.zoneWeight };
  lines.forEach((line, row) =>
    [...line].forEach((char, column) =>
      write(pen, char, { ...style, x: startX + column * ZONE_PITCH, y: bottom - baselines[row] }),
    ),
  );
}

function drawPassportFurniture(pen, random, design) {
  const heading = { font: 'Sans Bold', colour: `hsl(${design.hue}, 55%, 25%)` };
  write(pen, design.title, { ...heading, x: 14, y: 6.3, size: 3.4, maxWidth: 100 });
  write(pen, 'PASSPORT', { ...heading, x: 9, y: 13, size: 3.2 });
  drawPortrait(pen, random, { x: 5, y: 16, width: 33 });
  drawSpecimenMark(pen, { x: 7, y: 56, size: 6.5 });
  write(pen, NOTICE, { ...heading, x: 5, y: 63.5, size: 1.9, maxWidth: 33 });
}

function drawCardFurniture(pen, random, design) {
  drawPortrait(pen, random, { x: 68, y: 4, width: 13 });
  drawSpecimenMark(pen, { x: 66, y: 31, size: 3.6 });
  write(pen, NOTICE, { font: 'Sans Bold', colour: design.ink, x: 5, y: 34.5, size: 1.7 });
}

function drawFacingPage(pen, random, { size, hue, title, ink }) {
  drawSecurityPaper(pen, random, { ...size, top: -size.height, hue });
  write(pen, title, { x: 14, y: -40, font: 'Serif Bold', size: 3.4, colour: ink, maxWidth: 100 });
  write(pen, 'Holder’s signature', { x: 50, y: -8, font: 'Sans', size: 2.2, colour: ink });
  drawSignature(pen, random, { x: 50, y: -15, colour: ink });
  pen.fillStyle = 'rgba(0, 0, 0, 0.3)';
  pen.fillRect(0, -0.4, size.width, 0.5);
}

/** A passport's data page, or the back of an ID card. With no `lines` it has no machine-readable zone. */
export function drawDocument(random, { holder, design, lines, isOpenBook }) {
  return drawSheet({ ...design.size, above: isOpenBook ? design.size.height : 0 }, (pen) => {
    const facingRandom = random.fork();
    if (isOpenBook) drawFacingPage(pen, facingRandom, design);
    drawSecurityPaper(pen, random, { ...design.size, hue: design.hue });
    (design.kind === 'idCard' ? drawCardFurniture : drawPassportFurniture)(pen, random, design);
    drawFields(pen, random, holder, design);
    if (lines) drawZone(pen, random, lines, design);
  });
}
