import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { withSystemScreen } from '../../utils/systemScreens';

const CHANNEL_ID = 'deadlines';

const isAndroid = () => Platform.OS === 'android';

function toRequest({ id, title, body, ...data }, trigger) {
  return { identifier: id, content: { title, body, data, sound: 'default' }, trigger };
}

// The time is read from `data`, because iOS hands a date trigger back as an interval.
function fromRequest({ identifier, content }) {
  return { ...content.data, id: identifier, title: content.title, body: content.body };
}

async function isChannelMuted() {
  if (!isAndroid()) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelMuted()) ? 'blocked' : 'granted';
  return canAskAgain ? 'ask' : 'blocked';
}

/** The phone's notifications. A message is `{id, title, body, fireAt}`, and its other keys come back with a tap. */
export function createNotifier() {
  const noticedIds = new Set();
  const notice = (notification) => notification && noticedIds.add(notification.request.identifier);
  Notifications.addNotificationResponseReceivedListener(({ notification }) => notice(notification));
  notice(Notifications.getLastNotificationResponse()?.notification);
  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      notice(notification);
      return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
    },
  });

  return {
    worksWhenClosed: true,
    // At boot, what fell due while an Android phone was off is dropped, and then looks like what was shown.
    canLoseMessages: isAndroid(),
    permission,

    /** The ids of the messages that are in the tray, were tapped, or arrived while the app was open. */
    async listNoticed() {
      (await Notifications.getPresentedNotificationsAsync()).forEach(notice);
      return [...noticedIds];
    },

    // Android 13 shows its permission prompt only once a channel exists.
    async prepare(channelName) {
      if (!isAndroid()) return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
    },

    async askPermission() {
      if ((await permission()) === 'blocked') await Linking.openSettings();
      else await withSystemScreen(() => Notifications.requestPermissionsAsync());
    },

    listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest),

    schedule: (message) =>
      Notifications.scheduleNotificationAsync(
        toRequest(message, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: message.fireAt,
          channelId: CHANNEL_ID,
        }),
      ),

    showNow: (message) =>
      Notifications.scheduleNotificationAsync(
        toRequest(message, isAndroid() ? { channelId: CHANNEL_ID } : null),
      ),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissShown: () => Notifications.dismissAllNotificationsAsync(),

    onTap(listener) {
      const handle = (response) => {
        if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
        Notifications.clearLastNotificationResponse();
        listener(fromRequest(response.notification.request));
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handle);
      // The tap that started the app came before anyone listened.
      handle(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
