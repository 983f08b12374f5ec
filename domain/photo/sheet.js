import { html } from '../html.js';
import { PHOTO_MM } from './crop.js';

// The sheet is one drawing in millimetres, as wide as the paper, since engines differ on CSS millimetres.
const PAPER = { widthMm: 100, heightMm: 150 };
// Short of the paper's height, so that rounding never starts a second page.
const DRAWING_HEIGHT = 145;
const CORNERS = [14, 66].flatMap((y) => [14, 56].map((x) => ({ x, y })));
const MARK = { gap: 1, length: 3 };
const RULER = { x: 25, y: 120, length: 50 };

/** The photo as an SVG element of 30 by 40 units. */
export const photoOnPaper = (uri) =>
  html`<image
    id="photo"
    href="${uri}"
    width="${PHOTO_MM.width}"
    height="${PHOTO_MM.height}"
    preserveAspectRatio="xMidYMid slice"
  />`;

/** Two strokes at each corner, in line with the photo's edges and outside it. */
function cutMarks({ x, y }) {
  const sides = (start, size) => [
    [start, -1],
    [start + size, 1],
  ];
  return sides(x, PHOTO_MM.width).flatMap(([edgeX, outX]) =>
    sides(y, PHOTO_MM.height).map(
      ([edgeY, outY]) =>
        `M${edgeX + outX * MARK.gap} ${edgeY}h${outX * MARK.length}` +
        `M${edgeX} ${edgeY + outY * MARK.gap}v${outY * MARK.length}`,
    ),
  );
}

function ruler() {
  const millimetres = Array.from({ length: RULER.length + 1 }, (_, mm) => mm);
  const tickLength = (mm) => 1.5 + Number(mm % 5 === 0) + Number(mm % 10 === 0);
  const ticks = millimetres.map((mm) => `M${RULER.x + mm} ${RULER.y}v${tickLength(mm)}`);
  return html`<path d="M${RULER.x} ${RULER.y}h${RULER.length}${ticks}" /> ${millimetres
      .filter((mm) => mm % 10 === 0)
      .map((mm) => html`<text x="${RULER.x + mm}" y="${RULER.y + 7}">${mm}</text>`)}`;
}

const CSS = `
  svg { display: block; width: 100%; }
  path { fill: none; stroke: #000; stroke-width: 0.15; }
  text { font-size: 3px; text-anchor: middle; }`;

/** What the printer takes: four copies on 10×15 cm, with instructions for a Russian print shop. */
export function photoSheet(uri) {
  const body = html`<svg viewBox="0 0 ${PAPER.widthMm} ${DRAWING_HEIGHT}">
    <defs>${photoOnPaper(uri)}</defs>
    ${CORNERS.map(({ x, y }) => html`<use href="#photo" x="${x}" y="${y}" />`)}
    <path d="${CORNERS.flatMap(cutMarks)}" />
    ${ruler()}
    <text x="50" y="135">Фото 30 × 40 мм. Бумага 10 × 15 см, масштаб 100 %.</text>
    <text x="50" y="140">Длина линейки на отпечатке — ровно ${RULER.length} мм.</text>
  </svg>`;
  return { title: 'Фото 3×4', body, css: CSS, size: PAPER };
}
