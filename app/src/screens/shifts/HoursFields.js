import { shiftInput } from '@conveyor-monitoring/rules/inputs/shifts';
import { endsNextDay, WEEKDAY_NAMES } from '@conveyor-monitoring/rules/shifts';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { TimeField } from '../../components/fields/DateTimeField';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { t } from '../../i18n';
import { formatMinutes } from '../../i18n/time';
import { minutesLong, shortWeekday } from './wording';

const TIMES = shiftInput.pick({ start: true, end: true });
const WEEKDAYS = WEEKDAY_NAMES.map((spoken, index) => ({
  value: index + 1,
  label: shortWeekday(index + 1),
  spoken,
}));

export function HoursFields({ form }) {
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const times = TIMES.safeParse({ start, end }).data;
  return (
    <>
      <Row gap="md" style={styles.times}>
        <TimeField form={form} name="start" label={t.shifts.start} style={styles.time} />
        <TimeField form={form} name="end" label={t.shifts.end} style={styles.time} />
      </Row>
      <Row spread wrap aria-live="polite" style={styles.length}>
        {times && <Text tone="muted">{t.shifts.lasts(formatMinutes(minutesLong(times)))}</Text>}
        {times && endsNextDay(times) && (
          <Tag tone="primary" icon="weather-night" label={t.shifts.endsNextDay} />
        )}
      </Row>
      <ChoiceChips
        form={form}
        name="weekdays"
        label={t.shifts.weekdays}
        options={WEEKDAYS}
        multiple
        fill
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flex: 1 },
  length: { minHeight: SPACE.lg, marginTop: -SPACE.sm },
});
