import pdf from 'text-reader-build/pdf.zip';
import printed from 'text-reader-build/printed.zip';

const ADDRESSES = { printed, pdf };
const downloads = {};

async function addTo(cache, address) {
  await cache.add(address);
  const isCurrent = ({ url }) => Object.values(ADDRESSES).some((each) => url.endsWith(each));
  const outdated = (await cache.keys()).filter((request) => !isCurrent(request));
  await Promise.all(outdated.map((request) => cache.delete(request)));
}

/**
 * The response that holds one of the reader's add-ons, downloaded once. They are megabytes each, so they
 * have a cache of their own: among the app's files, a weak signal would keep all of them from being stored.
 */
export async function keepAddOn(name) {
  const cache = await caches.open('printed-zone');
  const address = ADDRESSES[name];
  if (!(await cache.match(address)))
    await (downloads[name] ??= addTo(cache, address).finally(() => delete downloads[name]));
  return cache.match(address);
}

export async function keepAddOns() {
  for (const name of Object.keys(ADDRESSES)) await keepAddOn(name);
}
