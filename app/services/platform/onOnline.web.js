export function onOnline(listener) {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
