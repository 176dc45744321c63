import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Metric, MetricGrid } from '../../components/Metric';
import { Row } from '../../components/Row';
import { ShiftDot } from '../../components/ShiftDot';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePlantTime } from '../../hooks/usePlantTime';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { GapNote } from './insights/GapNote';
import { INSIGHT_POLL_MS, useShiftInsight } from './insights/useShiftInsight';
import { paceAgainstUsual } from './pace';
import { ShiftProgress } from './ShiftProgress';

const PACE_LOOK = {
  ahead: { icon: 'trending-up', tone: 'good' },
  level: { icon: 'trending-neutral', tone: 'primary' },
  behind: { icon: 'trending-down', tone: 'warning' },
};

function PaceTag({ pace, live }) {
  const against = paceAgainstUsual(pace);
  if (!against) return null;
  const { icon, tone } = PACE_LOOK[against.verdict];
  const label = t.detail.pace[against.verdict](against.percent);
  return <Tag bare icon={icon} tone={live ? tone : 'muted'} label={label} />;
}

/** How the shift is going, when the belt stood still, and whether that is normal. */
export function CurrentShiftCard({ device, stale, onOpen }) {
  const { tones, colors } = useTheme();
  const { hours } = usePlantTime();
  const { id, currentShift: shift } = device;
  const { data } = useServerData(`/devices/${id}/shift-pace`, {
    pollMs: INSIGHT_POLL_MS,
    persist: true,
  });
  const insight = useShiftInsight(id, shift, { persist: true }).data;
  // Around a change of shift, one reply can be about the old shift and the other about the new.
  const pace = data?.shiftId === shift.shiftId && data.shiftDate === shift.shiftDate ? data : null;
  const live = device.status === 'online' && !stale;
  const tone = live ? undefined : 'muted';
  const rule = { borderColor: colors.outlineVariant };

  return (
    <Card onPress={() => onOpen(shift)} style={styles.card}>
      <Row style={[styles.head, { backgroundColor: tones.primary.container }]}>
        <ShiftDot colour={shift.colour} />
        <Text variant="titleMedium" numberOfLines={1} style={styles.name}>
          {shift.shiftName}
        </Text>
        {shift.shiftId && (
          <Text tone="primary" numeric>
            {hours(shift)}
          </Text>
        )}
        <Icon name="chevron-right" tone="primary" />
      </Row>
      <Row spread wrap style={styles.total}>
        <Metric
          label={shift.shiftId ? t.detail.soFar : t.detail.soFarUnscheduled}
          value={device.currentShiftT}
          quantity="mass"
          size="large"
          tone={tone}
        />
        {pace && <PaceTag pace={pace} live={live} />}
      </Row>
      {pace && device.lastSeenAt && (
        <ShiftProgress pace={pace} timeline={insight?.timeline} stale={stale} />
      )}
      {pace && <GapNote gapTonnes={pace.gapTonnes} />}
      {shift.shiftId && (
        <View style={[styles.outlook, rule]}>
          <MetricGrid>
            <Metric
              label={t.detail.headingFor}
              value={pace?.projectedT}
              quantity="mass"
              tone={tone}
            />
            <Metric
              label={t.detail.usualTotal(pace?.usual?.shifts)}
              value={pace?.usual?.tonnes}
              quantity="mass"
              tone="muted"
            />
          </MetricGrid>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm + SPACE.xs, overflow: 'hidden' },
  head: {
    margin: -SPACE.md,
    marginBottom: 0,
    paddingVertical: SPACE.sm + SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  name: { flex: 1 },
  total: { alignItems: 'flex-end' },
  outlook: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.sm + SPACE.xs },
});
