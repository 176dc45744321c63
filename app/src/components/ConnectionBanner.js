import { usePlantTime } from '../hooks/usePlantTime';
import { t } from '../i18n';
import { useOffline } from '../stores/connection';
import { Banner } from './Banner';

/** Says that the server is out of reach, and how old the data of `query` is. */
export function ConnectionBanner({ query, style }) {
  const offline = useOffline();
  const { when } = usePlantTime();
  if (!offline && !query?.stale) return null;
  const words = query?.stale
    ? {
        title: t.common.lastUpdated(when(query.updatedAtMs)),
        message: (!offline && query.failure?.message) || t.common.offlineReading,
      }
    : { title: t.common.offline, message: t.common.offlineHint };
  return <Banner icon="cloud-off-outline" {...words} style={style} />;
}
