import moment from 'moment';
import { parseMrz } from '../../domain/passport/index.js';
import { readZone } from '../../modules/text-reader/index.js';
import { decodePhoto } from './photo.js';

/** What the app would make of a photo: `{mrz, mrzMs, fields, problem}`. Throws if it is no image. */
export async function scanPhoto(source, { today = moment().format('YYYY-MM-DD') } = {}) {
  const start = performance.now();
  const pixels = await decodePhoto(source);
  const zone = readZone(pixels);
  const parsed = parseMrz(zone.lines, { today, confidences: zone.confidences });
  const mrzMs = Math.round(performance.now() - start);
  return { mrz: zone.lines, mrzMs, fields: parsed?.fields ?? {}, problem: zone.problem };
}
