// Records what the real engine makes of the committed test page, for the stand-in to repeat.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { addOnArchive } from '../modules/text-reader/host/bundle.cjs';
import { createEngine } from '../modules/text-reader/host/engine.js';
import { decodePhoto } from './lib/photo.js';
import { ROOT } from './lib/run.js';

const photo = await decodePhoto(join(ROOT, 'tests/browser/fixtures/passport-page.jpg'));
const engine = createEngine();
const { lines, confidences } = engine.readZone({ picture: photo });
const { page: pixels, cells } = engine.straightenPage();
await engine.loadAddOn({ name: 'printed', file: addOnArchive('printed') });
const words = await engine.readPrinted();

// The picture is shrunk, as it ships in every build. Its size and cells stay in the full page's units.
const { width, height } = pixels;
const jpeg = await sharp(pixels.data, { raw: { width, height, channels: 4 } })
  .resize(800)
  .jpeg({ quality: 50, mozjpeg: true })
  .toBuffer();
const page = { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`, width, height, cells };
const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);
writeFileSync(
  join(ROOT, 'modules/text-reader/standInPage.json'),
  `${JSON.stringify({ lines, confidences, words, page }, rounded)}\n`,
);
