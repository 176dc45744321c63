import { isUnfinished } from '@conveyor-monitoring/rules/commands';
import { useServerData } from '../../hooks/useServerData';

/** A device's newest `command`, which is also `unfinished` while it keeps another from being sent. */
export function useLatestCommand(deviceId) {
  const { data } = useServerData('/commands', { params: { deviceId, limit: 1 }, persist: true });
  const command = data?.items[0];
  return { command, unfinished: command && isUnfinished(command.state) ? command : null };
}
