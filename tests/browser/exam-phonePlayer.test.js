import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { playerPage } from '../../app/components/audio/playerPage.js';
import { readExamData } from '../../scripts/lib/examBank.js';
import { ROOT } from '../../scripts/lib/run.js';
import { launchChromium } from './support/chromium.js';
import { hearOut, interrupt } from './support/exam.js';

const base64Of = (name) => readFileSync(join(ROOT, `assets/exam/audio/${name}.mp3`), 'base64');

test('the audio page that phones load', async (t) => {
  // What `mediaPlaybackRequiresUserAction={false}` does in a web view.
  const browser = await launchChromium(['--autoplay-policy=no-user-gesture-required']);
  t.after(() => browser.close());

  async function load(sound) {
    const page = await browser.newPage({ offline: true });
    await page.evaluate(() => {
      window.told = [];
      window.ReactNativeWebView = { postMessage: (text) => window.told.push(text) };
    });
    await page.setContent(playerPage({ rate: 1, ...sound }));
    return page;
  }
  const toldBy = async (page) =>
    (await page.waitForFunction(() => window.told.length > 0 && window.told)).jsonValue();
  const audioOf = (page) =>
    page.locator('audio').evaluate(({ duration, playbackRate }) => ({ duration, playbackRate }));

  await t.test('reports a clip that was heard through', async () => {
    const page = await load({ base64: base64Of('dialogue-01'), rate: 4 });
    assert.deepEqual(await toldBy(page), ['ended']);
  });

  await t.test('plays one sound out of a pack, at the speed asked for', async () => {
    const [pack, ...range] = readExamData('packs/sounds-index.json')['number-19'];
    const page = await load({ base64: base64Of(`sounds-${pack}`), range, rate: 0.75 });
    assert.deepEqual(await toldBy(page), ['ended']);
    const { duration, playbackRate } = await audioOf(page);
    assert.ok(duration > 0.5 && duration < 3, `${duration} s`);
    assert.equal(playbackRate, 0.75);
  });

  await t.test('reports an interruption, and no end if the system resumes the clip', async () => {
    const page = await load({ base64: base64Of('dialogue-01') });
    await interrupt(page);
    assert.deepEqual(await toldBy(page), ['interrupted']);
    await page.locator('audio').evaluate((audio) => audio.play());
    await hearOut(page);
    assert.deepEqual(await toldBy(page), ['interrupted']);
  });

  await t.test('reports a file that is no sound', async () => {
    assert.deepEqual(await toldBy(await load({ base64: btoa('no sound') })), ['failed']);
  });
});
