import { rejectionInput } from '@conveyor-monitoring/rules/inputs/commands';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { api } from '../../services/api';
import { confirm } from '../../stores/overlays';
import { confirmCommand } from './confirmCommand';

const words = t.commands;

/** Reject and Approve, for someone who may decide. `onDecided` gets the command as it then is. */
export function Decision({ command, onDecided }) {
  const path = `/commands/${command.id}`;
  const approval = useWrite(() => api.post(`${path}/approve`), { onDone: onDecided });

  const approve = async () => (await confirmCommand(command, words.approve)) && approval.run();
  const reject = () =>
    confirm({
      title: words.rejectTitle,
      message: words.rejectHint(command.requestedByName),
      action: words.reject,
      danger: true,
      reason: {
        schema: rejectionInput.shape.reason,
        save: (reason) => api.post(`${path}/reject`, { reason }).then(onDecided),
      },
    });

  const shared = { disabled: approval.offline, style: styles.button };
  return (
    <Row wrap>
      <Button {...shared} mode="outlined" danger label={words.reject} onPress={reject} />
      <Button {...shared} label={words.approve} busy={approval.busy} onPress={approve} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
