import { addDays } from '@conveyor-monitoring/rules/dates';
import { dateRangeInput } from '@conveyor-monitoring/rules/inputs/fields';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateField } from '../../../components/fields/DateTimeField';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { Segments } from '../../../components/fields/Segments';
import { Row } from '../../../components/Row';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { t } from '../../../i18n';
import { LIVE_POLL_MS } from './ranges';

const CUSTOM = 'custom';
const OPTIONS = [
  ...Object.keys(LIVE_POLL_MS).map((value) => ({
    value,
    label: value,
    spoken: t.trends.ranges[value],
  })),
  { value: CUSTOM, icon: 'calendar-range', spoken: t.trends.custom },
];

/** Only a valid pair of dates reaches `onChange`, so the chart stays while one is being typed. */
export function RangePicker({ range, showsPeriod, onChange }) {
  const today = usePlantTime().today();
  const [dates, setDates] = useState({ from: addDays(today, -2), to: today });
  const chosen = showsPeriod ? null : (range.last ?? CUSTOM);
  const problem = dateRangeInput.safeParse(dates).error?.issues[0].message;

  function chooseDates(next) {
    setDates(next);
    if (dateRangeInput.safeParse(next).success) onChange(next);
  }
  function choose(value) {
    if (value !== CUSTOM) onChange({ last: value });
    else chooseDates(problem ? { from: today, to: today } : dates);
  }

  return (
    <>
      <Segments even label={t.trends.range} options={OPTIONS} value={chosen} onChange={choose} />
      {chosen === CUSTOM && (
        <FieldFrame error={problem}>
          <Row>
            {['from', 'to'].map((end) => (
              <DateField
                key={end}
                label={t.trends[end]}
                value={dates[end]}
                max={today}
                onChange={(date) => chooseDates({ ...dates, [end]: date })}
                style={styles.date}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
