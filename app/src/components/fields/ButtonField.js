import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldLook } from './FieldFrame';

/** Looks like an input, shows `text`, and opens something to choose from. */
export function ButtonField({
  text,
  icon = 'chevron-down',
  onPress,
  disabled,
  children,
  ...frame
}) {
  const look = useFieldLook(frame);
  const shown = text || t.common.choose;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        onPress={onPress}
        disabled={disabled}
        style={look.box}
      >
        <Text style={look.text}>{shown}</Text>
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      </Touchable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ icon: { paddingRight: SPACE.sm + SPACE.xs } });
