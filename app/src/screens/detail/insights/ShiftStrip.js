import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { ShiftDot } from '../../../components/ShiftDot';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { useServerData } from '../../../hooks/useServerData';
import { useUnits } from '../../../hooks/useUnits';
import { t } from '../../../i18n';
import { KeyRow } from '../KeyRow';
import { DayColumn } from './DayColumn';
import { PeriodRow } from './PeriodRow';
import { INSIGHT_POLL_MS } from './useShiftInsight';
import { daysOf, STRIP_DAYS } from './week';

function Key({ periods }) {
  const shifts = new Map(periods.map((period) => [period.shiftName + period.colour, period]));
  return (
    <KeyRow aria-hidden style={styles.key}>
      {[...shifts].map(([key, { shiftName, colour }]) => (
        <Row key={key} gap="xs" style={styles.keyed}>
          <ShiftDot colour={colour} />
          <Text variant="bodySmall" tone="muted" numberOfLines={1} style={styles.keyed}>
            {shiftName}
          </Text>
        </Row>
      ))}
    </KeyRow>
  );
}

function Week({ periods, today, onOpen }) {
  const [picked, setPicked] = useState(null);
  const days = daysOf(periods, today);
  const begun = days.filter((day) => day.periods.length > 0);
  const chosen = begun.find(({ date }) => date === picked) ?? begun.at(-1);
  const mostTonnes = Math.max(...days.map(({ tonnes }) => tonnes));
  return (
    <View style={styles.week}>
      <Row role="radiogroup" aria-label={t.insights.days} style={styles.days}>
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            mostTonnes={mostTonnes}
            chosen={day === chosen}
            isToday={day.date === today}
            onPress={() => setPicked(day.date)}
          />
        ))}
      </Row>
      <Key periods={periods} />
      <Divider />
      <View>
        {chosen?.periods.map((period) => (
          <PeriodRow key={String(period.shiftId)} period={period} onPress={() => onOpen(period)} />
        ))}
      </View>
    </View>
  );
}

/** Production per shift over the week. A day lists its shifts, and each of those opens. */
export const ShiftStrip = memo(function ShiftStrip({ deviceId, onOpen }) {
  const { date } = usePlantTime();
  const units = useUnits();
  const query = useServerData(`/devices/${deviceId}/shift-production`, {
    params: { days: STRIP_DAYS },
    pollMs: INSIGHT_POLL_MS,
    persist: true,
  });
  return (
    <Card title={t.insights.week} style={styles.card}>
      <Text variant="bodySmall" tone="muted" style={styles.basis}>
        {t.insights.basis[units.system]}
      </Text>
      <Loaded query={query}>
        {({ items }) => <Week periods={items} today={date(query.updatedAtMs)} onOpen={onOpen} />}
      </Loaded>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm, gap: SPACE.sm },
  basis: { marginTop: -SPACE.sm + 2 },
  week: { gap: SPACE.sm },
  days: { gap: 0, alignItems: 'stretch', marginHorizontal: -SPACE.sm },
  key: { justifyContent: 'center', marginVertical: SPACE.xs },
  keyed: { flexShrink: 1 },
});
