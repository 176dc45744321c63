import { needsConfirmation } from '@conveyor-monitoring/rules/commands';
import { t } from '../../i18n';
import { confirm } from '../../stores/overlays';
import { beltWarning } from './BeltNow';

const words = t.commands;

/** Resolves to whether to go on. Only the commands that cannot be taken back are asked about. */
export async function confirmCommand({ type, deviceName, belt }, action) {
  if (!needsConfirmation(type)) return true;
  const warning = beltWarning(type, belt);
  const why = warning ? `${warning} ${words.spoilsHint}` : words.effect[type];
  return confirm({
    title: words.sure[type](deviceName),
    message: `${why} ${words.final}`,
    action: warning ? words.anyway(action) : action,
    danger: Boolean(warning),
  });
}
