import { createHash } from 'node:crypto';

const digest = (text) => createHash('sha256').update(text).digest('hex');

/** Every live record of these kinds, and the digest of every image that they name. */
export async function contentsOf({ records, images }, kinds) {
  const lists = Object.fromEntries(kinds.map((kind) => [kind, records.list(kind)]));
  const digests = {};
  for (const id of images.get().states.keys()) digests[id] = digest(await images.dataUri(id));
  return JSON.parse(JSON.stringify({ records: lists, images: digests }));
}
