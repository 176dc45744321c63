import { MINUTE_MS, SECOND_MS } from '@conveyor-monitoring/rules/durations';
import { POLL_MS } from '../../../constants/timing';

/** The ranges that end now. The longer one is, the less a poll can change its picture. */
export const LIVE_POLL_MS = {
  '1h': POLL_MS,
  '8h': 15 * SECOND_MS,
  '24h': 30 * SECOND_MS,
  '7d': MINUTE_MS,
  '30d': 5 * MINUTE_MS,
};
export const FIRST_RANGE = { last: '8h' };

/** A range is the telemetry query itself: `{ last }`, or `{ from, to }` as dates or as instants. */
export const pollMsOf = ({ last }) => LIVE_POLL_MS[last] ?? MINUTE_MS;
