const PERMISSIONS = { granted: 'granted', denied: 'blocked', default: 'ask' };

/** Browser notifications. A page can't schedule one, so messages wait here until the service shows them. */
export function createNotifier() {
  const pending = new Map();
  const shown = [];
  const tapListeners = new Set();
  let supported = 'Notification' in window;

  return {
    worksWhenClosed: false,
    canLoseMessages: true,
    listNoticed: async () => shown.map(({ tag }) => tag),
    prepare: async () => {},
    permission: async () => (supported ? PERMISSIONS[window.Notification.permission] : 'unsupported'),
    askPermission: async () => supported && window.Notification.requestPermission(),
    listPending: async () => [...pending.values()],
    schedule: async (message) => pending.set(message.id, message),
    cancel: async (id) => pending.delete(id),
    dismissShown: async () => shown.splice(0).forEach((notification) => notification.close()),

    async showNow(message) {
      try {
        const notification = new window.Notification(message.title, { body: message.body, tag: message.id });
        notification.onclick = () => {
          window.focus();
          notification.close();
          tapListeners.forEach((listener) => listener(message));
        };
        shown.push(notification);
      } catch (error) {
        // Chrome on Android grants the permission and then refuses notifications made by a page.
        supported = false;
        throw error;
      }
    },

    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
