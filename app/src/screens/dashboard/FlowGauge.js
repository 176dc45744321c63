import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Row } from '../../components/Row';
import { BeltStateBadge, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { BELT_LOOK } from '../../constants/states';
import { RADIUS, SPACE } from '../../constants/theme';
import { useServerNow } from '../../hooks/useServerNow';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';
import { formatSpan } from '../../i18n/time';

function ReadingAge({ measuredAt }) {
  const age = formatSpan(useServerNow() - Date.parse(measuredAt));
  return <Tag bare icon="history" label={t.dashboard.readingAge(age)} />;
}

function Activity({ device: { beltState, measuredAt }, live }) {
  if (!measuredAt) return <Tag bare icon="timer-sand-empty" label={t.dashboard.noReading} />;
  return live ? <BeltStateBadge state={beltState} /> : <ReadingAge measuredAt={measuredAt} />;
}

/** Flow against capacity, over what the belt is doing, or over the age of a reading that is old. */
export function FlowGauge({ device, live }) {
  const { tones, colors } = useTheme();
  const units = useUnits();
  const percent = Math.max(0, Math.floor((100 * (device.flowTph ?? 0)) / device.capacityTph));
  const capacity = units.withUnit(device.capacityTph, 'flow').replace('.0 ', ' ');
  const tone = (live && BELT_LOOK[device.beltState]?.tone) || 'muted';
  const fill = {
    width: `${Math.min(percent, 100)}%`,
    backgroundColor: live ? tones[tone].main : colors.outline,
  };
  return (
    <View style={styles.gauge}>
      <View style={[styles.bar, { backgroundColor: tones[tone].container }]}>
        <View style={[styles.bar, fill]} />
      </View>
      <Row spread wrap gap="xs">
        <Activity device={device} live={live} />
        {device.measuredAt && (
          <Text variant="bodySmall" tone={live && percent > 100 ? 'warning' : 'muted'} numeric>
            {t.dashboard.ofCapacity(percent, capacity)}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACE.sm },
  bar: { height: 8, borderRadius: RADIUS.round },
});
