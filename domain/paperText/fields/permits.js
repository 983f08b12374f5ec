import { converted, findCaptions, findValues, findingAt, textAfter, valueAfter } from '../captions.js';
import { COMPANY, DAY, PERSONAL_INN, digits } from '../formats.js';
import { plainOf } from '../sheet.js';
import { expiryDateOn, issueDateOn, nameOn, passportNumberOn, termOn } from './common.js';
import { isRegion, regionIn } from './regions.js';

const BLANK_NUMBER = {
  pattern: /[А-Я]{2}\s?(№\s?)?\d{7}(?!\d)/,
  read: ([text]) => text.replace(/[\s№]/g, ''),
};

/** A series and a number that stand together, as `pattern`'s two groups. */
export function seriesAndNumber(sheet, pattern, span) {
  const [both] = findValues(
    sheet,
    {
      pattern,
      read: (match) => match.slice(1).map((part) => part.replace(/\s/g, '')),
    },
    span,
  );
  if (!both) return {};
  const [series, number] = both.value;
  const split = both.end - number.length;
  return {
    series: findingAt(sheet, { start: both.start, end: both.start + series.length }, series),
    number: findingAt(sheet, { start: split, end: both.end }, number),
  };
}

export function readPatent(sheet) {
  const together = seriesAndNumber(sheet, /(\d\d)[^\d\n/]{1,9}(\d{10})(?!\d)/);
  const series = together.series ?? valueAfter(sheet, 'серия', digits(2), { tail: 4 });
  const number = together.number ?? valueAfter(sheet, '№|номер', digits(10, 11), { tail: 4 });
  // A region is chosen from a list, so a doubtful letter in its name does no harm.
  const regionAfter = (captions) => {
    const found = converted(textAfter(sheet, captions), regionIn);
    return found && { ...found, isChecked: true };
  };
  return {
    series,
    number,
    blankNumber: number ? undefined : findValues(sheet, BLANK_NUMBER)[0],
    region:
      regionAfter('территория действия|на территории|территория') ??
      converted(series, (code) => isRegion(code) && code) ??
      // One office serves both St Petersburg and the region round it.
      converted(regionAfter('кем выдан'), (code) => !['78', '47'].includes(code) && code),
    trade: textAfter(sheet, 'профессия|вид деятельности|специальность'),
    issueDate: issueDateOn(sheet),
    // The name on the back is an official's.
    holderName: number && nameOn(sheet),
    passportNumber: passportNumberOn(sheet),
    inn: findValues(sheet, PERSONAL_INN)[0],
  };
}

export const readWorkPermit = (sheet) => ({
  ...readPatent(sheet),
  inn: undefined,
  expiryDate: expiryDateOn(sheet),
});

const PURPOSES = {
  работа: 'work',
  частн: 'private',
  учеба: 'study',
  туризм: 'tourism',
  коммерч: 'business',
  делов: 'business',
  служебн: 'other',
  транзит: 'other',
};

export const purposesIn = (text) =>
  Object.keys(PURPOSES)
    .filter((stem) => plainOf(text).includes(stem))
    .map((stem) => PURPOSES[stem]);

function entriesOn(sheet) {
  const found = Object.entries({
    single: 'однократная',
    double: 'двукратная',
    multiple: 'многократная',
  }).flatMap(([value, word]) =>
    findCaptions(sheet, word).map((span) => ({ ...findingAt(sheet, span, value), isChecked: true })),
  );
  return found.sort((a, b) => a.slips - b.slips)[0];
}

export function readVisa(sheet) {
  const term = termOn(sheet, 'действительна|въезд с|срок действия');
  return {
    ...seriesAndNumber(sheet, /(\d\d)[\s№]{0,3}(\d{7})(?!\d)/, {
      start: 0,
      end: findCaptions(sheet, 'паспорт')[0]?.start,
    }),
    issueDate: valueAfter(sheet, 'дата выдачи', DAY),
    validFrom: term?.from ?? valueAfter(sheet, 'въезд с|действительна с', DAY),
    expiryDate: term?.until ?? valueAfter(sheet, 'пребывание до|выезд до', DAY),
    entries: entriesOn(sheet),
    purpose: converted(textAfter(sheet, 'цель поездки|цель въезда'), (text) => purposesIn(text)[0]),
    inviter: findValues(sheet, COMPANY)[0],
    holderName: nameOn(sheet),
    passportNumber: passportNumberOn(sheet),
  };
}
