import { addDays } from '@conveyor-monitoring/rules/dates';
import { MAX_REPORT_DEVICES, reportInput } from '@conveyor-monitoring/rules/inputs/reports';
import { usePlantTime } from '../../hooks/usePlantTime';
import { useServerData } from '../../hooks/useServerData';
import { useReportDraft } from '../../stores/reportDraft';

const FIRST_RANGE_DAYS = 7;

/** The report that is being asked for, shared by the form and the device picker. */
export function useReportForm() {
  const devices = useServerData('/devices', { params: { retired: true }, pollMs: 0 });
  const today = usePlantTime().today();
  const inService = (devices.data?.items ?? []).filter(({ retired }) => !retired);
  const values = {
    type: 'production',
    grouping: 'day',
    from: addDays(today, 1 - FIRST_RANGE_DAYS),
    to: today,
    deviceIds: inService.slice(0, MAX_REPORT_DEVICES).map(({ id }) => id),
    ...useReportDraft(),
  };
  const { data: request, error } = reportInput.safeParse(values);

  return {
    devices,
    today,
    values,
    /** Undefined while any value is wrong. */
    request,
    errorOf: (name) => error?.issues.find(({ path }) => path[0] === name)?.message,
    field: (name) => ({
      value: values[name],
      onChange: (value) => useReportDraft.setState({ [name]: value }),
    }),
  };
}
