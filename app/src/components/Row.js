import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';

/** Children side by side. `spread` pushes them apart; `wrap` lets them run on to another line. */
export function Row({ gap = 'sm', spread, wrap, style, ...props }) {
  const layout = [styles.row, { gap: SPACE[gap] }, spread && styles.spread, wrap && styles.wrap];
  return <View {...props} style={[layout, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
