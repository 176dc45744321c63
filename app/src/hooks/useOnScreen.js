import { useIsFocused } from '@react-navigation/native';
import { useConnection } from '../stores/connection';

/** Whether the app is in front and this screen on top. Outside any screen, only the first counts. */
export function useOnScreen() {
  const foreground = useConnection((connection) => connection.foreground);
  return useIsFocused() && foreground;
}
