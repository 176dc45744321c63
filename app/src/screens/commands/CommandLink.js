import { isUnfinished } from '@conveyor-monitoring/rules/commands';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import { usePlantTime } from '../../hooks/usePlantTime';
import { t } from '../../i18n';
import { CommandProgress } from './CommandProgress';
import { CommandSummary } from './CommandSummary';

/** A command within a card, with its progress while it is unfinished. It opens the command. */
export function CommandLink({ command }) {
  const navigation = useNavigation();
  const { when } = usePlantTime();
  return (
    <Touchable
      onPress={() => navigation.navigate('Command', { commandId: command.id })}
      style={styles.link}
    >
      <CommandSummary
        leadsOn
        command={command}
        lines={[t.commands.byAt(command.requestedByName, when(command.createdAt))]}
      />
      {isUnfinished(command.state) && <CommandProgress command={command} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACE.md, margin: -SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.field },
});
