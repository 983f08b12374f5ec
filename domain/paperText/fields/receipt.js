import { findCaptions, findValues, isLegible, valueAfter } from '../captions.js';
import { DAY, FULL_NAME, MONEY, TIME, digits } from '../formats.js';
import { endingIn } from '../sheet.js';

const PAID_ON =
  'дата операции|дата платежа|дата оплаты|дата и время|дата перевода|дата совершения|дата проведения|дата списания|дата исполнения|списано со сч|операция совершена|оплачено';
const OTHER_DAY = /(печат|формиров|рожден|выда|период|создан|деистви|срок| до | по )\D*$|лиценз.* от $/;
const SUM = 'сумма без комиссии|сумма платежа|сумма перевода|к зачислению|зачислено|сумма';
const TOTAL = 'итого|всего|сумма с комиссией|с учетом комиссии|сумма списания|списано|общая сумма|к оплате';
const NOT_PAID =
  /отклон[её]н|отмен[её]н|не\s(выполнен|исполнен|прош[её]л|проведен|оплачен|удал)|в\sобработке|ожидает|отказ(ано)?\s|недостаточно\sсредств|ошибка\s(оплаты|платежа)/i;

// A narrow roll breaks the code anywhere.
const KBK = { pattern: /\d(?:\s?\d){19}(?!\d)/, read: ([text]) => text.replace(/\s/g, '') };
const NO_FEE = {
  pattern: /без\sкомиссии|не\sвзимается|комиссия[^\d\n]*\s[0о](руб\.?|р|2)(?=\n)/i,
  read: () => 0,
};
const OKTMO = { pattern: /\d{8}(\d{3})?(?!\d)/ };
const OPERATION = { pattern: /\d[\d-]{3,}\d(?![\d.,:])/ };

export const isUnpaid = ({ text }) => NOT_PAID.test(text);

/** What stands before a value in its row, or else the row above if that has no value of its own. */
function captionBefore({ plain, rows }, start) {
  const at = rows.findIndex(({ end }) => end > start);
  const from = rows[at].start === start && at > 0 ? rows[at - 1].start : rows[at].start;
  return plain.slice(from, start).replace('чек по ', '');
}

/** The day by its caption, or else the only day that is not the day of printing or the like. */
function paidOnOf(sheet) {
  const captioned = valueAfter(sheet, PAID_ON, DAY, { unless: /^.{0,3}(печат|формиров|создан)/ });
  if (captioned) return captioned;
  const days = findValues(sheet, DAY).filter(({ start }) => !OTHER_DAY.test(captionBefore(sheet, start)));
  return days.every(({ value }) => value === days[0].value) ? days[0] : undefined;
}

/** A bank's app sets the sum large, with no caption. */
function headlineOf(sheet) {
  const usual = sheet.words.map(({ box }) => box.height).sort((a, b) => a - b)[sheet.words.length >> 1];
  return findValues(sheet, MONEY).find((found) => {
    const line = endingIn(sheet.lines, found);
    const isAlone = line.end - line.start - (found.end - found.start) <= 7;
    return isAlone && found.value >= 10_000 && found.words[0].box.height > 1.3 * usual;
  });
}

/** The sum that the Treasury got, and the bank's fee. Where they don't add up to the total, neither is given. */
function sumsOf(sheet) {
  const free = findValues(sheet, NO_FEE).find(({ start }) => !sheet.plain.slice(0, start).endsWith('сумма '));
  const fee =
    (free && { ...free, words: free.words.slice(0, 1) }) ??
    valueAfter(sheet, 'комиссия|плата за перевод', MONEY, { notAfter: /((^| |сумма)с|учетом|без) $/ });
  const stated = valueAfter(sheet, SUM, MONEY, {
    unless: /^( платежа| операции| перевода)? ?(с |ком|ндс|пропис|списан)/,
    notAfter: /(общая|итоговая) $/,
    notItself: /^сумма ?(с |ком)/,
  });
  const hasFeeInside = stated && /(в том числе|в т. ?ч.|включая) комисси/.test(sheet.plain);
  const [sum, total] = hasFeeInside
    ? [undefined, stated]
    : [stated, valueAfter(sheet, TOTAL, MONEY, { notItself: /^сумма (без )?ком/ })];

  const rest = total && fee && { value: total.value - fee.value, words: [...total.words, ...fee.words] };
  if (sum && sum.value === rest?.value)
    return { amountMinor: { ...sum, isChecked: true }, feeMinor: { ...fee, isChecked: true } };
  if (sum && rest && isLegible(rest)) return {};
  const mayHoldFee = findCaptions(sheet, 'комисси').length > 0;
  const amount = sum ?? rest ?? (total ? !mayHoldFee && total : headlineOf(sheet));
  return { amountMinor: amount?.value > 0 ? amount : undefined, feeMinor: fee };
}

/** A slip to pay by has a receipt's captions, but nothing that a bank adds. */
export const isPaymentSlip = (sheet) =>
  findCaptions(sheet, 'извещение|форма № пд-4|квитанция на оплату|квитанция для оплаты|реквизиты для оплаты')
    .length > 0 && findValues(sheet, TIME).length === 0;

export const readPaymentSlip = (sheet) => ({
  ...readReceipt(sheet),
  paidOn: undefined,
  operationId: undefined,
});

export function readReceipt(sheet) {
  const paidOn = isUnpaid(sheet) ? undefined : paidOnOf(sheet);
  const beside = paidOn && { start: Math.max(0, paidOn.start - 10), end: endingIn(sheet.rows, paidOn).end };
  return {
    paidOn,
    paidAt: paidOn && (findValues(sheet, TIME, beside)[0] ?? valueAfter(sheet, 'время', TIME)),
    ...sumsOf(sheet),
    kbk:
      valueAfter(sheet, 'кбк|бюджетной классификации', KBK) ??
      findValues(sheet, digits(20)).find(({ value }) => value.startsWith('182')),
    payerInn: valueAfter(sheet, 'инн плательщика|инн', digits(12), { unless: /^ получ/ }),
    oktmo: valueAfter(sheet, 'октмо |октмо', OKTMO),
    operationId: valueAfter(
      sheet,
      'номер операции|номер документа|номер квитанции|номер платежа|номер чека|квитанция №|чек №|поручение №|идентификатор операции|идентификатор платежа|суип',
      OPERATION,
      { tail: 8 },
    ),
    holderName: valueAfter(sheet, 'фио плательщика|плательщик|отправитель', FULL_NAME, {
      tail: 3,
      notAfter: /(инн|статус|счет|банк) $/,
    }),
  };
}
