import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Metric, MetricGrid } from '../../../components/Metric';
import { Row } from '../../../components/Row';
import { ShiftDot } from '../../../components/ShiftDot';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/time';
import { GapNote } from './GapNote';

export function SummaryCard({ insight, stale }) {
  const { hours } = usePlantTime();
  const { shiftId, shiftDate, inProgress, tonnes, producingRateTph } = insight;
  const tone = stale ? 'muted' : undefined;
  return (
    <Card tone="primary">
      <Row spread wrap gap="xs">
        <Row style={styles.when}>
          <ShiftDot colour={insight.colour} />
          <Text variant="titleSmall" style={styles.when}>
            {[formatDate(shiftDate), shiftId && hours(insight)].filter(Boolean).join(', ')}
          </Text>
        </Row>
        {inProgress && !stale && (
          <Tag bare icon="progress-clock" tone="primary" label={t.insights.inProgress} />
        )}
      </Row>
      <MetricGrid>
        <Metric
          label={t.insights.produced}
          value={tonnes}
          quantity="mass"
          size="large"
          tone={tone}
        />
        <Metric
          label={t.insights.rate}
          value={producingRateTph}
          quantity="flow"
          size="large"
          tone={tone}
        />
      </MetricGrid>
      <GapNote gapTonnes={insight.gapTonnes} />
    </Card>
  );
}

const styles = StyleSheet.create({ when: { flexShrink: 1 } });
