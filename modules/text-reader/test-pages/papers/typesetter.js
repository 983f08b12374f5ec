import qrcode from 'qrcode';
import { widthOf, write } from '../fonts.js';

export const FAMILIES = ['Arimo', 'Tinos', 'Sans', 'Narrow', 'Serif'];
export const ROW_STYLES = ['beside', 'under', 'table', 'colon', 'ruled'];

/**
 * Sets text down a column, in millimetres. `column` is `{x, y, width, size}` and any of the style's choices.
 * It is returned with the methods, so a caller moves or restyles it by assignment.
 */
export function createTypesetter(pen, random, column) {
  const family = column.font ?? random.pick(FAMILIES);
  const set = {
    font: family,
    valueFont: random.pick([`${family} Bold`, `${family} Bold`, family, 'Cousine Bold', 'Tinos Bold']),
    ink: '#1b1b1f',
    captionInk: random.pick(['#1b1b1f', '#33415c', '#444']),
    leading: random.between(1.25, 1.5),
    ...column,
  };
  const plain = () => ({ font: set.font, size: set.size, colour: set.ink });
  const captionStyle = () => ({ font: set.font, size: set.size * 0.88, colour: set.captionInk });
  const valueStyle = () => ({ ...plain(), font: set.valueFont });
  const advance = (lines = 1) => (set.y += set.size * set.leading * lines);

  /** Writes on the current line, `indent` from the column's left, and gives the indent of the text's end. */
  function put(text, indent, style) {
    write(pen, text, { x: set.x + indent, y: set.y + set.size, maxWidth: set.width - indent, ...style });
    return indent + widthOf(pen, text, style);
  }

  function wrap(text, indent, width, style) {
    const lines = [];
    for (const word of text.split(' ')) {
      const longer = `${lines.at(-1)} ${word}`;
      if (lines.length > 0 && widthOf(pen, longer, style) <= width) lines[lines.length - 1] = longer;
      else lines.push(word);
    }
    for (const line of lines) {
      put(line, indent + Math.max(0, width - widthOf(pen, line, style)) * (style.align ?? 0), style);
      advance(style.size / set.size);
    }
  }

  function outline(indent, top, width, height) {
    Object.assign(pen, { strokeStyle: set.ink, lineWidth: set.size * 0.06 });
    pen.strokeRect(set.x + indent, top, width, height);
  }

  function twoColumns([caption, value], { padding = 0, align = 0 }) {
    const [top, split] = [set.y, set.width * 0.42];
    set.y = top + padding;
    wrap(caption, padding, split - set.size - padding, captionStyle());
    const captionEnd = set.y;
    set.y = top + padding;
    wrap(value, split + padding, set.width - split - 2 * padding, { ...valueStyle(), align });
    set.y = Math.max(set.y, captionEnd) + (padding || set.size * 0.3);
    if (padding) [split, set.width].forEach((width) => outline(0, top, width, set.y - top));
  }

  const ROWS = {
    beside: (row) => twoColumns(row, {}),
    apart: (row) => twoColumns(row, { align: 1 }),
    table: (row) => twoColumns(row, { padding: set.size * 0.35 }),
    colon: ([caption, value]) => wrap(`${caption}: ${value}`, 0, set.width, plain()),
    under([caption, value]) {
      wrap(caption, 0, set.width, captionStyle());
      wrap(value, 0, set.width, valueStyle());
      advance(0.3);
    },
    ruled([caption, value]) {
      const indent = put(caption, 0, captionStyle()) + set.size;
      put(value, indent + set.size, valueStyle());
      outline(indent, set.y + set.size * 1.2, set.width - indent, 0.01);
      advance(1.3);
    },
  };

  return Object.assign(set, {
    advance,
    outline,
    put,
    captionStyle,
    valueStyle,
    text: (text, style) => wrap(text, 0, set.width, { ...plain(), ...style }),
    centred: (text, style) => set.text(text, { align: 0.5, ...style }),
    heading(text, scale = 1.3, style) {
      set.y += set.size * (scale - 1);
      set.centred(text, { font: `${family} Bold`, size: set.size * scale, ...style });
      set.y -= set.size * (scale - 1) * 0.8;
    },
    rows: (rows, style) => rows.forEach(ROWS[style]),
    /** A line of `[caption, text, count]` groups, each text set one character to a box. */
    boxes(groups, gap) {
      const side = set.size * 1.55;
      let indent = 0;
      for (const [caption, text, count] of groups) {
        if (caption) indent = put(caption, indent, captionStyle()) + set.size * 0.6;
        for (let at = 0; at < count && indent + side <= set.width; at += 1, indent += side + gap) {
          const char = (text[at] ?? ' ').toUpperCase();
          outline(indent, set.y - set.size * 0.25, side, set.size * 1.75);
          put(char, indent + (side - widthOf(pen, char, valueStyle())) / 2, valueStyle());
        }
        indent += set.size * 0.7;
      }
      set.y += set.size * 2.2;
    },
  });
}

/** An office's stamp, a little askew. Its second line is the largest. */
export function drawStamp(pen, random, lines, { x, y, size }) {
  const colour = random.pick([
    'rgba(40, 60, 170, 0.8)',
    'rgba(205, 85, 30, 0.85)',
    'rgba(110, 50, 160, 0.8)',
  ]);
  pen.save();
  pen.translate(x, y);
  pen.rotate(random.around(0.15));
  Object.assign(pen, { strokeStyle: colour, lineWidth: size * 0.1 });
  pen.beginPath();
  pen.roundRect(-size * 4.8, -size * 2.5, size * 9.6, size * 5, size);
  pen.stroke();
  lines.forEach((line, index) => {
    const style = { font: 'Arimo Bold', size: size * (index === 1 ? 1.4 : 0.9), colour };
    write(pen, line, { ...style, x: -widthOf(pen, line, style) / 2, y: size * (index * 1.5 - 1.1) });
  });
  pen.restore();
}

export function drawQrCode(pen, text, { x, y, side }) {
  const { size, data } = qrcode.create(text, { errorCorrectionLevel: 'L' }).modules;
  const cell = side / size;
  pen.fillStyle = '#fff';
  pen.fillRect(x - 2 * cell, y - 2 * cell, side + 4 * cell, side + 4 * cell);
  pen.fillStyle = '#111';
  pen.beginPath();
  data.forEach(
    (isDark, at) => isDark && pen.rect(x + (at % size) * cell, y + Math.floor(at / size) * cell, cell, cell),
  );
  pen.fill();
}
