import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePaymentCode, valuesOfCode } from '../paymentCode.js';
import { read, valuesOn } from './printed.js';

const DETAILS = `
Получатель      Казначейство России (ФНС России)
КБК             18210102040011000110`;

const LAYOUTS = {
  'the total first, and a day with no caption': `
05.11.2026 14:03:11
Итого           10 050 ₽
Статус          Успешно
Сумма           10 000 ₽
Комиссия        50 ₽`,
  'the day of printing first': `
Квитанция сформирована 07.11.2026 09:00
Операция выполнена      5 ноября 2026 г., 14:03
Сумма платежа           10 000,00 руб.`,
  'only the total and the fee': `
Дата: 05.11.26 Время: 14:03
Комиссия 0,5%: 50.00
Всего к оплате: 10050.00`,
  'a fee named as a sum': `
Дата платежа            05/11/2026
Сумма комиссии          50,00
Сумма с учётом комиссии   10 050,00
Сумма без комиссии      10 000,00`,
  'captions that wrap round their values': `
Дата               07.11.2026
формирования
Дата               05.11.2026
операции
Сумма              10 050,00 RUB
с комиссией
Сумма              10 000,00 RUB
платежа`,
  'captions side by side over their values': `
Дата операции      Комиссия      Сумма
05.11.2026         50,00         10 000,00`,
  "a terminal's roll, where the cash put in is more than the sum": `
ТЕРМИНАЛ № 10442
КВИТАНЦИЯ № 554201 ОТ 05.11.2026 14:03
ПРИНЯТО: 10100.00
КОМИССИЯ: 100.00
К ЗАЧИСЛЕНИЮ: 10000.00`,
  'a payment order, with the sum in words first': `
ПЛАТЕЖНОЕ ПОРУЧЕНИЕ № 482113     05.11.2026
Сумма прописью     Десять тысяч рублей 00 копеек
ИНН 005339788123      КПП 0        Сумма     10000-00`,
  'roubles and kopecks in words, and dots up to the values': `
Дата оплаты........2026-11-05
Сумма........10 000 руб. 00 коп.`,
  'a period and a licence with days of their own': `
Лицензия № 1481 от 11.08.2015
5 ноя 2026, 14:03
Налоговый период      01.12.2026
Сумма                 10,000.00 RUB`,
  'a sum said to include the fee': `
Дата операции      05.11.2026
Сумма операции     10 050,00 ₽
В том числе комиссия     50,00 ₽`,
  'a rouble sign read as a digit or a letter': `
05.11.2026 14:03
Комиссия     ~02
Итого        10 000,002`,
  'an amount under another name': `
Оплачено 05.11.2026 в 14:03
Платёж       10 000 ₽
Комиссия     50 ₽
Списано      10 050 ₽`,
};

for (const [name, text] of Object.entries(LAYOUTS)) {
  test(`a receipt gives its day and its sum without the fee: ${name}`, () => {
    const { type, paidOn, amountMinor, kbk } = valuesOn(text + DETAILS);
    assert.deepEqual(
      [type, paidOn, amountMinor, kbk],
      ['receipt', '2026-11-05', 1_000_000, '18210102040011000110'],
    );
  });
}

test('a sum that is doubtful, or does not add up with its fee, is not suggested', () => {
  for (const sums of [
    'Сумма   ~70000,00',
    'Сумма   80002',
    'Сумма   70 000,00\nКомиссия   50,00\nИтого   10 050,00',
    'Комиссия   ~5О.0\nИтого   10 050,00',
  ]) {
    assert.equal(valuesOn(`Чек по операции\n${sums}${DETAILS}`).amountMinor, undefined, sums);
  }
});

test('two days with no caption give none, and the day of printing never stands in for an unread one', () => {
  assert.equal(valuesOn(`Квитанция\n05.11.2026\n07.11.2026${DETAILS}`).paidOn, undefined);
  assert.equal(valuesOn(`Дата операции   05.1Ж.2026\nДата печати   07.11.2026${DETAILS}`).paidOn, undefined);
});

test('a refused or pending payment has no day of payment', () => {
  for (const status of ['Отклонено', 'Платёж не выполнен', 'В обработке', 'Операция отменена']) {
    const { isUnpaid, fields } = read(`Дата операции   05.11.2026 14:03\nСтатус   ${status}${DETAILS}`);
    assert.deepEqual([isUnpaid, fields.paidOn], [true, undefined], status);
  }
});

test("the payer's INN is not the Treasury's, and a code may break over two rows", () => {
  const { payerInn, kbk, oktmo } = valuesOn(
    'ЧЕК-ОРДЕР\nИНН: 7727406020\nКБК: 182101020400\n11000110\nОКТМО: 45382000\nПЛАТЕЛЬЩИК\nИНН: 005339788123',
  );
  assert.deepEqual([payerInn, kbk, oktmo], ['005339788123', '18210102040011000110', '45382000']);
});

test('a slip to pay by is no receipt', () => {
  const { type, paidOn, amountMinor } = valuesOn(
    `Извещение${DETAILS}\nДата   05.11.2026\nСумма   10000 руб. 00 коп.`,
  );
  assert.deepEqual([type, paidOn, amountMinor], ['paymentSlip', undefined, 1_000_000]);
});

test('a payment code is read in the character set and with the separator that it names', () => {
  const inWindows1251 = Buffer.concat([
    Buffer.from('ST00011#SUM=5#Sum=1000000#oktmo=45382000#PayerINN=12#lastName='),
    Buffer.from([0xcb, 0xe8]),
  ]);
  const { amountMinor, oktmo, payerInn, holderName } = valuesOfCode(parsePaymentCode(inWindows1251));
  assert.deepEqual([amountMinor, oktmo, payerInn, holderName], [1_000_000, '45382000', undefined, 'ЛИ']);
  assert.deepEqual(parsePaymentCode(Buffer.from('ST00012|Purpose=а=б|')), { purpose: 'а=б' });
  for (const other of ['', 'ST00019|Sum=1', 'a link'])
    assert.equal(parsePaymentCode(Buffer.from(other)), null);
});
