import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { useEffect } from 'react';
import { useServerData } from '../hooks/useServerData';
import { setProfile } from '../stores/session';

/** Brings in what changed elsewhere: units chosen on another phone, or the plant's clock change. */
export function ProfileSync() {
  const { data } = useServerData('/me', { pollMs: MINUTE_MS });
  useEffect(() => {
    if (data) setProfile(data);
  }, [data]);
  return null;
}
