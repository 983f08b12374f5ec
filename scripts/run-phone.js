// `npm run android` and `npm run ios`. Further arguments go to Expo.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { installDependencies } from './lib/prepare.js';
import { ROOT, run } from './lib/run.js';

/** Prebuild adds Expo and React Native to `dependencies`, which are the server's alone, so that is undone. */
function generateProject(platform) {
  const file = join(ROOT, 'package.json');
  const original = readFileSync(file);
  const putBack = () => writeFileSync(file, original);
  process.once('exit', putBack);
  run('expo', ['prebuild', '--platform', platform, '--no-install']);
  process.off('exit', putBack);
  putBack();
}

const [platform, ...options] = process.argv.slice(2);
installDependencies();
if (!existsSync(join(ROOT, platform))) generateProject(platform);
run('expo', [`run:${platform}`, ...options]);
