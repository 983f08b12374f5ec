import { reconcileReminders } from '../../../domain/reminders/index.js';

/** Where an account's handed-over messages are logged. The log outlives restarts and sign-outs. */
export const logKey = (accountId) => `reminders.handedOver.${accountId}`;

/** Makes the notifier hold exactly `wanted`. Resolves to false if it refused a message; the rest still go. */
export async function applyMessages({ notifier, storage, accountId, wanted }) {
  const handedOver = (await storage.read(logKey(accountId))) ?? {};
  // The clock is read after the list, so a message that fires in between is not taken for a lost one.
  const pending = await notifier.listPending();
  const now = Date.now();
  const { cancel, schedule, showNow, delivered, kept } = reconcileReminders({
    wanted,
    pending,
    handedOver,
    now,
  });

  const remembered = { ...delivered };
  // What waits in a browser page dies with the page, so there only a message that was shown counts.
  const rememberScheduled = (message) => {
    if (notifier.worksWhenClosed) remembered[message.id] = message.fireAt;
  };
  const saveLog = () => storage.write(logKey(accountId), remembered);
  kept.forEach(rememberScheduled);

  // Forgotten before it is cancelled: otherwise a crash here would leave a message looking delivered.
  await saveLog();
  // Cancelling first keeps the count within the system's limit.
  for (const id of cancel) await notifier.cancel(id);

  let allAccepted = true;
  const refuse = () => {
    allAccepted = false;
  };
  for (const message of showNow) {
    await notifier.showNow(message).then(() => {
      remembered[message.id] = now;
      return saveLog();
    }, refuse);
  }
  for (const message of schedule) {
    await notifier.schedule(message).then(() => rememberScheduled(message), refuse);
  }
  await saveLog();
  return allAccepted;
}
