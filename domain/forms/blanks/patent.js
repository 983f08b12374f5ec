// The patent application, after a blank that was in use in September 2026. That blank names no order.
import { codeEntries, dateEntries, entry, markIf, passportEntries } from './entries.js';
import { boxes, caption, centred, heading, line, row } from './parts.js';

const style = { boxHeight: 6.5, boxGap: 0, stroke: 0.18, captionSize: 4.23, baseline: 4.9, letterSize: 4 };
const [LEFT, MIDDLE, RIGHT] = [19.5, 107.5, 195.5];
const ROW_STEP = 7.5;
const SMALL = { size: 3.53, y: -0.4 };
const LAW = '№ 115-ФЗ «О правовом положении иностранных граждан\nв Российской Федерации»';

const label = (words, look) => caption(20, words, look);
const note = (x, words, y) => centred(x, words, { size: 3.17, y });
const under = (x, words) => note(x, words, 4.6);
const last = (x, count, written) => boxes(x, RIGHT, count, written);
const fullRows = (rowCount, written, count = 35) =>
  Array.from({ length: rowCount }, (_, index) => row(index * ROW_STEP, last(LEFT, count, written)));
const signedLine = (x, right, words, written) => [
  line(x, right, written),
  note((x + right) / 2, words, -1.8),
];

/** `edges` are the left and right of the day's boxes, then the month's and the year's. */
const date = (edges, rowId) =>
  dateEntries(rowId).flatMap((written, at) => {
    const [x, right] = edges.slice(2 * at);
    return [
      boxes(x, right, [2, 2, 4][at], written),
      under((x + right) / 2, ['(число)', '(месяц)', '(год)'][at]),
    ];
  });
const issuedOn = (rowId) => [
  caption(124.8, 'дата выдачи'),
  ...date([147.7, 157.3, 162.1, 171.7, 176.5, RIGHT], rowId),
];
const paperDetails = ([series, number], dateId) => [
  caption(21, 'Серия'),
  boxes(33.3, 57.5, 5, series),
  caption(60, '№'),
  boxes(66.5, 124.1, 12, number),
  issuedOn(dateId),
];
const patentCode = (words, [series, number]) => [
  label(words),
  boxes(66.5, 98.5, 6, series),
  caption(101.7, '№'),
  boxes(109.1, 188.7, 15, number),
];
const howToMark = (x, crossX, tickX, ending) => [
  caption(x, '(нужное отметить', SMALL),
  boxes(crossX, crossX + 5, 1),
  centred(crossX + 2.5, 'x', SMALL),
  centred((crossX + 5 + tickX) / 2, 'или', SMALL),
  boxes(tickX, tickX + 5, 1),
  centred(tickX + 2.5, 'v', SMALL),
  caption(tickX + 6, ending, SMALL),
];
const tick = (x, mark, words, look) => [
  boxes(x, x + 5.2, 1, mark),
  caption(x + 6.6, words, { ...SMALL, ...look }),
];

// These run on over several rows.
const office = entry('office');
const surname = entry('passport.surnameCyrillic');
const givenNames = entry('passport.givenNamesCyrillic');
const earlierNames = entry('earlierNames');
const citizenship = entry('passport.citizenship');
const birthPlace = entry('passport.birthPlace', ({ text }, { birthCountry }) =>
  text.toLowerCase().includes(birthCountry.text.toLowerCase()) ? text : `${birthCountry.text}, ${text}`,
);
const homeAddress = entry('homeAddress');
const identityKind = entry('passport.kind');
const authority = entry('passport.authority');
const registeredAt = entry('registration.address');
const patentOffice = entry('patentOffice');

const firstPage = [
  row(35.8, centred(34.5, 'Место\nразмещения\nцветного фото\n\n(30 мм X 40мм)')),
  row(26.3, { shape: 'photo', x: LEFT }),
  row(31.3, signedLine(95.3, RIGHT, '(наименование территориального органа МВД России)', office)),
  ...[41.5, 46.5, 51.5, 56.5].map((y) => row(y, line(95.3, RIGHT, office))),
  row(70.7, heading(MIDDLE, 'ЗАЯВЛЕНИЕ\nоб оформлении патента', { size: 4.59 })),
  row(85.1, caption(30, 'Прошу выдать патент для осуществления трудовой деятельности')),
  row(91.3, label('Фамилия:'), last(44.7, 30, surname)),
  row(98.7, fullRows(1, surname)),
  row(106.3, label('Имя:'), last(44.7, 30, givenNames)),
  row(113.7, fullRows(1, givenNames)),
  row(
    121.3,
    label('Отчество:'),
    last(44.7, 30, entry('passport.patronymicCyrillic')),
    under(118.6, '(при наличии)'),
  ),
  row(
    131.5,
    label('Сведения об изменении Ф.И.О.:'),
    last(89.9, 21, earlierNames),
    under(139.9, '(с указанием причины и даты изменения)'),
  ),
  row(141.9, fullRows(2, earlierNames)),
  row(
    156.9,
    label('Гражданство (подданство):'),
    last(79.7, 23, citizenship),
    under(133.4, '(или государство постоянного (преимущественного) проживания)'),
  ),
  row(167.3, fullRows(2, citizenship)),
  row(
    182.3,
    label('Место рождения:'),
    last(59.7, 27, birthPlace),
    under(125.9, '(государство, населенный пункт)'),
  ),
  row(192.5, fullRows(1, birthPlace)),
  row(
    200.1,
    label('Дата рождения:'),
    date([55.5, 66.9, 72.7, 84.1, 89.7, 112.7], 'passport.birthDate'),
    caption(116.3, 'Пол:'),
    tick(128.7, markIf('passport.sex', 'M'), 'М', { size: 3.9, y: 0 }),
    tick(146.5, markIf('passport.sex', 'F'), 'Ж', { size: 3.9, y: 0 }),
  ),
  row(210.7, label('Адрес постоянного проживания:'), last(90.1, 21, homeAddress)),
  row(218.3, fullRows(3, homeAddress)),
  row(
    240.7,
    label('Документ, удостоверяющий личность:'),
    last(104.9, 18, identityKind),
    under(149.9, '(вид)'),
  ),
  row(251.1, fullRows(1, identityKind, 34)),
  row(258.5, paperDetails(passportEntries(), 'passport.issueDate')),
  row(270.1, caption(21, 'кем выдан:', { size: 3.9 }), last(45.3, 29, authority)),
];

const secondPage = [
  row(20.1, fullRows(1, authority, 34)),
  row(
    27.7,
    label('Серия и номер\nмиграционной карты:', { y: -0.8 }),
    boxes(
      61.5,
      124.1,
      13,
      entry('migrationCard.number', ({ text }, rows) => `${rows['migrationCard.series'].text} ${text}`),
    ),
    issuedOn('entryDate'),
  ),
  row(
    38,
    label(
      'Цель визита в Российскую Федерацию, указанная в миграционной карте, в соответствии\n' +
        'с абзацем первым пункта 8.3 статьи 13 и абзацем первым пункта 2.1 статьи 13.3 Федерального\n' +
        `закона от 25 июля 2002 г. ${LAW} изменена на «работа»:`,
    ),
  ),
  row(
    58.9,
    tick(LEFT, markIf('purposeChanged', 'yes'), 'да'),
    tick(38.3, markIf('purposeChanged', 'no'), 'нет'),
    howToMark(63.9, 91.9, 105.9, ')'),
  ),
  row(66.3, caption(21, 'Адрес постановки на учет по месту пребывания:'), last(120.3, 15, registeredAt)),
  row(73.9, fullRows(3, registeredAt)),
  row(
    96.3,
    label('Срок постановки на учет\nпо месту пребывания:', { y: -0.8 }),
    caption(77.4, 'с'),
    date([80.9, 90.7, 95.7, 105.5, 110.3, 129.9], 'registration.issueDate'),
    caption(135.8, 'по'),
    date([146.3, 156.1, 160.9, 170.9, 175.7, RIGHT], 'registration.expiryDate'),
  ),
  row(
    107.1,
    caption(25, 'ИНН'),
    caption(35.1, '(при наличии):', { size: 3.17 }),
    boxes(64.1, 154.1, 18, entry('inn.number')),
  ),
  row(
    113.7,
    label(
      'Документ, подтверждающий владение русским языком, знание истории России и основ\nзаконодательства Российской Федерации:',
    ),
  ),
  row(
    124.9,
    fullRows(
      3,
      entry('examCertificate.number', () => 'Сертификат'),
    ),
  ),
  row(139.9, under(MIDDLE, '(вид)')),
  row(
    150.3,
    paperDetails(
      codeEntries('examCertificate.number', /^(\S{1,5}(?= \S+$)|\p{L}{1,5}(?=[ \d]))/u),
      'examCertificate.issueDate',
    ),
  ),
  row(162.1, caption(21, 'Трудовая деятельность планируется у:'), howToMark(101, 130.5, 148.5, '):')),
  row(
    171.7,
    tick(
      LEFT,
      markIf('employerKind', 'company'),
      'юридического лица или индивидуального предпринимателя (абзац первый пункта 1 статьи 13.3\n' +
        `Федерального закона от 25 июля 2002 г. ${LAW})`,
      { y: -4.4 },
    ),
  ),
  row(
    185.3,
    tick(
      LEFT,
      markIf('employerKind', 'person'),
      'физического лица – гражданина Российской Федерации (абзац второй пункта 1 статьи 13.3\n' +
        `Федерального закона от 25 июля 2002 г. ${LAW})`,
      { y: -4.6 },
    ),
  ),
  row(
    194.7,
    label(
      'Профессия (специальность, должность, вид трудовой деятельности), по которой планируется\nосуществление трудовой деятельности:',
    ),
  ),
  row(205.9, fullRows(3, entry('trade'), 33)),
  row(226.5, label('Предполагаемый срок осуществления трудовой деятельности в Российской Федерации:')),
  row(232.9, label('до'), date([27.9, 39.5, 44.5, 55.9, 60.9, 83.7], 'workUntil')),
  row(
    242,
    label(
      'Сведения о ранее выданном патенте (заполняется в случае получения патента\n' +
        'для осуществления трудовой деятельности на территории другого субъекта Российской\nФедерации):',
    ),
  ),
  row(
    257.9,
    label('Патент выдан:'),
    last(62.9, 25, patentOffice),
    under(124.9, '(наименование территориального органа МВД России, выдавшего патент)'),
  ),
  row(268.9, fullRows(1, patentOffice, 33)),
];

const OFFICIAL = '(должность, фамилия, имя, отчество (при наличии) должностного\nлица, принявшего';

const thirdPage = [
  row(20.1, fullRows(1, patentOffice, 33)),
  row(27.7, patentCode('Патент: серия', [entry('patent.series'), entry('patent.number')])),
  row(35.1, patentCode('Бланк патента: серия', codeEntries('patent.blankNumber', /^\D+/))),
  row(
    42.7,
    label('Срок действия:'),
    caption(63, 'с'),
    date([66.5, 77.1, 82.5, 93.1, 98.5, 119.5], 'patent.issueDate'),
    caption(125.2, 'по'),
    date([135.5, 146.3, 151.7, 162.3, 167.5, 189.1], 'patentUntil'),
  ),
  row(54.1, label('Контактный телефон:'), last(78.7, 22, entry('phone'))),
  row(61.1, label('Заявление подается:'), howToMark(74, 103.5, 119.5, '):')),
  row(
    68.8,
    tick(LEFT, markIf('filedThrough', 'inPerson'), 'лично'),
    tick(
      66.5,
      markIf('filedThrough', 'centre'),
      'через уполномоченную субъектом Российской Федерации организацию',
    ),
  ),
  row(
    76.4,
    label(
      'Мне разъяснено, что указание в заявлении неправильных (ложных) сведений может\n' +
        'повлечь за собой отказ в выдаче патента.\nПодтверждаю достоверность указанных мною в заявлении сведений.\n' +
        'С обработкой, передачей и хранением моих персональных данных, необходимых для получения\nпатента, согласен.',
    ),
  ),
  row(110.8, signedLine(LEFT, 77.5, '(подпись заявителя)'), signedLine(160.5, RIGHT, '(дата)')),
  row(
    117.1,
    label('Дата приема документов:'),
    date([77.5, 87.1, 91.9, 101.5, 106.5, 125.7]),
    caption(137.3, 'регистр. №:'),
  ),
  row(123.7, line(160.5, RIGHT)),
  row(130.5, label('Документы принял:')),
  row(143.4, signedLine(LEFT, 120.5, `${OFFICIAL} документы)`), signedLine(160.5, RIGHT, '(подпись)')),
  row(154.1, label('Решение об оформлении патента принял:')),
  row(
    166.9,
    signedLine(LEFT, 120.5, `${OFFICIAL} решение об оформлении патента)`),
    signedLine(122.3, 158.4, '(подпись)'),
    signedLine(160.3, RIGHT, '(дата)'),
  ),
];

/** @type {Blank} */
export const PATENT_BLANK = {
  style,
  pages: [firstPage, secondPage, thirdPage].map((rows) => ({ parts: rows.flat() })),
};
