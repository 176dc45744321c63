import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/theme';
import { t } from '../../i18n';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { bindable } from './bindable';
import { FieldFrame, useFieldLook } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** Other props go to the `TextInput`. `left` and `right` stand inside the outline. */
export const TextField = bindable(function TextField(props) {
  const { label, hint, error, value, onChange, inputRef, left, right, style, ...input } = props;
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const look = useFieldLook({ error, focused });
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={look.box}>
        {left}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.onSurfaceVariant}
          style={[look.text, styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {right}
      </View>
    </FieldFrame>
  );
});

export const EmailField = (props) => (
  <TextField {...VERBATIM} inputMode="email" autoComplete="email" {...props} />
);

/** `isNew` has a password manager offer a password, where it would otherwise fill one in. */
export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      tone="muted"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? t.common.hidePassword : t.common.showPassword}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      {...VERBATIM}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!shown}
      right={toggle}
      {...props}
    />
  );
}

/** Its value stays text, which the schema reads with a decimal point or comma. */
export function NumberField({ unit, ...props }) {
  const suffix = (
    <Text tone="muted" style={styles.unit}>
      {unit}
    </Text>
  );
  return <TextField inputMode="decimal" right={suffix} {...props} />;
}

export function SearchField({ label, value, onChange, ...props }) {
  const magnifier = (
    <View style={styles.magnifier}>
      <Icon name="magnify" size={22} />
    </View>
  );
  const clear = (
    <IconButton
      tone="muted"
      icon="close"
      label={t.common.clearSearch}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      {...VERBATIM}
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChange={onChange}
      left={magnifier}
      right={value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
  magnifier: { marginLeft: SPACE.sm + SPACE.xs, marginRight: -SPACE.xs },
});
