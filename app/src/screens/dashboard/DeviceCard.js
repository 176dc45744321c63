import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Row';
import { StatusChip, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { t } from '../../i18n';
import { FlowGauge } from './FlowGauge';

const { measure } = t.common;

/** One belt. `stale` means that the phone has no fresh reply, so that nothing here is live. */
export const DeviceCard = memo(function DeviceCard({ device, stale, onOpen }) {
  const { colors } = useTheme();
  const live = device.status === 'online' && !stale;
  const alarm = live && device.speedAlarm;
  const tone = live ? undefined : 'muted';
  const small = { size: 'small', inline: true, tone };
  return (
    <Card onPress={() => onOpen(device.id)} outline={alarm && 'error'} style={styles.card}>
      <Row style={styles.top}>
        <View style={styles.names}>
          <Text variant="titleMedium" numberOfLines={2}>
            {device.name}
          </Text>
          {device.beltLine ? (
            <Text variant="bodySmall" tone="muted" numberOfLines={1}>
              {device.beltLine}
            </Text>
          ) : null}
        </View>
        <View style={styles.tags}>
          <StatusChip status={device.status} muted={stale} />
          {alarm && <Tag icon="speedometer" tone="error" label={t.dashboard.speedAlarm} />}
        </View>
      </Row>

      <Row spread wrap>
        <Metric
          label={measure.flow}
          value={device.flowTph}
          quantity="flow"
          size="large"
          tone={tone}
        />
        <View style={styles.pair}>
          <Metric
            {...small}
            label={measure.speed}
            value={device.speedMps}
            quantity="speed"
            tone={alarm ? 'error' : tone}
          />
          <Metric {...small} label={measure.load} value={device.loadKgPerM} quantity="load" />
        </View>
      </Row>

      <FlowGauge device={device} live={live} />

      <Row spread wrap style={[styles.totals, { borderColor: colors.outlineVariant }]}>
        <Metric {...small} label={measure.today} value={device.todayT} quantity="mass" />
        <Metric {...small} label={t.dashboard.month} value={device.monthT} quantity="mass" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.sm + SPACE.xs },
  top: { alignItems: 'flex-start' },
  names: { flex: 1 },
  tags: { alignItems: 'flex-end', gap: SPACE.xs },
  // Wide enough for most figures, so that the labels keep still as the digits change.
  pair: { minWidth: 120, gap: 2 },
  totals: { borderTopWidth: 1, paddingTop: SPACE.sm, rowGap: SPACE.xs },
});
