import { apiUrl } from '../config/apiUrl';
import { DEFAULT_LANGUAGE } from '../../languages/index.js';
import { switchLanguage } from '../i18n';
import { createServices } from '../services/createServices';
import { readStoredLanguage } from '../services/storedLanguage';
import { onceSuccessfully } from '../utils/onceSuccessfully';
import { afterPaint } from '../utils/scheduling';

let releaseNetwork;
// The first screen needs nothing from the backend, so requests, and the loading of axios, follow it.
const networkWaitsFor = new Promise((resolve) => (releaseNetwork = resolve));

export const noteFirstScreen = () => releaseNetwork();

// Android can close the app's window and keep its JavaScript running. A second set of services would write
// to the store beside the first, and spend its refresh token.
export const openConfiguredServices = onceSuccessfully(async () =>
  createServices({ apiUrl: apiUrl(), networkWaitsFor }),
);

export const loadStoredLanguage = async () => {
  const language = await readStoredLanguage();
  await switchLanguage(language ?? DEFAULT_LANGUAGE);
};

/** Lets the store open and the texts load while React starts. Startup asks for both again, and reports a failure. */
export function launch(startReact) {
  Promise.allSettled([openConfiguredServices(), loadStoredLanguage()]);
  // A browser starts the store's worker only once the page's own thread is free for a moment.
  afterPaint(startReact);
}
