// The screens are shared out among six phones. With EVERY_SCREEN=1, each phone opens them all.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { filesUnder } from '../../scripts/lib/prepare.js';
import { enlargeText, faultsOn } from './support/faults.js';
import { openSite } from './support/index.js';
import { takeTour, tourOnboarding, VISITS } from './support/tour.js';

const PHONES = [
  { language: 'ru', hasLargeText: true },
  { language: 'uz', colorScheme: 'dark' },
  { language: 'tg', hasLargeText: true, colorScheme: 'dark' },
  { language: 'ky', hasLargeText: true },
  { language: 'hi' },
  { language: 'en', colorScheme: 'dark' },
];

test('the tour has a visit for every route', () => {
  const routes = filesUnder('app/screens')
    .filter((file) => file.endsWith('feature.js'))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=(name: |route\()')\w+/g) ?? []);
  assert.deepEqual(Object.keys(VISITS).join(' ').split(' ').sort(), routes.sort());
});

test('screens pass axe, are translated and fit, also in the dark and with text at 200%', async (t) => {
  const site = await openSite(t, {
    demo: true,
    browserArgs: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'],
  });

  for (const [place, { language, hasLargeText, colorScheme }] of PHONES.entries()) {
    const isMine = (_, index) => process.env.EVERY_SCREEN || index % PHONES.length === place;

    async function assertFaultless(options, tour) {
      const page = await site.openPage({ colorScheme, ...options });
      if (hasLargeText) await enlargeText(page);
      const faults = [];
      await tour(page, async (scene, expected = { language }) => {
        for (const fault of await faultsOn(page, expected.language)) faults.push(`${scene}: ${fault}`);
      });
      await page.context().close();
      assert.deepEqual(faults, []);
    }

    await t.test(`the app in ${language}`, () =>
      assertFaultless({ language }, (page, check) =>
        takeTour(site, page, Object.values(VISITS).filter(isMine), check),
      ),
    );
    if (process.env.EVERY_SCREEN || language === 'tg') {
      await t.test(`onboarding in ${language}`, () =>
        assertFaultless({ language: null }, (page, check) => tourOnboarding(page, language, check)),
      );
    }
  }
});

test('a screen that cannot be fetched says so, and opens on another try', async (t) => {
  const site = await openSite(t);
  const page = await site.openPage();
  await page.route('**/screens-*.js', (route) => route.abort());
  await site.signIn(
    page,
    await site.newWorker({ profile: { status: 'eaeu', citizenship: 'KGZ', region: '77' } }),
  );
  await page.getByTestId('tab-Exam').click();
  await page.getByTestId('screen-not-loaded').waitFor();
  assert.deepEqual(await faultsOn(page, 'en'), []);

  await page.unrouteAll();
  await page.getByTestId('screen-retry').click();
  await page.getByTestId('mock-start').waitFor();
});
