import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse as parseWithOracle } from 'mrz';
import sharp from 'sharp';
import { parseMrz } from '../../../../domain/passport/index.js';
import { COUNTRY_CHOICES } from '../designs.js';
import { inventHolder } from '../holders.js';
import { generateNonPassport, generatePage } from '../index.js';
import { createRandom } from '../random.js';
import { zoneLines } from '../zoneLines.js';

const SMALL = { seed: 7, width: 400 };

test('every invented holder has a valid zone, in the number formats of their country', () => {
  const documents = [
    ...COUNTRY_CHOICES.map((country) => [country, 'passport', 'P<']),
    ['KGZ', 'idCard', 'ID'],
  ];
  for (const [country, kind, code] of documents) {
    for (let seed = 0; seed < 100; seed += 1) {
      const holder = inventHolder(createRandom(seed), country, kind);
      const lines = zoneLines(holder, { kind, code });
      assert.ok(parseWithOracle(lines).valid, lines.join('\n'));

      const confidences = lines.map((line) => [...line].fill(1));
      const { fields } = parseMrz(lines, { today: '2027-01-06', confidences });
      for (const name of ['documentNumber', 'birthDate', 'expiryDate']) {
        assert.deepEqual([fields[name].value, fields[name].state], [holder[name], 'sure'], lines.join('\n'));
      }
    }
  }
});

test('a seed always gives the same page, and another seed another', async () => {
  const [first, again, other] = await Promise.all([SMALL, SMALL, { ...SMALL, seed: 8 }].map(generatePage));
  assert.deepEqual(first, again);
  assert.notDeepEqual(first.truth.mrz, other.truth.mrz);
});

test('how a page is photographed leaves its holder as they were', async () => {
  const usual = await generatePage(SMALL);
  const spoiled = await generatePage({ ...SMALL, flaw: 'dark', rotation: 90, blur: 2 });
  assert.deepEqual(spoiled.truth.fields, usual.truth.fields);

  const { width, height } = await sharp(spoiled.jpeg).metadata();
  assert.deepEqual([width, height], [300, 400]);
  assert.ok((await sharp(spoiled.jpeg).stats()).channels[0].mean < 35);
});

test('other papers have no zone, and an unknown option is refused', async () => {
  assert.equal((await generateNonPassport(SMALL)).truth.mrz, null);
  await assert.rejects(generatePage({ ...SMALL, country: 'FRA' }), /country must be one of UZB/);
});
