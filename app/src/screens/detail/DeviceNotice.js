import { Banner } from '../../components/Banner';
import { usePlantTime } from '../../hooks/usePlantTime';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';

/** The one thing that is wrong with a device, if any, and what to do about it. */
export function DeviceNotice({ device, stale }) {
  const { when } = usePlantTime();
  const units = useUnits();
  const { status, lastSeenAt, speedAlarmSince } = device;

  if (device.retired) return <Banner tone="muted" icon="archive-outline" {...t.detail.retired} />;
  if (stale) return null;
  if (!lastSeenAt) return <Banner tone="primary" {...t.detail.neverSeen} />;
  if (status === 'disconnected' && !device.linkOk) return <Banner {...t.detail.linkDown} />;
  if (status !== 'online') return <Banner {...t.detail.silent(when(lastSeenAt))} />;
  if (!speedAlarmSince) return null;
  const limit = units.withUnit(device.speedAlarmLimit, 'speed');
  return (
    <Banner
      tone="error"
      icon="speedometer"
      {...t.detail.speedAlarm(when(speedAlarmSince), limit)}
    />
  );
}
