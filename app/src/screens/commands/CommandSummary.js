import { IconDisc } from '../../components/IconDisc';
import { Summary } from '../../components/Summary';
import { Tag } from '../../components/Tag';
import { COMMAND_ICONS, COMMAND_LOOK } from '../../constants/commands';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';

/** What a command does, and the state that it is in. Other props go to the `Summary`. */
export function CommandSummary({ command: { type, value, state }, ...summary }) {
  const { withUnit } = useUnits();
  return (
    <Summary
      lead={<IconDisc icon={COMMAND_ICONS[type]} />}
      title={
        value === null ? t.commands.type[type] : t.commands.withLimit(withUnit(value, 'speed'))
      }
      tag={<Tag {...COMMAND_LOOK[state]} label={t.commands.state[state]} />}
      {...summary}
    />
  );
}
