import { addDays, addMonths } from '../../../../domain/calendar/index.js';
import { drawSignature } from '../artwork.js';
import { ROW_STYLES, createTypesetter, drawStamp } from './typesetter.js';
import { chooseDayFormat, dotted } from './worker.js';

/** An office's sheet, upright or on its side, at times framed or on security paper. `fill(set, rows)` sets its text. */
function letter(random, type, fields, fill) {
  const [width, height] = type === 'contract' || random.chance(0.65) ? [210, 297] : [210, 148];
  function draw(pen) {
    const size = random.between(3.3, 3.9) * (height > width ? 1.1 : 0.9);
    const set = createTypesetter(pen, random, { x: 18, y: 13, width: width - 36, size });
    if (random.chance(0.4)) {
      const inset = random.between(4, 9);
      Object.assign(pen, {
        strokeStyle: `hsl(${random.integer(0, 359)}, 50%, 35%)`,
        lineWidth: random.between(0.4, 2.5),
      });
      pen.strokeRect(inset, inset, width - 2 * inset, height - 2 * inset);
    }
    fill(set, (...rows) => {
      set.advance(0.7);
      set.rows(rows, random.pick(ROW_STYLES));
      set.advance(0.5);
    });
    drawSignature(pen, random, { x: 60, y: set.y + 9, colour: '#233a9c' });
    drawStamp(pen, random, ['ДЛЯ', 'ОБРАЗЦОВ', 'ДОКУМЕНТОВ'], { x: 140, y: set.y + 10, size: 3.3 });
  }
  return { width, height, draw, type, fields, hue: random.chance(0.3) ? random.integer(0, 359) : undefined };
}

export function insurance(random, worker) {
  const { insurer, insuredFrom, insuredUntil, holderName } = worker;
  const day = chooseDayFormat(random);
  const issueDate = addDays(insuredFrom, -2);
  const number = random.pick([
    random.digits(10),
    `${random.digits(3)}-${random.digits(6)}/26`,
    `ДМС-${random.digits(8)}`,
  ]);
  return letter(
    random,
    'insurance',
    { insurer, number, issueDate, expiryDate: insuredUntil, holderName },
    (set, rows) => {
      set.text(random.pick([insurer, `Страховщик: ${insurer}`]), { ...set.valueStyle(), colour: '#1f4f96' });
      set.text('Лицензия СЛ № 0000 от 14.03.2019', set.captionStyle());
      set.advance(0.6);
      const [title, subtitle] = random.pick([
        [`ПОЛИС № ${number}`, 'добровольного медицинского страхования трудовых мигрантов'],
        ['ПОЛИС ДОБРОВОЛЬНОГО МЕДИЦИНСКОГО СТРАХОВАНИЯ', `№ ${number}`],
        ['Страховой полис ДМС', `Номер полиса: ${number}`],
      ]);
      set.heading(title);
      set.centred(subtitle);
      const term = random.pick([
        [['Срок действия договора', `с ${day(insuredFrom)} по ${day(insuredUntil)}`]],
        [['Срок страхования', `с 00:00 ${day(insuredFrom)} до 24:00 ${day(insuredUntil)}`]],
        [
          ['Дата начала действия', day(insuredFrom)],
          ['Дата окончания действия', day(insuredUntil)],
        ],
      ]);
      rows(
        [random.pick(['Застрахованное лицо', 'Застрахованный']), random.pick([holderName, worker.fullName])],
        ['Дата рождения', dotted(worker.birthDate)],
        ['Документ', `Паспорт № ${worker.passportNumber}, выдан ${dotted(worker.passportIssueDate)}`],
        ['Страховая сумма', '100 000,00 руб.'],
        ['Страховая премия', '3 500,00 руб.'],
        ...term,
      );
      set.text(
        'Настоящий полис удостоверяет заключение договора на условиях Правил страхования № 152 от 20.05.2021.',
      );
      set.text(`${random.pick(['Дата выдачи полиса', 'Дата оформления'])}: ${day(issueDate)}`);
    },
  );
}

const CLAUSES = [
  'Работник обязуется лично выполнять свои обязанности, соблюдать правила внутреннего распорядка и требования охраны труда.',
  'Работодатель обязуется предоставить работу, обеспечить условия труда и своевременно выплачивать заработную плату.',
  'Работнику устанавливается пятидневная рабочая неделя и ежегодный оплачиваемый отпуск в 28 календарных дней.',
  'Медицинская помощь оказывается на основании полиса добровольного медицинского страхования.',
];

export function contract(random, worker) {
  const { employerName, employerInn, trade, hiredOn, holderName } = worker;
  const day = chooseDayFormat(random);
  const expiryDate = random.chance(0.4) ? addMonths(hiredOn, 11) : undefined;
  const fields = {
    employerName,
    employerInn,
    trade,
    startDate: hiredOn,
    holderName,
    kind: 'employment',
    ...(expiryDate ? { expiryDate } : { term: 'unlimited' }),
  };
  return letter(random, 'contract', fields, (set) => {
    set.heading(`ТРУДОВОЙ ДОГОВОР № ${random.integer(1, 300)}`);
    set.rows([[`г. ${worker.place.city}`, day(addDays(hiredOn, -1))]], 'apart');
    const employer = random.pick([
      employerName,
      employerName.replace('ООО', 'Общество с ограниченной ответственностью'),
    ]);
    set.text(
      `${employer} (ИНН ${employerInn}), именуемое в дальнейшем «Работодатель», в лице директора Образцова И. П., с одной стороны, и гражданин Республики ${worker.citizenship} ${worker.fullName}, именуемый в дальнейшем «Работник», с другой стороны, заключили настоящий договор.`,
    );
    set.heading('1. Предмет договора', 1);
    [
      random.pick([
        `Работник принимается на работу по профессии: ${trade.toLowerCase()}.`,
        `Работник принимается на должность «${trade}».`,
      ]),
      random.pick([
        `Дата начала работы: ${day(hiredOn)}`,
        `Работник обязан приступить к работе с ${day(hiredOn)}`,
      ]),
      expiryDate
        ? `Договор заключен на срок до ${day(expiryDate)}`
        : 'Договор заключен на неопределенный срок.',
      `Работник трудится на основании патента серии ${worker.region} № ${worker.patentNumber}, выданного ${dotted(worker.patentIssueDate)}.`,
      ...CLAUSES,
      ...CLAUSES.slice(random.integer(0, 3)),
    ].forEach((clause, at) => set.text(`1.${at + 1}. ${clause}`));
  });
}

function certificate(random, worker, { type, titles, months, statement }) {
  const day = chooseDayFormat(random);
  const issueDate = addDays(worker.entryDate, random.integer(3, 18));
  const expiryDate = months && addMonths(issueDate, months);
  const number = random.digits(random.integer(6, 12));
  return letter(
    random,
    type,
    { number, issueDate, holderName: worker.holderName, ...(months && { expiryDate }) },
    (set, rows) => {
      const [title, subtitle] = random.pick(titles);
      set.heading(`${title} № ${number}`);
      set.centred(subtitle);
      rows(
        [random.pick(['Фамилия, имя, отчество', 'Ф.И.О.']), worker.fullName],
        ['Дата рождения', day(worker.birthDate)],
        ['Гражданство', worker.citizenship],
      );
      set.text(statement);
      rows(
        ['Дата выдачи', day(issueDate)],
        ...(months ? [[random.pick(['Действителен до', 'Срок действия до']), day(expiryDate)]] : []),
      );
    },
  );
}

export const medicalCertificate = (random, worker) =>
  certificate(random, worker, {
    type: 'medicalCertificate',
    titles: [
      [
        'МЕДИЦИНСКОЕ ЗАКЛЮЧЕНИЕ',
        'о наличии (отсутствии) инфекционных заболеваний, представляющих опасность для окружающих',
      ],
      ['СЕРТИФИКАТ', 'об отсутствии ВИЧ-инфекции'],
    ],
    months: 12,
    statement:
      'По результатам медицинского освидетельствования заболеваний не выявлено. Врач: Образцова А. А.',
  });

export const examCertificate = (random, worker) =>
  certificate(random, worker, {
    type: 'examCertificate',
    titles: [
      [
        'СЕРТИФИКАТ',
        'о владении русским языком, знании истории России и основ законодательства Российской Федерации',
      ],
    ],
    months: 36,
    statement: 'Экзамен сдан на уровне, соответствующем цели получения разрешения на работу или патента.',
  });

export const fingerprintCard = (random, worker) =>
  certificate(random, worker, {
    type: 'fingerprintCard',
    titles: [
      [
        'ДОКУМЕНТ',
        'подтверждающий прохождение обязательной государственной дактилоскопической регистрации и фотографирования',
      ],
    ],
    statement: `Выдан ГУ МВД России по ${worker.place.office}.`,
  });

export function inn(random, worker) {
  return letter(random, 'inn', { number: worker.inn, holderName: worker.holderName }, (set, rows) => {
    set.centred('Федеральная налоговая служба');
    set.heading('СВИДЕТЕЛЬСТВО', 1.8);
    set.centred('О ПОСТАНОВКЕ НА УЧЕТ ФИЗИЧЕСКОГО ЛИЦА В НАЛОГОВОМ ОРГАНЕ');
    rows(
      ['Фамилия, имя, отчество', worker.holderName],
      ['Дата рождения', dotted(worker.birthDate)],
      [random.pick(['ИНН', 'Идентификационный номер налогоплательщика']), worker.inn],
    );
  });
}

export function snils(random, worker) {
  return letter(random, 'snils', { number: worker.snils, holderName: worker.holderName }, (set, rows) => {
    set.heading(
      random.pick([
        'Уведомление о регистрации в системе индивидуального (персонифицированного) учета',
        'СТРАХОВОЕ СВИДЕТЕЛЬСТВО ОБЯЗАТЕЛЬНОГО ПЕНСИОННОГО СТРАХОВАНИЯ',
      ]),
    );
    rows(
      ['Страховой номер (СНИЛС)', worker.snils.replace(/(...)(...)(...)/, '$1-$2-$3 ')],
      ['Фамилия', worker.surname],
      ['Имя', worker.givenName],
      ['Отчество', worker.patronymic],
      ['Дата рождения', dotted(worker.birthDate)],
    );
  });
}

/** Papers that a worker also carries, and the vault has no kind for. */
export function unknownPaper(random, worker) {
  const [title, text] = random.pick([
    [
      'ОБЪЯВЛЕНИЕ',
      `С ${dotted(worker.hiredOn)} вход в общежитие по пропускам. При себе иметь паспорт и патент.`,
    ],
    [
      'ДОГОВОР НАЙМА ЖИЛОГО ПОМЕЩЕНИЯ',
      `Наймодатель передает комнату на срок с ${dotted(worker.entryDate)} по ${dotted(worker.stayUntil)}. Сумма 15 000,00 руб. в месяц.`,
    ],
    ['ИНСТРУКЦИЯ ПО ОХРАНЕ ТРУДА', CLAUSES.slice(0, 3).join(' ')],
  ]);
  return letter(random, null, {}, (set) => {
    set.heading(title);
    set.advance();
    set.text(text);
  });
}
