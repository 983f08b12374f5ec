// The lives are invented, and their conclusions model-labelled.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../../backend/src/__tests__/support.js';
import { ROOT } from '../../scripts/lib/run.js';
import { situationOfExport } from '../../scripts/lib/situationOfExport.js';
import lives from './lives.json' with { type: 'json' };

const ZIP = join(ROOT, 'tests/stored-data/sets/0.2.0/export.zip');
const HEAD = {
  format: 'work-permit-assistant-export',
  formatVersion: 1,
  exportedAt: '2027-01-10T09:00:00.000Z',
  account: { id: '00000000-0000-4000-8000-000000000001', login: 'worker' },
};

function fileWith(t, content) {
  const file = join(temporaryFolder(t), 'data.json');
  writeFileSync(file, Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return file;
}

const run = (...words) =>
  spawnSync('node', [join(ROOT, 'scripts/situation.js'), ...words], { encoding: 'utf8' });

for (const { title, today, entities, expect } of lives) {
  test(title, async (t) => {
    const report = await situationOfExport(fileWith(t, { ...HEAD, entities }), today);
    for (const [path, expected] of Object.entries(expect)) {
      const got = path.split('.').reduce((part, key) => part?.[key], report);
      if (expected?.oneOf) assert.ok(expected.oneOf.includes(got), `${path}: ${got}`);
      else if (expected?.between)
        assert.ok(got >= expected.between[0] && got <= expected.between[1], `${path}: ${got}`);
      else assert.deepEqual(got, expected, path);
    }
  });
}

test("the command reads a released export's ZIP, and prints one JSON object", () => {
  const { stdout, status } = run('--today', '2027-01-06', ZIP);
  assert.equal(status, 0);
  assert.deepEqual(JSON.parse(stdout).patent, { paidThrough: '2027-06-09', standing: 'paid' });
});

test('the command names a bad day or a missing file, and prints no result', () => {
  for (const [words, message] of [
    [['--today', '2027-02-30', ZIP], /real day/],
    [['nowhere.zip'], /no such file/],
  ]) {
    const { stdout, stderr, status } = run(...words);
    assert.deepEqual([stdout, status > 0], ['', true]);
    assert.match(stderr, message);
  }
});

test('a bad file is refused with its cause', async (t) => {
  const refusals = [
    [readFileSync(ZIP).subarray(0, 2000), /damaged or cut short|not an export/],
    [Buffer.from('{"format":'), /damaged or cut short/],
    [{ name: 'another file' }, /not an export/],
    [{ ...HEAD, formatVersion: 99, entities: {} }, /newer release/],
    [{ ...HEAD, exportedAt: '2027-01-06 09:00', entities: {} }, /invalid exportedAt/],
    [{ ...HEAD, entities: { User: [{ entryDate: '07.01.2027' }] } }, /invalid entryDate/],
    [{ ...HEAD, entities: { PatentPayment: [{ id: 'a', state: 'paid', months: '2' }] } }, /invalid months/],
  ];
  for (const [content, message] of refusals)
    await assert.rejects(situationOfExport(fileWith(t, content), '2027-01-10'), { message });
});
