import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOCUMENT_SPECS } from '../../documents/index.js';
import { situationWith } from '../../path/__tests__/workers.js';
import { russianRows, russianValue } from '../index.js';

const lines = (document, manualPayments = []) =>
  russianRows(document, situationWith({ manualPayments })).map(({ label, value }) => `${label}: ${value}`);

test('a passport leads with the name in both spellings', () => {
  const fields = { citizenship: 'KGZ', surname: 'ULGUEV', surnameCyrillic: 'УЛГУЕВ', sex: 'M' };
  assert.deepEqual(lines({ type: 'passport', fields, expiryDate: '2031-07-03' }), [
    'Фамилия: УЛГУЕВ / ULGUEV',
    'Гражданство: Кыргызстан',
    'Действует до: 03.07.2031',
    'Пол: Мужской',
  ]);
});

test('a patent shows its last paid day, later payments included, and not the typed months', () => {
  const patent = { id: 'patent-1', type: 'patent', fields: { monthsPaid: 1 }, issueDate: '2027-01-31' };
  assert.deepEqual(lines(patent, [{ state: 'paid', patentDocumentId: 'patent-1', months: 1 }]), [
    'Дата выдачи: 31.01.2027',
    'Оплачен по: 30.03.2027',
  ]);
});

test('every choice of every paper has a Russian word', () => {
  for (const field of Object.values(DOCUMENT_SPECS).flatMap(({ fields }) => fields)) {
    for (const option of field.options ?? []) assert.match(russianValue(field, option), /[а-я]/i);
  }
});

test('a patent that was paid after its lapse does not pass as simply paid', () => {
  const patent = { id: 'patent-1', type: 'patent', fields: { monthsPaid: 1 }, issueDate: '2027-01-31' };
  const late = { state: 'paid', patentDocumentId: 'patent-1', months: 1, paidOn: '2027-03-05' };
  assert.deepEqual(lines(patent, [late]).slice(1), [
    'Оплачен по: 27.02.2027',
    'Платёж после срока: 05.03.2027. Действие патента могло прекратиться',
  ]);
});
