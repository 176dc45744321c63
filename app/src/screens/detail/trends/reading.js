import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { t } from '../../../i18n';
import { MEASURES } from './columns';

/** A column in words. `format` has the functions of `usePlantTime` and `useUnits`. */
export function readingOf({ startMs, values, alarms }, { columnMs }, format) {
  const { day, time, hours, withUnit, number } = format;
  const clock =
    columnMs > MINUTE_MS ? hours({ startsAt: startMs, endsAt: startMs + columnMs }) : time(startMs);
  const when = `${day(startMs)}, ${clock}`;
  const alarm = alarms.length > 0 ? t.trends.alarm[alarms[0]] : null;
  const measures = (values ? MEASURES : []).map(({ quantity }) => ({
    name: t.common.measure[quantity],
    average: withUnit(values[quantity].average, quantity),
    peak: t.trends.peak(number(values[quantity].peak, quantity)),
  }));
  const said = measures.map(({ name, average, peak }) => `${name} ${average}, ${peak}`);
  const spoken = [when, alarm, ...(values ? said : [t.trends.noData])].filter(Boolean).join('. ');
  return { when, alarm, measures, spoken };
}
