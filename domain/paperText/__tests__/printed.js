import { interpretText } from '../index.js';

export const PAGE = { width: 1200, height: 1600 };

/** A page typed in a monospaced face. Three spaces part lines, `[…]` is a form's boxes, and `~` marks a doubtful word. */
export function linesOf(text) {
  return text.split('\n').flatMap((row, at) =>
    [...row.matchAll(/\[[^\]]*\]|[^\s[](?:[^\s[]| {1,2}(?=[^\s[]))*/g)].map((line) => ({
      isBoxed: line[0].startsWith('['),
      words: [...line[0].matchAll(/[^\s[\]]+/g)].map((word) => ({
        text: word[0].replace('~', ''),
        confidence: word[0].includes('~') ? 0 : 0.9,
        box: {
          x: 20 + (line.index + word.index) * 10,
          y: 20 + at * 28,
          width: word[0].length * 10,
          height: 14,
        },
      })),
    })),
  );
}

export const read = (text, options) =>
  interpretText(linesOf(text), PAGE, { today: '2027-01-06', ...options });

/** The reading's type, and each field's value. */
export function valuesOn(text, options) {
  const { type, fields } = read(text, options);
  return { type, ...Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value])) };
}
