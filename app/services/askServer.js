/**
 * Posts a request that makes the server write a record of this `kind`, and answer with it. The reply is stored
 * at once, so it shows even if the signal then drops. `recordsIn` is for a reply that holds several.
 */
export async function askServer({ client, records, sync }, { kind, path, body = {}, options, recordsIn }) {
  let reply;
  try {
    reply = await client.post(path, body, options);
  } catch (error) {
    // The record may have been written all the same.
    await sync.syncNow();
    throw error;
  }
  // On a full disk the worker must still reach the payment page.
  await records.receive(kind, recordsIn?.(reply) ?? [reply]).catch(() => {});
  sync.syncNow();
  return reply;
}
