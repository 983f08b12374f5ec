// Where each element stands in the five zones of ICAO Doc 9303 (parts 4 to 7).
// A span is [line, first column, column after the last], counted from 0.

const twoLineLayout = (format, width, optionalEnd) => ({
  format,
  lineCount: 2,
  width,
  spans: {
    code: [0, 0, 2],
    issuer: [0, 2, 5],
    name: [0, 5, width],
    number: [1, 0, 9],
    numberCheck: [1, 9, 10],
    citizenship: [1, 10, 13],
    birth: [1, 13, 19],
    birthCheck: [1, 19, 20],
    sex: [1, 20, 21],
    expiry: [1, 21, 27],
    expiryCheck: [1, 27, 28],
    optional: [1, 28, optionalEnd],
  },
});

const withSpans = (layout, spans) => ({ ...layout, spans: { ...layout.spans, ...spans } });

const TD1 = {
  format: 'TD1',
  lineCount: 3,
  width: 30,
  allowsLongNumber: true,
  spans: {
    code: [0, 0, 2],
    issuer: [0, 2, 5],
    number: [0, 5, 14],
    numberCheck: [0, 14, 15],
    optional: [0, 15, 30],
    birth: [1, 0, 6],
    birthCheck: [1, 6, 7],
    sex: [1, 7, 8],
    expiry: [1, 8, 14],
    expiryCheck: [1, 14, 15],
    citizenship: [1, 15, 18],
    secondOptional: [1, 18, 29],
    compositeCheck: [1, 29, 30],
    name: [2, 0, 30],
  },
};
const TD2 = {
  ...withSpans(twoLineLayout('TD2', 36, 35), { compositeCheck: [1, 35, 36] }),
  allowsLongNumber: true,
};
const TD3 = withSpans(twoLineLayout('TD3', 44, 42), {
  optionalCheck: [1, 42, 43],
  compositeCheck: [1, 43, 44],
});
const MRV_A = { ...twoLineLayout('MRV-A', 44, 44), isVisa: true };
const MRV_B = { ...twoLineLayout('MRV-B', 36, 36), isVisa: true };

export const LAYOUTS = [TD3, TD2, TD1, MRV_A, MRV_B];

const UNDER_COMPOSITE = /^(number|birth|expiry|optional|secondOptional)/;

/** The names of the parts that the composite check digit covers, in reading order. */
export const compositeParts = ({ spans }) => Object.keys(spans).filter((name) => UNDER_COMPOSITE.test(name));

// Text recognition drops or adds a few characters; the widths are far enough apart to allow for it.
const WIDTH_TOLERANCE = 3;

/** The layout for these rows of cells, or undefined. Only its leading V tells a visa from a TD2 or TD3. */
export function findLayout(rows) {
  const candidates = rows[0]?.[0]?.char === 'V' ? [MRV_A, MRV_B, TD1] : [TD3, TD2, TD1];
  return candidates.find(
    ({ lineCount, width }) =>
      rows.length === lineCount && rows.every((row) => Math.abs(row.length - width) <= WIDTH_TOLERANCE),
  );
}
