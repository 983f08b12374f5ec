import { drawSheet } from './artwork.js';
import { write } from './fonts.js';

const WORDS = `the worker and employer agree that wages are paid monthly at the address given below contract
  договор работник обязуется выполнять работу по адресу оплата производится ежемесячно total cash`.split(
  /\s+/,
);
const CODE_CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];

const repeat = (count, make) => Array.from({ length: count }, make);

// Rows of evenly spaced capitals and digits are what a reader most easily takes for a zone.
const LINE_MAKERS = {
  letter: (random) => repeat(12, () => random.pick(WORDS)).join(' '),
  receipt: (random) =>
    `${random.pick(WORDS).toUpperCase().padEnd(20, '.')}${random.digits(13)} ${random.digits(3)}.${random.digits(2)}`,
  codes: (random, length) => repeat(length, () => random.pick(CODE_CHARACTERS)).join(''),
  blank: () => '',
};

export const OTHER_PAPERS = Object.keys(LINE_MAKERS);

/** A sheet of text that is no identity document. */
export function drawOtherPaper(random, kind) {
  const font = random.pick(
    kind === 'letter' ? ['Sans', 'Serif Bold', 'Mono'] : ['Mono', 'Mono Bold', 'OCR-B'],
  );
  const [lineCount, length, leading] = [
    random.pick([2, 3, 12]),
    random.pick([30, 36, 44]),
    random.between(4.2, 6.4),
  ];
  return drawSheet({ width: 125, height: 88 }, (pen) => {
    pen.fillStyle = `hsl(45, 25%, ${random.integer(88, 98)}%)`;
    pen.fillRect(0, 0, 125, 88);
    for (let line = 0; line < lineCount; line += 1) {
      const text = LINE_MAKERS[kind](random, length);
      write(pen, text, { x: 6, y: 80 - line * leading, font, size: 3.5, colour: '#222', maxWidth: 113 });
    }
  });
}
