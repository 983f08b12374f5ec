import { html } from '../../html.js';
import { PHOTO_MM } from '../../photo/crop.js';
import { photoOnPaper } from '../../photo/sheet.js';

// Each page is one drawing in millimetres, as wide as the paper, since engines differ on CSS millimetres.
const PAPER = { widthMm: 210, heightMm: 297 };
// Short of the paper's height, so that rounding never starts another page.
const DRAWING_HEIGHT = 288;

const cssOf = ({ stroke, letterSize }) => `
  svg { display: block; width: 100%; text-rendering: geometricPrecision; }
  svg + svg { page-break-before: always; }
  path { fill: none; stroke: #000; stroke-width: ${stroke}; }
  .tear { stroke-width: 0.7; stroke-dasharray: 3 1 1 1; }
  .caption { font-family: Captions; }
  .boxed { font-size: ${letterSize}px; text-anchor: middle; }
  .written { font-size: 3px; }`;

const mm = (length) => Number(length.toFixed(2));
const outline = (x, y, width, height) => `M${mm(x)} ${mm(y)}h${mm(width)}v${height}h${mm(-width)}z`;
const written = (x, y, letters) => html`<text class="written" x="${x + 1}" y="${mm(y)}">${letters}</text>`;

const SHAPES = {
  caption({ x, y, lines, size, leading, isBold, isCentred }, { style }) {
    const fontSize = size ?? style.captionSize;
    return lines.map(
      (words, index) =>
        html`<text
          class="caption"
          x="${mm(x)}"
          y="${mm(y + style.baseline + index * (leading ?? fontSize * 1.15))}"
          font-size="${fontSize}"
          font-weight="${isBold ? 700 : 400}"
          text-anchor="${isCentred ? 'middle' : 'start'}"
          >${words}</text
        >`,
    );
  },
  boxes({ x, y, right, count }, { style: { boxGap, boxHeight, letterSize }, letters }) {
    const pitch = (right - x + boxGap) / count;
    const width = pitch - boxGap;
    const lefts = Array.from({ length: count }, (_, index) => x + index * pitch);
    const baseline = mm(y + boxHeight / 2 + letterSize * 0.36);
    return [
      html`<path d="${lefts.map((left) => outline(left, y, width, boxHeight))}" />`,
      letters.map(
        (letter, at) =>
          html`<text class="boxed" x="${mm(lefts[at] + width / 2)}" y="${baseline}">${letter}</text>`,
      ),
    ];
  },
  frame: ({ x, y, right, height }, { style, letters }) => [
    html`<path d="${outline(x, y, right - x, height ?? style.boxHeight)}" />`,
    written(x, y + style.baseline, letters),
  ],
  line: ({ x, y, right }, { letters }) => [
    html`<path d="M${x} ${mm(y)}H${right}" />`,
    written(x, y - 1, letters),
  ],
  tearLine: ({ x, y, right }) => html`<path class="tear" d="M${x} ${mm(y)}H${right}" />`,
  photo: ({ x, y }, { photoUri }) =>
    html`<g transform="translate(${x} ${y})">
      ${photoUri ? photoOnPaper(photoUri) : html`<path d="${outline(0, 0, PHOTO_MM.width, PHOTO_MM.height)}" />`}
    </g>`,
};

/** The `body`, `css` and `size` of a blank with its `letters` (lettering.js) and the photo, if there is one. */
export function drawBlank({ style, pages }, letters, photoUri) {
  const draw = (part) => SHAPES[part.shape](part, { style, photoUri, letters: letters.get(part) ?? [] });
  const sheets = pages.map(
    ({ parts, shift = [0, 0] }) =>
      html`<svg viewBox="0 0 ${PAPER.widthMm} ${DRAWING_HEIGHT}">
        <g transform="translate(${shift.join(' ')})">${parts.map(draw)}</g>
      </svg>`,
  );
  return { body: html`${sheets}`, css: cssOf(style), size: PAPER, hasCaptions: true };
}
