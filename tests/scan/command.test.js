import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { overlapOf } from '../../bench/overlap.js';
import { generatePaper } from '../../modules/text-reader/test-pages/papers/index.js';
import { LOCKED_PDF } from './pdfs.js';

const PAGE = 'tests/browser/fixtures/passport-page.jpg';
const TRUTH = JSON.parse(readFileSync(PAGE.replace('.jpg', '.json'), 'utf8'));
const folder = mkdtempSync(join(tmpdir(), 'scan-command-'));
after(() => rmSync(folder, { recursive: true }));

function scan(...options) {
  const { status, stdout, stderr } = spawnSync('node', ['scripts/scan.js', ...options], { encoding: 'utf8' });
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

function save(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

test('a page gives its zone, its fields and the printed issue date', () => {
  const { status, lines } = scan(PAGE);
  const [{ file, mrz, mrzMs, fields }] = lines;
  assert.deepEqual([status, lines.length, file, mrz, typeof mrzMs], [0, 1, PAGE, TRUTH.mrz, 'number']);
  for (const name of [
    'documentNumber',
    'surname',
    'givenNames',
    'citizenship',
    'birthDate',
    'sex',
    'expiryDate',
  ]) {
    assert.deepEqual(fields[name], { value: TRUTH.fields[name], state: 'sure' });
  }
  assert.deepEqual(fields.issueDate, { value: TRUTH.fields.issueDate, state: 'compare' });
});

test('every kind of image file reads alike', async () => {
  const small = await sharp(PAGE).resize(900).toBuffer();
  const { data: ink, info } = await sharp(small)
    .greyscale()
    .negate()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  const variants = {
    'mirrored by exif.jpg': sharp(small).flop().withMetadata({ orientation: 2 }),
    'turned by exif.jpg': sharp(small).rotate(270).withMetadata({ orientation: 6 }),
    'cmyk.jpg': sharp(small).toColourspace('cmyk'),
    'grey.jpg': sharp(small).toColourspace('b-w'),
    'deep.png': sharp(small).toColourspace('rgb16').png(),
    'ink on nothing.png': sharp({ create: { ...size, channels: 3, background: '#000' } })
      .joinChannel(ink, { raw: { ...size, channels: 1 } })
      .png(),
    'page.webp': sharp(small).webp(),
    'large.jpg': sharp(PAGE).resize(4000),
  };
  const files = [];
  for (const [name, image] of Object.entries(variants)) files.push(save(name, await image.toBuffer()));
  const { lines } = scan('--mrz-only', ...files);
  assert.deepEqual(
    lines.map(({ file, mrz }) => [file, mrz]),
    files.map((file) => [file, TRUTH.mrz]),
  );
});

test('a file that is no image gives an error, and the rest go on', async () => {
  const blank = await sharp({ create: { width: 300, height: 200, channels: 3, background: '#fff' } })
    .png()
    .toBuffer();
  const bad = [save('text.jpg', 'not an image'), save('empty.png', ''), join(folder, 'missing.jpg'), folder];
  const { status, lines } = scan('--mrz-only', ...bad, save('blank.png', blank), PAGE);
  assert.equal(status, 0);
  assert.deepEqual(
    lines.map(({ error }) => Boolean(error)),
    [true, true, true, true, false, false],
  );
  assert.deepEqual([lines[4].mrz, lines[4].problem, lines[5].mrz], [null, 'noZone', TRUTH.mrz]);
});

test('--paper gives the type, the corners in the full upright image, and the fields of a photo or a PDF', async () => {
  const photo = await generatePaper({ seed: 10_001, layout: 'patentBack', blur: 0.7 });
  const receipt = await generatePaper({ seed: 10_002, layout: 'receiptPdf' });
  const { width } = await sharp(photo.buffer).metadata();
  const doubled = await sharp(photo.buffer)
    .resize(2 * width)
    .toBuffer();
  const turnedByExif = await sharp(doubled).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  const { status, lines } = scan(
    '--paper',
    save('back.jpg', turnedByExif),
    save('receipt', receipt.buffer),
    PAGE,
  );

  assert.deepEqual([status, ...lines.map(({ type }) => type)], [0, 'patent', 'receipt', 'passport']);
  assert.deepEqual(Object.keys(lines[0]), ['file', 'type', 'corners', 'fields', 'ms']);
  assert.ok(
    overlapOf(
      lines[0].corners,
      photo.truth.corners.map(([x, y]) => [2 * x, 2 * y]),
    ) > 0.95,
  );
  assert.equal(lines[1].corners, null);
  for (const [at, { truth }] of [photo, receipt].entries()) {
    for (const [name, value] of Object.entries(truth.fields))
      assert.deepEqual(lines[at].fields[name], { value, state: 'compare' }, name);
  }
});

test('--paper names a locked, damaged or missing file, and goes on', async () => {
  const speck = await sharp({ create: { width: 1, height: 1, channels: 3, background: '#fff' } })
    .png()
    .toBuffer();
  const { status, lines } = scan(
    '--paper',
    save('locked.pdf', LOCKED_PDF),
    save('cut.pdf', '%PDF-1.7\n1 0 obj'),
    join(folder, 'missing.pdf'),
    save('speck.png', speck),
  );
  assert.equal(status, 0);
  [/locked with a password/, /damaged/, /no such file/].forEach((words, at) =>
    assert.match(lines[at].error, words),
  );
  assert.deepEqual(
    [lines[3].error, lines[3].type, lines[3].corners, lines[3].fields],
    [undefined, null, null, {}],
  );
});

test('no image, or an unknown option, gives the usage', () => {
  for (const options of [[], ['--fast', PAGE]]) {
    const { status, stderr, lines } = scan(...options);
    assert.deepEqual([status, lines], [2, []]);
    assert.match(stderr, /Usage/);
  }
});
