import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { BELT_LOOK } from '../../../constants/states';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { t } from '../../../i18n';
import { formatMinutes } from '../../../i18n/time';

const SHOWN_AT_FIRST = 10;

export function StopsCard({ insight: { stops, stopMinutes, noDataMinutes } }) {
  const { hours } = usePlantTime();
  const [all, setAll] = useState(false);
  if (stops.length === 0) {
    return (
      <Card title={t.insights.stops}>
        <Text tone="muted">{noDataMinutes > 0 ? t.insights.noStopsKnown : t.insights.noStops}</Text>
      </Card>
    );
  }

  const shown = all ? stops : stops.slice(0, SHOWN_AT_FIRST);
  const longest = stops.reduce((most, stop) => (stop.minutes > most.minutes ? stop : most));
  const count = t.insights.stopCount(stops.length, formatMinutes(stopMinutes));
  return (
    <Card title={t.insights.stops} aside={<Text tone="muted">{count}</Text>}>
      {shown.map(({ startsAt, minutes }) => (
        <Row key={startsAt} accessible wrap>
          <Icon name={BELT_LOOK.stopped.icon} tone={BELT_LOOK.stopped.tone} size={18} />
          <Text numeric>
            {hours({ startsAt, endsAt: Date.parse(startsAt) + minutes * MINUTE_MS })}
          </Text>
          {stops.length > 1 && startsAt === longest.startsAt && <Tag label={t.insights.longest} />}
          <Text variant="titleSmall" numeric style={styles.length}>
            {formatMinutes(minutes)}
          </Text>
        </Row>
      ))}
      {shown.length < stops.length && (
        <Button
          mode="text"
          label={t.insights.showAllStops(stops.length)}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ length: { marginLeft: 'auto' } });
