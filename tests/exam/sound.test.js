import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { sum } from '../../domain/exam/numbers.js';
import { clips, courseSounds, readExamData } from '../../scripts/lib/examBank.js';
import { ROOT } from '../../scripts/lib/run.js';
import { assertAll } from './assertAll.js';

const AUDIO = join(ROOT, 'assets/exam/audio');
const sizeOf = (file) => statSync(join(AUDIO, file)).size;

test('there are at least 80 clips, all bundled, and one is in a shopping centre', () => {
  const bundled = readFileSync(join(ROOT, 'app/data/exam/audio.js'), 'utf8');
  assert.ok(clips.length >= 80, `${clips.length} clips`);
  assertAll(clips, ({ id }) => bundled.includes(`${id}.mp3`) && sizeOf(`${id}.mp3`) > 5000);
  assert.match(JSON.stringify(clips), /торгов\S+ центр/);
});

test('every word, letter and drill is a whole MP3 in a pack', () => {
  const names = {
    words: readExamData('words/deck.json').map(({ word }) => word),
    sounds: courseSounds().map(({ id }) => id),
  };
  for (const [group, list] of Object.entries(names)) {
    const index = readExamData(`packs/${group}-index.json`);
    assertAll(list, (name) => {
      const [pack, offset, length] = index[name];
      const bytes = readFileSync(join(AUDIO, `${group}-${pack}.mp3`)).subarray(offset, offset + length);
      return bytes.length === length && bytes[0] === 0xff && offset % 3 === 0 && length % 3 === 0;
    });
  }
});

test('all sound stays under 10 MB', () => {
  const bytes = sum(readdirSync(AUDIO).map(sizeOf));
  assert.ok(bytes < 10_000_000, `${bytes} bytes`);
});
