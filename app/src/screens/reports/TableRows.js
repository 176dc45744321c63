import { hoursAndMinutes } from '@conveyor-monitoring/rules/reports';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/time';

/** A device with its total. A tap shows or hides its rows. */
export const DeviceRow = memo(function DeviceRow({ device, open, onToggle }) {
  const { colors } = useTheme();
  const { withUnit } = useUnits();
  const look = { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant };
  return (
    <Touchable
      aria-expanded={open}
      onPress={() => onToggle(device.deviceId)}
      style={[styles.device, look]}
    >
      <View style={styles.fill}>
        <Text variant="titleSmall">{device.deviceName}</Text>
        <Row wrap spread gap="xs">
          <Text variant="bodySmall" tone="muted" style={styles.serial}>
            {device.retired ? `${device.serial} · ${t.reports.retired}` : device.serial}
          </Text>
          <Text variant="titleMedium" numeric>
            {withUnit(device.exactTonnes, 'mass')}
          </Text>
        </Row>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={22} />
    </Touchable>
  );
});

function Cells({ first, notes = [], mass, run, stop, variant, tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
      <Row gap="xs">
        <Text variant={variant} tone={tone} style={styles.fill}>
          {first}
        </Text>
        <Text variant={variant} tone={tone} numeric>
          {mass}
        </Text>
        {[run, stop].map((time, place) => (
          <Text key={place} variant="bodySmall" tone="muted" numeric style={styles.time}>
            {time}
          </Text>
        ))}
      </Row>
      {notes.length > 0 && (
        <Text variant="bodySmall" tone="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </View>
  );
}

export const ColumnsRow = memo(function ColumnsRow({ grouping }) {
  const { columns } = t.reports;
  const mass = useUnits().label('mass');
  const [first, run, stop] = [columns[grouping], columns.run, columns.stop];
  return <Cells {...{ first, mass, run, stop }} variant="bodySmall" tone="muted" />;
});

const periodName = (period) =>
  period.length === 'YYYY-MM'.length
    ? formatDate(`${period}-01`, 'MMM yyyy')
    : formatDate(period, 'd MMM');

/** One period of a device, or without a `period` its total. */
export const FiguresRow = memo(function FiguresRow({ row }) {
  const { number } = useUnits();
  const noData = row.noDataMinutes > 0 && t.reports.noData(hoursAndMinutes(row.noDataMinutes));
  return (
    <Cells
      variant={row.period ? 'bodyMedium' : 'titleSmall'}
      first={row.period ? periodName(row.period) : t.reports.total}
      notes={[row.shiftName, noData].filter(Boolean)}
      mass={number(row.exactTonnes, 'mass')}
      run={hoursAndMinutes(row.runMinutes)}
      stop={hoursAndMinutes(row.stopMinutes)}
    />
  );
});

const styles = StyleSheet.create({
  device: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_SIZE,
    marginTop: SPACE.sm,
    padding: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  fill: { flex: 1 },
  serial: { maxWidth: '100%' },
  line: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs, borderBottomWidth: 1 },
  time: { minWidth: 50, textAlign: 'right' },
});
