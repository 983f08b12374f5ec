export function apiUrl() {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the backend.');
  if (!__DEV__ && !url.startsWith('https://')) throw new Error('A release build needs an https:// backend.');
  return url.replace(/\/+$/, '');
}
