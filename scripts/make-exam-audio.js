// Speaks the exam's sound into assets/exam/audio, and writes the modules that bundle it. The MP3s are
// committed, so neither install nor CI runs this. Needs RHVoice and LAME: see assets/exam/audio/README.md.
// Usage: node scripts/make-exam-audio.js [clip-id | words | sounds ...]
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, posix } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { clips, courseSounds, readExamData } from './lib/examBank.js';
import { ROOT } from './lib/run.js';

const DATA_DIR = 'app/data/exam';
const AUDIO_DIR = 'assets/exam/audio';
// Most other Russian voices of RHVoice forbid commercial use.
const ALLOWED_VOICES = ['aleksandr', 'anna', 'elena', 'irina'];
const DEFAULT_VOICE = 'irina'; // The slowest of the women's voices.
const SAMPLE_RATE = 24000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const WAV_SAMPLE_RATE_OFFSET = 24;
const SPEED_PERCENT = 85; // The listeners are beginners.
const CLIP_PAUSE_SECONDS = 0.5;
const SHORT_PAUSE_SECONDS = 0.15;
const PACK_BYTES = 120_000;
const BASE64_GROUP_BYTES = 3;

/** Short sounds go into packs, because a file for each would slow the web app's offline download. */
const SHORT_SOUNDS = {
  words: () => readExamData('words/deck.json').map(({ word, stressed }) => ({ id: word, spoken: stressed })),
  sounds: courseSounds,
};

/** Returns one line as raw 16-bit mono samples. */
function speak({ voice = DEFAULT_VOICE, spoken }, wavFile) {
  if (!ALLOWED_VOICES.includes(voice)) {
    throw new Error(`The voice "${voice}" is not one of ${ALLOWED_VOICES.join(', ')}.`);
  }
  execFileSync('RHVoice-test', ['-p', voice, '-r', `${SPEED_PERCENT}`, '-o', wavFile], { input: spoken });
  const wav = readFileSync(wavFile);
  if (wav.readUInt32LE(WAV_SAMPLE_RATE_OFFSET) !== SAMPLE_RATE) {
    throw new Error(`The voice "${voice}" does not speak at ${SAMPLE_RATE} Hz.`);
  }
  return wav.subarray(WAV_HEADER_BYTES);
}

/** Returns the lines as one MP3. A pause comes first too, since some players swallow the start of a file. */
function record(lines, pauseSeconds, wavFile) {
  const pause = Buffer.alloc(Math.round(SAMPLE_RATE * pauseSeconds) * BYTES_PER_SAMPLE);
  const samples = Buffer.concat(lines.flatMap((line) => [pause, speak(line, wavFile)]));
  const encoding = ['-r', '-s', `${SAMPLE_RATE / 1000}`, '-m', 'm', '-b', '24'];
  return execFileSync('lame', ['--quiet', ...encoding, '-', '-'], { input: samples });
}

async function writeData(file, source) {
  const path = join(ROOT, DATA_DIR, file);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, await format(source, { ...(await resolveConfig(path)), filepath: path }));
}

/** `declare` gets a function that turns an MP3's name into its require() call. */
function writeAssetModule(file, declare) {
  const audioPath = posix.relative(posix.dirname(`${DATA_DIR}/${file}`), AUDIO_DIR);
  return writeData(
    file,
    `/* global require */
    // Written by scripts/make-exam-audio.js: Metro bundles only the assets that a literal require() names.
    ${declare((name) => `require('${audioPath}/${name}.mp3')`)}`,
  );
}

const writeMp3 = (name, bytes) => writeFileSync(join(ROOT, AUDIO_DIR, `${name}.mp3`), bytes);

/** Each sound in a pack is a whole MP3, padded so that it can also be cut out of the pack's base64. */
async function recordPacks(group, wavFile) {
  const packs = [Buffer.alloc(0)];
  const index = {};
  for (const sound of SHORT_SOUNDS[group]()) {
    const mp3 = record([sound], SHORT_PAUSE_SECONDS, wavFile);
    const length = Math.ceil(mp3.length / BASE64_GROUP_BYTES) * BASE64_GROUP_BYTES;
    const pack = packs.at(-1).length + length > PACK_BYTES ? Buffer.alloc(0) : packs.pop();
    index[sound.id] = [packs.length, pack.length, length];
    packs.push(Buffer.concat([pack, mp3], pack.length + length));
  }
  for (const file of readdirSync(join(ROOT, AUDIO_DIR))) {
    if (file.startsWith(`${group}-`)) rmSync(join(ROOT, AUDIO_DIR, file));
  }
  const names = packs.map((_, number) => `${group}-${number}`);
  names.forEach((name, number) => writeMp3(name, packs[number]));
  await writeData(`packs/${group}-index.json`, JSON.stringify(index));
  await writeAssetModule(`packs/${group}.js`, (asset) => `export const PACK_FILES = [${names.map(asset)}];`);
}

const known = [...clips.map(({ id }) => id), ...Object.keys(SHORT_SOUNDS)];
const wanted = process.argv.length > 2 ? process.argv.slice(2) : known;
const unknown = wanted.filter((name) => !known.includes(name));
if (unknown.length > 0) throw new Error(`clips.json has no clip named ${unknown.join(', ')}.`);

const scratch = mkdtempSync(join(tmpdir(), 'exam-audio-'));
try {
  const wavFile = join(scratch, 'line.wav');
  for (const name of wanted) {
    const clip = clips.find(({ id }) => id === name);
    if (clip) writeMp3(name, record(clip.lines, CLIP_PAUSE_SECONDS, wavFile));
    else await recordPacks(name, wavFile);
    console.log(name);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
await writeAssetModule(
  'audio.js',
  (asset) => `export const CLIP_FILES = {\n${clips.map(({ id }) => `'${id}': ${asset(id)}`)}};`,
);
