import { findCaptions, findValues, findingAt, textAfter, valueAfter } from '../captions.js';
import { ANY_INN, COMPANY, DAY, FULL_NAME, PERSONAL_INN, SNILS } from '../formats.js';
import { expiryDateOn, issueDateOn, nameOn, numberOn, passportNumberOn, termOn } from './common.js';

/** `value`, if the sheet says one of the phrases. */
function said(sheet, phrases, value) {
  const [span] = findCaptions(sheet, phrases);
  return span && { ...findingAt(sheet, span, value), isChecked: true };
}

/** A format whose value is the first group of a pattern, set on one line. */
const phrase = (pattern, convert = (text) => text) => ({
  pattern,
  read: ([, text]) => convert(text.replace(/\s/g, ' ')),
});

/** A paper's number and its day of issue, which may follow the number: «№ 1 от …». */
function numberAndDay(sheet, ...captions) {
  const number = numberOn(sheet, ...captions);
  const [next] = number ? findValues(sheet, DAY, { start: number.end }) : [];
  const follows = next && /^ от [«"]?$/.test(sheet.plain.slice(number.end, next.start));
  return { number, issueDate: issueDateOn(sheet) ?? (follows ? next : undefined) };
}

export const readInsurance = (sheet) => ({
  insurer: valueAfter(sheet, 'страховщик', COMPANY) ?? findValues(sheet, COMPANY)[0],
  ...numberAndDay(sheet, 'номер полиса|номер договора', 'полис|договор|сертификат'),
  expiryDate: expiryDateOn(sheet),
  holderName: nameOn(sheet, 'застрахованное лицо|застрахованный'),
  passportNumber: passportNumberOn(sheet),
});

const TRADE = phrase(
  /(?:на\sдолжность|в\sдолжности|по\sдолжности|по\sпрофессии|в\sкачестве|должность:|профессия:)[\s:«"]+([а-яё][а-яё\s-]{2,40}?)(?=[».,;"(]|\s[вс]\s)/i,
);
const EMPLOYEE = phrase(
  new RegExp(
    `(${FULL_NAME.pattern.source}),?\\sименуем\\S+\\s(?:в\\sдальнейшем|далее)\\s.?(?:Работник|Исполнитель|Подрядчик)`,
  ),
  (name) => name.toUpperCase().replace(/^\S+СТАН /, ''),
);
const SOLE_TRADER = phrase(
  new RegExp(`(?:ИП|[Ии]ндивидуальный\\sпредприниматель)\\s(${FULL_NAME.pattern.source})`),
  (name) => `ИП ${name}`,
);

export function readContract(sheet) {
  const term = termOn(sheet, 'срок действия договора|заключен на срок|срок выполнения');
  // Spelt exactly, since two letters less say the opposite.
  const [unlimited] = findValues(sheet, {
    pattern: /неопредел[её]нный\sсрок|бессрочн/i,
    read: () => 'unlimited',
  });
  return {
    employerName: [COMPANY, SOLE_TRADER]
      .flatMap((format) => findValues(sheet, format))
      .sort((a, b) => a.start - b.start)[0],
    employerInn: valueAfter(sheet, 'инн', ANY_INN),
    trade: findValues(sheet, TRADE)[0],
    kind:
      said(sheet, 'трудовой договор', 'employment') ??
      said(sheet, 'гражданско-правовой|договор подряда|оказания услуг', 'civil'),
    startDate: valueAfter(
      sheet,
      'дата начала работы|приступить к работе|приступает к работе|начало работы|приступить к исполнению',
      DAY,
    ),
    expiryDate: unlimited
      ? undefined
      : (valueAfter(sheet, 'на срок до|дата окончания работы', DAY, { unless: /^.{0,3}\d.{8,22} по / }) ??
        term?.until),
    term: unlimited,
    holderName: findValues(sheet, EMPLOYEE)[0],
  };
}

export const readFingerprintCard = (sheet) => ({
  ...numberAndDay(
    sheet,
    'регистрационный номер|номер сертификата',
    'сертификат|заключение|справка|документ|карта',
  ),
  authority: textAfter(sheet, 'кем выдан|наименование медицинской организации'),

  holderName: nameOn(sheet, 'удостоверяет, что|подтверждает, что'),
});

export const readCertificate = (sheet) => ({
  ...readFingerprintCard(sheet),
  expiryDate: expiryDateOn(sheet),
});

export const readExamCertificate = (sheet) => ({
  ...readCertificate(sheet),
  term: said(sheet, 'бессрочно', 'unlimited'),
});

export const readInn = (sheet) => ({
  number: findValues(sheet, PERSONAL_INN)[0],
  issueDate: issueDateOn(sheet),
  holderName: nameOn(sheet, 'физическое лицо'),
});

export const readSnils = (sheet) => ({ number: findValues(sheet, SNILS)[0], holderName: nameOn(sheet) });

export const readTranslation = (sheet) => ({
  holderName: nameOn(sheet),
  passportNumber: passportNumberOn(sheet),
});
