import { useEffect } from 'react';
import { checkAlertPermission } from '../../services/alertPermission';
import { pushChannel } from '../../services/pushChannel';
import { systemAlerts } from '../../services/systemAlerts';
import { refreshShown, useConnection } from '../../stores/connection';
import { useInbox } from '../../stores/inbox';
import { AlertBanner } from './AlertBanner';
import { alertOf, openAlert } from './alerts';

// Belts that drop together are found over several polls, so news joins the alert still showing.
function receive({ items, unread }) {
  useInbox.setState({ unread });
  const fresh = items.filter(({ read }) => !read);
  if (fresh.length === 0) return;
  const { arrivals: earlier, permission } = useInbox.getState();
  const arrivals = [...earlier, ...fresh];
  useInbox.setState({ arrivals });
  if (permission === 'granted') systemAlerts.show(alertOf(arrivals));
  refreshShown();
}

/** Turns what the PushChannel delivers into the badge, an alert and a system notification. */
export function AlertWatcher() {
  useEffect(() => {
    const stopListening = pushChannel.onMessage(receive);
    const stopTaps = systemAlerts.onOpen(openAlert);
    pushChannel.register();
    return () => {
      stopListening();
      stopTaps();
      pushChannel.unregister();
      // The next person on a shared phone must not find these.
      systemAlerts.clear();
      useInbox.setState({ unread: 0, arrivals: [] });
    };
  }, []);

  // The permission is changed in the system's settings, while the app is behind them.
  const foreground = useConnection((connection) => connection.foreground);
  useEffect(() => {
    if (foreground) checkAlertPermission();
  }, [foreground]);

  const arrivals = useInbox((inbox) => inbox.arrivals);
  return arrivals.length > 0 && <AlertBanner arrivals={arrivals} />;
}
