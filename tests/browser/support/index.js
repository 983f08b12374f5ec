import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { ROOT } from '../../../scripts/lib/run.js';
import { launchChromium } from './chromium.js';
import { startServer } from './server.js';

const PHONE = { width: 360, height: 640 };
// Seeded records must be older than any edit, whatever clock a test gives its browser.
const SEED_STAMP = nextStamp({ now: Date.UTC(2025, 0), after: null, deviceId: 'seed' });

function chooseLanguageOnce(language) {
  if (localStorage.getItem('settings')) return;
  localStorage.setItem(
    'settings',
    JSON.stringify({ language, disclaimerAcceptedAt: new Date().toISOString() }),
  );
}

/** A script clicks faster than a finger, so each click is dated a second on. `dblclick()` is a double tap. */
function spaceOutClicks() {
  let ahead = 0;
  const redate = (click) => {
    if (click.detail < 2) ahead += 1000;
    Object.defineProperty(click, 'timeStamp', { value: ahead });
  };
  window.addEventListener('click', redate, { capture: true });
}

/** A server and a browser for one test. Each page is a separate phone; an uncaught error in one fails the test. */
export async function openSite(test, { demo, env, browserArgs } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'work-permit-'));
  let server = await startServer({ dataDir, demo, env });
  const { url } = server;
  const browser = await launchChromium(browserArgs);
  const pageErrors = [];
  const laterScreensOf = new Map();

  test.after(async () => {
    await browser.close();
    await server.stop();
    rmSync(dataDir, { recursive: true });
    assert.deepEqual(pageErrors, []);
  });

  async function post(path, body, token) {
    const headers = {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const response = await fetch(`${url}/api${path}`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    assert.ok(response.ok, JSON.stringify(reply));
    return reply;
  }

  async function seed({ accessToken }, records) {
    const changes = records.map((record) => ({
      ...record,
      stamp: SEED_STAMP,
      baseStamp: null,
      deleted: false,
    }));
    const { rejected } = await post('/sync', { cursor: 0, epoch: null, changes }, accessToken);
    assert.deepEqual(rejected, []);
  }

  async function newWorker({ profile, records = [] }) {
    const worker = { login: `worker${randomUUID().slice(0, 8)}`, password: 'correct horse 42' };
    const { accessToken, recoveryCode } = await post('/auth/sign-up', worker);
    await seed({ accessToken }, [{ kind: 'user', id: 'profile', body: profile }, ...records]);
    return { ...worker, accessToken, recoveryCode };
  }

  async function openPage({ language = 'en', timezoneId = 'Europe/Moscow', now, ...options } = {}) {
    const context = await browser.newContext({
      viewport: PHONE,
      timezoneId,
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(45_000);
    await context.addInitScript(spaceOutClicks);
    if (now) await context.clock.install({ time: new Date(now) });
    if (language) await context.addInitScript(chooseLanguageOnce, language);
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const arrival = new Promise((resolve) =>
      page.on('requestfinished', (request) => request.url().includes('/laterScreens-') && resolve()),
    );
    laterScreensOf.set(page, arrival);
    await page.goto(url);
    return page;
  }

  async function signIn(page, { login, password }) {
    await page.getByTestId('auth-mode-signIn').click();
    await page.getByTestId('auth-login').fill(login);
    await page.getByTestId('auth-password').fill(password);
    await page.getByTestId('auth-submit').click();
    await page.getByTestId('tab-Home').waitFor();
    // With the service worker blocked, a test that cuts the network at once would lack most screens.
    await laterScreensOf.get(page);
  }

  async function restart() {
    await server.stop();
    server = await startServer({ dataDir, demo, env, port: new URL(url).port });
  }

  const shot = (page, name) => page.screenshot({ path: join(ROOT, 'screenshots', `${name}.png`) });

  return { url, newWorker, seed, openPage, signIn, shot, restart, stop: () => server.stop() };
}
