import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { askAlertPermission } from '../../services/alertPermission';
import { systemAlerts } from '../../services/systemAlerts';

const words = t.notifications.permission;

function remedyFor(permission) {
  if (permission === 'askable') return { label: words.turnOn, onPress: askAlertPermission };
  const { openSettings } = systemAlerts;
  return openSettings && { label: words.openSettings, onPress: openSettings };
}

/** For a `permission` that is askable or denied. */
export function PermissionBanner({ permission }) {
  const action = remedyFor(permission);
  return (
    <Banner
      icon="bell-off-outline"
      title={words[permission]}
      message={action ? words.hint : `${words.hint} ${words.inBrowser}`}
      action={action}
    />
  );
}
