// Proves what can be proved without an SDK: both bundles export, and both native projects generate.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGE_CODES } from '../domain/accounts/records.js';
import { installDependencies } from './lib/prepare.js';
import { ROOT, run } from './lib/run.js';

installDependencies();
const scratch = mkdtempSync(join(tmpdir(), 'phone-builds-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

// Prebuild rewrites package.json and any native folders, so it runs on a copy.
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(join(ROOT, name), join(scratch, name), { recursive: true });
symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
run('expo', ['prebuild', scratch, '--no-install'], { CI: '1' });
assert.match(
  readFileSync(join(scratch, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
  /allowBackup="false"/,
);
assert.ok(existsSync(join(scratch, 'android/app/src/main/assets/fonts/NotoSans-Regular.ttf')));
assert.match(
  readFileSync(join(scratch, 'ios/WorkPermitAssistant/Info.plist'), 'utf8'),
  /NotoSans-Regular\.ttf/,
);
assert.match(
  readFileSync(join(scratch, 'android/app/src/main/java/app/workpermitassistant/MainActivity.kt'), 'utf8'),
  /setRecentsScreenshotEnabled\(false\)/,
);
for (const language of LANGUAGE_CODES) {
  const texts = join(scratch, `ios/WorkPermitAssistant/Supporting/${language}.lproj/InfoPlist.strings`);
  assert.match(readFileSync(texts, 'utf8'), /NSCameraUsageDescription/);
}
const generated = (path) => readFileSync(join(scratch, path), 'utf8');
assert.doesNotMatch(generated('ios/WorkPermitAssistant/Info.plist'), /NSMicrophoneUsageDescription/);
assert.match(generated('android/app/src/main/AndroidManifest.xml'), /RECORD_AUDIO" tools:node="remove"/);
assert.match(generated('android/gradle.properties'), /barcode-scanner-enabled=false/);
assert.match(generated('ios/Podfile.properties.json'), /barcode-scanner-enabled": "false"/);

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
run('expo', [
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  '.expo/phone-bundles',
  ...bytecode,
]);
