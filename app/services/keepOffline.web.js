import { keepAddOns } from './recognition/addOn.web';

/** Caches the app for reloads with no network, and asks the browser not to evict the worker's data. */
export function keepOffline() {
  if (__DEV__ || !window.isSecureContext) return;
  navigator.storage.persist();
  // With no signal the registration fails, and the next launch tries again.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  // The reader's large add-ons wait for the app's own files. Someone saving data gets each at its first use.
  if (!navigator.connection?.saveData) navigator.serviceWorker?.ready.then(keepAddOns).catch(() => {});
}
