import { spoilsCalibration } from '@conveyor-monitoring/rules/commands';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Metric, MetricGrid } from '../../components/Metric';
import { Row } from '../../components/Row';
import { BeltStateBadge, StatusChip } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePlantTime } from '../../hooks/usePlantTime';
import { t } from '../../i18n';

const words = t.commands;
const MEASURES = { flow: 'flowTph', speed: 'speedMps', load: 'loadKgPerM' };

/** Why a command of this `type` would do harm on this belt, or null. */
export function beltWarning(type, belt) {
  if (!spoilsCalibration(type, belt)) return null;
  return (belt.status === 'online' && words.spoils[belt.beltState]) || words.spoils.unknown;
}

/** What the belt is doing, for someone about to send or approve a command of this `type`. */
export function BeltNow({ belt, type, stale }) {
  const { when } = usePlantTime();
  const live = belt.status === 'online' && !stale;
  const warning = beltWarning(type, belt);
  const old = belt.measuredAt ? words.beltLast(when(belt.measuredAt)) : words.noReading;
  return (
    <View style={styles.belt}>
      <Row spread wrap>
        <Text variant="titleSmall" tone="muted">
          {live ? words.beltNow : old}
        </Text>
        {live && belt.beltState ? (
          <BeltStateBadge state={belt.beltState} />
        ) : (
          <StatusChip status={belt.status} muted={stale} />
        )}
      </Row>
      {belt.measuredAt && (
        <MetricGrid columns={3}>
          {Object.entries(MEASURES).map(([quantity, field]) => (
            <Metric
              key={quantity}
              size="small"
              label={t.common.measure[quantity]}
              value={belt[field]}
              quantity={quantity}
              tone={live ? undefined : 'muted'}
            />
          ))}
        </MetricGrid>
      )}
      {warning && <Banner title={warning} message={words.spoilsHint} style={styles.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  belt: { gap: SPACE.sm },
  warning: { marginTop: SPACE.xs },
});
