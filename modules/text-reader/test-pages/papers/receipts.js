import { addDays } from '../../../../domain/calendar/index.js';
import { createTypesetter, drawQrCode } from './typesetter.js';
import { dotted, inWords } from './worker.js';

const KBK = '18210102040011000110';

// Sizes are in millimetres.
const MEDIA = {
  pdf: {
    width: 120,
    height: 250,
    size: 3.6,
    fonts: ['Sans', 'Narrow', 'Serif'],
    rows: ['under', 'beside', 'table', 'apart'],
  },
  screenshot: { width: 72, height: 190, size: 2.9, fonts: ['Sans', 'Arimo'], rows: ['under', 'apart'] },
  tillRoll: {
    width: 80,
    height: 140,
    size: 3.1,
    fonts: ['Mono', 'Cousine'],
    rows: ['colon', 'colon', 'apart'],
  },
};

function chooseMoneyFormat(random, medium) {
  const [thousands, point, unit] = random.pick(
    medium === 'tillRoll'
      ? [
          ['', '.', ' руб.'],
          [' ', ',', ''],
          ['', '-', ''],
        ]
      : [
          [' ', ',', ' ₽'],
          [' ', '.', ' RUB'],
          [' ', ',', ' руб.'],
        ],
  );
  const dropsKopecks = medium === 'screenshot' && random.chance(0.5);
  return (kopecks) => {
    const [roubles, rest] = (kopecks / 100).toFixed(2).split('.');
    return (
      roubles.replace(/\B(?=\d{3}$)/, thousands) + (dropsKopecks && rest === '00' ? '' : point + rest) + unit
    );
  };
}

function receipt(medium, random, worker, payment = {}) {
  const {
    paidOn = addDays(worker.patentIssueDate, random.integer(0, 90)),
    amountMinor = random.pick([1_000_000, 800_000, 942_700, 873_612]) * random.pick([1, 1, 2, 3]),
    feeMinor = random.pick([0, 5000, 12_050]),
    operationId = random.digits(random.integer(7, 10)),
    kbk = KBK,
    payerInn = worker.inn,
  } = payment;
  const paidAt = [23, 59, 59].map((most) => String(random.integer(0, most)).padStart(2, '0')).join(':');
  const { width, height, size, fonts, rows: rowStyles } = MEDIA[medium];
  const money = chooseMoneyFormat(random, medium);
  const day = random.pick([
    dotted,
    medium === 'tillRoll' ? (on) => dotted(on).replace(/20(\d\d)$/, '$1') : inWords,
  ]);
  const caption = (choices) => random.pick(choices.split(', '));
  const sums = [
    [caption('Сумма платежа, Сумма, Сумма операции, Сумма перевода'), money(amountMinor)],
    [caption('Комиссия, Сумма комиссии, Комиссия банка'), money(feeMinor)],
    [caption('Итого, Сумма с комиссией, Всего к оплате, Итого списано'), money(amountMinor + feeMinor)],
  ];
  const rows = [
    ...(random.chance(0.3) ? [[caption('Дата формирования, Дата печати'), day(addDays(paidOn, 2))]] : []),
    [caption('Дата операции, Дата платежа, Дата и время, Дата оплаты'), `${day(paidOn)} ${paidAt}`],
    [caption('Номер документа, Номер операции, Номер квитанции'), operationId],
    ...(random.chance(0.3) ? sums.reverse() : sums),
    [caption('Плательщик, ФИО плательщика'), worker.fullName],
    ['ИНН плательщика', payerInn],
    ['Получатель', 'Казначейство России (ФНС России)'],
    ['ИНН получателя', '7727406020'],
    ['Счёт получателя', '03100643000000018500'],
    ['КБК', kbk],
    ['ОКТМО', worker.oktmo],
    ['Назначение платежа', caption('Оплата патента, НДФЛ в виде фиксированного авансового платежа')],
  ];
  const isDark = medium === 'screenshot' && random.chance(0.4);
  const inks = {
    pdf: ['#111', '#666'],
    tillRoll: ['#3a3a40', '#3a3a40'],
    screenshot: isDark ? ['#f2f2f2', '#9a9aa0'] : ['#111', '#85858b'],
  };

  function draw(pen) {
    const [font, [ink, captionInk]] = [random.pick(fonts), inks[medium]];
    const cased = (text) => (medium === 'tillRoll' ? text.toUpperCase() : text);
    const set = createTypesetter(pen, random, {
      x: 5,
      y: 7,
      width: width - 10,
      size,
      font,
      valueFont: font,
      ink,
      captionInk,
      leading: 1.3,
    });
    set.heading(cased('Образец-Банк'), 1.2);
    set.centred(cased(caption('Чек по операции, Квитанция, Чек-ордер, Платёж выполнен')));
    set.advance();
    set.rows(
      rows.map((row) => row.map(cased)),
      random.pick(rowStyles),
    );
  }
  const fields = { paidOn, paidAt, amountMinor, feeMinor, operationId, kbk, payerInn, oktmo: worker.oktmo };
  return { width, height, draw, type: 'receipt', fields, medium, colour: isDark ? '#17181c' : '#fff' };
}

export const receiptPdf = (...given) => receipt('pdf', ...given);
export const receiptScreenshot = (...given) => receipt('screenshot', ...given);
export const receiptTillRoll = (...given) => receipt('tillRoll', ...given);

/** The unpaid slip that the migration centre hands out. Its bank details are not for paying. */
export function paymentSlip(random, { surname, givenName, fullName, inn, oktmo }) {
  const amountMinor = random.pick([1_000_000, 800_000]);
  const code = `ST00012|Name=Казначейство России (ФНС России)|PersonalAcc=03100643000000018500|BankName=SPECIMEN|BIC=000000000|CorrespAcc=0|CBC=${KBK}|OKTMO=${oktmo}|Sum=${amountMinor}|LastName=${surname}|FirstName=${givenName}|PayerINN=${inn}`;
  function draw(pen) {
    const set = createTypesetter(pen, random, { x: 68, y: 12, width: 130, size: 3.5 });
    set.heading('Извещение');
    const rows = [
      ['Получатель', 'Казначейство России (ФНС России)'],
      ['КБК', KBK],
      ['ОКТМО', oktmo],
      ['Плательщик', fullName],
      ['Сумма', `${amountMinor / 100} руб. 00 коп.`],
    ];
    set.rows(rows, 'ruled');
    drawQrCode(pen, code, { x: 12, y: 22, side: 46 });
  }
  return {
    width: 210,
    height: 110,
    draw,
    type: 'paymentSlip',
    fields: { amountMinor, kbk: KBK, oktmo, payerInn: inn },
  };
}
