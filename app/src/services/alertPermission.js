import { useInbox } from '../stores/inbox';
import { useSettings } from '../stores/settings';
import { systemAlerts } from './systemAlerts';

export async function askAlertPermission() {
  useSettings.setState({ askedForAlerts: true });
  useInbox.setState({ permission: await systemAlerts.askPermission() });
}

/** Reads the permission, and asks for it unprompted no more than once on an install. */
export async function checkAlertPermission() {
  const permission = await systemAlerts.readPermission();
  useInbox.setState({ permission });
  const mayAsk = systemAlerts.asksWithoutTap && !useSettings.getState().askedForAlerts;
  if (permission === 'askable' && mayAsk) await askAlertPermission();
}
