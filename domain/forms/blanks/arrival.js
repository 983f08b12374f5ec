// The arrival notification: appendix 4 to interior ministry order 856 of 2020, as amended by order 628 of 2024.
import { splitAddress } from '../address.js';
import { splitFullName } from '../fullName.js';
import { codeEntries, dateEntries, entry, markIf, passportEntries } from './entries.js';
import { boxes, caption, centred, frame, heading, line, row, stampFrame } from './parts.js';

const style = {
  boxHeight: 4.4,
  boxGap: 1.35,
  stroke: 0.3,
  captionSize: 3.45,
  baseline: 3.2,
  letterSize: 3.3,
};
const PITCH = 5.25;
const [LEFT, MIDDLE, RIGHT] = [21.4, 102.1, 182.8];
const SMALL = { size: 2.78, leading: 3.6 };

const label = (words, look) => caption(22, words, look);
const twoLineLabel = (words) => label(words, { y: -2.2, leading: 3.6 });
const small = (x, words, look) => centred(x, words, { ...SMALL, ...look });
const under = (x, words) => small(x, words, { y: 3.6, leading: 3.1 });

const from = (x, count, written) => boxes(x, x + count * PITCH - style.boxGap, count, written);
const last = (count, written) => from(RIGHT + style.boxGap - count * PITCH, count, written);
const tick = (captionX, words, x, mark) => [caption(captionX, words), from(x, 1, mark)];
const fiveRows = (count, written) => [0, 1, 2, 3, 4].map((index) => row(index * 5.4, last(count, written)));

const DATE_PARTS = [
  { words: 'число', width: 9.1, count: 2 },
  { words: 'месяц', width: 9.8, count: 2 },
  { words: 'год', width: 5.5, count: 4 },
];
const date = (lefts, rowId) =>
  dateEntries(rowId).flatMap((written, at) => {
    const { words, width, count } = DATE_PARTS[at];
    return [caption(lefts[at] - width, words), from(lefts[at], count, written)];
  });

const twoDates = (firstId, secondId, titles = ['Дата выдачи:', 'Срок действия до:']) => [
  centred(53, titles[0], { y: -4.3 }),
  centred(127.5, titles[1], { y: -4.3 }),
  date([30.6, 53, 68.8], firstId),
  date([105.4, 126.4, 142.2], secondId),
];
const IF_LIMITED = '(в случае ограниченного срока действия документа)';
const IDENTITY = 'Документ, удостоверяющий личность:';
const PATRONYMIC = 'Отчество (при наличии)';
const CITIZENSHIP = 'Гражданство,\nподданство';

const seriesAndNumber = ([series, number]) => [
  label('серия'),
  from(32, 6, series),
  caption(66.5, '№'),
  last(21, number),
];
const identityInOneRow = (kind, [series, number], seriesCount) => [
  centred(100, IDENTITY, { y: -4.2 }),
  label('вид'),
  from(32, 10, kind),
  caption(85, 'серия'),
  from(95, seriesCount, series),
  caption(95.2 + seriesCount * PITCH, '№'),
  last(16 - seriesCount, number),
];

const ADDRESS_LINES = {
  region: '(субъект Российской Федерации, муниципальное образование (федеральная территория),',
  district:
    'городское и сельское поселение (при наличии), внутригородской район (при наличии), межселенная территория (при наличии)',
  town: 'населенный пункт (при наличии), элемент планировочной структуры (при наличии)',
  street: 'элемент улично-дорожной сети (при наличии)',
};
const ADDRESS_STEP = 7.66;
const addressPart = (rowId, pick) => entry(rowId, ({ text }) => pick(splitAddress(text)));
const addressLines = (names, entryOf) =>
  names.flatMap((name, at) =>
    row(at * ADDRESS_STEP, last(31, entryOf(name)), under(MIDDLE, ADDRESS_LINES[name])),
  );

function address(rowId) {
  const frames = (name) => [
    frame(
      LEFT,
      72.6,
      addressPart(rowId, (parts) => parts[name][0]),
    ),
    frame(
      79.2,
      130.4,
      addressPart(rowId, (parts) => parts[name][1]),
    ),
  ];
  const thirdFrame = frame(
    137,
    RIGHT,
    addressPart(rowId, ({ building }) => building[2]),
  );
  return [
    addressLines(Object.keys(ADDRESS_LINES), (name) => addressPart(rowId, (parts) => parts[name])),
    row(4 * ADDRESS_STEP, frames('building'), thirdFrame, under(MIDDLE, '(здание, строение, сооружение)')),
    row(
      5 * ADDRESS_STEP,
      frames('premises'),
      under(76, '(помещение (при наличии), помещение в пределах квартиры (при наличии)'),
    ),
  ];
}

const cadastralNumber = (rowId) => [
  twoLineLabel('Кадастровый номер земельного или\nлесного участка (при наличии)'),
  last(20, entry(rowId)),
];
// The blank words this note differently on its two sheets.
const noAddressNote = (used) =>
  under(
    MIDDLE,
    '(в случае фактического проживания иностранного гражданина в помещении, не имеющем адресных данных (в том числе временном),\n' +
      `${used} организацией (индивидуальным предпринимателем), оказывающей гостиничные услуги)`,
  );

function actualPlace() {
  // It has no rows for a street or a house, so they follow the town.
  const lines = {
    region: ({ region }) => region,
    district: ({ district }) => district,
    town: ({ town, street, building, premises }) =>
      [town, street, ...building, ...premises].filter(Boolean).join(', '),
  };
  return [
    heading(MIDDLE, 'Фактическое место нахождения', { y: -12.2 }),
    small(
      MIDDLE,
      '(в случае, предусмотренном частью 2 статьи 21 Федерального закона\n' +
        '"О миграционном учете иностранных граждан и лиц без гражданства в Российской Федерации")',
      { y: -8.4 },
    ),
    addressLines(Object.keys(lines), (name) => addressPart('actualPlace', lines[name])),
    row(24.2, cadastralNumber('actualCadastralNumber')),
  ];
}

const registeredUntil = (yearX) => [
  label('Поставлен на учет до'),
  date([68.8, 89.8, yearX]),
  under(74, '(заполняется подразделением по вопросам миграции)'),
];
const OFFICE_MARK =
  'Отметка о подтверждении выполнения принимающей\nстороной и иностранным гражданином или лицом без\n' +
  'гражданства действий, необходимых для его постановки\nна учет по месту пребывания';
const tearLine = [
  { shape: 'tearLine', x: 20.2, right: 92.5 },
  heading(104.8, 'Линия отрыва', { size: 3.15, y: -2.3 }),
  { shape: 'tearLine', x: 117, right: 184 },
];

// The blank prints +7 itself, so a foreign number does not fit.
const phone = (rowId) => entry(rowId, ({ text }) => text.replace(/^(\+?7|8)(?=\d{10}$)/, ''));
const hostPerson = (part) => entry('hostPerson', ({ text }) => splitFullName(text)[part]);
const purpose = (option) => markIf('purpose', option);
const birthPlace = entry('passport.birthPlace');
const [organisation, organisationOnSlip] = [entry('hostOrganisation'), entry('hostOrganisation')];

const aboutWorker = [
  row(
    9.9,
    caption(149.2, 'Приложение № 4\nк приказу МВД России\nот 10.12.2020 № 856', { size: 3.15, leading: 4.1 }),
  ),
  row(21.3, caption(149.2, '(в ред. Приказа МВД России\nот 22.10.2024 № 628)', SMALL)),
  row(29.8, heading(175.7, 'ФОРМА', { size: 3.85 })),
  row(34.6, heading(MIDDLE, 'УВЕДОМЛЕНИЕ О ПРИБЫТИИ ИНОСТРАННОГО ГРАЖДАНИНА', { size: 3.85 })),
  row(39, heading(93, 'ИЛИ ЛИЦА БЕЗ ГРАЖДАНСТВА В МЕСТО ПРЕБЫВАНИЯ', { size: 3.85 })),
  row(43.4, line(150, 160.5)),
  row(45.9, heading(MIDDLE, '1. СВЕДЕНИЯ О ЛИЦЕ, ПОДЛЕЖАЩЕМ ПОСТАНОВКЕ НА УЧЕТ ПО МЕСТУ ПРЕБЫВАНИЯ')),
  row(52.2, label('Фамилия'), last(28, entry('passport.surnameCyrillic'))),
  row(57.6, label('Фамилия (латинскими буквами)', { size: 3.3 }), last(22, entry('passport.surname'))),
  row(63, label('Имя'), last(28, entry('passport.givenNamesCyrillic'))),
  row(68.4, label('Имя (латинскими буквами)'), last(23, entry('passport.givenNames'))),
  row(73.8, label(PATRONYMIC), last(24, entry('passport.patronymicCyrillic'))),
  row(
    79.6,
    twoLineLabel('Отчество (латинскими\nбуквами) (при наличии)'),
    last(22, entry('passport.patronymic')),
  ),
  row(86.7, twoLineLabel(CITIZENSHIP), last(26, entry('passport.citizenship'))),
  row(
    92.6,
    label('Дата рождения:'),
    date([58.2, 79.2, 95], 'passport.birthDate'),
    tick(115.3, 'Пол: мужской', 137, markIf('passport.sex', 'M')),
    tick(143, 'женский', 158, markIf('passport.sex', 'F')),
  ),
  row(98, label('Место рождения:'), last(25, entry('birthCountry')), under(MIDDLE, 'государство')),
  row(105.6, last(31, birthPlace), under(MIDDLE, 'город или другой населенный пункт')),
  row(113.4, last(31, birthPlace)),
  row(117.4, heading(99.6, IDENTITY, { size: 3.15 })),
  row(121.8, label('вид'), last(29, entry('passport.kind'))),
  row(127.6, seriesAndNumber(passportEntries())),
  row(136.4, twoDates('passport.issueDate', 'passport.expiryDate'), under(129.7, IF_LIMITED)),
  row(143.7, label('запись акта о рождении:')),
  row(
    146.7,
    small(
      MIDDLE,
      '(для постановки на учет по месту пребывания несовершеннолетнего иностранного гражданина в возрасте до 1 года, родившегося на\n' +
        'территории Российской Федерации, не выезжающего за пределы территории Российской Федерации и не имеющего паспорта иностранного\n' +
        'гражданина либо иного документа, удостоверяющего личность иностранного гражданина)',
      { leading: 3.05 },
    ),
  ),
  row(
    157,
    from(LEFT, 21),
    under(76, '(номер записи акта о рождении)'),
    last(8),
    under(162.5, '(дата записи акта о рождении)'),
  ),
  row(164.6, last(31), under(MIDDLE, '(наименование уполномоченного органа Российской Федерации,')),
  row(172.2, last(31), under(MIDDLE, 'которым произведена государственная регистрация рождения)')),
  row(180, last(31)),
  row(
    184.4,
    label(
      'Вид и реквизиты документа, подтверждающего право на пребывание (проживание) в Российской Федерации:',
    ),
  ),
  row(
    188.8,
    tick(
      22,
      'виза',
      29.4,
      entry('visa.number', () => 'X'),
    ),
    tick(36, 'вид на жительство', 66.2),
    centred(91.7, 'разрешение на временное\nпроживание', { leading: 3.5 }),
    from(113.4, 1),
    centred(139, 'разрешение на временное\nпроживание в целях\nполучения образования', { leading: 3.5 }),
    from(160.6, 1),
  ),
  row(200.2, seriesAndNumber([entry('visa.series'), entry('visa.number')])),
  row(209, twoDates('visa.issueDate', 'visa.expiryDate'), under(129.7, IF_LIMITED)),
  row(
    216.8,
    tick(22, 'Цель въезда: служебная', 58.2),
    tick(63.5, 'туризм', 75.2, purpose('tourism')),
    tick(80, 'деловая', 92.4, purpose('business')),
    tick(97.4, 'учеба', 106.8, purpose('study')),
    tick(111.8, 'работа', 122.6, purpose('work')),
    tick(127.3, 'частная', 139.6, purpose('private')),
    tick(145, 'транзит', 158),
  ),
  row(
    222.2,
    tick(35.6, 'гуманитарная', 58.2),
    tick(64.7, 'иная', 74, purpose('other')),
    caption(81.4, 'Телефон (при наличии)'),
    caption(120.6, '+7'),
    from(126.4, 10, phone('phone')),
  ),
  row(227.6, label('Профессия'), last(27, entry('trade'))),
  row(236.4, twoDates('entryDate', 'stayUntil', ['Дата въезда:', 'Срок пребывания до:'])),
  row(
    242,
    label('Миграционная карта серия'),
    from(63.4, 4, entry('migrationCard.series')),
    caption(85, '№'),
    from(89.8, 13, entry('migrationCard.number')),
  ),
  row(
    247.4,
    label('Сведения о\nзаконных\nпредставителях\n(родителях,\nусыновителях,\nпопечителях)', {
      y: -0.4,
      leading: 4.5,
    }),
    fiveRows(26),
  ),
  row(269, under(115.4, '(фамилия, имя, отчество (при наличии), дата рождения)')),
];

const aboutPlace = [
  row(15.8, caption(126, 'Оборотная сторона первого листа')),
  row(20, centred(MIDDLE, 'Адрес прежнего места пребывания в Российской Федерации:')),
  row(
    23.2,
    small(
      MIDDLE,
      '(в случае прибытия в новое место пребывания в период последнего въезда в Российскую Федерацию)',
    ),
  ),
  row(27.3, address('previousAddress')),
  row(73.5, heading(MIDDLE, '2. СВЕДЕНИЯ О МЕСТЕ ПРЕБЫВАНИЯ')),
  row(77.8, address('stayAddress')),
  row(
    123.6,
    label('Место пребывания:'),
    tick(57.8, 'жилое помещение', 51.6, markIf('placeKind', 'home')),
    tick(95, 'иное помещение', 87.2, markIf('placeKind', 'otherPremises')),
    tick(133.5, 'организация', 123.8, markIf('placeKind', 'workplace')),
    under(85, '(необходимо выбрать нужное)'),
  ),
  row(
    131.4,
    label(
      'Наименование и реквизиты\nдокумента,\nподтверждающего\nправо пользования\nпомещением (строением,\nсооружением) (указывается\nпри наличии)',
      { y: -0.4, leading: 3.6 },
    ),
    fiveRows(22, entry('placeDocument')),
  ),
  row(158.7, cadastralNumber('cadastralNumber'), row(1, noAddressNote('использующемся'))),
  row(184.2, actualPlace()),
  row(214.2, registeredUntil(105.4)),
  row(222, stampFrame(100.2, 177.6, 25.8)),
  row(247.4, small(138.9, OFFICE_MARK)),
];

const aboutHost = [
  row(10.2, heading(MIDDLE, '3. СВЕДЕНИЯ О ПРИНИМАЮЩЕЙ СТОРОНЕ')),
  row(
    14.1,
    small(
      MIDDLE,
      '(за исключением случая, предусмотренного частью 3.1 статьи 22 Федерального закона "О миграционном учете\n' +
        'иностранных граждан и лиц без гражданства в Российской Федерации")',
    ),
  ),
  row(
    22.2,
    label('Для принимающей стороны - организации заполняется ответственным лицом', { size: 3.1 }),
    tick(128.4, 'организация', 147.4, markIf('hostType', 'organisation')),
    tick(153.4, 'физическое лицо', 179, markIf('hostType', 'individual')),
  ),
  row(27.6, label('Фамилия'), last(28, hostPerson('surname'))),
  row(33, label('Имя'), last(28, hostPerson('givenName'))),
  row(38.6, label(PATRONYMIC), last(23, hostPerson('patronymic'))),
  row(
    46.8,
    identityInOneRow(
      entry('hostPassport', () => 'Паспорт'),
      codeEntries('hostPassport', /^\d{4}/),
      4,
    ),
  ),
  row(55.6, twoDates('hostPassportDate'), under(136.3, IF_LIMITED)),
  row(63.2, centred(MIDDLE, 'Место жительства')),
  row(67.3, address('hostPersonAddress')),
  row(114.5, tearLine),
];

const slipFront = [
  row(115.8, label('Настоящим подтверждается, что', { size: 3.3 })),
  row(120.2, label('Фамилия'), last(28, entry('passport.surnameCyrillic'))),
  row(125.6, label('Имя'), last(28, entry('passport.givenNamesCyrillic'))),
  row(131, label(PATRONYMIC), last(23, entry('passport.patronymicCyrillic'))),
  row(136.7, twoLineLabel(CITIZENSHIP), last(27, entry('passport.citizenship'))),
  row(
    142.6,
    label('Дата рождения:'),
    date([58.2, 84.4, 105.4], 'passport.birthDate'),
    tick(129.5, 'Пол: мужской', 152.8, markIf('passport.sex', 'M')),
    tick(158.8, 'женский', 173.8, markIf('passport.sex', 'F')),
  ),
  row(151.4, identityInOneRow(entry('passport.kind'), passportEntries(), 6)),
  row(
    160.2,
    twoDates('passport.issueDate', 'passport.expiryDate'),
    under(125.6, '(в случае ограничения срока действия документа)'),
  ),
  row(168.2, label('в установленном порядке уведомил о прибытии в место пребывания по адресу:')),
  row(172.6, address('stayAddress')),
  row(219.6, cadastralNumber('cadastralNumber'), row(0.6, noAddressNote('используемом'))),
  row(242.6, actualPlace()),
  row(272.6, label('Заявленный срок пребывания до:'), date([83.2, 104.2, 122.6], 'stayUntil')),
];

const aboutOrganisation = [
  row(15.3, caption(126, 'Оборотная сторона второго листа')),
  row(21.4, label('Телефон (при наличии)'), caption(68.9, '+7'), from(74, 10, phone('hostPhone'))),
  row(27.8, twoLineLabel('Наименование\nорганизации'), last(26, organisation)),
  row(33.8, from(LEFT, 16, organisation), caption(106.3, 'ИНН'), last(13, entry('hostInn'))),
  row(37.8, label('Адрес организации')),
  row(41.9, address('hostOrganisationAddress')),
  row(
    88.2,
    heading(
      73.2,
      'ДОСТОВЕРНОСТЬ ПРЕДСТАВЛЕННЫХ СВЕДЕНИЙ,\nА ТАКЖЕ СОГЛАСИЕ НА ФАКТИЧЕСКОЕ ПРОЖИВАНИЕ (НАХОЖДЕНИЕ)\n' +
        'У МЕНЯ ИНОСТРАННОГО ГРАЖДАНИНА ПОДТВЕРЖДАЮ:',
      SMALL,
    ),
  ),
  row(88.8, stampFrame(126.4, RIGHT, 20.2)),
  row(103.6, frame(36, 105.4)),
  row(
    108,
    small(
      74,
      'Подпись принимающей стороны либо иностранного гражданина или лица без\n' +
        'гражданства, в случаях, предусмотренных частями 3 - 3.5 и 4 статьи 22\n' +
        'Федерального закона "О миграционном учете иностранных граждан и лиц без\nгражданства в Российской Федерации"',
    ),
    small(154.6, 'Печать организации\n(при наличии)', { y: 0.6 }),
  ),
  row(124.7, tearLine),
];

const slipBack = [
  row(
    127,
    heading(
      101.5,
      'Для принимающей стороны либо иностранного гражданина или лица без гражданства в случаях,\n' +
        'предусмотренных частью 3 - 3.5, 4 статьи 22 Федерального закона "О миграционном учете\n' +
        'иностранных граждан и лиц без гражданства в Российской Федерации"',
      { leading: 4.4 },
    ),
  ),
  row(141.1, label('Фамилия'), last(28, hostPerson('surname'))),
  row(146.7, label('Имя'), last(28, hostPerson('givenName'))),
  row(152.4, label(PATRONYMIC), last(23, hostPerson('patronymic'))),
  row(158.1, label('Наименование организации'), last(22, organisationOnSlip)),
  row(163.7, from(LEFT, 17, organisationOnSlip), caption(111.6, 'ИНН'), last(12, entry('hostInn'))),
  row(169.2, registeredUntil(108.2)),
  row(180.2, stampFrame(LEFT, 93.6, 9.8), stampFrame(105.4, 163.2, 26.4)),
  row(
    189.3,
    small(
      57.6,
      'Подпись принимающей стороны либо иностранного\nгражданина или лица без гражданства, в случаях,\n' +
        'предусмотренных частями 3 - 3.5 и 4 статьи 22\nФедерального закона "О миграционном учете\n' +
        'иностранных граждан и лиц без гражданства в\nРоссийской Федерации"',
      { leading: 3.2 },
    ),
  ),
  row(206.2, small(134.3, OFFICE_MARK)),
  row(209.8, stampFrame(LEFT, 93.6, 22.6)),
  row(232.3, small(57.6, 'Печать организации (при наличии)')),
  row(
    236.6,
    heading(
      101.5,
      'ОТРЫВНАЯ ЧАСТЬ БЛАНКА УВЕДОМЛЕНИЯ О ПРИБЫТИИ ИНОСТРАННОГО ГРАЖДАНИНА\nИЛИ ЛИЦА БЕЗ ГРАЖДАНСТВА В МЕСТО ПРЕБЫВАНИЯ',
      SMALL,
    ),
  ),
];

// In the copy that we measured the two tear lines are 10.2 mm apart. Each side moves half way, so one cut follows both.
const TO_TEAR_LINE = 5.1;
const BACK_MARGIN = -5;

/** @type {Blank} */
export const ARRIVAL_BLANK = {
  style,
  pages: [
    { parts: aboutWorker.flat() },
    { parts: aboutPlace.flat(), shift: [BACK_MARGIN, 0] },
    { parts: [...aboutHost, ...slipFront].flat(), shift: [0, TO_TEAR_LINE] },
    { parts: [...aboutOrganisation, ...slipBack].flat(), shift: [BACK_MARGIN, -TO_TEAR_LINE] },
  ],
};
