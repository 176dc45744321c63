import { POLL_MS, REQUEST_TIMEOUT_MS } from '../../constants/timing';
import { useServerNow } from '../../hooks/useServerNow';

/** Whether a query's data is not live: it is failing, or a saved reply stands in for the first. */
export function useIsOld({ stale, updatedAtMs }, pollMs = POLL_MS) {
  return useServerNow(POLL_MS) - updatedAtMs > pollMs + REQUEST_TIMEOUT_MS || stale;
}
