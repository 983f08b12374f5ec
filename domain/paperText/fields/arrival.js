import { findRoughly } from '../../passport/printed/text.js';
import { findCaptions, findValues, isLegible, textAfter, valueAfter } from '../captions.js';
import { DAY, digits } from '../formats.js';
import { within } from '../sheet.js';
import { nameOn, passportNumberOn } from './common.js';
import { purposesIn, seriesAndNumber } from './permits.js';

// Day, month and year, and one more digit.
const STAMPED_DAY = { ...DAY, pattern: /(\d\d) ?(\d\d) ?(\d\d) ?\d(?![\d.])/ };

/** The card lists every purpose and one is underlined, unless a machine has printed that one alone. */
function purposeOn(sheet) {
  const [caption] = findCaptions(sheet, 'цель визита');
  const end = findCaptions(sheet, 'срок пребывания|для служебных')[0]?.start ?? Infinity;
  const listed = caption
    ? within(sheet.words, { start: caption.end, end }).filter(({ text }) => purposesIn(text).length === 1)
    : [];
  const chosen = listed.filter(({ text, isUnderlined }) => isUnderlined || /^[А-Я]{5}/.test(text));
  return chosen.length === 1
    ? { value: purposesIn(chosen[0].text)[0], words: chosen, isChecked: true }
    : undefined;
}

/** The term's two days share a row. The stamp under them gives the entry too, where they are handwritten. */
function stayOn(sheet) {
  const [caption] = findCaptions(sheet, 'срок пребывания|цель визита');
  const days = caption ? findValues(sheet, DAY, { start: caption.end }) : [];
  const [first, second] = days;
  const isTerm = second?.value > first?.value && second.start - first.end < 30;
  const [stamp] = caption ? findValues(sheet, STAMPED_DAY, { start: caption.end }) : [];
  const from = isTerm ? first : valueAfter(sheet, 'с/', DAY, { tail: 9 });
  return {
    entryDate: [from, stamp, valueAfter(sheet, 'дата въезда', DAY)].find((day) => day && isLegible(day)),
    stayUntil: isTerm
      ? second
      : days.find(({ start }) => /\sдо[^а-я][^\n]{0,7}$/i.test(sheet.text.slice(0, start))),
  };
}

export function readMigrationCard(sheet) {
  const together = seriesAndNumber(sheet, /(\d\d ?\d\d)[\s№]{1,4}(\d{7})(?!\d)/);
  // Further down, seven digits are a passport's or a visa's.
  const heading = { start: 0, end: findCaptions(sheet, 'фамилия|отчество|дата рождения')[0]?.start ?? 0 };
  return {
    series:
      together.series ?? valueAfter(sheet, 'серия', digits(4)) ?? findValues(sheet, digits(4), heading)[0],
    number: together.number ?? findValues(sheet, digits(7), heading)[0],
    ...stayOn(sheet),
    purpose: purposeOn(sheet),
    holderName: nameOn(sheet),
    passportNumber: passportNumberOn(sheet),
  };
}

// The official blank has a plain frame for these.
const HOUSE_OR_FLAT = /^(д|дом|корп|корпус|стр|кв|квартира)\.? ?\d/i;
const ADDRESS_PARTS = { улица: 'ул.', дом: 'д.', корпус: 'корп.', строение: 'стр.', квартира: 'кв.' };

const hasBoxedYear = ({ text }, row) =>
  row.lines.some(({ isBoxed, start, end }) => isBoxed && /^(19|20)\d\d$/.test(text.slice(start, end)));

/** The address in a form's boxes, each part under the short form of its caption. */
function boxedAddress(sheet) {
  const [caption] = findCaptions(sheet, 'пребывания по адресу|по адресу|субъект российской');
  if (!caption) return undefined;
  const ends = findCaptions(sheet, 'кадастровый|фактическое место|заявленный|срок пребывания|число').map(
    ({ start }) => start,
  );
  const end = Math.min(
    ...[...ends, ...sheet.rows.filter((row) => hasBoxedYear(sheet, row)).map(({ start }) => start)].filter(
      (start) => start > caption.end,
    ),
  );
  const lines = within(sheet.lines, { start: caption.end, end }).filter(
    (line) => line.isBoxed || HOUSE_OR_FLAT.test(sheet.text.slice(line.start, line.end)),
  );
  const parts = lines.map((line) => {
    const before = sheet.plain.slice(line.start - 12, line.start);
    const short =
      ADDRESS_PARTS[
        Object.keys(ADDRESS_PARTS).find((word) => findRoughly(word, before).edits <= word.length / 4)
      ];
    const text = sheet.text.slice(line.start, line.end).toUpperCase();
    return short && line.isBoxed && !text.includes('.') ? `${short} ${text}` : text;
  });
  const value = parts.filter((part, at) => !parts[at - 1]?.endsWith(part)).join(', ');
  return value ? { value, words: lines.flatMap(({ words }) => words) } : undefined;
}

/** The slip's captions are tiny. Its last day is the stay's, if the address stands between it and the passport's. */
function dayUnderAddress(sheet) {
  const boxed = sheet.rows.filter(({ lines }) => lines.some(({ isBoxed }) => isBoxed));
  const [last, before] = boxed.filter((row) => hasBoxedYear(sheet, row)).reverse();
  const days = before && boxed.indexOf(last) - boxed.indexOf(before) > 2 ? findValues(sheet, DAY, last) : [];
  return days.length === 1 ? days[0] : undefined;
}

export const isRegistrationBack = (sheet) =>
  findCaptions(sheet, 'для принимающей стороны|отметка о подтверждении|наименование организации').length >
    0 && findCaptions(sheet, 'дата рождения|настоящим подтверждается').length === 0;

/** «Срок действия до» and «Дата выдачи» on the slip are the passport's, and the name on its back is the host's. */
export function readRegistration(sheet) {
  const expiryDate = valueAfter(
    sheet,
    'поставлен на учет до|срок пребывания до|пребывания до|заявленный срок|зарегистрирован до',
    DAY,
    { unless: /^[^\d]{0,6} с \d/ },
  );
  if (isRegistrationBack(sheet)) return { expiryDate, host: nameOn(sheet) };
  return {
    expiryDate: expiryDate ?? dayUnderAddress(sheet),
    issueDate: valueAfter(sheet, 'дата постановки на учет', DAY),
    address: sheet.lines.some(({ isBoxed }) => isBoxed)
      ? boxedAddress(sheet)
      : textAfter(sheet, 'адрес места пребывания|по адресу'),
    host: textAfter(sheet, 'принимающая сторона'),
    holderName: nameOn(sheet),
  };
}
