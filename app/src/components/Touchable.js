import { Pressable } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A button of any shape, which shows that it was pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  const { colors } = useTheme();
  const whilePressed = { backgroundColor: colors.pressed };
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && whilePressed]} />
  );
}
