import { unstable_createElement as createElement, StyleSheet, View } from 'react-native-web';
import { SPACE } from '../../constants/theme';
import { t } from '../../i18n';
import { bindable } from './bindable';
import { FieldFrame, useFieldLook } from './FieldFrame';
import { TextField } from './TextField';

/** The browser's own input. Its value is empty while a date is half typed. */
export const DateField = bindable(function DateField({ value, onChange, max, disabled, ...frame }) {
  const look = useFieldLook(frame);
  const input = createElement('input', {
    type: 'date',
    value,
    max,
    disabled,
    'aria-label': frame.label,
    onChange: (event) => onChange(event.target.value),
    style: [look.text, styles.date],
  });
  return (
    <FieldFrame {...frame}>
      <View style={look.box}>{input}</View>
    </FieldFrame>
  );
});

/** Reads `2200`, `22.00` and `6:00` as times, and leaves anything else for the schema to refuse. */
function asTime(typed) {
  const [, hours, minutes] = /^(\d\d|\d(?=\D))[:.,h]?(\d\d)$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : typed;
}

/** Typed, because a browser's time input shows AM and PM wherever its language does. */
export const TimeField = bindable(function TimeField({ onChange, disabled, ...field }) {
  return (
    <TextField
      {...field}
      inputMode="decimal"
      placeholder={t.common.timePattern}
      readOnly={disabled}
      selectTextOnFocus
      onChange={(typed) => onChange(asTime(typed))}
    />
  );
});

// Small enough for two side by side on a narrow phone.
const styles = StyleSheet.create({ date: { fontSize: 14, paddingHorizontal: SPACE.sm } });
