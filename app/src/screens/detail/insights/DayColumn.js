import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useShiftColour } from '../../../hooks/useShiftColour';
import { useUnits } from '../../../hooks/useUnits';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/time';
import { shortAmount } from '../shortAmount';

const TALLEST = 104;
const THINNEST = 2;

const Small = (props) => <Text variant="labelSmall" maxFontSizeMultiplier={1.1} {...props} />;

/** One day's shifts, stacked from the first up, against the week's largest day. */
export function DayColumn({ day, mostTonnes, chosen, isToday, onPress }) {
  const { colors, tones } = useTheme();
  const shiftColour = useShiftColour();
  const units = useUnits();
  const frame = { backgroundColor: colors.surface, borderColor: tones.primary.main };
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={day.periods.length === 0}
      onPress={onPress}
      style={[styles.column, chosen && frame]}
    >
      <View style={[styles.plot, mostTonnes > 0 && styles.tall]}>
        <Small tone={chosen ? undefined : 'muted'}>
          {day.measured ? shortAmount(units.toDisplay(day.tonnes, 'mass')) : t.common.noValue}
        </Small>
        <View style={[styles.stack, day.tonnes === 0 && { backgroundColor: colors.outline }]}>
          {day.periods
            .filter(({ tonnes }) => tonnes > 0)
            .map(({ shiftId, colour, tonnes }) => (
              <View
                key={String(shiftId)}
                style={{
                  height: Math.max(THINNEST, (TALLEST * tonnes) / mostTonnes),
                  backgroundColor: shiftColour(colour),
                }}
              />
            ))}
        </View>
      </View>
      <Small tone={isToday ? 'primary' : 'muted'}>{formatDate(day.date, 'EEE')}</Small>
      <Small variant="titleSmall" tone={isToday ? 'primary' : undefined}>
        {formatDate(day.date, 'd')}
      </Small>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    marginBottom: SPACE.xs,
  },
  tall: { minHeight: TALLEST + SPACE.lg },
  stack: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '62%',
    maxWidth: 44,
    minHeight: THINNEST,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
