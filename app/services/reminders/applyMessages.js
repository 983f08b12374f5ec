import { reconcileReminders } from '../../../domain/reminders/index.js';

/** Where an account's messages are logged, as `{handedOver, shown}`. The log outlives restarts and sign-outs. */
export const logKey = (accountId) => `reminders.handedOver.${accountId}`;

/** A system that loses nothing has shown all that it no longer holds. For the others only a trace counts. */
async function newlyShownIds(notifier, { wanted, handedOver, pending }) {
  const noticedIds = await notifier.listNoticed();
  const isGone = (id) => !pending.some((message) => message.id === id);
  return [
    ...[...handedOver, ...wanted.map(({ id }) => id)].filter((id) => noticedIds.includes(id)),
    ...(notifier.canLoseMessages ? [] : handedOver.filter(isGone)),
  ];
}

/** Makes the notifier hold exactly `wanted`. Resolves to false if it refused a message; the rest still go. */
export async function applyMessages({ notifier, storage, accountId, wanted }) {
  const { handedOver = [], shown = {} } = (await storage.read(logKey(accountId))) ?? {};
  // The rest is read after the list, so a message that fires in between is not taken for a lost one.
  const pending = await notifier.listPending();
  const shownIds = await newlyShownIds(notifier, { wanted, handedOver, pending });
  const now = Date.now();
  for (const id of shownIds) shown[id] ??= now;
  const { cancel, schedule, showNow, kept, shownLately } = reconcileReminders({
    wanted,
    pending,
    handedOver,
    shown,
    now,
  });

  const held = new Set(kept.map(({ id }) => id));
  // A full phone can't keep the log, and must still get its reminders.
  const saveLog = () =>
    storage.write(logKey(accountId), { handedOver: [...held], shown: shownLately }).catch(() => {});

  // Forgotten before it is cancelled: otherwise a crash here would leave a message looking shown.
  await saveLog();
  // Cancelling first keeps the count within the system's limit.
  for (const id of cancel) await notifier.cancel(id);

  let allAccepted = true;
  const refuse = () => {
    allAccepted = false;
  };
  for (const message of showNow) {
    await notifier.showNow(message).then(() => {
      shownLately[message.id] = now;
      return saveLog();
    }, refuse);
  }
  for (const message of schedule) await notifier.schedule(message).then(() => held.add(message.id), refuse);
  await saveLog();
  return allAccepted;
}
