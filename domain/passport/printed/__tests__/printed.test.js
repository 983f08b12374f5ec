import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { TODAY, parse, printZone } from '../../__tests__/zones.js';
import { withPrintedZone } from '../index.js';

// The zone's holder is NAMUNAEV BOTIR ALI, FA0012345, born 1990-03-15, with an expiry of 2034-05-19.

function line(text, { x = 500, y = 0, size = 26, confidence = 0.92, second = text, cyrillic = '' } = {}) {
  const toWords = (reading) =>
    reading
      .split(' ')
      .filter(Boolean)
      .map((word) => ({ text: word, confidence }));
  return {
    box: { x, y, width: text.length * size * 0.6, height: size },
    size,
    words: toWords(text),
    secondWords: toWords(second),
    cyrillicWords: toWords(cyrillic),
  };
}

const caption = (text, place) => line(text, { size: 15, second: '', ...place });
const captioned = (name, value, { y = 0, ...options } = {}) => [
  caption(name, { y }),
  line(value, { y: y + 25, ...options }),
];
const column = (...texts) => texts.map((text, row) => line(text, { y: row * 80 }));

const read = (lines, holder, format = 'TD3') =>
  withPrintedZone(parse(printZone(format, holder)), lines, { today: TODAY }).fields;
const issueDateIn = (...given) => read(...given).issueDate?.value;
const lowered = (fields) =>
  Object.keys(fields).filter((name) => fields[name].reasons.includes('printDiffers'));

describe('the issue date', () => {
  const SPELLINGS = [
    ...['20 05 2024', '20.05.2024', '20/05/2024', '20-05-2024', '20.05.24', '2024-05-20', '20052024'],
    ...['20 MAY 2024', '20MAY2024', '20 MAY/MAI 24', '20 Mai / May 2024', '20 MAM / MAY 2024'],
    ...['2O.O5.2O24', '20,05.2024.', '2005 2024', 'MIA 26283 20.05.2024', '20.05.2024 19.05.2034'],
  ];
  for (const spelling of SPELLINGS) {
    test(`is read from "${spelling}"`, () => {
      assert.equal(issueDateIn(column('15.03.1990', spelling)), '2024-05-20');
    });
  }

  test('is read from a Russian month', () => {
    assert.equal(issueDateIn([line('20 MAS 2024', { cyrillic: '20 МАЯ 2024' })]), '2024-05-20');
  });

  test('is a suggestion, with its place on the page', () => {
    const printed = line('20.05.2024');
    const { state, reasons, box } = read([printed]).issueDate;
    assert.deepEqual({ state, reasons, box }, { state: 'compare', reasons: ['printed'], box: printed.box });
  });

  test('is never worked out from the expiry, nor taken from the birth date or the future', () => {
    assert.equal(issueDateIn(column('15.03.1990', '19.05.2034', '01.02.2027', '31.02.2024')), undefined);
  });

  test('stands as printed when the term is unusual', () => {
    assert.equal(issueDateIn(column('03.11.2025')), '2025-11-03');
    assert.equal(issueDateIn(column('20.08.2024')), '2024-08-20');
  });

  test('is mended when one weak digit keeps it from a usual term', () => {
    assert.equal(issueDateIn([line('20.08.2024', { confidence: 0.4 })]), '2024-05-20');
    assert.equal(issueDateIn([line('20.05.2624', { confidence: 0.4 })]), '2024-05-20');
  });

  test('is left out when the weak digit could be either usual day', () => {
    assert.equal(issueDateIn([line('29.05.2024', { confidence: 0.3 })]), undefined);
  });

  test('is not a misread expiry', () => {
    assert.equal(issueDateIn([line('19.05.2024', { second: '19.05.2034' })]), undefined);
    assert.equal(issueDateIn(captioned('Date of expiry', '19.05.2024', { confidence: 0.6 })), undefined);
  });

  test('goes by its caption among other dates', () => {
    const lines = [
      line('01.09.2025', { y: 300 }),
      ...captioned('Berilgan sanasi / Date of issue', '03.11.2025'),
    ];
    assert.equal(issueDateIn(lines), '2025-11-03');
  });
});

describe('wording', () => {
  test('is found under, beside or after a caption, even a misread one', () => {
    const layouts = [
      captioned('Piace of blrth', 'TASHKENT'),
      [caption('Place of birth', { y: 8 }), line('TASHKENT', { x: 750 })],
      [line('Place of birth: TASHKENT')],
    ];
    for (const lines of layouts) assert.equal(read(lines).birthPlace.value, 'TASHKENT');
  });

  test('goes to its own column when two captions run together', () => {
    const fields = read([
      caption('Berilgan sanasi / Date of issue Kim tomonidan berilgan / Authority'),
      line('20.05.2024', { y: 25 }),
      line('MIA 26283', { x: 800, y: 25 }),
    ]);
    assert.deepEqual([fields.issueDate.value, fields.authority.value], ['2024-05-20', 'MIA 26283']);
  });

  test('is the Latin half of two languages, and Cyrillic where that stands alone', () => {
    const placeIn = (text, cyrillic) =>
      read(captioned('Place of birth', text, { cyrillic })).birthPlace.value;
    assert.equal(placeIn('KYJIOB / KULOB', 'КУЛОБ / КУТОВ'), 'KULOB');
    assert.equal(placeIn('KYJIOB', 'КУЛОБ'), 'КУЛОБ');
  });

  test('runs on to a second line', () => {
    const lines = [...captioned('Authority', 'STATE PERSONALIZATION'), line('CENTRE', { y: 62 })];
    assert.equal(read(lines).authority.value, 'STATE PERSONALIZATION CENTRE');
  });

  test('takes the authority over the place of issue when a page has both', () => {
    const lines = [...captioned('Place of issue', 'MOSCOW'), ...captioned('Authority', 'EMBASSY', { y: 90 })];
    assert.equal(read(lines).authority.value, 'EMBASSY');
    assert.equal(read(lines.slice(0, 2)).authority.value, 'MOSCOW');
  });

  test('is left out when it was read poorly, or has no caption', () => {
    assert.equal(read(captioned('Place of birth', 'TASHKFNI', { confidence: 0.3 })).birthPlace, undefined);
    assert.equal(read(column('TASHKENT')).birthPlace, undefined);
  });

  test('gives a patronymic by its ending, unless the zone has it already', () => {
    assert.equal(read(column('BOTIR', 'KARIMOVICH')).patronymic.value, 'KARIMOVICH');
    assert.equal(read(column('ALI UGLI'), { givenNames: 'BOTIR ALI UGLI' }).patronymic, undefined);
    assert.equal(read(captioned('Patronymic', 'XXX')).patronymic, undefined);
  });
});

describe('a Cyrillic name', () => {
  const surnameFrom = (cyrillic, surname) =>
    read([line('?', { cyrillic })], { surname }).surnameCyrillic?.value;

  test('is offered only when it spells the name in the zone', () => {
    assert.equal(surnameFrom('ЖУМАБАЕВ / 2НОМАВАЕУ', 'ZHUMABAEV'), 'ЖУМАБАЕВ');
    assert.equal(surnameFrom('ЖУМАБАЕБ', 'ZHUMABAEV'), undefined);
    assert.equal(surnameFrom('МАМУМАЕУ', 'NAMUNAEV'), undefined);
  });

  test('comes in Russian letters', () => {
    assert.equal(surnameFrom('ЧУРАЕВ', 'JURAEV'), 'ДЖУРАЕВ');
    assert.equal(surnameFrom('БАХТИЕРОВ', 'BAKHTIYOROV'), 'БАХТИЁРОВ');
    assert.equal(surnameFrom('9МУРОВ', 'OMUROV'), 'ОМУРОВ');
  });

  test('is a patronymic by its ending when no Latin one is printed', () => {
    const lines = [line('?', { cyrillic: 'ПЕТРОВИЧ' })];
    assert.equal(read(lines).patronymicCyrillic.value, 'ПЕТРОВИЧ');
    assert.equal(read(lines, { surname: 'PETROVICH' }).patronymicCyrillic, undefined);
  });

  test('is never taken from a visa', () => {
    const fields = read([line('KARIMOVICH', { cyrillic: 'КАРИМОВИЧ' }), line('FA0012346')], {}, 'MRV-A');
    assert.deepEqual(
      [fields.patronymic, fields.patronymicCyrillic, lowered(fields)],
      [undefined, undefined, []],
    );
  });
});

describe('the second opinion', () => {
  const DISAGREEMENTS = {
    documentNumber: ['FA 0012845', 'FA0012845'],
    surname: ['NAMUMAEV', 'NAMUMAEV'],
    givenNames: ['BOTUR ALI', 'BOTUR'],
    birthDate: ['16.03.1990', '1990-03-16'],
    expiryDate: ['19 MAY 2035', '2035-05-19'],
  };
  for (const [name, [text, value]] of Object.entries(DISAGREEMENTS)) {
    test(`lowers ${name}, and keeps its value, when the print plainly differs`, () => {
      const fields = read([line(text)]);
      assert.deepEqual(lowered(fields), [name]);
      assert.deepEqual([fields[name].state, fields[name].printed.value], ['compare', value]);
      assert.equal(fields[name].value, read([])[name].value);
    });
  }

  test('hears two weak readings of a number when the Russian model sees the same digits', () => {
    const weak = (text, options) => lowered(read([line(text, { confidence: 0.4, ...options })]));
    assert.deepEqual(weak('14 03 1990', { cyrillic: '14.03 1990' }), ['birthDate']);
    assert.deepEqual(weak('14 03 1990', { cyrillic: '15 03 1990' }), []);
    assert.deepEqual(weak('14 03 1990', { cyrillic: '14 03 1990', second: '19 03 1990' }), []);
  });

  test('goes by the digits of a number whose one letter is misread', () => {
    const numberIn = (text, second) =>
      read([line(text, { second })], { documentNumber: 'T6891494' }).documentNumber;
    assert.equal(numberIn('16891497', 'T6891497').printed.value, 'T6891497');
    assert.equal(numberIn('16891494', '76891494').printed, undefined);
  });

  test('hears a wholly different value only under its caption', () => {
    assert.deepEqual(lowered(read(captioned('Surname', 'KARIMOV'))), ['surname']);
    assert.deepEqual(lowered(read(captioned('Date of birth', '02.11.1987'))), ['birthDate']);
    assert.deepEqual(lowered(read(column('KARIMOV', '02.11.1987', 'AB7654321'))), []);
  });

  test('names the Latin half of a line in two alphabets', () => {
    assert.equal(read(captioned('Surname', 'HAMYHAEB / NAMUNOEV')).surname.printed.value, 'NAMUNOEV');
  });

  test('ignores weak readings, readings that differ and mere look-alikes', () => {
    const pages = [
      [line('FA0012845', { confidence: 0.7 })],
      [line('FA0012845', { second: 'FA0012945' })],
      column('FA0012845', 'FA0012345'),
      column('FAOO1234S'),
      column('19.05.2024'),
    ];
    for (const lines of pages) assert.deepEqual(lowered(read(lines)), []);
  });

  test('allows for how the zone spells names', () => {
    const pairs = {
      MÄNNIK: 'MAENNIK',
      'G‘ULOMOV': 'GULOMOV',
      'AL-FARABI': 'AL FARABI',
      'ABDU RAHMON': 'ABDURAHMON',
    };
    for (const [printed, surname] of Object.entries(pairs)) {
      assert.deepEqual(lowered(read(captioned('Surname', printed), { surname })), [], printed);
    }
  });
});

test('no print makes it throw, change a value of the zone or call anything sure', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Authority', 'Date of issue', 'Surname', '20.05.2024', '99 MAY 00', '/'),
  );
  const anyLine = fc
    .record({
      text: fc.array(word, { minLength: 1, maxLength: 4 }),
      y: fc.nat(200),
      size: fc.integer({ min: 11, max: 40 }),
    })
    .map(({ text, ...place }) => line(text.join(' '), { ...place, cyrillic: text[0] }));
  const before = read([]);
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 8 }), (lines) => {
      for (const [name, { value, state }] of Object.entries(read(lines))) {
        if (name in before) assert.equal(value, before[name].value);
        if (state === 'sure') assert.equal(before[name].state, 'sure');
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});
