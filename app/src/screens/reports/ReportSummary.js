import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePlantTime } from '../../hooks/usePlantTime';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';

export function ReportSummary({ report }) {
  const { devices, totals, basis, timeZone, generatedAt } = report;
  const { system } = useUnits();
  const { when } = usePlantTime();
  const notes = [
    `${basis} ${t.reports.zoneAndUnits(timeZone, system)} ${t.reports.asOf(when(generatedAt))}`,
    ...(devices.length > 1 ? [t.reports.inSeries] : []),
  ];
  return (
    <Card tone="primary" title={t.reports.range(report)} style={styles.card}>
      <Metric
        size="large"
        quantity="mass"
        value={totals.exactTonnes}
        label={t.reports.totalOf(devices.length)}
      />
      <View style={styles.notes}>
        {notes.map((note) => (
          <Text key={note} variant="bodySmall">
            {note}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  notes: { gap: SPACE.xs },
});
