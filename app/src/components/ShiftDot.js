import { StyleSheet, View } from 'react-native';
import { useShiftColour } from '../hooks/useShiftColour';

export function ShiftDot({ colour }) {
  const shiftColour = useShiftColour();
  return <View style={[styles.dot, { backgroundColor: shiftColour(colour) }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: 4 } });
