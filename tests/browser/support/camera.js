import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Chromium's arguments for a camera that is allowed at once and always sees this JPEG. */
export function cameraShowing(test, jpeg) {
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  test.after(() => rmSync(folder, { recursive: true }));
  const film = join(folder, 'film.mjpeg');
  writeFileSync(film, jpeg);
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ];
}
