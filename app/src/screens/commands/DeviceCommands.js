import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { t } from '../../i18n';
import { useOffline } from '../../stores/connection';
import { useCan } from '../../stores/session';
import { CommandLink } from './CommandLink';
import { useLatestCommand } from './useLatestCommand';

const words = t.commands;

/** Device Detail's card: the device's latest command, and the way to send the next. */
export function DeviceCommands({ device }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const maySend = useCan('commands.request') && !device.retired;
  const { command, unfinished } = useLatestCommand(device.id);

  const send = maySend && (
    <FieldFrame hint={unfinished && words.oneAtATime}>
      <Button
        mode="outlined"
        icon="send-outline"
        label={words.send}
        disabled={offline || Boolean(unfinished)}
        onPress={() => navigation.navigate('CommandRequest', { deviceId: device.id })}
      />
    </FieldFrame>
  );
  if (!command) return send;
  return (
    <Card title={words.card}>
      <CommandLink command={command} />
      {send}
    </Card>
  );
}
