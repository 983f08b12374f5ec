// The moves that journeys make with accounts and with the signal.
import { tap } from './documents.js';

// Only the API is cut off, so that the page can still be reloaded, as an installed app can be restarted.
export const loseSignal = (page) => page.route('**/api/**', (route) => route.abort());
export const regainSignal = (page) => page.unroute('**/api/**');

/** The server acts on the next such request, and the phone never hears of it. */
export const loseNextReply = (page, path) =>
  page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

export async function submitAccount(page, { login, password }) {
  await page.getByTestId('auth-login').fill(login);
  await page.getByTestId('auth-password').fill(password);
  await tap(page, 'auth-submit');
}

export async function signOut(page) {
  await tap(page, 'tab-More', 'row-Settings', 'settings-sign-out', 'confirm-yes');
  await page.getByTestId('auth-submit').waitFor();
}

export async function recover(page, { login, recoveryCode }, password) {
  await tap(page, 'auth-mode-signIn', 'auth-mode-recover');
  await page.getByTestId('auth-recoveryCode').fill(recoveryCode);
  await submitAccount(page, { login, password });
}

/** Resolves to the code on the screen, once the server has been told that it is written down. */
export async function writeCodeDown(page) {
  const code = await page.getByTestId('recovery-code').innerText();
  await Promise.all([
    page.waitForResponse('**/auth/confirm-recovery-code'),
    tap(page, 'recovery-kept', 'recovery-continue'),
  ]);
  return code;
}

/** Every byte that the site keeps in the browser's files and local storage, as Latin-1 text. */
export const storedText = (page) =>
  page.evaluate(async () => {
    async function textOf(entry) {
      if (entry.kind === 'file')
        return new TextDecoder('latin1').decode(await (await entry.getFile()).arrayBuffer());
      return (await Array.fromAsync(entry.values(), textOf)).join('');
    }
    return JSON.stringify(localStorage) + (await textOf(await navigator.storage.getDirectory()));
  });
