import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toSheet } from '../sheet.js';
import { PAGE, linesOf, read, valuesOn } from './printed.js';

const PATENT_FRONT = `ПАТЕНТ
серия 50 № 2612345678
Фамилия          НАМУНАЕВ
Имя              БОТИР
Отчество         ФАРРУХ УГЛИ
Дата рождения    15.03.1990`;

test("a patent's front gives no day, and its back no holder", () => {
  assert.deepEqual(valuesOn(PATENT_FRONT), {
    type: 'patent',
    series: '50',
    number: '2612345678',
    region: '50',
    holderName: 'НАМУНАЕВ БОТИР ФАРРУХ УГЛИ',
  });
  const back =
    'Территория действия\nТОМСКАЯ ОБЛАСТЬ\nКем выдан\nУМВД РОССИИ\nДата выдачи   21.07.2026\nФамилия, имя   Образцова Анна';
  assert.deepEqual(valuesOn(back), { type: 'patent', region: '70', issueDate: '2026-07-21' });
  assert.deepEqual([read(PATENT_FRONT).side, read(back).side], ['front', 'back']);
});

test("nothing is sure, and a value's box is round its own words", () => {
  const { state, box } = read(PATENT_FRONT).fields.number;
  assert.equal(state, 'compare');
  assert.deepEqual(
    [box.x * PAGE.width, box.y * PAGE.height, box.width * PAGE.width].map(Math.round),
    [124, 42, 113],
  );
});

test('a region is told from those with like names, and two give none', () => {
  const regions = {
    'г. Москва': '77',
    'Московская обл.': '50',
    'Омская область': '55',
    'Алтайский край': '22',
    'Республика Алтай': '04',
    'Ямало-Ненецкий АО': '89',
    'Москва и Московская область': undefined,
  };
  for (const [name, code] of Object.entries(regions))
    assert.equal(valuesOn(`Территория действия: ${name}`, { type: 'patent' }).region, code, name);
});

test("a registration lasts for the stay, not until the passport's expiry", () => {
  const slip = (stay) => `Линия отрыва
Настоящим подтверждается, что
Дата выдачи: число [14] месяц [04] год [2025]   Срок действия до: число [13] месяц [04] год [2035]
в установленном порядке уведомил о прибытии в место пребывания по адресу:
[Г. МОСКВА]
улица [ПРОБНАЯ]
дом [5А] квартира [12]
Заявленный срок пребывания до: ${stay}`;
  assert.deepEqual(valuesOn(slip('число [18] месяц [01] год [2027]')), {
    type: 'registration',
    expiryDate: '2027-01-18',
    address: 'Г. МОСКВА, ул. ПРОБНАЯ, д. 5А, кв. 12',
  });
  assert.equal(valuesOn(slip('число [~18] месяц [01] год [2027]')).expiryDate, undefined);
  assert.equal(valuesOn(slip('')).expiryDate, undefined);
});

test('a migration card that is filled by hand gives its entry from the stamp', () => {
  const card =
    'Миграционная карта   Серия   46 26\n№   0123456\nДата рождения\n25.04.1981\nСрок пребывания\nС/From: ~1Б.О4   До/To: ~/3.07\nРОССИЯ КПП\n15 04 26 9';
  for (const text of [card, card.replace('15 04 26 9', '1504269')]) {
    assert.deepEqual(valuesOn(text), {
      type: 'migrationCard',
      series: '4626',
      number: '0123456',
      entryDate: '2026-04-15',
    });
  }
});

test("a policy's last day is found in any wording of its term", () => {
  const terms = [
    'Срок действия: с «09» апреля 2026 г. по «08» апреля 2027 г.',
    'Полис действует с 00 ч. 00 мин. 09.04.2026 до 23 ч. 59 мин.\n08.04.2027 включительно',
    'Период страхования   09.04.2026 – 08.04.2027',
    'Начало действия      Окончание действия\n09.04.2026           08.04.2027',
    'Действителен с 09.04.2026\nДействителен до 08.04.2027',
    'Договор вступает в силу 9 апреля 2026 года и действует по 8 апреля 2027 года',
    'Паспорт действителен до 01.02.2033\nСрок страхования с 09.04.26 по 08.04.27',
    'Срок действия полиса\nс      09.04.2026\nпо     08.04.2027',
  ];
  for (const term of terms) {
    const policy = `Лицензия СЛ № 0000 от 14.03.2019\nПОЛИС ДМС № 001-АБ/123456 от 06.04.2026\nСтрахователь\n${term}`;
    assert.deepEqual(
      valuesOn(policy),
      { type: 'insurance', number: '001-АБ/123456', issueDate: '2026-04-06', expiryDate: '2027-04-08' },
      term,
    );
  }
});

test('a contract that names the patent and the policy is a contract', () => {
  const contract = `ТРУДОВОЙ ДОГОВОР № 7
Общество с ограниченной ответственностью «Пример» (ИНН 7727406020), далее «Работодатель», и
Намунаев Ботир, именуемый в дальнейшем «Работник», заключили настоящий договор.
Работник принимается в качестве подсобного рабочего. Дата начала работы: 01.08.2026.
Договор заключен на определенный срок с 01.08.2026 по 20.07.2027.
Патент серия 77 № 2612345678.
Полис добровольного медицинского страхования № 123456.`;
  assert.deepEqual(valuesOn(contract), {
    type: 'contract',
    employerName: 'ООО «Пример»',
    employerInn: '7727406020',
    trade: 'подсобного рабочего',
    kind: 'employment',
    startDate: '2026-08-01',
    expiryDate: '2027-07-20',
    holderName: 'НАМУНАЕВ БОТИР',
  });
});

test('an INN or a SNILS that fails its check digits is not suggested', () => {
  assert.equal(valuesOn('СТРАХОВОЕ СВИДЕТЕЛЬСТВО\n112-233-445 95').number, '11223344595');
  assert.equal(valuesOn('СТРАХОВОЕ СВИДЕТЕЛЬСТВО\n112-233-446 95').number, undefined);
  assert.equal(valuesOn('ИНН 500100732250', { type: 'inn' }).number, undefined);
});

test('other papers have no type', () => {
  const others = [
    '',
    'ОБЪЯВЛЕНИЕ\nПри себе иметь паспорт и патент',
    'КАССОВЫЙ ЧЕК\nХлеб   45.00\nИТОГО   45.00\n05.11.2026 14:03',
  ];
  for (const text of others) assert.deepEqual(valuesOn(text), { type: null }, text);
});

test('no jumble of captions and values makes any kind throw, or gives a box off the page', () => {
  const pieces =
    'Фамилия|Имя|Дата выдачи|Сумма|Итого|№|с|по|до|05.11.2026|10 000,00|[18]|[2027]|\n|\n|   |ООО «А|по адресу:|Цель визита|Работа|~—|ПОЛИС|Срок пребывания|ИВАН'.split(
      '|',
    );
  const types =
    'patent workPermit visa migrationCard registration insurance contract examCertificate inn receipt passport'.split(
      ' ',
    );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...pieces), { maxLength: 9 }),
      fc.constantFrom(...types),
      (parts, type) =>
        Object.values(read(parts.join(' '), { type }).fields).every(
          ({ box }) => box.x >= 0 && box.width > 0 && box.y + box.height <= 1,
        ),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test("a small caption stays in the row of a form's tall boxes", () => {
  const lines = linesOf('[120]   квартира   [262]');
  for (const { isBoxed, words } of lines)
    Object.assign(words[0].box, isBoxed ? { y: 0, height: 32 } : { y: 22, height: 10 });
  assert.equal(toSheet(lines).text, '120\tквартира\t262\n');
});
