// Longer than a local day can last, even for a worker who flies west.
const REMEMBER_SHOWN_MS = 48 * 60 * 60 * 1000;

const sameMessage = (a, b) => a.fireAt === b.fireAt && a.title === b.title && a.body === b.body;

/**
 * What to change so that the system holds exactly the wanted messages (`{id, fireAt, title, body, isPassed}`).
 *
 * `shown` maps the id of each message that is known to have appeared to the time of that news. `handedOver` lists
 * the ids given to the system. A message whose time has come and that is not known to have appeared is shown now,
 * but one of an earlier day (`isPassed`) only if the system had it, and so failed to show it.
 */
export function reconcileReminders({ wanted, pending, handedOver, shown, now }) {
  const pendingById = new Map(pending.map((message) => [message.id, message]));
  const wasHandedOver = (id) => handedOver.includes(id) || pendingById.has(id);
  const owed = wanted.filter(({ id, isPassed }) => !(id in shown) && (!isPassed || wasHandedOver(id)));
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
    shownLately: Object.fromEntries(Object.entries(shown).filter(([, at]) => now - at < REMEMBER_SHOWN_MS)),
  };
}
