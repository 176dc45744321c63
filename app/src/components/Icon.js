import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** Hidden from screen readers: the word beside it, or its button's label, says the same. */
export function Icon({ name, size = 20, tone = 'muted', color }) {
  const { tones } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />
  );
}
