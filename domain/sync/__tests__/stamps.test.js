import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nextStamp, STAMP_PATTERN, stampDevice, stampTime } from '../stamps.js';

test('a stamp holds its time and device', () => {
  const stamp = nextStamp({ now: 1234.5, after: null, deviceId: 'a-b' });
  assert.deepEqual([stampTime(stamp), stampDevice(stamp)], [1234, 'a-b']);
});

test('stamps never run backwards, whatever the clocks and devices', () => {
  const now = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: 0, max: Date.UTC(2200, 0) }));
  const edits = fc.array(fc.record({ now, deviceId: fc.constantFrom('a', 'z') }));
  fc.assert(
    fc.property(edits, (list) => {
      let after = null;
      for (const edit of list) {
        const stamp = nextStamp({ ...edit, after });
        assert.match(stamp, STAMP_PATTERN);
        assert.ok(after === null || stamp > after);
        after = stamp;
      }
    }),
    { seed: 3 },
  );
});

test('a full counter carries into the time', () => {
  assert.equal(
    nextStamp({ now: 0, after: '000000000000005-9999-z', deviceId: 'a' }),
    '000000000000006-0000-a',
  );
});
