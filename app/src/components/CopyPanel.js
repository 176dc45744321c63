import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme';
import { t } from '../i18n';
import { copyText } from '../services/clipboard';
import { toast } from '../stores/overlays';
import { Button } from './Button';
import { Text } from './Text';

/** A secret, code or command, to be copied exactly. `name` completes the button's "Copy …". */
export function CopyPanel({ name, value, small, large, testID }) {
  const { colors } = useTheme();
  const copy = async () => toast((await copyText(value)) ? t.common.copied : t.common.copyFailed);
  const look = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={styles.panel}>
      <View style={[styles.box, look]}>
        <Text
          selectable
          testID={testID}
          variant={small ? 'bodySmall' : 'bodyLarge'}
          style={[styles.value, large && styles.large]}
        >
          {value}
        </Text>
      </View>
      <Button mode="outlined" icon="content-copy" label={t.common.copy(name)} onPress={copy} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm },
  box: { borderWidth: 1, borderRadius: RADIUS.field, padding: SPACE.md },
  large: { fontSize: 24, lineHeight: 30, textAlign: 'center' },
  value: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
