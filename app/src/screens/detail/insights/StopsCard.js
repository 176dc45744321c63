import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/ListRows';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { t } from '../../../i18n';
import { formatMinutes } from '../../../i18n/time';

const SHOWN_AT_FIRST = 10;
// Enough of the time around a stop to see how the belt ran into it and out of it.
const AROUND_MS = 20 * MINUTE_MS;

/** Each stop opens in the trend chart, through `onShow({ label, startsAt, endsAt })`. */
export function StopsCard({ insight: { stops, stopMinutes, noDataMinutes }, onShow }) {
  const { hours, time } = usePlantTime();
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

  function row({ startsAt, minutes }) {
    const startMs = Date.parse(startsAt);
    const endMs = startMs + minutes * MINUTE_MS;
    const around = {
      label: t.insights.stopAt(time(startsAt)),
      startsAt: new Date(startMs - AROUND_MS).toISOString(),
      endsAt: new Date(endMs + AROUND_MS).toISOString(),
    };
    return (
      <LinkRow
        key={startsAt}
        label={hours({ startsAt, endsAt: endMs })}
        hint={stops.length > 1 && startsAt === longest.startsAt && t.insights.longest}
        aside={<Tag bare tone="error" label={formatMinutes(minutes)} />}
        onPress={() => onShow(around)}
      />
    );
  }

  return (
    <Card title={t.insights.stops} aside={<Text tone="muted">{count}</Text>}>
      {shown.map(row)}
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
