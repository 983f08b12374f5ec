// Sketches of the papers, on a canvas of 80 by 56. They show a kind of layout, not any official form.
export const CANVAS = { width: 80, height: 56 };

const box = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;
const rounded = (x, y, width, height, r) =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  `h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}z`;
const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
/** Lines of text from `x`, one under another. */
const rows = (x, y, step, ...lengths) =>
  lengths.map((length, at) => `M${x} ${y + at * step}h${length}`).join('');
const cells = (x, y, count) => Array.from({ length: count }, (_, at) => box(x + at * 5, y, 5, 5)).join('');
const head = (x, y) => `${circle(x + 9, y + 8, 4)}M${x + 2} ${y + 22}q0 -8 7 -8t7 8z`;
const frame = (x, y) => box(x, y, 18, 22);

const LANDSCAPE = rounded(1, 2, 78, 52, 3);
const CARD = rounded(1, 3, 78, 50, 6);

/**
 * Each is SVG paths: the paper's `edge`, lines of `text`, `thin` frames and `solid` shapes. `places` has
 * `[x, y, width, height]` for each place that a PaperSpec may name, and `back` is the other side.
 */
export const DRAWINGS = {
  photoPage: {
    edge: LANDSCAPE,
    text:
      rows(7, 8, 0, 24) + rows(54, 8, 0, 19) + rows(30, 15, 5, 26, 20, 34, 24, 40) + rows(7, 44, 5, 66, 66),
    thin: frame(6, 14),
    solid: head(6, 14),
    places: {
      photoPageTop: [50, 4, 27, 8],
      besidePhoto: [27, 12, 34, 11],
      underName: [27, 22, 41, 11],
      photoPage: [27, 31, 47, 8],
    },
  },
  sticker: {
    edge: LANDSCAPE,
    text: `${rows(7, 8, 0, 18)}M52 8h21M31 17h16M56 17h16${rows(31, 25, 5, 40, 28, 34)}${rows(7, 44, 5, 66, 66)}`,
    thin: circle(15, 25, 9),
    solid: circle(15, 25, 5),
    places: {
      stickerTop: [48, 4, 29, 8],
      firstOfTwoDates: [27, 13, 24, 8],
      secondOfTwoDates: [52, 13, 24, 8],
      sticker: [27, 21, 49, 18],
    },
  },
  card: {
    edge: CARD,
    text: rows(24, 11, 0, 32) + rows(31, 21, 6, 28, 22, 38, 30, 36),
    thin: frame(7, 20),
    solid: head(7, 20),
    places: {
      top: [19, 6, 42, 10],
      besidePhoto: [27, 17, 37, 14],
      underName: [27, 29, 46, 8],
      front: [27, 35, 46, 14],
    },
    back: {
      text: rows(9, 14, 7, 40, 34, 26, 36) + rows(9, 45, 0, 24),
      thin: box(56, 29, 17, 17),
      solid: box(58, 31, 5, 5) + box(66, 31, 5, 5) + box(58, 39, 5, 5) + box(67, 40, 3, 3),
      places: { back: [5, 9, 48, 41] },
    },
  },
  slip: {
    edge: LANDSCAPE,
    text: `M7 8h26M50 8h23${rows(7, 15, 6, 44, 30)}M7 28h9M21 28h10M44 32h11M62 32h11`,
    thin: `M20 31h12M1 37h78M40 37v17${rounded(9, 40, 23, 11, 3)}`,
    solid: box(13, 44, 15, 3),
    places: {
      top: [46, 4, 31, 8],
      underName: [4, 17, 37, 8],
      underlined: [17, 24, 18, 10],
      secondOfTwoDates: [58, 28, 19, 8],
      borderStamp: [6, 38, 29, 15],
    },
  },
  boxedForm: {
    edge: LANDSCAPE,
    text: rows(7, 10, 11, 10, 8, 11, 7),
    thin: [8, 19, 30, 41].map((y) => cells(23, y, 10)).join(''),
    places: { underName: [20, 27, 56, 22] },
    back: {
      text: rows(7, 10, 10, 10, 8) + rows(7, 44, 0, 22),
      thin: cells(23, 8, 10) + cells(23, 18, 10) + box(42, 31, 31, 18),
      solid: box(47, 36, 21, 2) + box(47, 42, 15, 2),
      places: { back: [20, 5, 56, 21], officeStamp: [39, 28, 37, 24] },
    },
  },
  sheet: {
    edge: 'M20 1h32l8 8v46h-40z',
    text: `M30 8h18${rows(25, 16, 5, 30, 22, 30)}M25 33h11M44 33h11M25 42h14`,
    thin: `M52 1v8h8M25 50q3 -6 5 -2t4 -1t5 1${circle(50, 46, 5.5)}`,
    solid: circle(50, 46, 2.5),
    places: {
      top: [25, 4, 28, 8],
      heading: [25, 4, 28, 8],
      firstPage: [22, 12, 36, 25],
      front: [22, 12, 36, 25],
      underName: [22, 22, 36, 8],
      secondOfTwoDates: [40, 29, 18, 8],
      bySignatures: [22, 38, 36, 15],
      officeStamp: [42, 38, 16, 16],
    },
  },
  tillRoll: {
    edge: `M24 1h32v54${'l-4 -3l-4 3'.repeat(4)}z`,
    text: rows(32, 8, 0, 16) + rows(29, 17, 6, 22, 16, 20),
    thin: 'M28 36h24',
    solid: box(40, 41, 12, 4),
    places: { top: [26, 4, 28, 16] },
  },
};

/** The side of a drawing that has `place`, with that place as its `mark`. */
export function sideWith(name, place) {
  const front = DRAWINGS[name];
  const isBack = Boolean(front.back?.places[place]);
  const side = isBack ? front.back : front;
  return { ...side, edge: front.edge, mark: side.places[place], isBack };
}
