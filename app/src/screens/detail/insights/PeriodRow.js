import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { ShiftDot } from '../../../components/ShiftDot';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { useUnits } from '../../../hooks/useUnits';
import { t } from '../../../i18n';
import { formatMinutes } from '../../../i18n/time';
import { hasMinutes } from './week';

export function PeriodRow({ period, onPress }) {
  const { hours } = usePlantTime();
  const units = useUnits();
  const { shiftId, inProgress, stopMinutes } = period;
  const stops =
    stopMinutes > 0 ? t.detail.lost.stopped(formatMinutes(stopMinutes)) : t.detail.noStops;
  const timing = inProgress ? t.insights.inProgress : shiftId && hours(period);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ShiftDot colour={period.colour} />
      <View style={styles.words}>
        <Row spread>
          <Text variant="titleSmall" numberOfLines={1} style={styles.words}>
            {period.shiftName}
          </Text>
          <Text variant="titleSmall" numeric>
            {units.withUnit(period.tonnes, 'mass')}
          </Text>
        </Row>
        <Row spread>
          <Text variant="bodySmall" tone={inProgress ? 'primary' : 'muted'}>
            {timing}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {hasMinutes(period) ? stops : t.insights.noData}
          </Text>
        </Row>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: -SPACE.sm,
    padding: SPACE.sm,
    paddingRight: 0,
    borderRadius: RADIUS.field,
  },
  words: { flex: 1 },
});
