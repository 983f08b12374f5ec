import { addDays, addMonths } from '../../../../domain/calendar/index.js';
import { transliterate } from '../../../../domain/transliterate.js';
import { drawSignature } from '../artwork.js';
import { ROW_STYLES, createTypesetter, drawStamp } from './typesetter.js';
import { dotted } from './worker.js';

const PURPOSES = [
  { official: 'Служебный/Official,', tourism: 'Туризм/Tourism,', business: 'Коммерческий/Business,' },
  { study: 'Учеба/Education,', work: 'Работа/Employment,', private: 'Частный/Private,' },
];

export function migrationCard(random, worker) {
  const { cardSeries, cardNumber, entryDate, stayUntil, purpose, passportNumber, holderName } = worker;
  const format = random.pick([
    dotted,
    dotted,
    (day) => dotted(day).replace(/20(\d\d)$/, '$1'),
    (day) => dotted(day).replaceAll('.', '/'),
  ]);
  const inBoth = (name) => `${name}/${transliterate(name)}`.toUpperCase();

  function draw(pen) {
    const set = createTypesetter(pen, random, {
      size: random.between(2.3, 2.7),
      leading: 1.15,
      captionInk: '#222',
    });
    let top = 5;
    /** One row of the card's table: each cell is its width and what fills it. */
    function row(height, ...cells) {
      let left = 4;
      for (const [width, fill] of cells) {
        Object.assign(set, { x: left + 1, y: top + 0.5, width: width - 2 });
        set.outline(-1, top, width, height);
        fill();
        left += width;
      }
      top += height;
    }
    const caption = (text) => () => set.text(text, set.captionStyle());
    const pair =
      (style, ...texts) =>
      () =>
        set.rows([texts], style);
    function purposes() {
      caption('Цель визита (нужное подчеркнуть)/Purpose of travel:')();
      for (const choices of PURPOSES) {
        let indent = 0;
        for (const [name, text] of Object.entries(choices)) {
          const end = set.put(text, indent, set.captionStyle());
          if (name === purpose) set.outline(indent, set.y + set.size * 1.17, end - indent - 0.6, 0.04);
          indent = end + 0.8;
        }
        set.advance(1.1);
      }
    }
    function term() {
      caption('Срок пребывания/Duration of stay')();
      [
        ['С/From:', entryDate],
        ['До/To:', stayUntil],
      ].forEach(([text, day], at) =>
        set.put(format(day), set.put(text, at * 38, set.captionStyle()) + 2, set.valueStyle()),
      );
    }
    function numbers() {
      const series = random.pick([cardSeries, cardSeries.replace(/\d\d/, '$& ')]);
      set.rows(
        [
          ['Серия/Serial', series],
          ['№', cardNumber],
        ],
        'beside',
      );
    }
    row(
      5,
      [58, caption('Российская Федерация/Russian Federation')],
      [59, caption('Республика Беларусь/Republic of Belarus')],
    );
    row(
      9,
      [62, () => ['Миграционная карта', 'Migration Card'].forEach((text) => set.heading(text, 1.25))],
      [55, numbers],
    );
    row(4.6, [117, pair('beside', 'Фамилия/Surname (Family name)', inBoth(worker.surname))]);
    row(4.6, [117, pair('beside', 'Имя/Given name(s)', inBoth(worker.givenName))]);
    row(4.6, [117, pair('beside', 'Отчество/Patronymic', worker.patronymic.toUpperCase())]);
    row(
      7,
      [58, pair('under', 'Дата рождения/Date of birth', dotted(worker.birthDate))],
      [59, pair('under', 'Гражданство/Nationality', worker.citizenship)],
    );
    row(
      7,
      [82, pair('under', 'Документ, удостоверяющий личность/Passport or other ID', passportNumber)],
      [35, caption('Номер визы/Visa number')],
    );
    row(11, [82, purposes], [35, caption('Сведения о приглашающей стороне/Name of host')]);
    row(8, [82, term], [35, caption('Подпись/Signature')]);
    row(
      19,
      [64, caption('Въезд в Российскую Федерацию/Date of arrival')],
      [53, caption('Выезд из Российской Федерации')],
    );
    drawSignature(pen, random, { x: 96, y: 63, colour: '#233a9c' });
    const stamped = `${dotted(entryDate).replace(/\.(20(?=\d\d$))?/g, ' ')} ${random.digits(1)}`;
    drawStamp(pen, random, ['РОССИЯ КПП', stamped, 'ОБРАЗЕЦ 345'], {
      x: random.between(20, 50),
      y: 77,
      size: 2.5,
    });
  }
  const fields = {
    series: cardSeries,
    number: cardNumber,
    entryDate,
    stayUntil,
    purpose,
    passportNumber,
    holderName,
  };
  return { width: 125, height: 88, draw, type: 'migrationCard', fields };
}

function boxedDay(caption, day) {
  const [year, month, date] = day.split('-');
  return [
    [`${caption} число`.trim(), date, 2],
    ['месяц', month, 2],
    ['год', year, 4],
  ];
}

function tearOffPart(random, fill) {
  function draw(pen) {
    const size = random.between(2.7, 3.1);
    const set = createTypesetter(pen, random, {
      x: 11,
      y: 4,
      width: 188,
      size,
      leading: 1.35,
      captionInk: '#1b1b1f',
    });
    const gap = random.pick([0, 0.5, 0.9]);
    set.centred('- - - - - - - - - - - - - - - Линия отрыва - - - - - - - - - - - - - - -');
    fill(
      set,
      (...groups) => set.boxes(groups, gap),
      (text) => (set.text(text, set.captionStyle()), set.advance(0.4)),
    );
    set.heading(
      'ОТРЫВНАЯ ЧАСТЬ БЛАНКА УВЕДОМЛЕНИЯ О ПРИБЫТИИ ИНОСТРАННОГО ГРАЖДАНИНА ИЛИ ЛИЦА БЕЗ ГРАЖДАНСТВА В МЕСТО ПРЕБЫВАНИЯ',
      1,
    );
  }
  return { width: 210, height: 140, draw, type: 'registration' };
}

const addressOf = ({ place, street, house, flat }) =>
  [place.name, !place.name.endsWith(place.city) && place.city, `ул. ${street}`, `д. ${house}`, `кв. ${flat}`]
    .filter(Boolean)
    .join(', ');

export function registrationFront(random, worker) {
  const { place, passportIssueDate, registeredUntil, holderName } = worker;
  const paper = tearOffPart(random, (set, boxes, caption) => {
    caption('Настоящим подтверждается, что');
    boxes(['Фамилия', worker.surname, 40]);
    boxes(['Имя', worker.givenName, 40]);
    boxes(['Отчество (при наличии)', worker.patronymic, 40]);
    boxes(['Гражданство, подданство', worker.citizenship, 40]);
    boxes(...boxedDay('Дата рождения:', worker.birthDate), ['Пол: мужской', 'X', 1], ['женский', '', 1]);
    caption('Документ, удостоверяющий личность:');
    const [, series, number] = /(\D*)(\d+)/.exec(worker.passportNumber);
    boxes(['вид', 'паспорт', 10], ['серия', series, 4], ['№', number, 12]);
    boxes(
      ...boxedDay('Дата выдачи:', passportIssueDate),
      ...boxedDay('Срок действия до:', addMonths(passportIssueDate, 120)),
    );
    caption('в установленном порядке уведомил о прибытии в место пребывания по адресу:');
    boxes(['субъект Российской Федерации', place.name, 40]);
    boxes(['район', '', 40]);
    boxes(['город или другой населенный пункт', place.city, 40]);
    boxes(['улица', worker.street, 40]);
    boxes(['дом', worker.house, 4], ['корпус', '', 4], ['строение', '', 4], ['квартира', worker.flat, 4]);
    boxes(
      ...boxedDay(random.pick(['Заявленный срок пребывания до:', 'Срок пребывания до:']), registeredUntil),
    );
  });
  return {
    ...paper,
    side: 'front',
    fields: { expiryDate: registeredUntil, address: addressOf(worker), holderName },
  };
}

export function registrationBack(random, worker) {
  const paper = tearOffPart(random, (set, boxes, caption) => {
    set.heading('Для принимающей стороны либо иностранного гражданина или лица без гражданства', 1.05);
    set.advance();
    boxes(['Фамилия', 'Образцов', 40]);
    boxes(['Имя', 'Иван', 40]);
    boxes(['Отчество (при наличии)', 'Петрович', 40]);
    boxes(['Наименование организации', '', 40]);
    boxes(['', '', 16], ['ИНН', '', 12]);
    boxes(...boxedDay('Поставлен на учет до', worker.registeredUntil));
    caption('(заполняется подразделением по вопросам миграции)');
    set.outline(110, set.y, 60, 36);
    set.y += 40;
    caption(
      'Отметка о подтверждении выполнения принимающей стороной действий, необходимых для постановки на учет по месту пребывания',
    );
  });
  return {
    ...paper,
    side: 'back',
    fields: { expiryDate: worker.registeredUntil, host: 'Образцов Иван Петрович' },
  };
}

/** The slip that an online application gives, with no boxes. */
export function registrationPrintout(random, worker) {
  const { registeredUntil, holderName, employerName } = worker;
  const issueDate = addDays(worker.entryDate, 3);
  function draw(pen) {
    const set = createTypesetter(pen, random, { x: 20, y: 25, width: 170, size: 4 });
    set.heading('Отрывная часть бланка уведомления о прибытии иностранного гражданина в место пребывания');
    set.advance();
    const rows = [
      ['Фамилия, имя, отчество', holderName],
      ['Дата рождения', dotted(worker.birthDate)],
      ['Адрес места пребывания', addressOf(worker)],
      ['Дата постановки на учет', dotted(issueDate)],
      [random.pick(['Поставлен на учет до', 'Срок пребывания до']), dotted(registeredUntil)],
      ['Принимающая сторона', employerName],
    ];
    set.rows(rows, random.pick(ROW_STYLES));
  }
  const fields = {
    expiryDate: registeredUntil,
    issueDate,
    address: addressOf(worker),
    holderName,
    host: employerName,
  };
  return { width: 210, height: 297, draw, type: 'registration', fields };
}
