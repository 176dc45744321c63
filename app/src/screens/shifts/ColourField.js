import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { bindable } from '../../components/fields/bindable';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SHIFT_COLOURS, TOUCH_SIZE } from '../../constants/theme';
import { useShiftColour } from '../../hooks/useShiftColour';
import { t } from '../../i18n';

export const ColourField = bindable(function ColourField({ label, value, onChange, error }) {
  const { colors } = useTheme();
  const shiftColour = useShiftColour();
  return (
    <FieldFrame label={label} error={error}>
      <Row spread role="radiogroup" aria-label={label} style={styles.row}>
        {Object.entries(SHIFT_COLOURS).map(([name, colour]) => {
          const chosen = colour === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              aria-label={t.shifts.colours[name]}
              onPress={() => onChange(colour)}
              style={[styles.ring, chosen && { borderColor: shiftColour(colour) }]}
            >
              <View style={[styles.swatch, { backgroundColor: shiftColour(colour) }]}>
                {chosen && <Icon name="check" color={colors.onPrimary} />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, maxWidth: 360, marginHorizontal: -5 },
  ring: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
