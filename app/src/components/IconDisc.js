import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme';
import { Icon } from './Icon';

/** An icon on a tinted disc, to lead a row. `children` take the icon's place. */
export function IconDisc({ icon, tone = 'primary', size = 40, children }) {
  const { tones } = useTheme();
  const look = { width: size, height: size, backgroundColor: tones[tone].container };
  return (
    <View aria-hidden style={[styles.disc, look]}>
      {children ?? <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
