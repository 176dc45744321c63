import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** The entries of a chart's key: well apart on a line, and close where they wrap. */
export const KeyRow = ({ style, ...props }) => <View {...props} style={[styles.row, style]} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
});
