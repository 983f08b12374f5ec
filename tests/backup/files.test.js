import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openExport } from '../../app/services/backup/importVault.js';
import { sampleBody, sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { fileOf, openPhone } from './phone.js';

const source = await openPhone();
await source.records.saveAll([sampleRecord('passport'), sampleRecord('insurance')]);
const pages = [await source.addPage('passport-1'), await source.addPage('passport-1')];
const zip = await source.exportZip();
const files = unzipSync(zip);
const text = strFromU8(files['data.json']);

const withText = (changed) => zipSync({ ...files, 'data.json': strToU8(changed) });
const renamed = (rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));

function withData(change) {
  const data = JSON.parse(text);
  change(data);
  return withText(JSON.stringify(data));
}

/** Changes the table of contents' last entry, which is data.json. */
function withListing(change) {
  const copy = Buffer.from(zip);
  change(copy.subarray(copy.lastIndexOf('PK\x01\x02')));
  return copy;
}

/** The same archive as `zip -fz` ends it, with ZIP64's records. */
function withWideEnd() {
  const at = zip.length - 22;
  const [wide, link, end] = [Buffer.alloc(56), Buffer.alloc(20), Buffer.from(zip.subarray(at))];
  wide.write('PK\x06\x06');
  wide.writeUInt32LE(end.readUInt32LE(12), 40);
  wide.writeUInt32LE(end.readUInt32LE(16), 48);
  link.write('PK\x06\x07');
  link.writeUInt32LE(at, 8);
  return Buffer.concat([zip.subarray(0, at), wide, link, end.fill(0xff, 12, 20)]);
}

const SAME_RESULT = {
  'stored without compression': zipSync(files, { level: 0 }),
  'zipped again on a Mac': zipSync({
    ...renamed((name) => `Мои документы/${name}`),
    ...Object.fromEntries(
      Object.keys(renamed((name) => `__MACOSX/${name}`.replace(/[^/]+$/, '._$&'))).map((name) => [
        name,
        strToU8('fork'),
      ]),
    ),
  }),
  'with backslashes and capitals': zipSync(
    renamed((name) => `copy\\${name.replaceAll('/', '\\').toUpperCase()}`),
  ),
  'with a ZIP64 ending': withWideEnd(),
  'saved by Notepad': withText(`\ufeff${text.replaceAll('\n', '\r\n')}`),
};

for (const [name, file] of Object.entries(SAME_RESULT)) {
  test(`an export ${name} gives the same vault`, async () => {
    const phone = await openPhone();
    await phone.importZip(file);
    assert.deepEqual(await phone.contents(), await source.contents());
  });
}

test('data.json is laid out for a person to read', () => {
  assert.equal(text, `${JSON.stringify(JSON.parse(text), null, 2)}\n`);
});

const REFUSED = [
  ['an empty file', new Uint8Array(), 'notAnExport'],
  ['data.json by itself', files['data.json'], 'notAnExport'],
  ['a ZIP of other things', zipSync({ 'photo.jpg': strToU8('photo') }), 'notAnExport'],
  ['another program’s data.json', withText('[]'), 'notAnExport'],
  ['a download that was cut short', zip.subarray(0, -100), 'exportDamaged'],
  ['broken JSON', withText(text.slice(0, -10)), 'exportDamaged'],
  ['entities that are no lists', withData((data) => (data.entities.Document = 7)), 'exportDamaged'],
  ['a list of files that holds no names', withData((data) => (data.imageFiles = { a: 7 })), 'exportDamaged'],
  ['a later format', withData((data) => (data.formatVersion += 1)), 'exportTooNew'],
  ['a ZIP with a password', withListing((entry) => (entry[8] |= 1)), 'exportRepacked'],
  ['records of 1 GB', withListing((entry) => entry.writeUInt32LE(2 ** 30, 24)), 'exportTooLarge'],
  ['records larger than they claim', withListing((entry) => entry.writeUInt32LE(10, 24)), 'exportDamaged'],
];

for (const [name, file, code] of REFUSED) {
  test(`${name} is refused as ${code}`, async () => {
    await assert.rejects((await openPhone()).open(file), { code });
  });
}

test('a file of 3 GB is refused unread', async () => {
  await assert.rejects(openExport({ size: 3 * 2 ** 30 }, { account: source }), { code: 'exportTooLarge' });
});

test('a flipped byte anywhere is refused, reported or harmless', async () => {
  const whole = await source.contents();
  const flips = fc.asyncProperty(fc.nat(zip.length - 1), async (at) => {
    const [phone, copy] = [await openPhone(), Buffer.from(zip)];
    copy[at] ^= 0x55;
    const outcome = await phone.importZip(copy).catch((error) => error);
    const contents = await phone.contents();
    for (const key of Object.keys(contents)) assert.deepEqual(contents[key], whole[key]);
    if (outcome instanceof Error) assert.match(outcome.code, /^(export[A-Z]|notAnExport)/);
    else assert.equal(phone.records.list('page').length + outcome.absentImages, 2);
  });
  await fc.assert(flips, { seed: 1, numRuns: 150 });
});

test('a bad record or image costs only itself, and a stamp from the future beats nothing', async () => {
  const data = JSON.parse(text);
  const [passport, insurance] = data.entities.Document;
  passport.editStamp = '099999999999999-0000-phone';
  insurance.expiryDate = '2027-02-30';
  data.entities.Trip = [null, { id: '../trip' }];
  data.entities.Constructor = [{ id: 'unknown' }];
  const notAPhoto = { [data.imageFiles[pages[0].imageId]]: strToU8('text') };
  const phone = await openPhone(source.user);
  await phone.records.save('document', 'passport-1', sampleBody('passport', { number: 'FB7777777' }));

  const summary = await phone.importZip(
    zipSync({ ...files, ...notAPhoto, 'data.json': strToU8(JSON.stringify(data)) }),
  );
  assert.deepEqual([summary.invalid, summary.absentImages, summary.pages], [3, 1, 1]);
  assert.equal(phone.records.get('document', 'passport-1').fields.number, 'FB7777777');
});

test('a document whose date an editor rewrote is named, and its pages stay out with it', async () => {
  const phone = await openPhone();
  const { invalid, firstInvalid } = await phone.importZip(
    withText(text.replace('"2034-05-19', '"05/19/2034')),
  );
  assert.deepEqual([invalid, firstInvalid], [3, 'passport-1, expiryDate']);
  assert.deepEqual(Object.keys(await phone.contents()), ['document/insurance-1']);
});

test('a full disk stops an import before any record changes, and a second try completes it', async (t) => {
  const phone = await openPhone();
  const full = t.mock.method(phone.images, 'addAsIs');
  full.mock.mockImplementationOnce(
    () => Promise.reject(Object.assign(new Error(), { code: 'storageFull' })),
    1,
  );
  await assert.rejects(phone.importZip(zip), { code: 'storageFull' });
  assert.deepEqual(await phone.contents(), {});
  await phone.importZip(zip);
  assert.deepEqual(await phone.contents(), await source.contents());
});

test('300 pages pass through one at a time', async () => {
  const [full, empty] = [await openPhone(), await openPhone()];
  await full.records.saveAll([sampleRecord('contract')]);
  for (let page = 0; page < 300; page += 1) await full.addPage('contract-1', 20_000);
  const pieces = [];
  await full.exportTo((piece) => pieces.push(piece));
  const file = fileOf(Buffer.concat(pieces));
  const lengths = pieces.map(({ length }) => length);
  const read = (start, length) => lengths.push(length) && file.read(start, length);

  const opened = await openExport({ ...file, read }, { account: empty, userId: empty.user.id });
  await opened.run({ onProgress() {} });
  assert.deepEqual(await empty.contents(), await full.contents());
  // The largest piece is data.json.
  assert.ok(Math.max(...lengths) < file.size / 20);
});

test('a page’s PDF is exported and imported byte for byte, and the page outlives its loss', async () => {
  const [phone, pdfImageId, pdf] = [await openPhone(), randomUUID(), strToU8('%PDF-1.7\n%%EOF\n')];
  const page = await phone.addPage('insurance-1');
  await phone.images.addAsIs(pdfImageId, pdf);
  await phone.records.save('page', page.id, { ...page, pdfImageId });
  const exported = unzipSync(await phone.exportZip());
  const name = Object.keys(exported).find((path) => path.endsWith('.pdf'));
  assert.deepEqual(exported[name], pdf);

  const whole = await openPhone(phone.user);
  await whole.importZip(zipSync(exported));
  assert.deepEqual(new Uint8Array(await whole.images.bytes(pdfImageId)), pdf);

  delete exported[name];
  const without = await openPhone(phone.user);
  await without.importZip(zipSync(exported));
  assert.deepEqual(without.records.list('page'), [page]);
});
