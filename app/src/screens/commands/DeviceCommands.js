import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Text } from '../../components/Text';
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
  const { query, command, unfinished } = useLatestCommand(device.id);
  if (!command && !maySend) return null;

  const nothing = query.data ? words.noneYet : query.failure && words.loadFailed;
  return (
    <Card title={words.card}>
      {command ? (
        <CommandLink command={command} />
      ) : (
        <Text tone="muted">{nothing ?? t.common.loading}</Text>
      )}
      {maySend && (
        <FieldFrame hint={unfinished && words.oneAtATime}>
          <Button
            mode="outlined"
            icon="send-outline"
            label={words.send}
            disabled={offline || Boolean(unfinished)}
            onPress={() => navigation.navigate('CommandRequest', { deviceId: device.id })}
          />
        </FieldFrame>
      )}
    </Card>
  );
}
