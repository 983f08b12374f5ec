// A stateful stand-in for expo-notifications. `phone` is the tests' side of it: what the system holds and shows,
// and what the user does there.
const IOS_PENDING_LIMIT = 64;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const tapListeners = new Set();
const isDue = ({ trigger }) => Number(trigger.date) <= Date.now();

const phone = {
  reset() {
    tapListeners.clear();
    Object.assign(phone, {
      permission: 'undetermined',
      answerToPrompt: 'granted',
      pending: new Map(),
      alarms: new Set(),
      shown: [],
      tray: [],
      channels: new Map(),
      handler: null,
      lastResponse: null,
    });
  },
  /** Delivers whatever is due by the clock, as the system does whether or not the app runs. */
  deliverDue() {
    for (const request of [...phone.pending.values()]) {
      if (!isDue(request) || !phone.alarms.has(request.identifier)) continue;
      phone.pending.delete(request.identifier);
      show(request);
    }
  },
  /** Android clears the alarms and the tray. The library's own list (ExpoSchedulingDelegate.kt) stays. */
  forceStop() {
    phone.alarms.clear();
    phone.tray = [];
  },
  /** On Android the library drops what is past, unshown, and sets the other alarms again. */
  boot() {
    phone.tray = [];
    phone.pending = new Map([...phone.pending].filter(([, request]) => !isDue(request)));
    phone.alarms = new Set(phone.pending.keys());
  },
  tap(request) {
    phone.tray = phone.tray.filter((shown) => shown !== request);
    const response = {
      actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
      notification: { date: Date.now(), request },
    };
    phone.lastResponse = response;
    tapListeners.forEach((listener) => listener(response));
  },
};
phone.reset();

function show(request) {
  phone.shown.push(request);
  phone.tray.push(request);
}

const permissionStatus = () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
  expires: 'never',
});

export default {
  phone,
  DEFAULT_ACTION_IDENTIFIER,
  AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1, PRIVATE: 2, SECRET: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },

  getPermissionsAsync: async () => permissionStatus(),
  async requestPermissionsAsync() {
    if (phone.permission === 'undetermined') phone.permission = phone.answerToPrompt;
    return permissionStatus();
  },

  async setNotificationChannelAsync(id, channel) {
    // Once a channel exists, its importance belongs to the user.
    const importance = phone.channels.get(id)?.importance ?? channel.importance;
    phone.channels.set(id, { ...channel, id, importance });
    return phone.channels.get(id);
  },
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  setNotificationHandler(handler) {
    phone.handler = handler;
  },

  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger !== null && !trigger?.type && !trigger?.channelId) throw new TypeError('Invalid trigger');
    const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger };
    // Like the real library, a trigger without its type fires at once, and requests over the limit are lost.
    if (trigger?.type !== 'date') show(request);
    else if (phone.pending.size < IOS_PENDING_LIMIT) phone.pending.set(identifier, request);
    phone.alarms.add(identifier);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  getPresentedNotificationsAsync: async () => phone.tray.map((request) => ({ request })),
  async cancelScheduledNotificationAsync(identifier) {
    phone.pending.delete(identifier);
  },
  async dismissAllNotificationsAsync() {
    phone.tray = [];
  },

  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse() {
    phone.lastResponse = null;
  },
};
