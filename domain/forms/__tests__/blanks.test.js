import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fillForm, formPrintout } from '../index.js';
import { DRAFTS, factsOf, PAPERS } from './worker.js';

const formOf = (template, worker) => fillForm(template, factsOf(worker));
const withPaper = (type, values) => ({ papers: { [type]: { ...PAPERS[type], ...values } } });
const withDraft = (name, values) => ({ drafts: { [name]: { ...DRAFTS[name], ...values } } });

/** What is written on each page, with a bar between runs of boxes. */
const writingOf = ({ blank, letters }) =>
  blank.pages.map(({ parts }) =>
    parts
      .map((part) => letters.get(part)?.join(''))
      .filter(Boolean)
      .join('|'),
  );

test('each page has as many boxes as its official blank', () => {
  const countsOf = (template) =>
    formOf(template).blank.pages.map(({ parts }) =>
      parts.filter(({ shape }) => shape === 'boxes').reduce((sum, { count }) => sum + count, 0),
    );
  assert.deepEqual(countsOf('arrival'), [720, 502, 670, 327]);
  assert.deepEqual(countsOf('patent'), [648, 512, 125]);
});

test('the tear line is at one height on both sides of the second sheet', () => {
  const [front, back] = formOf('arrival')
    .blank.pages.slice(2)
    .map(({ parts, shift }) => (parts.find(({ shape }) => shape === 'tearLine').y + shift[1]).toFixed(1));
  assert.equal(front, back);
});

test('the arrival notification is filled in capitals, and its tear-off part repeats it', () => {
  assert.deepEqual(writingOf(formOf('arrival', withPaper('passport', { number: 'FA1234567' }))), [
    'ҶӮРАЕВ|JURAEV|ФАРИД|FARID|ТАДЖИКИСТАН|15|03|1990|X|ТАДЖИКИСТАН|ХУДЖАНД|ПАСПОРТ|FA|1234567|02|01|2022|01|01|2032|' +
      'X|9000000001|ПЛИТОЧНИК|03|01|2027|02|04|2027|4627|0012345',
    'МОСКВА|УЛ. ПРИМЕРНАЯ|Д. 1|X',
    'X|ҶӮРАЕВ|ФАРИД|ТАДЖИКИСТАН|15|03|1990|X|ПАСПОРТ|FA|1234567|02|01|2022|01|01|2032|МОСКВА|УЛ. ПРИМЕРНАЯ|Д. 1|02|04|2027',
    '4950000000|ООО «ПРИМЕР»|7700000425|МОСКВА|ОБРАЗЦОВЫЙ ПЕР.|Д. 2|ООО «ПРИМЕР»|7700000425',
  ]);
});

test('a landlord is named as a person on both parts, and nothing of the employer is printed', () => {
  const landlord = {
    hostKind: 'someoneElse',
    hostType: 'individual',
    hostName: 'Алиев Рашид Али оглы',
    hostAddress: 'Москва, ул. Мира, д. 5',
    hostPassport: '4510123456',
  };
  const form = formOf('arrival', withDraft('arrival', landlord));
  const [, , front, back] = writingOf(form);
  assert.ok(front.startsWith('X|АЛИЕВ|РАШИД|АЛИ ОГЛЫ|ПАСПОРТ|4510|123456|МОСКВА|УЛ. МИРА|Д. 5|'), front);
  assert.equal(back, 'АЛИЕВ|РАШИД|АЛИ ОГЛЫ');
  assert.deepEqual([form.gaps, form.byHand.map(({ id }) => id)], [[], ['hostPassportDate']]);

  const withInitials = formOf('arrival', withDraft('arrival', { ...landlord, hostName: 'Алиев Р. А.' }));
  assert.equal(withInitials.gaps[0].rows[0].gap, 'notFullName');
});

test('an earlier patent is printed only in an application for another region', () => {
  const patent = {
    series: '50',
    number: '2600000001',
    blankNumber: 'ПР1234567',
    issueDate: '2026-12-10',
    monthsPaid: 3,
  };
  const lastPage = (answers) =>
    writingOf(formOf('patent', { papers: { patent }, ...withDraft('patent', answers) }))[2];
  assert.equal(lastPage({ forAnotherRegion: 'no' }), '+79000000001|X');
  assert.equal(
    lastPage({ forAnotherRegion: 'yes' }),
    '50|2600000001|ПР|1234567|10|12|2026|09|03|2027|+79000000001|X',
  );
});

test('a value one letter too long is named, and its boxes stay empty', () => {
  const withTrade = (length) => formOf('arrival', withPaper('contract', { trade: 'ю'.repeat(length) }));
  assert.deepEqual(withTrade(27).tooLong, []);
  const form = withTrade(28);
  assert.deepEqual(
    form.tooLong.map(({ id, overflow }) => [id, overflow.text.length, overflow.room]),
    [['trade', 28, 27]],
  );
  assert.doesNotMatch(writingOf(form)[0], /Ю/);
});

test('a foreign phone is never printed after the +7 of the arrival notification', () => {
  for (const phone of ['+992900000001', '+3741000001', '992900000001']) {
    const tooLongIn = (template) =>
      formOf(template, withDraft('shared', { phone })).tooLong.map(({ id }) => id);
    assert.deepEqual([tooLongIn('arrival'), tooLongIn('patent')], [['phone'], []]);
  }
});

test('a legal form is abbreviated only when the name would not fit otherwise', () => {
  const backFor = (employerName) => writingOf(formOf('arrival', withPaper('contract', { employerName })))[3];
  assert.match(backFor('Общество с ограниченной ответственностью «Пример»'), /\|ООО «ПРИМЕР»\|/);
  assert.match(backFor('Акционерное общество «Пример»'), /\|АКЦИОНЕРНОЕ ОБЩЕСТВО\|«ПРИМЕР»\|/);
});

test('a text over several rows is printed whole or not at all', () => {
  const word = fc.integer({ min: 1, max: 40 }).map((length) => 'ЪЭЮ'.repeat(14).slice(0, length));
  const words = fc.array(word, { minLength: 1, maxLength: 7 });
  const isNeverCut = fc.property(words, (picked) => {
    const homeAddress = picked.join(' ');
    const form = formOf('patent', withDraft('shared', { homeAddress }));
    const printed = writingOf(form)[0].replace(/[^ЪЭЮ]/g, '');
    assert.equal(printed, form.tooLong.length > 0 ? '' : picked.join(''));
    assert.ok(homeAddress.length > 126 || form.tooLong.length === 0);
    for (const [{ count }, letters] of form.letters) assert.ok(letters.length <= count);
  });
  fc.assert(isNeverCut, { seed: 1, numRuns: 100 });
});

test('markup in an answer stays text', () => {
  const { body } = formPrintout(formOf('patent', withDraft('patent', { office: '</text><image href="x">' })));
  assert.match(String(body), /&lt;\/TEXT&gt;&lt;IMAGE HREF=&quot;X&quot;&gt;/);
});
