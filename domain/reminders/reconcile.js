// Longer than a local day can last, even for a worker who flies west.
const REMEMBER_DELIVERED_MS = 48 * 60 * 60 * 1000;

const sameMessage = (a, b) => a.fireAt === b.fireAt && a.title === b.title && a.body === b.body;

/**
 * What to change so that the system holds exactly the wanted messages (`{id, fireAt, title, body}`).
 *
 * `handedOver` maps the id of each message given to the system to its time. The system reports no deliveries, so
 * a message counts as delivered when that time has passed and it is no longer pending. One that is still pending
 * after its time (Android delays alarms) is taken back and shown now.
 */
export function reconcileReminders({ wanted, pending, handedOver, now }) {
  const pendingById = new Map(pending.map((message) => [message.id, message]));
  const delivered = Object.entries(handedOver).filter(
    ([id, time]) => time <= now && now - time < REMEMBER_DELIVERED_MS && !pendingById.has(id),
  );
  const deliveredIds = new Set(delivered.map(([id]) => id));
  const owed = wanted.filter((message) => !deliveredIds.has(message.id));
  const future = owed.filter((message) => message.fireAt > now);
  const kept = future.filter(
    (message) => pendingById.has(message.id) && sameMessage(message, pendingById.get(message.id)),
  );
  const keptIds = new Set(kept.map((message) => message.id));

  return {
    cancel: pending.map((message) => message.id).filter((id) => !keptIds.has(id)),
    schedule: future.filter((message) => !keptIds.has(message.id)),
    showNow: owed.filter((message) => message.fireAt <= now),
    kept,
    delivered: Object.fromEntries(delivered),
  };
}
