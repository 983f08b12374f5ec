import { isDay } from '../calendar/index.js';
import { innProblem, snilsProblem } from '../documents/checksums.js';
import { editsBetween } from '../passport/printed/text.js';
import { plainOf } from './sheet.js';

const MONTHS = 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря'.split(' ');

/** A month's number from its name, whole or shortened. A slip is forgiven where only one month is that near. */
function monthOf(name) {
  const word = plainOf(name).replace(/^маи$/, 'мая');
  const exact = MONTHS.filter((month) => month.startsWith(word));
  const near = exact.length > 0 ? exact : MONTHS.filter((month) => editsBetween(month, word) <= 1);
  return near.length === 1 ? MONTHS.indexOf(near[0]) + 1 : 0;
}

const DAY_FORMS = [
  /(\d{4})-(\d\d)-(\d\d)/,
  /(\d\d?) ?[.,] ?(\d\d) ?[.,] ?(\d{4}|\d\d)/,
  /(\d\d)[.,:; -]{1,2}(\d\d)[.,:; -]{1,2}(\d{4})(?!-\d\d-)/,
  /(\d\d)[/-](\d\d)[/-](\d{4}|\d\d)/,
  /(\d\d?)[»"”'>\s]{0,3}([а-яё]{3,8})[.,]?\s?(\d{4})/,
  // In a form's boxes, with or without the words for month and year between them.
  /(\d\d)\s(?:[^\n\t]{1,8}\s)??(\d\d)\s(?:[^\n\t]{1,6}\s)??(\d{4})/,
  /(\d\d) (\d\d) (\d\d)(?![.,:]\d)/,
];

export const DAY = {
  pattern: new RegExp(`(?:${DAY_FORMS.map(({ source }) => source).join('|')})(?!\\d)`, 'i'),
  read([, ...groups]) {
    const parts = groups.filter(Boolean);
    const [date, month, year] = parts[0].length === 4 ? parts.reverse() : parts;
    const digits = String(Number(month) || monthOf(month));
    const day = `${year.padStart(4, '20')}-${digits.padStart(2, '0')}-${date.padStart(2, '0')}`;
    return /^(19|20)/.test(day) && isDay(day) ? day : null;
  },
};

export const TIME = { pattern: /([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?(?![\d:])/ };

const ROUBLES = /(\d{1,3}(?: \d{3})+|\d{1,3}[,.]\d{3}(?=[.,]\d\d)|[1-9]\d{0,6}|0)/;
const KOPECKS = /(?:(?:[.,=-] ?| руб[а-я.]* )(\d\d)2?)?(?![.,:]?\d| \d\d|\s?%)/;

/** Kopecks. The models don't know ₽ and may read it as a 2, so a bare number that ends in one is no sum. */
export const MONEY = {
  pattern: new RegExp(ROUBLES.source + KOPECKS.source, 'i'),
  read({ 0: text, 1: roubles, 2: kopecks, index, input }) {
    const isBare = !kopecks && !/^ ?[₽рpr]/i.test(input.slice(index + text.length));
    return isBare && text.endsWith('2') ? null : Number(roubles.replace(/\D/g, '') + (kopecks ?? '00'));
  },
};

/** A number of `least` to `most` digits, which may stand in groups. */
export function digits(least, most = least, problemOf = () => null) {
  return {
    pattern: new RegExp(`\\d(?:[ -]?\\d){${least - 1},${most - 1}}(?!\\d)`),
    read([text]) {
      const number = text.replace(/\D/g, '');
      return problemOf(number) ? null : number;
    },
  };
}

export const PERSONAL_INN = digits(12, 12, innProblem);
export const ANY_INN = digits(10, 12, innProblem);
export const SNILS = digits(11, 11, snilsProblem);

/** A paper's number, which may have letters, dashes and slashes. */
export const CODE = {
  pattern: /[A-ZА-Я\d]+(?:[/-][A-ZА-Я\d]+)*(?![a-zа-яA-ZА-Я\d]|[.,:/-]\d)/,
  read: ([text]) => (/\d.*\d/.test(text) ? text : null),
};

/** «Son of» or «daughter of», where the space before it was lost. */
export const JOINED_SUFFIX = /([А-Я])(УГЛИ|КИЗИ|УУЛУ|КЫЗЫ)$/;

export const FULL_NAME = {
  pattern:
    /(?:[А-ЯЁ][А-ЯЁа-яё-]+\s){1,2}[А-ЯЁ][А-ЯЁа-яё-]+(?:\s(?:[уУоО]гл[иы]|[кК][иы]з[иы]|[уУ]улу|[УО]ГЛ[ИЫ]|К[ИЫ]З[ИЫ]|УУЛУ))?/,
  // A third word on a row of its own is the next caption, unless it ends like a patronymic.
  read: ([text]) =>
    text
      .toUpperCase()
      .replace(/\n(?!\S*(ВИЧ|ВНА|ГЛ[ИЫ]|З[ИЫ]|УЛУ)$)\S+$/, '')
      .replace(/\s/g, ' ')
      .replace(JOINED_SUFFIX, '$1 $2'),
};

export const COMPANY = {
  pattern:
    /([О0O]{3}|[ПОЗС]{0,2}А[О0]|Общество\sс\sограниченной\sответственностью|(?:Публичное\s)?Акционерное\sобщество)\s((?:СК|СО|Страховая\sкомпания)\s)?[«"“<]([^«»"”]{2,70})[»"”>]/i,
  read([, form, trade = '', name]) {
    const short = /^([О0O]{3}|Общ)/i.test(form)
      ? 'ООО'
      : form
          .replace(/(\S)\S{5,}\s?/g, '$1')
          .replace('0', 'О')
          .toUpperCase();
    return `${short} ${trade}«${name}»`.replace(/\s/g, ' ');
  },
};
