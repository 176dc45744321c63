// The phone's own notifications, raised by the app itself. No push service is asked for a token.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n';

const CHANNEL_ID = 'alerts';

// Without a handler, nothing is shown while the app is in front. The app draws its own banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 asks the user only once a channel exists. A higher importance would drop the system's
// banner over the app's own, whatever the handler says.
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t.notifications.channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
    enableVibrate: true,
  });
}

// Android 13 can report `denied` before the first question, and `granted: true` for an app whose
// notifications are switched off.
function permissionOf({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'denied';
}

const afterChannel = (call) =>
  createChannel()
    .then(() => call())
    .then(permissionOf, () => 'unavailable');

export const systemAlerts = {
  runsInBackground: false,
  asksWithoutTap: true,
  readPermission: () => afterChannel(Notifications.getPermissionsAsync),
  askPermission: () => afterChannel(Notifications.requestPermissionsAsync),
  openSettings: () => Linking.openSettings(),

  /** Replaces the one that has the same `id`. `data` comes back through `onOpen`. */
  show: ({ id, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    }).catch(() => {}),

  clear: () => Notifications.dismissAllNotificationsAsync().catch(() => {}),

  /** Calls `open(data)` for each tap, the one that started the app included. */
  onOpen(open) {
    function respond(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(response.notification.request.content.data);
    }
    respond(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(respond);
    return () => taps.remove();
  },
};
