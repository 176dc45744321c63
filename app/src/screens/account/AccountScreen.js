import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { useOffline } from '../../stores/connection';

/** A `Screen` for someone signed out. It watches the server, and says when it cannot be reached. */
export function AccountScreen(screen) {
  useServerData('/health');
  const { unreachable, unreachableHint } = t.account;
  const banner = <Banner icon="cloud-off-outline" title={unreachable} message={unreachableHint} />;
  return <Screen {...screen} banner={useOffline() && banner} />;
}
