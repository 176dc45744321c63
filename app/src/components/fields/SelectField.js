import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/theme';
import { Icon } from '../Icon';
import { bindable } from './bindable';
import { FieldFrame, useFieldLook } from './FieldFrame';
import { WheelField } from './WheelField';

/** One of `options`, each `{ value, label }` with a string value. */
export const SelectField = bindable(function SelectField(props) {
  const { options, value, onChange, disabled, ...frame } = props;
  const { colors } = useTheme();
  const look = useFieldLook(frame);
  const pickerStyle = Platform.select({
    android: [styles.android, { color: colors.onSurface }],
    web: [look.text, styles.web, { backgroundColor: colors.surface }],
  });

  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      mode="dropdown"
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.onSurfaceVariant}
      itemStyle={{ color: colors.onSurface }}
      style={pickerStyle}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    const text = options.find((option) => option.value === value)?.label;
    return (
      <WheelField {...frame} text={text} disabled={disabled}>
        {picker}
      </WheelField>
    );
  }
  return (
    <FieldFrame {...frame}>
      <View style={look.box}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" />
          </View>
        )}
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  android: { flex: 1 },
  web: { appearance: 'none', paddingRight: SPACE.xl + SPACE.sm, textOverflow: 'ellipsis' },
  chevron: { position: 'absolute', right: SPACE.sm + SPACE.xs, pointerEvents: 'none' },
});
