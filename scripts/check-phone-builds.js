// Proves what can be proved without an SDK: both bundles export, and both native projects generate.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGE_CODES } from '../languages/index.js';
import { installDependencies } from './lib/prepare.js';
import { ROOT, run } from './lib/run.js';

installDependencies();
const scratch = mkdtempSync(join(tmpdir(), 'phone-builds-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

// Prebuild rewrites package.json and any native folders, so it runs on a copy.
for (const name of ['app.json', 'app.config.cjs', 'package.json', 'assets', 'languages', 'plugins'])
  cpSync(join(ROOT, name), join(scratch, name), { recursive: true });
symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
run('expo', ['prebuild', scratch, '--no-install'], { CI: '1' });
const generated = (path) => readFileSync(join(scratch, path), 'utf8');
const android = (path) => generated(`android/app/src/main/${path}`);
const ios = (path) => generated(`ios/WorkPermitAssistant/${path}`);

const manifest = android('AndroidManifest.xml');
const asked = manifest.match(/<uses-permission .*/g).filter((line) => !line.includes('tools:node="remove"'));
assert.deepEqual(asked.map((line) => line.match(/name="[\w.]*\.(\w+)"/)[1]).sort(), [
  'CAMERA',
  'INTERNET',
  'VIBRATE',
]);
assert.match(manifest, /action\.SEND_MULTIPLE[^]*application\/pdf/);
assert.match(manifest, /RECORD_AUDIO"[^>]* tools:node="remove"/);
assert.match(manifest, /allowBackup="false"/);
assert.match(manifest, /@drawable\/notification_icon/);
assert.doesNotMatch(android('res/values/styles.xml'), /splashscreen_logo/);
assert.match(android('java/app/workpermitassistant/MainActivity.kt'), /setRecentsScreenshotEnabled\(false\)/);
assert.ok(existsSync(join(scratch, 'android/app/src/main/assets/fonts/NotoSans-Regular.ttf')));
assert.match(generated('android/gradle.properties'), /barcode-scanner-enabled=false/);
assert.match(generated('android/gradle.properties'), /useSQLCipher=true/);

const reasonsIn = (text) => text.match(/NS\w+UsageDescription/g).sort();
const REASONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
assert.deepEqual(reasonsIn(ios('Info.plist')), REASONS);
for (const language of LANGUAGE_CODES)
  assert.deepEqual(reasonsIn(ios(`Supporting/${language}.lproj/InfoPlist.strings`)), REASONS);
assert.match(ios('Info.plist'), /NotoSans-Regular\.ttf/);
// The share extension's app group, and no push.
assert.deepEqual(ios('WorkPermitAssistant.entitlements').match(/(?<=<key>)[^<]+/g), [
  'com.apple.security.application-groups',
]);
assert.match(generated('ios/Podfile.properties.json'), /barcode-scanner-enabled": "false"/);
assert.match(generated('ios/Podfile.properties.json'), /useSQLCipher": "true"/);

// The app's packages are devDependencies. Gradle and CocoaPods find them through these same commands.
assert.match(generated('android/settings.gradle'), /expoAutolinking\.useExpoModules\(\)/);
assert.match(generated('ios/Podfile'), /use_expo_modules!/);
const { devDependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
for (const platform of ['android', 'ios']) {
  const program = join(ROOT, 'node_modules/expo/bin/autolinking');
  const ask = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [program, command, '--platform', platform, '--json'], { cwd: ROOT }),
    );
  const linked = [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
  const folders = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  const isNative = (name) => folders.some((folder) => existsSync(join(ROOT, 'node_modules', name, folder)));
  // Jest's presets have folders of these names too.
  const native = Object.keys(devDependencies).filter((name) => name !== 'jest-expo' && isNative(name));
  assert.ok(native.includes('expo-sqlite'));
  assert.deepEqual(
    native.filter((name) => !linked.includes(name)),
    [],
  );
}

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
