import { SECOND_MS } from '@conveyor-monitoring/rules/durations';
import { useCallback, useSyncExternalStore } from 'react';
import { serverNowMs, useSession } from '../stores/session';

/** The server's time in ms, rounded down to `stepMs`. The caller renders again at each step. */
export function useServerNow(stepMs = SECOND_MS) {
  const subscribe = useCallback((onChange) => {
    const timer = setInterval(onChange, SECOND_MS);
    const stopWatchingOffset = useSession.subscribe(onChange);
    return () => {
      clearInterval(timer);
      stopWatchingOffset();
    };
  }, []);
  return useSyncExternalStore(subscribe, () => Math.floor(serverNowMs() / stepMs) * stepMs);
}
