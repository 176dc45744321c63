import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { MetricGrid } from '../../components/Metric';
import { Text } from '../../components/Text';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';

export function AboutCard({ device }) {
  const { withUnit } = useUnits();
  const { serial, beltLine, location, speedAlarmLimit, totalizerT } = device;
  const facts = {
    serial,
    beltLine,
    capacity: withUnit(device.capacityTph, 'flow'),
    limit: speedAlarmLimit ? withUnit(speedAlarmLimit, 'speed') : t.detail.noLimit,
    totalizer: withUnit(totalizerT, 'mass'),
    location,
  };
  return (
    // The header cuts a long name short, so it stands here in full.
    <Card title={t.detail.about(device.name)}>
      <MetricGrid>
        {Object.entries(facts).map(([name, value]) => (
          <View key={name} style={styles.fact}>
            <Text variant="bodySmall" tone="muted">
              {t.detail.facts[name]}
            </Text>
            <Text numeric={name === 'totalizer'} selectable>
              {value || t.common.noValue}
            </Text>
          </View>
        ))}
      </MetricGrid>
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { gap: 2 } });
