import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePlantTime } from '../../hooks/usePlantTime';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../i18n';
import { formatDate, formatSpan } from '../../i18n/time';

/** Plant time, and the shift under way. A saved shift that has since ended is left out. */
export const ClockCard = memo(function ClockCard({ shift }) {
  const nowMs = useServerNow(MINUTE_MS);
  const { time, date } = usePlantTime();
  const leftMs = Date.parse(shift.endsAt) - nowMs;
  const detail = shift.shiftId
    ? t.dashboard.shiftLeft(time(shift.endsAt), formatSpan(leftMs))
    : t.dashboard.noShift;
  return (
    <Card tone="primary" style={styles.card}>
      <View>
        <Text variant="headlineSmall" tone="primary" numeric>
          {time(nowMs)}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {formatDate(date(nowMs))}
        </Text>
      </View>
      {leftMs > 0 && (
        <View style={styles.shift}>
          <Text variant="titleMedium" numberOfLines={1} style={styles.right}>
            {shift.shiftName}
          </Text>
          <Text variant="bodySmall" tone="muted" numeric style={styles.right}>
            {detail}
          </Text>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: SPACE.sm + SPACE.xs },
  shift: { flex: 1, gap: 2 },
  right: { textAlign: 'right' },
});
