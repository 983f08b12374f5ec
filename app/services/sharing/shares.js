import { codedError } from '../../utils/codedError';

/** The server builds a share from its own copy, so whatever is still only on this phone goes up first. */
export async function createShare({ client, sync, images }, request) {
  await sync.syncNow();
  if (sync.get().state === 'savedOnPhone') throw codedError('offline');
  await images.syncNow();
  const share = await client.post('/shares', request);
  await sync.syncNow();
  return share;
}

export async function revokeShare({ client, sync }, id) {
  await client.post(`/shares/${id}/revoke`);
  await sync.syncNow();
}
