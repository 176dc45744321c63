import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme';
import { t } from '../../i18n';
import { readAddress, serverUrl } from '../../services/serverAddress';
import { refreshShown } from '../../stores/connection';
import { useSettings } from '../../stores/settings';

function ServerDialog({ url, onClose }) {
  const [typed, setTyped] = useState(url);
  const [error, setError] = useState(null);

  function save() {
    const chosen = readAddress(typed);
    if (!chosen && typed.trim()) return setError(t.account.serverInvalid);
    useSettings.setState({ serverUrl: chosen });
    refreshShown();
    return onClose();
  }

  const buttons = (
    <>
      <Button mode="text" label={t.common.cancel} onPress={onClose} />
      <Button label={t.common.save} onPress={save} />
    </>
  );
  return (
    <Dialog title={t.account.server} buttons={buttons} onClose={onClose}>
      <TextField
        label={t.account.serverAddress}
        hint={t.account.serverHint}
        placeholder={t.account.serverExample}
        value={typed}
        error={error}
        onChange={setTyped}
        onSubmitEditing={save}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Dialog>
  );
}

/** Shows which server the app talks to, and lets it be changed, since plants host their own. */
export function ServerChoice() {
  const url = useSettings(serverUrl);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
        <Text tone="muted" style={styles.address}>
          {`${t.account.server}: ${url || t.account.serverNotSet}`}
        </Text>
        <Icon name="pencil-outline" tone="primary" size={18} />
      </Touchable>
      {open && <ServerDialog url={url} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.card,
  },
  address: { flexShrink: 1 },
});
