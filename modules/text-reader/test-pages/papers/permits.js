import { addDays, addMonths } from '../../../../domain/calendar/index.js';
import { checkDigit } from '../../../../domain/passport/characters.js';
import { transliterate } from '../../../../domain/transliterate.js';
import { drawPortrait } from '../artwork.js';
import { write } from '../fonts.js';
import { createTypesetter, drawQrCode } from './typesetter.js';
import { dotted } from './worker.js';

const capitals = (rows) => rows.map(([caption, value]) => [caption, value.toUpperCase()]);

/** A laminated blank, or a chip card. */
const chooseBlank = (random) => ({
  ...random.pick([
    { width: 125, height: 92, size: 3.5 },
    { width: 85.6, height: 54, size: 2.05 },
  ]),
  radius: 2.5,
  hue: random.integer(0, 359),
});

function permitFront(random, worker, title, moreRows) {
  const blank = chooseBlank(random);
  const { width, size } = blank;
  const { region, patentNumber: number, passportNumber, holderName } = worker;
  function draw(pen) {
    const set = createTypesetter(pen, random, {
      x: size,
      y: size * 0.7,
      width: width - 2 * size,
      size,
      leading: 1.2,
    });
    set.centred('РОССИЙСКАЯ ФЕДЕРАЦИЯ', set.captionStyle());
    set.heading(title, random.between(1.4, 2), { colour: random.pick(['#8c1d2c', '#1b1b1f', '#1d3c8c']) });
    set.centred(
      random.pick([
        `серия ${region} № ${number}`,
        `${region} № ${number}`,
        `Серия ${region} Номер ${number}`,
      ]),
      set.valueStyle(),
    );
    drawPortrait(pen, random, { x: size, y: set.y + size, width: width * 0.24 });
    Object.assign(set, { x: width * 0.3, y: set.y + size * 0.5, width: width * 0.67 });
    const person = [
      ['Фамилия', worker.surname],
      ['Имя', worker.givenName],
      ['Отчество', worker.patronymic],
      ['Дата рождения', dotted(worker.birthDate)],
      ['Гражданство', worker.citizenship],
      ...moreRows,
    ];
    set.rows(capitals(person), random.pick(['beside', 'beside', 'ruled', 'colon']));
    const details = [
      ['Документ, удостоверяющий личность / ИНН', `${passportNumber} / ${worker.inn}`],
      [
        random.pick(['Профессия (специальность, должность, вид трудовой деятельности)', 'Вид деятельности']),
        worker.trade,
      ],
    ];
    set.rows(capitals(details), 'under');
  }
  const fields = { series: region, number, region, holderName, passportNumber, trade: worker.trade };
  return { ...blank, draw, side: 'front', fields };
}

export const patentFront = (random, worker) => ({
  type: 'patent',
  ...permitFront(random, worker, 'ПАТЕНТ', []),
});

export function workPermit(random, worker) {
  const issueDate = worker.patentIssueDate;
  const expiryDate = addDays(addMonths(issueDate, 12), -1);
  const paper = permitFront(random, worker, 'РАЗРЕШЕНИЕ НА РАБОТУ', [
    ['Дата выдачи', dotted(issueDate)],
    [random.pick(['Действительно до', 'Срок действия до']), dotted(expiryDate)],
  ]);
  return { ...paper, type: 'workPermit', fields: { ...paper.fields, issueDate, expiryDate } };
}

export function patentBack(random, { place, region, patentIssueDate, patentNumber, blankNumber }) {
  const blank = chooseBlank(random);
  const { width, height, size } = blank;
  function draw(pen) {
    const set = createTypesetter(pen, random, { x: size * 2, y: size * 2, width: width * 0.64, size });
    const rows = [
      ['Территория действия', place.name],
      ['Кем выдан', `ГУ МВД России по ${place.office}`],
      ['Дата выдачи', dotted(patentIssueDate)],
      ['Документ выдал', 'Инспектор Образцова А.А.'],
    ];
    set.rows(capitals(rows), random.pick(['under', 'under', 'beside', 'colon']));
    set.text('(должность, фамилия, инициалы, подпись)', set.captionStyle());
    drawQrCode(pen, `SPECIMEN ${patentNumber}`, { x: width * 0.74, y: height * 0.35, side: width * 0.21 });
    set.y = height - size * 3.5;
    set.centred(blankNumber.replace(/\d/, ' $&'), { font: 'Cousine', size: size * 1.4, colour: '#b5222a' });
  }
  return {
    ...blank,
    draw,
    type: 'patent',
    side: 'back',
    fields: { region, issueDate: patentIssueDate, blankNumber },
  };
}

export function visa(random, worker) {
  const [series, number] = [random.digits(2), random.digits(7)];
  const [issueDate, validFrom, expiryDate] = [-12, -2, 87].map((days) => addDays(worker.entryDate, days));
  const checked = (text) => text + checkDigit(text);
  const short = (day) => day.slice(2).replaceAll('-', '');
  const zone = [
    transliterate(`V<RUS${worker.surname}<<${worker.givenName}`).toUpperCase(),
    `${checked(series + number)}IND${checked(short(worker.birthDate))}M${checked(short(expiryDate))}`,
  ];
  const [entries, entriesRu] = random.pick([
    ['single', 'ОДНОКРАТНАЯ'],
    ['multiple', 'МНОГОКРАТНАЯ'],
  ]);
  function draw(pen) {
    const set = createTypesetter(pen, random, { x: 30, y: 3, width: 72, size: 2.4, leading: 1.25 });
    drawPortrait(pen, random, { x: 3, y: 14, width: 24 });
    set.heading(`ВИЗА / VISA   ${series} ${number}`, 1.6);
    set.advance();
    const rows = [
      ['Дата выдачи', dotted(issueDate)],
      ['Действительна с - по', `${dotted(validFrom)} - ${dotted(expiryDate)}`],
      ['Кратность', entriesRu],
      ['Фамилия, имя', `${worker.surname} ${worker.givenName}`],
      ['Паспорт №', worker.passportNumber],
      ['Цель поездки', 'Работа по найму'],
      ['Приглашающая организация', worker.employerName],
    ];
    set.rows(capitals(rows), random.pick(['beside', 'ruled']));
    zone.forEach((line, row) =>
      [...line.padEnd(36, '<')].forEach((char, at) =>
        write(pen, char, {
          x: 6.5 + at * 2.54,
          y: 62 + row * 5.5,
          font: 'OCR-B',
          size: 3.5,
          colour: set.ink,
        }),
      ),
    );
  }
  const fields = {
    series,
    number,
    issueDate,
    validFrom,
    expiryDate,
    entries,
    purpose: 'work',
    inviter: worker.employerName,
  };
  return { width: 105, height: 74, hue: 60, draw, type: 'visa', fields };
}
