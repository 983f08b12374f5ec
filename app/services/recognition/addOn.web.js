import address from 'text-reader-build/printed.zip';

let download = null;

async function replaceIn(cache) {
  await cache.add(address);
  const others = (await cache.keys()).filter(({ url }) => !url.endsWith(address));
  await Promise.all(others.map((request) => cache.delete(request)));
}

/**
 * The response that holds the printed-zone reader, downloaded once. It is several megabytes, so it has a
 * cache of its own: among the app's files, a weak signal would keep all of them from being stored.
 */
export async function keepAddOn() {
  const cache = await caches.open('printed-zone');
  if (!(await cache.match(address))) await (download ??= replaceIn(cache).finally(() => (download = null)));
  return cache.match(address);
}
