// The browser's notifications, which it offers only over HTTPS or on localhost.
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' };
const shown = new Map();
let open = null;

const readPermission = async () =>
  window.isSecureContext && window.Notification
    ? PERMISSIONS[window.Notification.permission]
    : 'unavailable';

function show({ id, title, body, data }) {
  try {
    const notification = new window.Notification(title, { body, tag: id });
    notification.onclose = () => shown.get(id) === notification && shown.delete(id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open?.(data);
    };
    shown.set(id, notification);
  } catch {
    // Chrome on Android lets only a service worker show one. The app's own alert remains.
  }
}

export const systemAlerts = {
  // A control room keeps the app in a tab behind others, and a tab goes on running.
  runsInBackground: true,
  asksWithoutTap: false,
  readPermission,
  askPermission: () => window.Notification.requestPermission().then(readPermission),
  openSettings: null,
  show,
  clear: () => shown.forEach((notification) => notification.close()),
  onOpen(listener) {
    open = listener;
    return () => {
      open = null;
    };
  },
};
