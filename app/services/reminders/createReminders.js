import pLimit from 'p-limit';
import { REMINDER_HOUR } from '../../../domain/reminders/index.js';
import { createObservable } from '../../utils/observable';
import { applyMessages, logKey } from './applyMessages';
import { createNotifier } from './notifier';

// Timers pause while a computer sleeps, so a page looks at the clock at least this often.
const LONGEST_WAIT_MS = 60_000;
const END_OF_DAY = 24;

function localTime(day, hour) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, hour).getTime();
}

function toMessage(reminder, accountId) {
  return {
    ...reminder,
    id: `${accountId}/${reminder.id}`,
    accountId,
    fireAt: localTime(reminder.day, reminder.hour ?? REMINDER_HOUR),
    isPassed: localTime(reminder.day, END_OF_DAY) <= Date.now(),
  };
}

/**
 * Keeps the system's notifications equal to the open account's plan.
 * Its state is `{permission: granted|ask|blocked|unsupported, scheduled, failed}`; permission is null until read.
 */
export function createReminders({ storage, session, notifier = createNotifier() }) {
  const { get, set, subscribe } = createObservable({ permission: null, scheduled: [], failed: false });
  const publish = (patch) => set({ ...get(), ...patch });
  // Each pass reads the system and then changes it, so two at once would schedule or show a message twice.
  const enqueue = pLimit(1);
  const inTurn = (task) => enqueue(task).catch(() => publish({ failed: true }));
  let accountId = session.get().user?.id;
  let plan = null;
  let timer;

  function wakeFor(next) {
    clearTimeout(timer);
    if (notifier.worksWhenClosed || !next) return;
    timer = setTimeout(refresh, Math.min(next.fireAt - Date.now(), LONGEST_WAIT_MS));
  }

  async function reconcile() {
    // When the app wakes up, the plan's wording can be days old, and a new plan is on its way.
    if (!accountId || !plan || localTime(plan.today, END_OF_DAY) <= Date.now()) return;
    const owner = accountId;
    const { reminders, channelName } = plan;
    await notifier.prepare(channelName);
    const allowed = (await notifier.permission()) === 'granted';
    const wanted = (allowed ? reminders : []).map((reminder) => toMessage(reminder, owner));
    const allAccepted = await applyMessages({ notifier, storage, accountId: owner, wanted });

    const scheduled = (await notifier.listPending()).sort((a, b) => a.fireAt - b.fireAt);
    publish({ permission: await notifier.permission(), scheduled, failed: !allAccepted });
    wakeFor(scheduled[0]);
  }

  const refresh = () => inTurn(reconcile);

  /** A force-stop clears Android's alarms, though they stay listed. This needs no plan, so it runs under the PIN too. */
  async function armAgain() {
    for (const message of await notifier.listPending())
      if (message.fireAt > Date.now()) await notifier.schedule(message);
  }
  if (notifier.canLoseMessages) inTurn(armAgain);

  async function withdraw(owner) {
    wakeFor(null);
    await applyMessages({ notifier, storage, accountId: owner, wanted: [] });
    await notifier.dismissShown();
    publish({ scheduled: [], failed: false });
  }

  session.subscribe(({ user, tokenRefused }) => {
    // A refused token is not the worker's choice to leave, and their deadlines still run.
    if (tokenRefused || user?.id === accountId) return;
    const previous = accountId;
    accountId = user?.id;
    plan = null;
    if (previous) inTurn(() => withdraw(previous));
  });

  return {
    get,
    subscribe,
    refresh,
    worksWhenClosed: notifier.worksWhenClosed,

    /** Takes `{today, channelName, reminders: [{id, day, hour?, dueDate?, title, body, route}]}`. Anything else scheduled is cancelled. */
    setPlan(next) {
      plan = next;
      return refresh();
    },

    /** For a deleted account. Its reminders outlive a refused token, and another account may be open by now. */
    forget: (owner) =>
      inTurn(async () => {
        for (const message of await notifier.listPending())
          if (message.accountId === owner) await notifier.cancel(message.id);
        await storage.remove(logKey(owner));
      }),

    async askPermission() {
      await notifier.askPermission();
      await refresh();
    },

    /** Phones are shared, so a tap on another account's reminder leads nowhere. */
    onTap: (listener) =>
      notifier.onTap((message) => message.accountId === accountId && listener(message.route)),
  };
}
