import { converted, findCaptions, findValues, textAfter, valueAfter } from '../captions.js';
import { CODE, DAY, FULL_NAME, JOINED_SUFFIX } from '../formats.js';
import { within } from '../sheet.js';

const ABOUT_PASSPORT = /паспорт.{0,20},? $/;
const NAME_CAPTIONS = 'фамилия, имя, отчество|ф.и.о|фио|фамилия, имя';

/** One part of a name, without the Latin spelling that may follow a slash. */
function namePart(sheet, caption) {
  const found = textAfter(sheet, caption, { unless: /^,/ });
  const part = converted(found, (text) =>
    /^(?!Имя|Отчество)[А-ЯЁ][А-ЯЁа-яё -]+(?=$|\/)/.exec(text)?.[0].trim().toUpperCase(),
  );
  // The Latin half is beyond the Russian model, which says nothing of the half before it.
  return part && found.value.includes('/')
    ? { ...part, words: part.words.map((word) => ({ ...word, confidence: 1 })) }
    : part;
}

/** A person's name, whole after one of the `captions` or the usual ones, or in its three parts. */
export function nameOn(sheet, captions) {
  const whole = valueAfter(sheet, captions ? `${captions}|${NAME_CAPTIONS}` : NAME_CAPTIONS, FULL_NAME);
  if (whole) return whole;
  const [surname, givenName, patronymic] = ['фамилия', 'имя', 'отчество'].map((caption) =>
    namePart(sheet, caption),
  );
  const hasPatronymic = /(ИЧ|НА|ЛИ|ЛЫ|ЗИ|ЗЫ|ЛУ|ЗОДА)$/.test(patronymic?.value);
  const isBlank =
    /^(ДАТА|ГРАЖД)/.test(patronymic?.value) ||
    (findCaptions(sheet, 'отчество').length === 0 && !/(вич|вна|гл[иы]|з[иы]|улу) /.test(sheet.plain));
  if (!surname || !givenName || !(hasPatronymic || isBlank)) return undefined;
  const parts = hasPatronymic ? [surname, givenName, patronymic] : [surname, givenName];
  return {
    value: parts
      .map(({ value }) => value)
      .join(' ')
      .replace(JOINED_SUFFIX, '$1 $2'),
    words: parts.flatMap(({ words }) => words),
  };
}

export function passportNumberOn(sheet) {
  const found = valueAfter(
    sheet,
    'удостоверяющий личность|паспорт',
    { pattern: /[^\s\d№/]{0,2}\d{7,9}(?!\d)/ },
    { tail: 40 },
  );
  const [word] = found?.words ?? [];
  const latin = word?.latin ?? word?.text;
  return converted(found, () => /^\W?([A-Z]{2}\d{7}|[A-Z]\d{7,8}|\d{9})\b/.exec(latin)?.[1]);
}

export const issueDateOn = (sheet) =>
  valueAfter(sheet, 'дата выдачи полиса|дата выдачи|дата оформления|дата заключения', DAY, {
    unless: /^ паспорт/,
    notAfter: ABOUT_PASSPORT,
  });

/** The two days of a term such as «с … по …»: the first after one of the `captions`, or else on the sheet. */
export function termOn(sheet, captions) {
  const days = findValues(sheet, DAY);
  const terms = days.slice(1).flatMap((until, at) => {
    const from = days[at];
    const between = sheet.plain.slice(from.end, until.start);
    const isTerm =
      /^[ г.]*-?[ «]*$/.test(between) || (between.length < 45 && /(^|[ .])(по|до)([^а-я]|$)/.test(between));
    return isTerm && from.value < until.value ? { from, until } : [];
  });
  const isCaptioned = ({ from }) =>
    findCaptions(sheet, captions).some(({ end }) => end <= from.start && from.start - end < 70);
  return (
    terms.find(isCaptioned) ?? terms.find(({ from }) => / с [«"]?$/.test(sheet.plain.slice(0, from.start)))
  );
}

const UNTIL =
  'дата окончания|окончание срока|окончание действия|окончание страхования|действителен до|действительно до|действительна до|действует до|срок действия до|действителен по|окончание';
const TERM =
  'срок действия|срок страхования|период страхования|период действия|действителен|действительна|действует';

export function expiryDateOn(sheet) {
  const term = termOn(sheet, TERM);
  // A forgiven slip can turn «действителен с» into «действителен до».
  const until = valueAfter(sheet, UNTIL, DAY, { notAfter: ABOUT_PASSPORT });
  return (
    term?.until ?? (until && / с [\d: «"]*$/.test(sheet.plain.slice(0, until.start)) ? undefined : until)
  );
}

/** The number after one of the `captions`, or after the first № in or just under one of the `titles`. */
export function numberOn(sheet, captions, titles) {
  const [title] = findCaptions(sheet, titles).sort((a, b) => a.start - b.start);
  const rows = title ? sheet.rows.slice(sheet.rows.indexOf(within(sheet.rows, title)[0])).slice(0, 4) : [];
  const signed = rows
    .filter(({ start, end }) => !/лиценз|паспорт|правил|приказ/.test(sheet.plain.slice(start, end)))
    .flatMap((row) => findValues(sheet, CODE, row))
    .find(({ start }) => /(№.?|\s(N|No|Ne|Мо|Ме|номер))[\s:.]*$/i.test(sheet.text.slice(0, start)));
  return valueAfter(sheet, captions, CODE, { tail: 6 }) ?? signed;
}
