// Speaks the exam's listening clips into assets/exam/audio. The MP3s are committed, so neither
// install nor CI runs this. Needs RHVoice and LAME: see assets/exam/audio/README.md.
// Usage: node scripts/make-exam-audio.js [clip-id ...]
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CLIPS_FILE = new URL('../app/data/exam/clips.json', import.meta.url);
const AUDIO_DIR = fileURLToPath(new URL('../assets/exam/audio', import.meta.url));
// Most other Russian voices of RHVoice forbid commercial use.
const ALLOWED_VOICES = ['aleksandr', 'anna', 'elena', 'irina'];
const SAMPLE_RATE = 24000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const WAV_SAMPLE_RATE_OFFSET = 24;
const SPEED_PERCENT = 85; // The listeners are beginners.
const PAUSE = Buffer.alloc((SAMPLE_RATE / 2) * BYTES_PER_SAMPLE);

/** Returns one line of a clip as raw 16-bit mono samples. */
function speak({ voice, spoken }, wavFile) {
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

function record(clip, wavFile) {
  // A pause comes first too, since some players swallow the start of a file.
  const samples = Buffer.concat(clip.lines.flatMap((line) => [PAUSE, speak(line, wavFile)]));
  const format = ['-r', '-s', `${SAMPLE_RATE / 1000}`, '-m', 'm', '-b', '24'];
  execFileSync('lame', ['--quiet', ...format, '-', join(AUDIO_DIR, `${clip.id}.mp3`)], { input: samples });
}

const clips = JSON.parse(readFileSync(CLIPS_FILE, 'utf8'));
const wanted = process.argv.slice(2);
const unknown = wanted.filter((id) => !clips.some((clip) => clip.id === id));
if (unknown.length > 0) throw new Error(`clips.json has no clip named ${unknown.join(', ')}.`);

const scratch = mkdtempSync(join(tmpdir(), 'exam-audio-'));
try {
  for (const clip of clips.filter(({ id }) => wanted.length === 0 || wanted.includes(id))) {
    record(clip, join(scratch, 'line.wav'));
    console.log(`${clip.id}.mp3`);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
