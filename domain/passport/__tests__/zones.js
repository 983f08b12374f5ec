import { parseMrz } from '../index.js';

export const TODAY = '2027-01-06';

// Written apart from the parser's own, so that a fault there cannot cancel itself out.
function withDigit(text) {
  let sum = 0;
  for (let place = 0; place < text.length; place += 1) {
    const value = Math.max(0, '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.indexOf(text[place]));
    sum += value * '731'[place % 3];
  }
  return text + (sum % 10);
}

const fit = (text, width) => text.replaceAll(' ', '<').padEnd(width, '<').slice(0, width);
const checkedDate = (day) => withDigit(day.slice(2).replaceAll('-', ''));
const compositeOf = (...parts) => withDigit(parts.join('')).slice(-1);

export const HOLDER = {
  documentNumber: 'FA0012345',
  surname: 'NAMUNAEV',
  givenNames: 'BOTIR ALI',
  citizenship: 'UZB',
  birthDate: '1990-03-15',
  sex: 'M',
  expiryDate: '2034-05-19',
  personalNumber: '',
};

/** Prints an invented holder's zone. */
export function printZone(format, overrides) {
  const holder = { ...HOLDER, ...overrides };
  const code = holder.code ?? { TD1: 'I', TD2: 'I', TD3: 'P' }[format] ?? 'V';
  const header = fit(code, 2) + fit(holder.issuer ?? holder.citizenship, 3);
  const name = `${holder.surname}<<${holder.givenNames}`;
  const [birth, expiry] = [holder.birthDate, holder.expiryDate].map(checkedDate);
  const checked = withDigit(holder.documentNumber.padEnd(9, '<'));
  const isLong = checked.length > 10;
  const number = isLong ? `${checked.slice(0, 9)}<` : checked;
  const optional = (isLong ? `${checked.slice(9)}<` : '') + holder.personalNumber;
  const state = fit(holder.citizenship, 3);

  if (format === 'TD1') {
    const upper = number + fit(optional, 15);
    const middle = fit(birth + holder.sex + expiry + state, 29);
    return [header + upper, middle + compositeOf(upper, birth, expiry), fit(name, 30)];
  }
  const width = format === 'TD3' || format === 'MRV-A' ? 44 : 36;
  const start = number + state + birth + holder.sex + expiry;
  const tail = format === 'TD3' ? withDigit(fit(optional, 14)) : fit(optional, 7);
  const lower = code === 'V' ? fit(start, width) : start + tail + compositeOf(number, birth, expiry, tail);
  return [fit(header + name, width), lower];
}

export const confident = (lines) => lines.map((line) => Array(line.length).fill(1));

/** Parses as if the reader had no doubt about any character. */
export const parse = (lines, options) =>
  parseMrz(lines, { today: TODAY, confidences: confident(lines), ...options });

export function misread(lines, line, column, text) {
  return lines.with(line, lines[line].slice(0, column) + text + lines[line].slice(column + text.length));
}

export const valuesOf = ({ fields }) =>
  Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value]));

export const fieldsIn = (state, { fields }) =>
  Object.keys(fields).filter((name) => fields[name].state === state);
